import { useState } from 'react';

import { AccountButton } from '@/components/account/AccountButton';
import { SearchField } from '@/components/forms/SearchField';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { FIELD_LIMITS } from '@/redux/api/generated/fieldLimits';

import { GalleryGrid } from './GalleryGrid';
import { GalleryPlaceholder } from './GalleryPlaceholder';
import { useGallerySearch } from './useGallerySearch';

export function GalleryScreen() {
  const [queryText, setQueryText] = useState('');
  const search = useGallerySearch(queryText);
  const header = (
    <ScreenHeader
      variant="tab"
      title="Gallery"
      subtitle="Published MOCs, newest first"
      trailing={<AccountButton />}
    >
      <SearchField
        placeholder="Search MOCs"
        maxLength={FIELD_LIMITS.MocInput.title.maxLength}
        value={queryText}
        onChangeText={setQueryText}
      />
    </ScreenHeader>
  );
  return (
    <ScreenLayout header={header} isScrollable={false}>
      <GalleryGrid
        key={search.query}
        search={search}
        placeholder={<GalleryPlaceholder search={search} onClearQuery={() => setQueryText('')} />}
      />
    </ScreenLayout>
  );
}
