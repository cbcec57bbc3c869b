import { uniq } from 'es-toolkit';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/forms/Chip';
import { ChipRow } from '@/components/forms/ChipRow';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { Column } from '@/components/layout/Column';
import { ColorSwatch } from '@/components/primitives/ColorSwatch';
import { SPACING } from '@/components/theme';
import { useColors } from '@/hooks/useColors';

import type { CheckRow } from './partsCheck';

const STATUS_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'unchecked', label: 'To check' },
  { value: 'missing', label: 'Missing' },
] as const;

export interface CheckFilter {
  status: (typeof STATUS_OPTIONS)[number]['value'];
  /** Null shows every color. */
  colorId: number | null;
}

interface CheckFilterBarProps {
  rows: CheckRow[];
  filter: CheckFilter;
  onChange: (filter: CheckFilter) => void;
}

export function CheckFilterBar({ rows, filter, onChange }: CheckFilterBarProps) {
  const { findColor } = useColors();
  const colors = useMemo(
    () => uniq(rows.map((row) => row.colorId)).flatMap((colorId) => findColor(colorId) ?? []),
    [rows, findColor],
  );

  return (
    <Column gap="xs" style={styles.bar}>
      <SegmentedControl
        label="Parts shown"
        options={STATUS_OPTIONS}
        value={filter.status}
        onChange={(status) => onChange({ ...filter, status })}
      />
      <ChipRow>
        <Chip
          label="All colours"
          isSelected={filter.colorId === null}
          onPress={() => onChange({ ...filter, colorId: null })}
        />
        {colors.map((color) => (
          <Chip
            key={color.id}
            label={color.name}
            leading={<ColorSwatch rgb={color.rgb} />}
            isSelected={filter.colorId === color.id}
            onPress={() => onChange({ ...filter, colorId: color.id })}
          />
        ))}
      </ChipRow>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.page, paddingTop: SPACING.lg },
});
