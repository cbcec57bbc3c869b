import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ItemTypeControl } from '@/components/catalog/ItemTypeControl';
import { Chip } from '@/components/forms/Chip';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/primitives/AppText';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import type { CatalogSearch } from '@/hooks/useCatalogSearch';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useServices } from '@/hooks/useServices';
import type { CatalogSort } from '@/redux/api/generated/studshelfApi';
import type { CatalogFilters } from '@/types/catalog';
import { applyTypeFilter, formatYearRange } from '@/utils/catalogFilters';
import { formatTimestamp } from '@/utils/dates';
import { ITEM_TYPE_LABELS } from '@/utils/itemLabels';
import { formatCount } from '@/utils/numbers';

import { FilterSheet } from './FilterSheet';

interface CatalogControlsProps {
  filters: CatalogFilters;
  results: CatalogSearch['results'];
  onChange: (filters: CatalogFilters) => void;
}

interface FilterChipProps {
  name: string;
  valueText: string | null;
  onOpen: () => void;
  onClear: () => void;
}

const SORT_OPTIONS: { value: CatalogSort; label: string }[] = [
  { value: 'relevance', label: 'Best match' },
  { value: 'newest', label: 'Newest' },
  { value: 'oldest', label: 'Oldest' },
  { value: 'pieces', label: 'Most pieces' },
  { value: 'name', label: 'Name' },
];

function FilterChip({ name, valueText, onOpen, onClear }: FilterChipProps) {
  if (valueText === null) {
    return <Chip label={name} trailingIcon="chevron-down" onPress={onOpen} />;
  }
  return (
    <Chip
      isSelected
      label={valueText}
      accessibilityLabel={`Remove filter ${valueText}`}
      trailingIcon="close"
      onPress={onClear}
    />
  );
}

function ResultSummary({ filters, results }: Omit<CatalogControlsProps, 'onChange'>) {
  const { clock } = useServices();
  if (!results || results.totalCount === 0) {
    return null;
  }
  const type = results.source === 'setIndex' ? 'set' : filters.type;
  const noun = type === null ? 'item' : ITEM_TYPE_LABELS[type].toLowerCase();
  return (
    <AppText
      variant="caption"
      color="textMuted"
      align="right"
      aria-live="polite"
      style={styles.summary}
    >
      {results.cachedAt === null
        ? formatCount(results.totalCount, noun)
        : `Saved ${formatTimestamp(results.cachedAt, clock.getCurrentTime())}`}
    </AppText>
  );
}

export function CatalogControls({ filters, results, onChange }: CatalogControlsProps) {
  const [editedFilter, setEditedFilter] = useState<'theme' | 'year' | null>(null);
  const sortSheet = useDisclosure();
  const isPartSearch = filters.type === 'part';
  const sortLabel = SORT_OPTIONS.find(({ value }) => value === filters.sort)?.label ?? '';
  const isSorted = filters.sort !== 'relevance';

  return (
    <>
      <ItemTypeControl
        value={filters.type}
        onChange={(type) => onChange(applyTypeFilter(filters, type))}
      />
      <Row isWrapping style={styles.chips}>
        {!isPartSearch && (
          <FilterChip
            name="Theme"
            valueText={filters.theme}
            onOpen={() => setEditedFilter('theme')}
            onClear={() => onChange({ ...filters, theme: null })}
          />
        )}
        <FilterChip
          name="Year"
          valueText={filters.yearRange && formatYearRange(filters.yearRange)}
          onOpen={() => setEditedFilter('year')}
          onClear={() => onChange({ ...filters, yearRange: null })}
        />
        <Chip
          icon="swap-vertical"
          label={sortLabel}
          isLabelHidden={!isSorted}
          accessibilityLabel={`Sort by: ${sortLabel}`}
          isSelected={isSorted}
          onPress={sortSheet.open}
        />
        <ResultSummary filters={filters} results={results} />
      </Row>

      {editedFilter && (
        <FilterSheet
          filters={filters}
          onApply={onChange}
          startsAtYear={editedFilter === 'year'}
          onClose={() => setEditedFilter(null)}
        />
      )}
      <OptionSheet
        title="Sort by"
        icon="swap-vertical"
        isOpen={sortSheet.isOpen}
        onClose={sortSheet.close}
        options={SORT_OPTIONS.filter(({ value }) => !isPartSearch || value !== 'pieces')}
        value={filters.sort}
        onChange={(sort) => onChange({ ...filters, sort })}
      />
    </>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 }, summary: { flexGrow: 1 } });
