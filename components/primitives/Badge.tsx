import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, SPACING, TONES, useTheme, type Tone } from '@/components/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  size?: 'regular' | 'large';
}

/** Stretches in a column; wrap it in a Row to keep its own width. */
export function Badge({ label, tone = 'neutral', icon, size = 'regular' }: BadgeProps) {
  const { colors } = useTheme();
  const { fill, border, text } = TONES[tone];
  const isLarge = size === 'large';
  return (
    <View
      style={[
        styles.badge,
        isLarge && styles.large,
        { backgroundColor: colors[fill], borderColor: colors[border] },
      ]}
    >
      {icon && <Icon name={icon} size={isLarge ? 15 : 13} color={text} />}
      <AppText
        variant={isLarge ? 'bodySmall' : 'micro'}
        weight="bold"
        color={text}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    minHeight: SIZE.badge,
    paddingHorizontal: 9,
    // Not RADIUS.pill, whose curve would cut into a label that wraps.
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  large: { minHeight: 28, paddingHorizontal: SPACING.lg },
  label: { flexShrink: 1 },
});
