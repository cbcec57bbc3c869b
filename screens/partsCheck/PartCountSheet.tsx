import { useState } from 'react';

import { ItemImage } from '@/components/artwork/ItemImage';
import { Field } from '@/components/forms/Field';
import { Stepper } from '@/components/forms/Stepper';
import { Row } from '@/components/layout/Row';
import { Button } from '@/components/primitives/Button';
import { Sheet } from '@/components/sheets/Sheet';
import type { Color } from '@/redux/api/generated/studshelfApi';
import { formatItemNumber } from '@/utils/formatItemNumber';
import { joinDetails } from '@/utils/joinDetails';
import { formatNumber } from '@/utils/numbers';

import type { CheckRow } from './partsCheck';

interface PartCountSheetProps {
  row: CheckRow;
  color: Color | undefined;
  missingQuantity: number | undefined;
  onChange: (missingQuantity: number) => void;
  onClose: () => void;
}

const IMAGE_SIZE = 104;

/** Open for as long as it is mounted. */
export function PartCountSheet({
  row,
  color,
  missingQuantity,
  onChange,
  onClose,
}: PartCountSheetProps) {
  // The sheet is opened because something is missing, and that is most often one piece.
  const [foundQuantity, setFoundQuantity] = useState(
    Math.max(row.quantity - (missingQuantity || 1), 0),
  );
  const shortfall = row.quantity - foundQuantity;

  function saveCount() {
    onChange(shortfall);
    onClose();
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={row.item.name}
      subtitle={joinDetails([color?.name, formatItemNumber(row.item)])}
      footer={
        <Button
          label={shortfall > 0 ? `Mark ${formatNumber(shortfall)} missing` : 'All there'}
          onPress={saveCount}
        />
      }
    >
      <Row gap="xl">
        <ItemImage item={row.item} imageUrl={row.imageUrl} rgb={color?.rgb} size={IMAGE_SIZE} />
        <Field label="Pieces you have" detail={`of ${formatNumber(row.quantity)}`} flex={1}>
          <Stepper
            label="Pieces you have"
            value={foundQuantity}
            minimum={0}
            maximum={row.quantity}
            onChange={setFoundQuantity}
          />
        </Field>
      </Row>
    </Sheet>
  );
}
