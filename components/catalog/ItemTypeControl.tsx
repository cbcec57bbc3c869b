import { SegmentedControl } from '@/components/forms/SegmentedControl';
import type { ItemType } from '@/redux/api/generated/studshelfApi';

interface ItemTypeControlProps {
  value: ItemType | null;
  onChange: (type: ItemType | null) => void;
}

export const ITEM_TYPE_OPTIONS: { value: ItemType | null; label: string }[] = [
  { value: null, label: 'All' },
  { value: 'set', label: 'Sets' },
  { value: 'minifig', label: 'Minifigures' },
  { value: 'part', label: 'Parts' },
];

export function ItemTypeControl(props: ItemTypeControlProps) {
  return <SegmentedControl label="Type" options={ITEM_TYPE_OPTIONS} {...props} />;
}
