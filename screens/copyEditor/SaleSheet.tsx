import { useFormik } from 'formik';
import { z } from 'zod';

import { SAVE_FAILED_TOAST } from '@/components/copies/saveFailedToast';
import { Banner } from '@/components/feedback/Banner';
import { DateField } from '@/components/forms/DateField';
import { Field } from '@/components/forms/Field';
import { PriceField } from '@/components/forms/PriceField';
import { Stepper } from '@/components/forms/Stepper';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { Button } from '@/components/primitives/Button';
import { Sheet } from '@/components/sheets/Sheet';
import { useDisplayCurrency } from '@/hooks/useDisplayCurrency';
import { useServices } from '@/hooks/useServices';
import type { Copy } from '@/types/records';
import { toIsoDate } from '@/utils/dates';
import { createFormValidator, getTextFieldProps } from '@/utils/formValidation';
import { formatCount, formatNumber } from '@/utils/numbers';
import { formatPriceInput, parsePrice } from '@/utils/price';

import { priceTextSchema } from './priceTextSchema';
import { usePriceCurrencies } from './usePriceCurrencies';
import { useSaleActions } from './useSaleActions';

interface SaleSheetProps {
  copy: Copy;
  onClose: () => void;
  /** Follows `onClose` when a copy that was unsold has been sold. */
  onSold: () => void;
}

interface SaleFormValues {
  soldQuantity: number;
  salePrice: string;
  saleCurrency: string;
  soldAt: string;
  isSaleShared: boolean;
}

const validateSaleForm = createFormValidator<SaleFormValues>(
  z.object({ salePrice: priceTextSchema.regex(/\S/, 'Enter the price, or 0 if you gave it away') }),
);

/** Open for as long as it is mounted, so that each opening starts from the stored copy. */
export function SaleSheet({ copy, onClose, onSold }: SaleSheetProps) {
  const { clock } = useServices();
  const displayCurrency = useDisplayCurrency();
  const { saveSale } = useSaleActions(copy);
  const isNewSale = copy.soldAt === null;
  const isShareable = copy.completeness !== 'incomplete';

  const form = useFormik<SaleFormValues>({
    initialValues: {
      soldQuantity: copy.quantity,
      salePrice: formatPriceInput(copy.salePrice),
      saleCurrency: copy.saleCurrency ?? displayCurrency,
      soldAt: copy.soldAt ?? toIsoDate(clock.getCurrentTime()),
      isSaleShared: copy.isSaleShared && isShareable,
    },
    validate: validateSaleForm,
    async onSubmit({ soldQuantity, salePrice, ...sale }, { setStatus }) {
      try {
        await saveSale({ ...sale, salePrice: parsePrice(salePrice) }, soldQuantity);
      } catch {
        setStatus(SAVE_FAILED_TOAST.message);
        return;
      }
      onClose();
      if (isNewSale) {
        onSold();
      }
    },
  });
  const { values, setFieldValue } = form;
  const currencies = usePriceCurrencies(values.saleCurrency);

  return (
    <Sheet
      isOpen
      onClose={onClose}
      icon="pricetag-outline"
      title={isNewSale ? 'Mark as sold' : 'Edit sale'}
      subtitle={copy.item.name}
      footer={
        <Button
          label={isNewSale ? 'Mark as sold' : 'Save sale'}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      {form.status !== undefined && <Banner tone="danger" title={form.status} />}
      {isNewSale && copy.quantity > 1 && (
        <Field label="Pieces sold" detail={`of ${formatNumber(copy.quantity)}`}>
          <Stepper
            label="Pieces sold"
            value={values.soldQuantity}
            maximum={copy.quantity}
            onChange={(quantity) => setFieldValue('soldQuantity', quantity)}
          />
        </Field>
      )}
      <PriceField
        label="Sale price"
        placeholder="What you received"
        hint={
          values.soldQuantity > 1
            ? `For all ${formatCount(values.soldQuantity, 'piece')}`
            : undefined
        }
        currency={values.saleCurrency}
        currencies={currencies}
        onCurrencyChange={(currency) => setFieldValue('saleCurrency', currency)}
        {...getTextFieldProps(form, 'salePrice')}
      />
      <DateField
        label="Sale date"
        value={values.soldAt}
        onChange={(date) => setFieldValue('soldAt', date)}
      />
      <SwitchRow
        label="Share this price anonymously"
        description={
          isShareable
            ? 'It improves the value range for everyone. Your name is never shown with it.'
            : "Sales of incomplete copies don't count towards value ranges."
        }
        isDisabled={!isShareable}
        value={values.isSaleShared}
        onChange={(isShared) => setFieldValue('isSaleShared', isShared)}
      />
    </Sheet>
  );
}
