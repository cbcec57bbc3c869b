import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/primitives/IconButton';
import { createStyleHook, FONT_FAMILIES, RADIUS } from '@/components/theme';

import { AppTextInput } from './AppTextInput';

interface StepperProps {
  /** Read by screen readers, for example "Quantity". */
  label: string;
  value: number;
  minimum?: number;
  maximum: number;
  onChange: (value: number) => void;
}

const DIGIT_WIDTH = 11;

/** An integer that can be stepped or typed. `onChange` only receives values within the limits. */
export function Stepper({ label, value, minimum = 1, maximum, onChange }: StepperProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  // Text that is below `minimum`, such as an empty input, while the user is still typing.
  const [partialText, setPartialText] = useState<string | null>(null);
  const text = partialText ?? String(value);

  function changeValue(nextValue: number) {
    setPartialText(null);
    onChange(Math.min(nextValue, maximum));
  }

  function changeText(nextText: string) {
    const digits = nextText.replace(/\D/g, '');
    if (digits === '' || Number(digits) < minimum) {
      setPartialText(digits);
    } else {
      changeValue(Number(digits));
    }
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={`Decrease ${label}`}
        isDisabled={value <= minimum}
        onPress={() => changeValue(value - 1)}
      />
      <View style={[styles.value, { width: Math.max(text.length, 3) * DIGIT_WIDTH * fontScale }]}>
        <AppTextInput
          aria-label={label}
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          value={text}
          onChangeText={changeText}
          onBlur={() => setPartialText(null)}
          style={styles.input}
        />
      </View>
      <IconButton
        icon="add"
        label={`Increase ${label}`}
        isDisabled={value >= maximum}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  value: { flexDirection: 'row', alignSelf: 'stretch' },
  input: { fontFamily: FONT_FAMILIES.bold, textAlign: 'center' },
}));
