import { format, parseISO } from 'date-fns';

import type { DatePickerProps } from '@/types/services';

const DATE_FORMAT = 'yyyy-MM-dd';

export function BrowserDatePicker({
  maximumDate,
  colorScheme,
  onSelect,
  onDismiss,
}: DatePickerProps) {
  return (
    <input
      type="date"
      aria-label="Date picker"
      autoFocus
      max={maximumDate && format(maximumDate, DATE_FORMAT)}
      style={{ colorScheme, padding: 12, fontSize: 15 }}
      onKeyDown={({ key }) => key === 'Escape' && onDismiss()}
      onChange={({ target }) => {
        // While the year is being typed, the input reports years such as 0002.
        if (target.value >= '1000') {
          onSelect(parseISO(target.value));
        }
      }}
    />
  );
}
