import { View } from 'react-native';

import { createStyleHook, RADIUS } from '@/components/theme';

interface ColorSwatchProps {
  /** Six hexadecimal digits without `#`, as in the catalog's color table. */
  rgb: string;
  size?: number;
}

export function ColorSwatch({ rgb, size = 12 }: ColorSwatchProps) {
  const styles = useStyles();
  return (
    <View style={[styles.swatch, { width: size, height: size, backgroundColor: `#${rgb}` }]} />
  );
}

const useStyles = createStyleHook((colors) => ({
  swatch: { borderRadius: RADIUS.pill, borderWidth: 1, borderColor: colors.controlBorder },
}));
