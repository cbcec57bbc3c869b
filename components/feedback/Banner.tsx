import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { Icon, type IconName } from '@/components/primitives/Icon';
import { RADIUS, SIZE, SPACING, TONES, useTheme, type Tone } from '@/components/theme';

import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement';

interface BannerProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  /** A TextButton or an IconButton. */
  trailing?: ReactNode;
}

export function Banner({
  title,
  message,
  tone = 'info',
  icon = tone === 'info' ? 'information-circle-outline' : 'alert-circle-outline',
  trailing,
}: BannerProps) {
  const { colors } = useTheme();
  const { fill, border, text } = TONES[tone];
  useVoiceOverAnnouncement(tone === 'danger' ? title : undefined);
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[fill], borderColor: colors[border] }]}
    >
      <Icon name={icon} color={text} />
      <View style={styles.texts}>
        <AppText variant="bodySmall" weight={message ? 'bold' : 'semibold'} color={text}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="caption" color={text}>
            {message}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.section,
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.md,
    paddingVertical: SPACING.md,
  },
});
