import { ColorPickerSheet } from '@/components/catalog/ColorPickerSheet';
import { DateField } from '@/components/forms/DateField';
import { PriceField } from '@/components/forms/PriceField';
import { SelectField } from '@/components/forms/SelectField';
import { Stepper } from '@/components/forms/Stepper';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/primitives/AppText';
import { ColorSwatch } from '@/components/primitives/ColorSwatch';
import { useColors } from '@/hooks/useColors';
import { useDisclosure } from '@/hooks/useDisclosure';
import { FIELD_LIMITS } from '@/redux/api/generated/fieldLimits';
import { useListCurrenciesQuery } from '@/redux/api/generated/studshelfApi';
import type { ImportRowError } from '@/types/imports';
import { getFieldError, getTextFieldProps } from '@/utils/formValidation';

import type { RowFixForm } from './useRowFixForm';

interface RowFixFieldsProps {
  form: RowFixForm;
  rowError: ImportRowError;
}

/** The values of a row that the user can correct once its item is chosen. */
export function RowFixFields({ form, rowError }: RowFixFieldsProps) {
  const { item, colorId, quantity, currency, purchaseDate } = form.values;
  const color = useColors().findColor(colorId);
  const { data: currencies } = useListCurrenciesQuery();
  const colorPicker = useDisclosure();

  return (
    <>
      {item?.type === 'part' && (
        <SelectField
          label="Colour"
          placeholder="Choose a colour"
          valueText={color?.name ?? null}
          leading={color && <ColorSwatch rgb={color.rgb} />}
          error={getFieldError(form, 'colorId')}
          onPress={colorPicker.open}
        />
      )}
      {rowError.code === 'invalid_price' && (
        <PriceField
          label="Price paid"
          hint={item?.type === 'part' ? 'For the whole lot' : 'For one copy'}
          currency={currency}
          currencies={currencies?.currencies ?? [currency]}
          onCurrencyChange={(code) => form.setFieldValue('currency', code)}
          {...getTextFieldProps(form, 'priceText')}
        />
      )}
      {rowError.code === 'invalid_date' && (
        <DateField
          label="Purchase date"
          value={purchaseDate}
          onChange={(date) => form.setFieldValue('purchaseDate', date)}
          onClear={() => form.setFieldValue('purchaseDate', null)}
        />
      )}
      <Row justify="space-between">
        <AppText weight="semibold" color="textSecondary">
          Quantity
        </AppText>
        <Stepper
          label="Quantity"
          value={quantity}
          maximum={Math.max(FIELD_LIMITS.MocPartInput.quantity.maximum, rowError.quantity ?? 0)}
          onChange={(value) => form.setFieldValue('quantity', value)}
        />
      </Row>
      <ColorPickerSheet
        isOpen={colorPicker.isOpen}
        onClose={colorPicker.close}
        itemId={item?.id}
        value={colorId}
        onSelect={(id) => form.setFieldValue('colorId', id)}
      />
    </>
  );
}
