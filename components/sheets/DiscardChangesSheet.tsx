import { ConfirmationSheet } from './ConfirmationSheet';

interface DiscardChangesSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onConfirm: () => void;
}

export function DiscardChangesSheet(sheetProps: DiscardChangesSheetProps) {
  return (
    <ConfirmationSheet
      {...sheetProps}
      isDestructive
      icon="create-outline"
      title="Discard your changes?"
      message="What you changed here hasn't been saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
    />
  );
}
