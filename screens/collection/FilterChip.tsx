import { Chip } from '@/components/forms/Chip';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import { useDisclosure } from '@/hooks/useDisclosure';

export interface FilterOption<Value> {
  value: Value | null;
  label: string;
  description?: string;
}

interface FilterChipProps<Value> {
  label: string;
  value: Value | null;
  /** Shown in place of `label` while the filter is set. */
  valueLabel: string | undefined;
  /** Called only while the sheet is open, because it may read every record. */
  listOptions: () => readonly FilterOption<Value>[];
  onChange: (value: Value | null) => void;
}

export function FilterChip<Value>({
  label,
  value,
  valueLabel,
  listOptions,
  onChange,
}: FilterChipProps<Value>) {
  const sheet = useDisclosure();
  return (
    <>
      {value === null ? (
        <Chip label={label} trailingIcon="chevron-down" onPress={sheet.open} />
      ) : (
        <Chip
          label={valueLabel ?? label}
          accessibilityLabel={`Clear ${label.toLowerCase()} filter: ${valueLabel}`}
          isSelected
          trailingIcon="close"
          onPress={() => onChange(null)}
        />
      )}
      {sheet.isOpen && (
        <OptionSheet
          isOpen
          onClose={sheet.close}
          title={label}
          icon="options-outline"
          options={listOptions()}
          value={value}
          onChange={onChange}
        />
      )}
    </>
  );
}
