import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/primitives/Icon';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Field, type FieldProps } from './Field';
import { useInputStyles } from './useInputStyles';

export interface TextFieldProps
  extends AppTextInputProps, Pick<FieldProps, 'label' | 'hint' | 'error' | 'flex'> {
  value: string;
  icon?: IconName;
  trailing?: ReactNode;
  /** Shows "12/80". Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
}

export function TextField({
  label,
  hint,
  error,
  flex,
  icon,
  trailing,
  characterLimit,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = characterLimit
    ? `${inputProps.value.length}/${characterLimit}`
    : undefined;
  return (
    <Field label={label} detail={characterCount} hint={hint} error={error} flex={flex}>
      <View
        style={[
          styles.frame,
          !trailing && styles.withoutButton,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} size={18} color="textMuted" />}
        <AppTextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </View>
    </Field>
  );
}
