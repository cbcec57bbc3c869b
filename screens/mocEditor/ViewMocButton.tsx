import { useToast } from '@/components/feedback/ToastProvider';
import { IconButton } from '@/components/primitives/IconButton';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useOpenMocRoute } from '@/hooks/useOpenMocRoute';
import { selectSyncStatus } from '@/redux/selectors/syncStatus';

/** The MOC's page shows the server's version, so the button waits for pending changes. */
export function ViewMocButton({ mocId }: { mocId: string }) {
  const openMocRoute = useOpenMocRoute(mocId);
  const showToast = useToast();
  const isSynced = useAppSelector((state) => selectSyncStatus(state, 'moc', mocId) === 'synced');

  function viewMoc() {
    if (isSynced) {
      openMocRoute('detail');
    } else {
      showToast({ tone: 'warning', message: 'You can view this MOC once it has synced.' });
    }
  }

  return <IconButton variant="header" icon="eye-outline" label="View MOC" onPress={viewMoc} />;
}
