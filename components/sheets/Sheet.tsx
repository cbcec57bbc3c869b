import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/primitives/AppText';
import type { IconName } from '@/components/primitives/Icon';
import { IconButton } from '@/components/primitives/IconButton';
import { IconTile } from '@/components/primitives/IconTile';
import { MaxFontScaleContext, REDUCED_MAX_FONT_SCALE, SIZE, SPACING } from '@/components/theme';

import { SheetDragArea } from './SheetDragArea';
import { SheetModal } from './SheetModal';
import { SheetScrollView } from './SheetScrollView';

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
  /** Opens scrolled to the end of the content. */
  startsAtEnd?: boolean;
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
  startsAtEnd,
  children,
}: SheetProps) {
  if (!isOpen) {
    return null;
  }
  return (
    <SheetModal label={title} isFullHeight={!isScrollable} onClose={onClose}>
      <SheetDragArea>
        <Row collapsable={false} gap="lg" style={styles.header}>
          {icon && <IconTile icon={icon} size={SIZE.touchTarget} />}
          <View style={styles.fill}>
            <MaxFontScaleContext value={REDUCED_MAX_FONT_SCALE}>
              <AppText role="heading" variant="title2" numberOfLines={2}>
                {title}
              </AppText>
              {subtitle !== undefined && (
                <AppText variant="caption" color="textMuted" numberOfLines={2}>
                  {subtitle}
                </AppText>
              )}
            </MaxFontScaleContext>
          </View>
          <IconButton icon="close" label="Close" variant="muted" isRound onPress={onClose} />
        </Row>
      </SheetDragArea>
      {isScrollable ? (
        <SheetScrollView startsAtEnd={startsAtEnd}>{children}</SheetScrollView>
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
  footer: { gap: SPACING.md, paddingHorizontal: SPACING.sheet, paddingTop: SPACING.lg },
});
