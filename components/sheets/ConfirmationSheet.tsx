import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import type { IconName } from '@/components/primitives/Icon';
import { IconTile } from '@/components/primitives/IconTile';
import { SPACING } from '@/components/theme';

import { SheetModal } from './SheetModal';
import { SheetScrollView } from './SheetScrollView';

interface ConfirmationSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Does not close the sheet, so that a failed action can show its error in `children`. */
  onConfirm: () => void;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconName;
  isDestructive?: boolean;
  isLoading?: boolean;
  children?: ReactNode;
}

export function ConfirmationSheet({
  isOpen,
  onClose,
  onConfirm,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  icon = isDestructive ? 'trash-outline' : 'help-outline',
  isLoading,
  children,
}: ConfirmationSheetProps) {
  if (!isOpen) {
    return null;
  }
  return (
    <SheetModal label={title} onClose={onClose}>
      <SheetScrollView>
        <Column align="center" style={styles.prompt}>
          <IconTile icon={icon} tone={isDestructive ? 'danger' : 'selected'} size={60} isRound />
          <AppText role="heading" variant="title2" align="center">
            {title}
          </AppText>
          <AppText variant="bodyLarge" color="textSecondary" align="center">
            {message}
          </AppText>
        </Column>
        {children}
      </SheetScrollView>
      <Row align="stretch" style={styles.buttons}>
        <Button label={cancelLabel} variant="secondary" flex={1} onPress={onClose} />
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          flex={1}
          isLoading={isLoading}
          onPress={onConfirm}
        />
      </Row>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  prompt: { paddingTop: SPACING.sm },
  buttons: { paddingHorizontal: SPACING.sheet, paddingTop: SPACING.xl },
});
