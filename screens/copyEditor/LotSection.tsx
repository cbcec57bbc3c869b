import { Card } from '@/components/cards/Card';
import { ColorPickerSheet } from '@/components/catalog/ColorPickerSheet';
import { Field } from '@/components/forms/Field';
import { SelectField } from '@/components/forms/SelectField';
import { Stepper } from '@/components/forms/Stepper';
import { ColorSwatch } from '@/components/primitives/ColorSwatch';
import { useColors } from '@/hooks/useColors';
import { useDisclosure } from '@/hooks/useDisclosure';

import { COPY_LIMITS, type CopyForm } from './copyForm';

interface LotSectionProps {
  form: CopyForm;
  itemId: string;
}

export function LotSection({ form, itemId }: LotSectionProps) {
  const { colorId, quantity } = form.values;
  const color = useColors().findColor(colorId);
  const colorSheet = useDisclosure();

  return (
    <Card>
      <SelectField
        label="Colour"
        placeholder="Choose a colour"
        valueText={color?.name ?? null}
        leading={color && <ColorSwatch rgb={color.rgb} size={18} />}
        onPress={colorSheet.open}
      />
      <Field label="Quantity">
        <Stepper
          label="Quantity"
          value={quantity}
          maximum={COPY_LIMITS.quantity.maximum}
          onChange={(value) => form.setFieldValue('quantity', value)}
        />
      </Field>
      <ColorPickerSheet
        isOpen={colorSheet.isOpen}
        onClose={colorSheet.close}
        itemId={itemId}
        value={colorId}
        onSelect={(value) => form.setFieldValue('colorId', value)}
      />
    </Card>
  );
}
