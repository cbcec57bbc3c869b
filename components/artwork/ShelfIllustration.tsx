import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { Icon, type IconName } from '@/components/primitives/Icon';
import { useTheme } from '@/components/theme';

interface ShelfIllustrationProps {
  icon: IconName;
  size: number;
}

/** An empty shelf with the outlines of three boxes. The icon is at the center of the view box. */
export function ShelfIllustration({ icon, size }: ShelfIllustrationProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 240 240">
        <Circle cx={120} cy={120} r={114} fill={colors.illustrationFill} />
        <G stroke={colors.chartUsed} strokeWidth={2} strokeDasharray="6 6" fill={colors.surface}>
          <Rect x={22} y={110} width={52} height={64} rx={8} opacity={0.6} />
          <Rect x={82} y={70} width={76} height={104} rx={9} />
          <Rect x={166} y={124} width={46} height={50} rx={8} opacity={0.6} />
        </G>
        <Circle cx={120} cy={120} r={24} fill={colors.accent} />
        <G fill={colors.chartSealed}>
          <Rect y={176} width={240} height={10} rx={5} />
          <Path d="M26 185h18l-11 17h-7zM214 185h-18l11 17h7z" />
        </G>
      </Svg>
      <View style={styles.icon}>
        <Icon name={icon} size={Math.round(size * 0.12)} color="onAccent" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { ...StyleSheet.absoluteFillObject, alignItems: 'center', justifyContent: 'center' },
});
