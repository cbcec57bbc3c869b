import type { ItemSummary, ItemType } from '@/redux/api/generated/studshelfApi';
import { formatItemNumber } from '@/utils/formatItemNumber';
import { joinDetails } from '@/utils/joinDetails';
import { formatCount } from '@/utils/numbers';

export const ITEM_TYPE_LABELS: Record<ItemType, string> = {
  set: 'Set',
  minifig: 'Minifigure',
  part: 'Part',
};

/** "Icons · 1,254 pieces" for a set, "Minifigure · Star Wars" for other items. */
export function describeItem({ type, theme, pieces }: ItemSummary): string {
  if (type === 'set') {
    return joinDetails([theme, pieces ? formatCount(pieces, 'piece') : null]);
  }
  return joinDetails([ITEM_TYPE_LABELS[type], theme]);
}

/** "Set 10497". */
export function formatItemTitle(item: ItemSummary): string {
  return `${ITEM_TYPE_LABELS[item.type]} ${formatItemNumber(item)}`;
}
