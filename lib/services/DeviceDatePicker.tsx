import DateTimePicker, { type DateTimePickerEvent } from '@react-native-community/datetimepicker';
import { startOfDay } from 'date-fns';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { Platform } from 'react-native';

import type { DatePickerProps } from '@/types/services';

/** A dialog on Android and an inline calendar on iOS. */
export function DeviceDatePicker(props: DatePickerProps) {
  // Android reopens its dialog whenever `onChange` or `value` changes, so both must be stable.
  const latestProps = useRef(props);
  useLayoutEffect(() => {
    latestProps.current = props;
  });

  const handleChange = useCallback((event: DateTimePickerEvent, date?: Date) => {
    if (event.type === 'set' && date) {
      latestProps.current.onSelect(date);
    } else {
      latestProps.current.onDismiss();
    }
  }, []);

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={startOfDay(props.value)}
      maximumDate={props.maximumDate}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      onChange={handleChange}
    />
  );
}
