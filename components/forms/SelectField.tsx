import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { Icon, type IconName } from '@/components/primitives/Icon';
import { IconButton } from '@/components/primitives/IconButton';
import { ScalePressable } from '@/components/primitives/ScalePressable';
import { SPACING } from '@/components/theme';

import { Field, type FieldProps } from './Field';
import { useInputStyles } from './useInputStyles';

interface SelectFieldProps extends Pick<FieldProps, 'label' | 'hint' | 'error' | 'flex'> {
  valueText: string | null;
  placeholder: string;
  icon?: IconName;
  leading?: ReactNode;
  onPress: () => void;
  /** Adds a clear button while there is a value. */
  onClear?: () => void;
}

/** Looks like a text field and opens a picker. */
export function SelectField({
  valueText,
  placeholder,
  icon,
  leading,
  onPress,
  onClear,
  ...fieldProps
}: SelectFieldProps) {
  const inputStyles = useInputStyles();
  const isClearable = onClear !== undefined && valueText !== null;
  return (
    <Field {...fieldProps}>
      <View style={[inputStyles.frame, Boolean(fieldProps.error) && inputStyles.invalid]}>
        <ScalePressable
          aria-label={`${fieldProps.label}: ${valueText ?? placeholder}`}
          onPress={() => onPress()}
          style={[styles.button, !isClearable && styles.padded]}
        >
          {icon ? <Icon name={icon} size={18} color="textMuted" /> : leading}
          <AppText
            variant="bodyLarge"
            color={valueText === null ? 'textMuted' : 'textPrimary'}
            style={styles.value}
          >
            {valueText ?? placeholder}
          </AppText>
          {!isClearable && <Icon name="chevron-down" size={16} color="textMuted" />}
        </ScalePressable>
        {isClearable && (
          <IconButton icon="close" label={`Clear ${fieldProps.label}`} onPress={onClear} />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  padded: { paddingRight: SPACING.section },
  value: { flex: 1 },
});
