import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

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

const ILLUSTRATION_SIZE = 184;

/** Takes the place of the camera preview when the camera cannot be used. */
export function CameraNotice({ title, message, badgeIcon, children }: CameraNoticeProps) {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <ScannerHeader />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.explanation}>
          <View aria-hidden style={styles.illustration}>
            <WindowBrackets size={ILLUSTRATION_SIZE} color="headerControl" />
            <View style={styles.cameraTile}>
              <Icon name="camera-outline" size={46} color="accent" />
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
        </View>
        <Column gap="section">
          {children}
          <SearchManuallyButton variant="header" />
        </Column>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.cameraBackground },
  content: { flexGrow: 1, gap: SPACING.xxl, padding: SPACING.sheet },
  explanation: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
  illustration: {
    alignItems: 'center',
    justifyContent: 'center',
    width: ILLUSTRATION_SIZE,
    height: ILLUSTRATION_SIZE,
    marginBottom: SPACING.xl,
  },
  cameraTile: {
    padding: SPACING.xxl,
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
