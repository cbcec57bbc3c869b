import { use, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { MaxFontScaleContext, useTheme } from '@/components/theme';

import { useInputStyles } from './useInputStyles';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed input without a frame. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps) {
  const styles = useInputStyles();
  const { colors, colorScheme } = useTheme();
  const maxFontScale = use(MaxFontScaleContext);
  return (
    <TextInput
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={maxFontScale}
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.accent}
      cursorColor={colors.chartUsed}
      {...inputProps}
      style={[styles.input, inputProps.multiline && styles.multiline, style]}
    />
  );
}
