import { memo } from 'react';
import { useWindowDimensions } from 'react-native';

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

// In a narrower window the stepper would squeeze the name. The part sheet has one too.
const MIN_STEPPER_WINDOW_WIDTH = 380;

export const EditablePartRow = memo(function EditablePartRow({
  part,
  color,
  onEdit,
  onQuantityChange,
}: EditablePartRowProps) {
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale < MIN_STEPPER_WINDOW_WIDTH) {
    return (
      <PartRow
        item={part.item}
        color={color}
        quantity={part.quantity}
        onPress={() => onEdit(part)}
      />
    );
  }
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
