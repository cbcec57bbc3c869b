import { StyleSheet, View } from 'react-native';

import { getBoxColors } from '@/components/artwork/artworkColors';

/** The colors of the theme's fallback box artwork. */
export function ThemeSwatch({ theme }: { theme: string }) {
  const { boxColor, bandColor } = getBoxColors(theme);
  return (
    <View style={[styles.box, { backgroundColor: boxColor }]}>
      <View style={[styles.band, { backgroundColor: bandColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { width: 26, height: 26, justifyContent: 'flex-end', overflow: 'hidden', borderRadius: 7 },
  band: { height: 8 },
});
