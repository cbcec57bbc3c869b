import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Introduction } from '@/components/layout/Introduction';
import { Row } from '@/components/layout/Row';
import { Button } from '@/components/primitives/Button';
import type { IconName } from '@/components/primitives/Icon';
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
        <Introduction
          icon={icon}
          tone={isDestructive ? 'danger' : 'selected'}
          title={title}
          message={message}
        />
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
  buttons: { paddingHorizontal: SPACING.sheet, paddingTop: SPACING.lg },
});
