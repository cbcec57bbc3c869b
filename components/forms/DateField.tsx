import { parseISO } from 'date-fns';
import { Keyboard } from 'react-native';

import { Column } from '@/components/layout/Column';
import { useTheme } from '@/components/theme';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useServices } from '@/hooks/useServices';
import { formatDate, toIsoDate } from '@/utils/dates';

import { SelectField } from './SelectField';

interface DateFieldProps {
  label: string;
  /** `YYYY-MM-DD`, never later than today. */
  value: string | null;
  onChange: (value: string) => void;
  /** Makes the date optional. */
  onClear?: () => void;
  error?: string;
}

/** Needs a full-width row: iOS shows its calendar inline, under the field. */
export function DateField({ label, value, onChange, onClear, error }: DateFieldProps) {
  const { DatePicker, clock } = useServices();
  const { colors, colorScheme } = useTheme();
  const picker = useDisclosure();
  const today = new Date(clock.getCurrentTime());

  function openPicker() {
    Keyboard.dismiss();
    picker.open();
  }

  function selectDate(date: Date) {
    picker.close();
    onChange(toIsoDate(date));
  }

  return (
    <Column>
      <SelectField
        label={label}
        error={error}
        icon="calendar-outline"
        placeholder="Choose a date"
        valueText={value === null ? null : formatDate(value)}
        onPress={picker.isOpen ? picker.close : openPicker}
        onClear={onClear}
      />
      {picker.isOpen && (
        <DatePicker
          value={value === null ? today : parseISO(value)}
          maximumDate={today}
          colorScheme={colorScheme}
          accentColor={colors.chartUsed}
          onSelect={selectDate}
          onDismiss={picker.close}
        />
      )}
    </Column>
  );
}
