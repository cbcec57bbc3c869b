import { Card } from '@/components/cards/Card';
import { LocationField } from '@/components/copies/LocationField';
import { DateField } from '@/components/forms/DateField';
import { PriceField } from '@/components/forms/PriceField';
import { TextField } from '@/components/forms/TextField';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { getTextFieldProps } from '@/utils/formValidation';

import { COPY_LIMITS, type CopyForm } from './copyForm';
import { usePriceCurrencies } from './usePriceCurrencies';

export function PurchaseSection({ form }: { form: CopyForm }) {
  const { values, setFieldValue } = form;
  const currencies = usePriceCurrencies(values.purchaseCurrency);

  return (
    <>
      <SectionHeader title="Purchase and storage" />
      <Card>
        <PriceField
          label="Purchase price"
          placeholder="What you paid"
          hint={values.quantity > 1 ? 'For the whole lot' : undefined}
          currency={values.purchaseCurrency}
          currencies={currencies}
          onCurrencyChange={(currency) => setFieldValue('purchaseCurrency', currency)}
          {...getTextFieldProps(form, 'purchasePrice')}
        />
        <DateField
          label="Purchase date"
          value={values.purchaseDate}
          onChange={(date) => setFieldValue('purchaseDate', date)}
          onClear={() => setFieldValue('purchaseDate', null)}
        />
        <LocationField {...getTextFieldProps(form, 'location')} />
        <TextField
          label="Notes"
          placeholder="Where it came from, marks, anything to remember"
          multiline
          characterLimit={COPY_LIMITS.notes.maxLength}
          {...getTextFieldProps(form, 'notes')}
        />
      </Card>
    </>
  );
}
