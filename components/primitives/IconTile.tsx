import { StyleSheet, View } from 'react-native';

import { RADIUS, TONES, useTheme, type Tone } from '@/components/theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, tone = 'selected', size = 36, isRound = false }: IconTileProps) {
  const { colors } = useTheme();
  const { fill, text } = TONES[tone];
  const borderRadius = isRound ? RADIUS.pill : size * 0.3;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: colors[fill] },
      ]}
    >
      <Icon name={icon} size={Math.round(size / 2)} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
