import { StyleSheet } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { ScalePressable } from '@/components/primitives/ScalePressable';
import { SIZE, SPACING } from '@/components/theme';

import { CheckMark } from './CheckMark';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  /** Shows the mark alone; screen readers still read the label. */
  isLabelHidden?: boolean;
}

export function Checkbox({ label, isChecked, onChange, isLabelHidden = false }: CheckboxProps) {
  return (
    <ScalePressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.checkbox}
    >
      <CheckMark isChecked={isChecked} />
      {!isLabelHidden && <AppText style={styles.label}>{label}</AppText>}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
  },
  label: { flex: 1 },
});
