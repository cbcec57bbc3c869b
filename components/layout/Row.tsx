import { View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING } from '@/components/theme';

interface RowProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  isWrapping?: boolean;
}

export function Row({
  gap = 'md',
  align = 'center',
  justify,
  isWrapping = false,
  style,
  ...viewProps
}: RowProps) {
  const rowStyle: ViewStyle = {
    flexDirection: 'row',
    flexWrap: isWrapping ? 'wrap' : 'nowrap',
    gap: SPACING[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...viewProps} style={[rowStyle, style]} />;
}
