import { useMemo, useState } from 'react';

import { CatalogSearchField } from '@/components/catalog/CatalogSearchField';
import { ItemTypeControl } from '@/components/catalog/ItemTypeControl';
import { SearchResultList } from '@/components/catalog/SearchResultList';
import { Sheet } from '@/components/sheets/Sheet';
import { useCatalogSearch } from '@/hooks/useCatalogSearch';
import type { ItemSummary, ItemType } from '@/redux/api/generated/studshelfApi';
import { DEFAULT_CATALOG_FILTERS } from '@/utils/catalogFilters';

interface ItemPickerProps {
  /** Without it, the user chooses the type. */
  type?: ItemType;
  initialQuery?: string;
  /** Called after `onClose`. */
  onSelect: (item: ItemSummary) => void;
}

interface ItemPickerSheetProps extends ItemPickerProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
}

function ItemPicker({ type: fixedType, initialQuery = '', onSelect }: ItemPickerProps) {
  const [query, setQuery] = useState(initialQuery);
  const [type, setType] = useState(fixedType ?? null);
  const filters = useMemo(() => ({ ...DEFAULT_CATALOG_FILTERS, type }), [type]);
  const search = useCatalogSearch(query, filters);

  return (
    <>
      <CatalogSearchField value={query} onChangeText={setQuery} />
      {!fixedType && <ItemTypeControl value={type} onChange={setType} />}
      <SearchResultList search={search} onSelect={onSelect} imageSize={56} />
    </>
  );
}

export function ItemPickerSheet({ isOpen, onClose, title, ...pickerProps }: ItemPickerSheetProps) {
  function handleSelect(item: ItemSummary) {
    onClose();
    pickerProps.onSelect(item);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} icon="search" isScrollable={false}>
      <ItemPicker {...pickerProps} onSelect={handleSelect} />
    </Sheet>
  );
}
