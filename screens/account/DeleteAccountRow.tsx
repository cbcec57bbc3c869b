import { ListRow } from '@/components/cards/ListRow';
import { Banner } from '@/components/feedback/Banner';
import { useToast } from '@/components/feedback/ToastProvider';
import { ConfirmationSheet } from '@/components/sheets/ConfirmationSheet';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useDisclosure } from '@/hooks/useDisclosure';
import { getErrorMessage } from '@/lib/getErrorMessage';
import { useDeleteCurrentUserMutation } from '@/redux/api/generated/studshelfApi';
import { endSession } from '@/redux/session/sessionThunks';

export function DeleteAccountRow() {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const sheet = useDisclosure();
  const [deleteCurrentUser, deletion] = useDeleteCurrentUserMutation();

  function openSheet() {
    deletion.reset();
    sheet.open();
  }

  async function deleteAccount() {
    const { error } = await deleteCurrentUser();
    if (!error) {
      await dispatch(endSession('signed_out'));
      showToast({ message: 'Account deleted' });
    }
  }

  return (
    <>
      <ListRow
        icon="trash-outline"
        tone="danger"
        title="Delete account"
        hasChevron={false}
        onPress={openSheet}
      />
      <ConfirmationSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onConfirm={deleteAccount}
        title="Delete your account?"
        message="All your copies, MOCs, photos and your wishlist will be deleted from every device. This can't be undone, so export your collection first if you want to keep it."
        confirmLabel="Delete forever"
        isDestructive
        isLoading={deletion.isLoading}
      >
        {deletion.error && <Banner tone="danger" title={getErrorMessage(deletion.error)} />}
      </ConfirmationSheet>
    </>
  );
}
