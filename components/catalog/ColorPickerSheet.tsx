import { FlashList } from '@shopify/flash-list';
import { partition, sortBy } from 'es-toolkit';
import { useState } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { LoadErrorState } from '@/components/feedback/LoadErrorState';
import { OptionTile } from '@/components/forms/OptionTile';
import { SearchField } from '@/components/forms/SearchField';
import { ListGap } from '@/components/layout/ListGap';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { ColorSwatch } from '@/components/primitives/ColorSwatch';
import { Sheet } from '@/components/sheets/Sheet';
import { useCatalogItem } from '@/hooks/useCatalogItem';
import { useColors } from '@/hooks/useColors';
import type { Color } from '@/redux/api/generated/studshelfApi';
import { createTextMatcher, toSearchKey } from '@/utils/textSearch';

interface ColorPickerProps {
  value: number | null;
  /** Called after `onClose`. */
  onSelect: (colorId: number) => void;
  /** Lists the colors that this part is known in first. */
  itemId?: string;
}

interface ColorPickerSheetProps extends ColorPickerProps {
  isOpen: boolean;
  onClose: () => void;
}

/** A string is a section title. */
type ColorListRow = Color | string;

function buildRows(colors: Color[], knownColorIds: number[], query: string): ColorListRow[] {
  // The catalog spells it "Gray".
  const matchesQuery = createTextMatcher(query.replace(/grey/gi, 'gray'));
  const [knownColors, otherColors] = partition(
    colors.filter(({ name }) => matchesQuery(toSearchKey(name))),
    ({ id }) => knownColorIds.includes(id),
  );
  const sortedOtherColors = sortBy(otherColors, ['name']);
  if (knownColors.length === 0) {
    return sortedOtherColors;
  }
  return [
    'Known for this part',
    ...sortBy(knownColors, [({ id }) => knownColorIds.indexOf(id)]),
    ...(otherColors.length > 0 ? ['Other colours', ...sortedOtherColors] : []),
  ];
}

function ColorPicker({ value, onSelect, itemId }: ColorPickerProps) {
  const [query, setQuery] = useState('');
  const { colors, isError, refetch } = useColors();
  const { item: part } = useCatalogItem(itemId);

  if (colors.length === 0) {
    return isError ? (
      <LoadErrorState isCompact onRetry={refetch} />
    ) : (
      <ListSkeleton imageSize={28} />
    );
  }
  const knownColorIds = part?.colorVariants.map(({ colorId }) => colorId) ?? [];
  return (
    <>
      <SearchField placeholder="Search colours" value={query} onChangeText={setQuery} />
      <FlashList
        data={buildRows(colors, knownColorIds, query)}
        keyExtractor={(row) => (typeof row === 'string' ? row : String(row.id))}
        getItemType={(row) => typeof row}
        renderItem={({ item: row }) =>
          typeof row === 'string' ? (
            <SectionHeader variant="overline" title={row} />
          ) : (
            <OptionTile
              label={row.name}
              leading={<ColorSwatch rgb={row.rgb} size={26} />}
              isSelected={row.id === value}
              onPress={() => onSelect(row.id)}
            />
          )
        }
        ItemSeparatorComponent={ListGap}
        ListEmptyComponent={<EmptyState isCompact icon="search" title="No colours match" />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}

export function ColorPickerSheet({ isOpen, onClose, ...pickerProps }: ColorPickerSheetProps) {
  function handleSelect(colorId: number) {
    onClose();
    pickerProps.onSelect(colorId);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Colour"
      icon="color-palette-outline"
      isScrollable={false}
    >
      <ColorPicker {...pickerProps} onSelect={handleSelect} />
    </Sheet>
  );
}
