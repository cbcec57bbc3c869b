import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Column } from '@/components/layout/Column';
import { AppText } from '@/components/primitives/AppText';
import { Icon, type IconName } from '@/components/primitives/Icon';
import { IconTile } from '@/components/primitives/IconTile';
import { createStyleHook, RADIUS, SPACING } from '@/components/theme';

import { ScannerHeader } from './ScannerHeader';
import { SearchManuallyButton } from './SearchManuallyButton';
import { WindowBrackets } from './WindowBrackets';

interface CameraNoticeProps {
  title: string;
  message: string;
  badgeIcon: IconName;
  /** The button that resolves the problem. */
  children?: ReactNode;
}

const MAX_ILLUSTRATION_SIZE = 184;
const ILLUSTRATION_HEIGHT_SHARE = 0.22;

/** Takes the place of the camera preview when the camera cannot be used. */
export function CameraNotice({ title, message, badgeIcon, children }: CameraNoticeProps) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const size = Math.min(height * ILLUSTRATION_HEIGHT_SHARE, MAX_ILLUSTRATION_SIZE);
  return (
    <View style={styles.screen}>
      <ScannerHeader />
      <ScrollView contentContainerStyle={styles.explanation}>
        <View aria-hidden style={[styles.illustration, { width: size, height: size }]}>
          <WindowBrackets size={size} color="headerControl" />
          <View style={styles.cameraTile}>
            <Icon name="camera-outline" size={size / 4} color="accent" />
            <View style={styles.badge}>
              <IconTile icon={badgeIcon} tone="accent" isRound />
            </View>
          </View>
        </View>
        <AppText role="heading" variant="title1" color="onHeader" align="center">
          {title}
        </AppText>
        <AppText variant="bodyLarge" color="onHeaderMuted" align="center">
          {message}
        </AppText>
      </ScrollView>
      <Column gap="section" style={styles.actions}>
        {children}
        <SearchManuallyButton variant="header" />
      </Column>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.cameraBackground },
  actions: { padding: SPACING.sheet, paddingTop: SPACING.md },
  explanation: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.sheet,
  },
  illustration: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
  },
  cameraTile: {
    padding: SPACING.sheet,
    borderRadius: RADIUS.hero,
    backgroundColor: colors.header,
  },
  badge: {
    position: 'absolute',
    right: -14,
    bottom: -14,
    borderRadius: RADIUS.pill,
    borderWidth: 4,
    borderColor: colors.cameraBackground,
  },
}));
