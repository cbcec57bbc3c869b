import { View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING } from '@/components/theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  flex?: number;
}

export function Column({ gap = 'md', align, flex, style, ...viewProps }: ColumnProps) {
  return <View {...viewProps} style={[{ gap: SPACING[gap], alignItems: align, flex }, style]} />;
}
