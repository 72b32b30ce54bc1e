import type {ComponentType} from 'react';

interface PickerProps<Value> {
  value: Value;
  onChange(value: Value): void;
  accessibilityLabel: string;
  /** `value` as the user should read it, for a picker that opens from a field. */
  displayText: string;
}

export interface TimeOfDay {
  hour: number;
  minute: number;
}

export type TimePickerProps = PickerProps<TimeOfDay> & {
  uses24HourClock: boolean;
};

/** Dates are YYYY-MM-DD, so that they mean the same day in every time zone. */
export type DatePickerProps = PickerProps<string> & {
  minimumDate: string;
  maximumDate: string;
};

/** The platform's pickers: inline wheels on iOS, a field that opens a dialog on Android. */
export interface Pickers {
  TimePicker: ComponentType<TimePickerProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
