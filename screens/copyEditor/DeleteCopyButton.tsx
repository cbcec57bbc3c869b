import { useToast } from '@/components/feedback/ToastProvider';
import { Button } from '@/components/primitives/Button';
import { ConfirmationSheet } from '@/components/sheets/ConfirmationSheet';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { deleteCopies } from '@/redux/sync/saveRecords';
import type { Copy } from '@/types/records';

interface DeleteCopyButtonProps {
  copy: Copy;
  onDeleted: () => void;
}

export function DeleteCopyButton({ copy, onDeleted }: DeleteCopyButtonProps) {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const requireSignIn = useRequireSignIn();
  const confirmation = useDisclosure();

  async function deleteCopy() {
    confirmation.close();
    try {
      await dispatch(deleteCopies([copy.id]));
    } catch {
      showToast({ tone: 'danger', message: "Couldn't delete this copy. Try again." });
      return;
    }
    onDeleted();
    showToast({ tone: 'success', message: 'Copy deleted' });
  }

  return (
    <>
      <Button
        label="Delete"
        icon="trash-outline"
        variant="danger"
        onPress={() => requireSignIn(confirmation.open)}
      />
      <ConfirmationSheet
        isOpen={confirmation.isOpen}
        onClose={confirmation.close}
        onConfirm={deleteCopy}
        isDestructive
        title="Delete this copy?"
        message={`This copy of ${copy.item.name} and its photos will be removed from all your devices.`}
        confirmLabel="Delete"
      />
    </>
  );
}
