import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {Platform} from 'react-native';
import {uses24HourClock} from 'react-native-localize';

import type {TimePickerProps} from '@core/platform';

export function NativeTimePicker({
  date,
  label,
  locale,
  onChange,
  renderButton,
}: TimePickerProps) {
  const options = {
    mode: 'time',
    value: date,
    onValueChange: (_event: unknown, selectedDate: Date) =>
      onChange(selectedDate),
  } as const;
  if (Platform.OS === 'android') {
    return renderButton(() =>
      DateTimePickerAndroid.open({...options, is24Hour: uses24HourClock()}),
    );
  }
  return (
    <DateTimePicker
      {...options}
      display="compact"
      locale={locale}
      accessibilityLabel={label}
    />
  );
}
