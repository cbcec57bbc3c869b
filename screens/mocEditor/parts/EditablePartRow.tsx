import { memo } from 'react';

import { PartRow } from '@/components/cards/PartRow';
import { Stepper } from '@/components/forms/Stepper';
import type { Color } from '@/redux/api/generated/studshelfApi';
import type { MocPart } from '@/types/records';
import { joinDetails } from '@/utils/joinDetails';

import { MAX_PART_QUANTITY } from '../mocFormValues';

interface EditablePartRowProps {
  part: MocPart;
  color: Color | undefined;
  onEdit: (part: MocPart) => void;
  onQuantityChange: (part: MocPart, quantity: number) => void;
}

export const EditablePartRow = memo(function EditablePartRow({
  part,
  color,
  onEdit,
  onQuantityChange,
}: EditablePartRowProps) {
  return (
    <PartRow
      item={part.item}
      color={color}
      onPress={() => onEdit(part)}
      trailing={
        <Stepper
          label={`quantity of ${joinDetails([part.item.name, color?.name])}`}
          value={part.quantity}
          maximum={MAX_PART_QUANTITY}
          onChange={(quantity) => onQuantityChange(part, quantity)}
        />
      }
    />
  );
});
