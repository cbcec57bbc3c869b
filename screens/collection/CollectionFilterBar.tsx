import { ITEM_TYPE_OPTIONS } from '@/components/catalog/ItemTypeControl';
import { ChipRow } from '@/components/forms/ChipRow';
import { SearchField } from '@/components/forms/SearchField';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { IconButton } from '@/components/primitives/IconButton';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { Copy, WishlistEntry } from '@/types/records';
import { WEAR_LABELS } from '@/utils/copyCondition';
import { formatNumber } from '@/utils/numbers';

import type { CollectionFilter, ConditionFilter } from './collectionFilter';
import { SORT_OPTIONS, type SortOrder } from './collectionSort';
import { FilterChip, type FilterOption } from './FilterChip';

interface CollectionFilterBarProps {
  /** The themes and locations on offer come from these. */
  records: readonly (Copy | WishlistEntry)[];
  hasCopyFilters: boolean;
  filter: CollectionFilter;
  onFilterChange: (filter: CollectionFilter) => void;
  onSearchFocusChange: (isFocused: boolean) => void;
  sortOrder: SortOrder;
  onSortOrderChange: (sortOrder: SortOrder) => void;
}

const NO_LOCATION_LABEL = 'No location';

const CONDITION_OPTIONS: FilterOption<ConditionFilter>[] = [
  { value: null, label: 'Any condition' },
  { value: 'new_sealed', label: 'Sealed' },
  { value: 'used', label: 'Used' },
  ...Object.entries(WEAR_LABELS).map(([wearGrade, label]) => ({
    value: Number(wearGrade),
    label: `Wear ${wearGrade} · ${label}`,
  })),
  { value: 'unrecorded', label: 'Wear not recorded' },
];

/** Returns one option for each distinct text, with the number of its occurrences. */
function listTextOptions(texts: string[], anyLabel: string): FilterOption<string>[] {
  const countsByText = new Map<string, number>();
  texts.forEach((text) => countsByText.set(text, (countsByText.get(text) ?? 0) + 1));
  const options = [...countsByText]
    .sort(([first], [second]) => first.localeCompare(second))
    .map(([text, count]) => ({
      value: text,
      label: `${text || NO_LOCATION_LABEL} (${formatNumber(count)})`,
    }));
  return [{ value: null, label: anyLabel }, ...options];
}

export function CollectionFilterBar({
  records,
  hasCopyFilters,
  filter,
  onFilterChange,
  onSearchFocusChange,
  sortOrder,
  onSortOrderChange,
}: CollectionFilterBarProps) {
  const sortSheet = useDisclosure();
  const updateFilter = (changes: Partial<CollectionFilter>) =>
    onFilterChange({ ...filter, ...changes });

  return (
    <Column gap="sm">
      <Row>
        <SearchField
          flex={1}
          placeholder="Search your collection"
          onFocus={() => onSearchFocusChange(true)}
          onBlur={() => onSearchFocusChange(false)}
          value={filter.query}
          onChangeText={(query) => updateFilter({ query })}
        />
        <IconButton
          variant="secondary"
          icon="swap-vertical"
          label="Sort"
          onPress={sortSheet.open}
        />
      </Row>
      <ChipRow>
        <FilterChip
          label="Type"
          value={filter.type}
          valueLabel={ITEM_TYPE_OPTIONS.find(({ value }) => value === filter.type)?.label}
          listOptions={() => ITEM_TYPE_OPTIONS}
          onChange={(type) => updateFilter({ type })}
        />
        {hasCopyFilters && (
          <FilterChip
            label="Condition"
            value={filter.condition}
            valueLabel={CONDITION_OPTIONS.find(({ value }) => value === filter.condition)?.label}
            listOptions={() => CONDITION_OPTIONS}
            onChange={(condition) => updateFilter({ condition })}
          />
        )}
        <FilterChip
          label="Theme"
          value={filter.theme}
          valueLabel={filter.theme ?? undefined}
          listOptions={() =>
            listTextOptions(
              records.flatMap(({ item }) => item.theme || []),
              'All themes',
            )
          }
          onChange={(theme) => updateFilter({ theme })}
        />
        {hasCopyFilters && (
          <FilterChip
            label="Location"
            value={filter.location}
            valueLabel={filter.location || NO_LOCATION_LABEL}
            listOptions={() =>
              listTextOptions(
                records.flatMap((record) => ('location' in record ? (record.location ?? '') : [])),
                'All locations',
              )
            }
            onChange={(location) => updateFilter({ location })}
          />
        )}
      </ChipRow>
      <OptionSheet
        title="Sort by"
        icon="swap-vertical"
        isOpen={sortSheet.isOpen}
        onClose={sortSheet.close}
        options={SORT_OPTIONS}
        value={sortOrder}
        onChange={onSortOrderChange}
      />
    </Column>
  );
}
