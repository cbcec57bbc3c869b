import { useState } from 'react';

import { ITEM_TYPE_OPTIONS, ItemTypeControl } from '@/components/catalog/ItemTypeControl';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { LoadErrorBanner } from '@/components/feedback/LoadErrorBanner';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { Button } from '@/components/primitives/Button';
import { Sheet } from '@/components/sheets/Sheet';
import { useGetCatalogFacetsQuery } from '@/redux/api/generated/studshelfApi';
import type { CatalogFilters } from '@/types/catalog';
import { applyTypeFilter, DEFAULT_CATALOG_FILTERS, formatYearRange } from '@/utils/catalogFilters';
import { joinDetails } from '@/utils/joinDetails';

import { ThemeFilter } from './ThemeFilter';
import { YearFilter } from './YearFilter';

interface FilterSheetProps {
  filters: CatalogFilters;
  onApply: (filters: CatalogFilters) => void;
  startsAtYear: boolean;
  onClose: () => void;
}

function describeFilters({ type, theme, yearRange }: CatalogFilters): string {
  const typeLabel = type && ITEM_TYPE_OPTIONS.find(({ value }) => value === type)?.label;
  return (
    joinDetails([typeLabel, theme, yearRange && formatYearRange(yearRange)]) || 'Whole catalogue'
  );
}

/** Open while mounted. Edits a draft, which closing without Apply discards. */
export function FilterSheet({ filters, onApply, startsAtYear, onClose }: FilterSheetProps) {
  const [draft, setDraft] = useState(filters);
  const { data: facets, isError, refetch } = useGetCatalogFacetsQuery();

  function applyDraft() {
    onClose();
    onApply(draft);
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title="Filters"
      subtitle={describeFilters(draft)}
      icon="options-outline"
      startsAtEnd={startsAtYear}
      footer={
        <Row>
          <Button
            label="Reset"
            variant="secondary"
            flex={1}
            onPress={() => setDraft({ ...DEFAULT_CATALOG_FILTERS, sort: draft.sort })}
          />
          <Button label="Apply" flex={2} onPress={applyDraft} />
        </Row>
      }
    >
      <Column gap="xs">
        <SectionHeader variant="overline" title="Type" />
        <ItemTypeControl
          value={draft.type}
          onChange={(type) => setDraft(applyTypeFilter(draft, type))}
        />
      </Column>
      {!facets && isError && <LoadErrorBanner message="Themes and years" onRetry={refetch} />}
      {!facets && !isError && <ListSkeleton rowCount={3} imageSize={32} />}
      {facets && draft.type !== 'part' && (
        <ThemeFilter
          themes={facets.themes}
          value={draft.theme}
          onChange={(theme) => setDraft({ ...draft, theme })}
        />
      )}
      {facets && facets.minYear !== null && facets.maxYear !== null && (
        <YearFilter
          bounds={{ from: facets.minYear, to: facets.maxYear }}
          value={draft.yearRange}
          onChange={(yearRange) => setDraft({ ...draft, yearRange })}
        />
      )}
    </Sheet>
  );
}
