import { useState } from 'react';

import { ItemImage } from '@/components/artwork/ItemImage';
import { ColorPickerSheet } from '@/components/catalog/ColorPickerSheet';
import { Field } from '@/components/forms/Field';
import { SelectField } from '@/components/forms/SelectField';
import { Stepper } from '@/components/forms/Stepper';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { Button } from '@/components/primitives/Button';
import { ColorSwatch } from '@/components/primitives/ColorSwatch';
import { Sheet } from '@/components/sheets/Sheet';
import { useColors } from '@/hooks/useColors';
import { getMocPartKey } from '@/utils/mocParts';
import { formatNumber } from '@/utils/numbers';

import { MAX_PART_QUANTITY } from '../mocFormValues';
import type { EditedPart, PartsEditor } from './usePartsEditor';

const IMAGE_SIZE = 112;

/** Sets the color and quantity of a new or existing row. A new row starts at the color picker. */
export function PartSheet({ editor, editedPart }: { editor: PartsEditor; editedPart: EditedPart }) {
  const { item, colorId, quantity, replacedKey } = editedPart;
  const [isPickingColor, setIsPickingColor] = useState(colorId === null);
  const color = useColors().findColor(colorId);
  const part = colorId === null ? null : { item, partItemId: item.id, colorId, quantity };
  const key = part && getMocPartKey(part);
  const equalPart = editor.parts.find(
    (other) => getMocPartKey(other) === key && key !== replacedKey,
  );
  const close = () => editor.setEditedPart(null);

  function confirmPart() {
    if (!part) {
      setIsPickingColor(true);
      return;
    }
    close();
    if (replacedKey === null) {
      editor.addPart(part);
    } else {
      editor.replacePart(replacedKey, part);
    }
  }

  function removePart(removedKey: string) {
    close();
    editor.removePart(removedKey);
  }

  const footer = (
    <Row align="stretch">
      {replacedKey !== null && (
        <Button label="Remove" variant="danger" flex={1} onPress={() => removePart(replacedKey)} />
      )}
      <Button
        label={replacedKey === null ? 'Add to list' : 'Update'}
        flex={2}
        onPress={confirmPart}
      />
    </Row>
  );

  return (
    <>
      <Sheet
        isOpen={!isPickingColor}
        onClose={close}
        title={item.name}
        subtitle={item.number}
        footer={footer}
      >
        <Column align="center">
          <ItemImage item={item} rgb={color?.rgb} size={IMAGE_SIZE} />
        </Column>
        <SelectField
          label="Colour"
          placeholder="Choose a colour"
          valueText={color?.name ?? null}
          leading={color && <ColorSwatch rgb={color.rgb} size={20} />}
          onPress={() => setIsPickingColor(true)}
        />
        <Field
          label="Quantity"
          hint={equalPart && `Joins the ${formatNumber(equalPart.quantity)} already in the list.`}
        >
          <Stepper
            label="Quantity"
            value={quantity}
            maximum={MAX_PART_QUANTITY}
            onChange={(value) => editor.setEditedPart({ ...editedPart, quantity: value })}
          />
        </Field>
      </Sheet>
      <ColorPickerSheet
        isOpen={isPickingColor}
        onClose={() => setIsPickingColor(false)}
        itemId={item.id}
        value={colorId}
        onSelect={(value) => editor.setEditedPart({ ...editedPart, colorId: value })}
      />
    </>
  );
}
