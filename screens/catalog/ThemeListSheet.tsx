import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { OptionTile } from '@/components/forms/OptionTile';
import { SearchField } from '@/components/forms/SearchField';
import { ListGap } from '@/components/layout/ListGap';
import { Sheet } from '@/components/sheets/Sheet';
import type { ThemeFacet } from '@/redux/api/generated/studshelfApi';
import { formatCount } from '@/utils/numbers';
import { createTextMatcher, toSearchKey } from '@/utils/textSearch';

import { ThemeSwatch } from './ThemeSwatch';

interface ThemeListSheetProps {
  themes: ThemeFacet[];
  value: string | null;
  onSelect: (theme: string) => void;
  onClose: () => void;
}

/** Open while mounted. */
export function ThemeListSheet({ themes, value, onSelect, onClose }: ThemeListSheetProps) {
  const [query, setQuery] = useState('');
  const matchesQuery = createTextMatcher(query);

  return (
    <Sheet isOpen onClose={onClose} title="All themes" icon="albums-outline" isScrollable={false}>
      <SearchField placeholder="Search themes" value={query} onChangeText={setQuery} />
      <FlashList
        data={themes.filter(({ name }) => matchesQuery(toSearchKey(name)))}
        keyExtractor={({ name }) => name}
        renderItem={({ item: { name, itemCount } }) => (
          <OptionTile
            label={name}
            description={formatCount(itemCount, 'item')}
            leading={<ThemeSwatch theme={name} />}
            isSelected={name === value}
            onPress={() => {
              onClose();
              onSelect(name);
            }}
          />
        )}
        ItemSeparatorComponent={ListGap}
        ListEmptyComponent={<EmptyState isCompact icon="search" title="No themes match" />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
    </Sheet>
  );
}
