import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { ShelfIllustration } from '@/components/artwork/ShelfIllustration';
import { AppText } from '@/components/primitives/AppText';
import type { IconName } from '@/components/primitives/Icon';
import { SPACING } from '@/components/theme';

interface EmptyStateProps {
  title: string;
  /** Continues the title's sentence in a lighter weight. */
  titleSuffix?: string;
  message?: string;
  /** Drawn on the middle box of the illustration. */
  icon?: IconName;
  /** A smaller illustration, for a sheet or the space under a tall header. */
  isCompact?: boolean;
  /** Buttons that offer the next step. */
  children?: ReactNode;
}

// On a shorter screen the full-size illustration would push the buttons out of view.
const SHORT_SCREEN_HEIGHT = 760;
const SHORT_SCREEN_SCALE = 0.6;

export function EmptyState({
  title,
  titleSuffix,
  message,
  icon = 'add',
  isCompact = false,
  children,
}: EmptyStateProps) {
  const scale = useWindowDimensions().height < SHORT_SCREEN_HEIGHT ? SHORT_SCREEN_SCALE : 1;
  return (
    <Animated.View entering={FadeIn.duration(200)} style={styles.state}>
      <ShelfIllustration icon={icon} size={(isCompact ? 140 : 220) * scale} />
      <View style={styles.texts}>
        <AppText role="heading" variant="title2" align="center">
          {title}
          {titleSuffix !== undefined && (
            <AppText variant="title2" weight="medium" color="textSecondary">
              {titleSuffix}
            </AppText>
          )}
        </AppText>
        {message !== undefined && (
          <AppText variant="bodyLarge" color="textSecondary" align="center">
            {message}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sheet,
    padding: SPACING.lg,
  },
  texts: { gap: SPACING.md, maxWidth: 320 },
  actions: { alignSelf: 'stretch', gap: SPACING.section },
});
