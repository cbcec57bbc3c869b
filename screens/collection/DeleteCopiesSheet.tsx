import { Banner } from '@/components/feedback/Banner';
import { ConfirmationSheet } from '@/components/sheets/ConfirmationSheet';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { deleteCopies } from '@/redux/sync/saveRecords';

import { useBulkAction, type BulkSheetProps } from './useBulkAction';

export function DeleteCopiesSheet(props: BulkSheetProps) {
  const dispatch = useAppDispatch();
  const { countText, runAction, isRunning, errorMessage } = useBulkAction(props);
  const copyIds = props.copies.map(({ id }) => id);

  return (
    <ConfirmationSheet
      isOpen
      onClose={props.onClose}
      icon="trash-outline"
      title={`Delete ${countText}?`}
      message="Photos and notes will be removed too. This can't be undone."
      confirmLabel="Delete"
      isDestructive
      isLoading={isRunning}
      onConfirm={() => runAction(() => dispatch(deleteCopies(copyIds)), `Deleted ${countText}`)}
    >
      {errorMessage && <Banner tone="danger" title={errorMessage} />}
    </ConfirmationSheet>
  );
}
