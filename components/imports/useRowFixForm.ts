import { useFormik } from 'formik';
import { z } from 'zod';

import { useDisplayCurrency } from '@/hooks/useDisplayCurrency';
import type { ItemSummary } from '@/redux/api/generated/studshelfApi';
import type { ImportRowError, ImportTarget } from '@/types/imports';
import { createFormValidator } from '@/utils/formValidation';
import type { RowFix } from '@/utils/importPlan';
import { formatPriceInput, parsePrice } from '@/utils/price';

interface RowFixValues {
  item: ItemSummary | undefined;
  colorId: number | null;
  quantity: number;
  priceText: string;
  currency: string;
  purchaseDate: string | null;
}

interface RowFixFormOptions {
  target: ImportTarget;
  rowError: ImportRowError;
  previousFix: RowFix | null | undefined;
  onSubmit: (fix: RowFix) => void;
}

export type RowFixForm = ReturnType<typeof useRowFixForm>;

function createRowFixSchema(target: ImportTarget) {
  return z.object({
    colorId: target === 'parts' ? z.number('Choose a colour for this part') : z.number().nullable(),
    priceText: z
      .string()
      .refine(
        (text) => text.trim() === '' || parsePrice(text) !== null,
        'Enter a price like 12.99',
      ),
  });
}

export function useRowFixForm({ target, rowError, previousFix, onSubmit }: RowFixFormOptions) {
  const displayCurrency = useDisplayCurrency();
  const row = { ...rowError, ...previousFix };
  const defaultItem = rowError.code === 'ambiguous_item' ? undefined : rowError.suggestions[0];

  return useFormik<RowFixValues>({
    initialValues: {
      item: previousFix?.item ?? defaultItem,
      colorId: row.colorId,
      quantity: row.quantity || 1,
      priceText: formatPriceInput(row.purchasePrice ?? null),
      currency: row.purchaseCurrency ?? displayCurrency,
      purchaseDate: row.purchaseDate ?? null,
    },
    validate: createFormValidator(createRowFixSchema(target)),
    onSubmit({ item, colorId, quantity, priceText, currency, purchaseDate }) {
      if (!item) {
        return;
      }
      const purchasePrice = parsePrice(priceText);
      onSubmit({
        item,
        colorId: item.type === 'part' ? colorId : null,
        quantity,
        ...(rowError.code === 'invalid_price' && {
          purchasePrice,
          purchaseCurrency: purchasePrice === null ? null : currency,
        }),
        ...(rowError.code === 'invalid_date' && { purchaseDate }),
      });
    },
  });
}
