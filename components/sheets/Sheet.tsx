import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/primitives/AppText';
import type { IconName } from '@/components/primitives/Icon';
import { IconButton } from '@/components/primitives/IconButton';
import { IconTile } from '@/components/primitives/IconTile';
import { SIZE, SPACING } from '@/components/theme';

import { SheetModal } from './SheetModal';

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Stays visible under the content and above the keyboard. */
  footer?: ReactNode;
  /** False makes the sheet full height, for a list that scrolls by itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** Children mount on opening, so their state starts fresh each time. */
export function Sheet({
  isOpen,
  onClose,
  title,
  subtitle,
  icon,
  footer,
  isScrollable = true,
  children,
}: SheetProps) {
  if (!isOpen) {
    return null;
  }
  return (
    <SheetModal label={title} isFullHeight={!isScrollable} onClose={onClose}>
      <Row gap="lg" style={styles.header}>
        {icon && <IconTile icon={icon} size={SIZE.touchTarget} />}
        <View style={styles.fill}>
          <AppText role="heading" variant="title2" numberOfLines={2}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="textMuted" numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
        </View>
        <IconButton icon="close" label="Close" variant="muted" isRound onPress={onClose} />
      </Row>
      {isScrollable ? (
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.content, styles.fill]}>{children}</View>
      )}
      {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.sheet, paddingBottom: SPACING.lg },
  fill: { flex: 1 },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.sheet },
  footer: { gap: SPACING.md, paddingHorizontal: SPACING.sheet, paddingTop: SPACING.xl },
});
