import { View } from 'react-native';

import { Icon } from '@/components/primitives/Icon';
import { IconButton } from '@/components/primitives/IconButton';
import { createStyleHook, RADIUS, SIZE } from '@/components/theme';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { useInputStyles } from './useInputStyles';

interface SearchFieldProps extends AppTextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the label for screen readers. */
  placeholder: string;
  flex?: number;
}

export function SearchField({ flex, ...inputProps }: SearchFieldProps) {
  const inputStyles = useInputStyles();
  const styles = useStyles();
  const isEmpty = inputProps.value === '';
  return (
    <View style={[inputStyles.frame, isEmpty && inputStyles.withoutButton, styles.frame, { flex }]}>
      <Icon name="search-outline" color="textMuted" />
      <AppTextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        {...inputProps}
      />
      {!isEmpty && (
        <IconButton
          icon="close-circle"
          iconColor="textMuted"
          label="Clear search"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: { minHeight: SIZE.search, borderRadius: RADIUS.tile, borderColor: colors.border },
}));
