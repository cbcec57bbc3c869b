import { PartRow } from '@/components/cards/PartRow';
import { Checkbox } from '@/components/forms/Checkbox';
import { Column } from '@/components/layout/Column';
import { AppText } from '@/components/primitives/AppText';
import type { Color } from '@/redux/api/generated/studshelfApi';
import { formatNumber } from '@/utils/numbers';

import type { CheckRow } from './partsCheck';

interface ChecklistRowProps {
  row: CheckRow;
  color: Color | undefined;
  /** Undefined while the row is unchecked. */
  missingQuantity: number | undefined;
  onChange: (missingQuantity: number | undefined) => void;
  onCount: () => void;
}

export function ChecklistRow({
  row,
  color,
  missingQuantity,
  onChange,
  onCount,
}: ChecklistRowProps) {
  return (
    <PartRow
      item={row.item}
      color={color}
      imageUrl={row.imageUrl}
      onPress={onCount}
      trailing={
        <>
          <Column gap="xxs" align="flex-end">
            <AppText variant="title3">×{formatNumber(row.quantity)}</AppText>
            {missingQuantity !== undefined && missingQuantity > 0 && (
              <AppText variant="micro" color="warningText">
                {formatNumber(missingQuantity)} missing
              </AppText>
            )}
          </Column>
          <Checkbox
            isLabelHidden
            label={['Have all', color?.name, row.item.name].filter(Boolean).join(' ')}
            isChecked={missingQuantity === 0}
            onChange={(isChecked) => onChange(isChecked ? 0 : undefined)}
          />
        </>
      }
    />
  );
}
