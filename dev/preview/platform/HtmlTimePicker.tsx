import dayjs from 'dayjs';
import {type CSSProperties, useRef} from 'react';
import {View} from 'react-native';

import type {TimePickerProps} from '@core/platform';

const HIDDEN_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  opacity: 0,
  pointerEvents: 'none',
};

/** As on Android, the app's own button opens the picker. */
export function HtmlTimePicker({
  date,
  onChange,
  renderButton,
}: TimePickerProps) {
  const inputRef = useRef<HTMLInputElement>(null);
  return (
    <View>
      {renderButton(() => inputRef.current?.showPicker())}
      <input
        ref={inputRef}
        type="time"
        tabIndex={-1}
        style={HIDDEN_STYLE}
        defaultValue={dayjs(date).format('HH:mm')}
        onChange={({target: {value}}) => {
          if (value !== '') {
            onChange(new Date(`${dayjs(date).format('YYYY-MM-DD')}T${value}`));
          }
        }}
      />
    </View>
  );
}
