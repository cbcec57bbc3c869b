import { pick } from 'es-toolkit';

import { SAVE_FAILED_TOAST } from '@/components/copies/saveFailedToast';
import { useToast } from '@/components/feedback/ToastProvider';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { deleteCopies, saveCopies } from '@/redux/sync/saveRecords';
import type { Copy } from '@/types/records';
import { formatCount } from '@/utils/numbers';

import { buildSaleDrafts, UNSOLD_FIELDS, type SaleFields } from './copySale';

export function useSaleActions(copy: Copy) {
  const dispatch = useAppDispatch();
  const showToast = useToast();

  /** `splitCopy` holds the pieces that the sale took out of the lot, if it took only some. */
  async function undoSale(splitCopy?: Copy) {
    try {
      await dispatch(
        saveCopies([
          { ...pick(copy, ['id', 'item', 'quantity', 'purchasePrice']), ...UNSOLD_FIELDS },
        ]),
      );
      if (splitCopy) {
        await dispatch(deleteCopies([splitCopy.id]));
      }
      showToast({ tone: 'success', message: 'Back in your collection' });
    } catch {
      showToast(SAVE_FAILED_TOAST);
    }
  }

  /** Rejects if nothing was saved. */
  async function saveSale(sale: SaleFields, soldQuantity: number) {
    const [, splitCopy] = await dispatch(saveCopies(buildSaleDrafts(copy, sale, soldQuantity)));
    if (copy.soldAt !== null) {
      showToast({ tone: 'success', message: 'Sale updated' });
      return;
    }
    showToast({
      tone: 'success',
      message: splitCopy ? `${formatCount(soldQuantity, 'piece')} moved to Sold` : 'Moved to Sold',
      action: { label: 'Undo', onPress: () => undoSale(splitCopy) },
    });
  }

  return { saveSale, undoSale };
}
