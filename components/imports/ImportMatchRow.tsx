import { ItemImage } from '@/components/artwork/ItemImage';
import { ListRow } from '@/components/cards/ListRow';
import { Checkbox } from '@/components/forms/Checkbox';
import { AppText } from '@/components/primitives/AppText';
import { SIZE } from '@/components/theme';
import { useColors } from '@/hooks/useColors';
import type { ImportRow } from '@/types/imports';
import { formatDate } from '@/utils/dates';
import { formatItemNumber } from '@/utils/formatItemNumber';
import { joinDetails } from '@/utils/joinDetails';
import { formatMoney } from '@/utils/money';
import { formatNumber } from '@/utils/numbers';

interface ImportMatchRowProps {
  row: ImportRow;
  isSelected: boolean;
  onSelectionChange: (isSelected: boolean) => void;
  /** Given for a row that the user corrected, so that they can correct it again. */
  onEdit?: () => void;
}

function describeRow(row: ImportRow, colorName: string | undefined): string {
  const { quantity, purchasePrice, purchaseCurrency, purchaseDate } = row;
  return joinDetails([
    row.isWishlist && 'Wishlist',
    colorName,
    (quantity > 1 || row.item.type === 'part') && `×${formatNumber(quantity)}`,
    row.soldAt && 'Sold',
    row.sealed && 'Sealed',
    row.wearGrade && `Wear ${row.wearGrade}`,
    row.completeness === 'incomplete' && 'Incomplete',
    purchasePrice && purchaseCurrency && formatMoney(purchasePrice, purchaseCurrency),
    purchaseDate && formatDate(purchaseDate),
    row.location,
  ]);
}

export function ImportMatchRow({
  row,
  isSelected,
  onSelectionChange,
  onEdit,
}: ImportMatchRowProps) {
  const color = useColors().findColor(row.colorId);
  const description = describeRow(row, color?.name);
  return (
    <ListRow
      title={row.item.name}
      leading={<ItemImage item={row.item} rgb={color?.rgb} size={SIZE.touchTarget} />}
      subtitle={
        <AppText variant="caption" color="textMuted" numberOfLines={2}>
          <AppText variant="caption" weight="bold" color="accentText">
            {formatItemNumber(row.item)}
          </AppText>
          {description !== '' && ` · ${description}`}
        </AppText>
      }
      trailing={
        <Checkbox
          label={`Import ${joinDetails([row.item.name, color?.name])}`}
          isLabelHidden
          isChecked={isSelected}
          onChange={onSelectionChange}
        />
      }
      onPress={onEdit}
    />
  );
}
