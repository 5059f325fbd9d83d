import { clockTimeOf, instantOf, minutesOf, wallClockAt, type ClockTime } from '@burnout/core/calendar';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { createElement } from 'react';
import { Platform } from 'react-native';
import type { TimePicker, WheelProps } from './types';

// Pickers take an instant. Today might lack an hour to daylight saving, and this date lacks none.
const instantAt = (time: ClockTime) => instantOf({ date: '2024-01-10', minutes: minutesOf(time) });
const timeOf = (instant: Date) => clockTimeOf(wallClockAt(instant).minutes);

function Wheel({ value, onChange }: WheelProps) {
  return createElement(DateTimePicker, {
    testID: 'time-wheel',
    mode: 'time',
    display: 'spinner',
    value: instantAt(value),
    onValueChange: (_event, instant) => onChange(timeOf(instant)),
    style: { alignSelf: 'center' },
  });
}

function ask(value: ClockTime): Promise<ClockTime | null> {
  return new Promise((resolve) =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value: instantAt(value),
      onValueChange: (_event, instant) => resolve(timeOf(instant)),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    }),
  );
}

export const timePicker: TimePicker | null =
  Platform.OS === 'ios' ? { kind: 'wheel', Wheel } : { kind: 'dialog', ask };
