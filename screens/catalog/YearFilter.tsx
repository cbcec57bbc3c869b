import { isEqual, range } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/forms/Chip';
import { ChipRow } from '@/components/forms/ChipRow';
import { SelectField } from '@/components/forms/SelectField';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { Sheet } from '@/components/sheets/Sheet';
import { useServices } from '@/hooks/useServices';
import type { YearRange } from '@/types/catalog';

interface YearFilterProps {
  /** The catalog's first and last year. */
  bounds: YearRange;
  value: YearRange | null;
  onChange: (yearRange: YearRange | null) => void;
}

const END_LABELS = { from: 'From', to: 'To' };

function listPresets(bounds: YearRange, currentYear: number) {
  const currentDecade = currentYear - (currentYear % 10);
  const decades = range(currentDecade, bounds.from - 10, -10).map((from) => ({
    label: `${from}s`,
    yearRange: { from, to: Math.min(from + 9, Math.max(bounds.to, currentYear)) },
  }));
  return [{ label: 'This year', yearRange: { from: currentYear, to: currentYear } }, ...decades];
}

/** Moves the other end too when `year` passes it. */
function moveRangeEnd({ from, to }: YearRange, end: keyof YearRange, year: number): YearRange {
  return end === 'from'
    ? { from: year, to: Math.max(to, year) }
    : { from: Math.min(from, year), to: year };
}

export function YearFilter({ bounds, value, onChange }: YearFilterProps) {
  const currentYear = new Date(useServices().clock.getCurrentTime()).getFullYear();
  const [editedEnd, setEditedEnd] = useState<keyof YearRange | null>(null);

  function selectYear(end: keyof YearRange, year: number) {
    setEditedEnd(null);
    onChange(moveRangeEnd(value ?? bounds, end, year));
  }

  return (
    <Column gap="xs">
      <SectionHeader variant="overline" title="Year" />
      <Row>
        {(['from', 'to'] as const).map((end) => (
          <SelectField
            key={end}
            flex={1}
            label={END_LABELS[end]}
            valueText={value && String(value[end])}
            placeholder="Any year"
            onPress={() => setEditedEnd(end)}
          />
        ))}
      </Row>
      <ChipRow>
        {listPresets(bounds, currentYear).map(({ label, yearRange }) => {
          const isSelected = isEqual(yearRange, value);
          return (
            <Chip
              key={label}
              label={label}
              isSelected={isSelected}
              onPress={() => onChange(isSelected ? null : yearRange)}
            />
          );
        })}
      </ChipRow>
      {editedEnd && (
        <Sheet
          isOpen
          title={`${END_LABELS[editedEnd]} year`}
          icon="calendar-outline"
          onClose={() => setEditedEnd(null)}
        >
          <Row isWrapping gap="sm">
            {range(bounds.to, bounds.from - 1, -1).map((year) => (
              <View key={year} style={styles.year}>
                <Chip
                  label={String(year)}
                  isSelected={year === value?.[editedEnd]}
                  onPress={() => selectYear(editedEnd, year)}
                />
              </View>
            ))}
          </Row>
        </Sheet>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ year: { minWidth: '23%' } });
