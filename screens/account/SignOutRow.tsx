import { ListRow } from '@/components/cards/ListRow';
import { useToast } from '@/components/feedback/ToastProvider';
import { ConfirmationSheet } from '@/components/sheets/ConfirmationSheet';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useDisclosure } from '@/hooks/useDisclosure';
import { selectRecordsStatus, selectUnsyncedCount } from '@/redux/selectors/syncStatus';
import { signOut } from '@/redux/session/sessionThunks';
import { formatCount } from '@/utils/numbers';

function getConfirmationProps(unsyncedCount: number, areRecordsUnreadable: boolean) {
  if (unsyncedCount === 0 && !areRecordsUnreadable) {
    return {
      icon: 'log-out-outline',
      title: 'Sign out?',
      message: 'Your collection stays in your account, and is removed from this phone.',
      confirmLabel: 'Sign out',
    } as const;
  }
  return {
    icon: 'warning-outline',
    title: areRecordsUnreadable
      ? 'Some changes may not have synced'
      : `${formatCount(unsyncedCount, "change hasn't", "changes haven't")} synced`,
    message: "If you sign out now, you lose what hasn't synced. Connect and sync first to keep it.",
    confirmLabel: 'Sign out anyway',
    isDestructive: true,
  } as const;
}

export function SignOutRow() {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const sheet = useDisclosure();
  const unsyncedCount = useAppSelector(selectUnsyncedCount);
  const areRecordsUnreadable = useAppSelector(selectRecordsStatus) === 'failed';

  async function confirmSignOut() {
    sheet.close();
    await dispatch(signOut());
    showToast({ message: 'Signed out' });
  }

  return (
    <>
      <ListRow icon="log-out-outline" title="Sign out" hasChevron={false} onPress={sheet.open} />
      <ConfirmationSheet
        {...getConfirmationProps(unsyncedCount, areRecordsUnreadable)}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onConfirm={confirmSignOut}
      />
    </>
  );
}
