import DateTimePicker, {
  type IOSNativeProps,
} from '@react-native-community/datetimepicker';
import {StyleSheet} from 'react-native';
import {useTheme} from '../../../theme/ThemeContext';
import type {DatePickerProps, TimePickerProps} from '../../pickers';
import {
  convertDateToTime,
  convertTimeToDate,
  formatIsoDate,
  parseIsoDate,
  PICKER_TIME_ZONE,
} from './pickerValues';

function Wheels(props: IOSNativeProps) {
  const theme = useTheme();
  return (
    <DateTimePicker
      display="spinner"
      timeZoneName={PICKER_TIME_ZONE}
      themeVariant={theme.isDark ? 'dark' : 'light'}
      textColor={theme.text}
      style={styles.wheels}
      {...props}
    />
  );
}

/** iOS chooses 12 or 24 hours itself, from the setting that `uses24HourClock` reports. */
export function WheelTimePicker({
  value,
  onChange,
  accessibilityLabel,
}: TimePickerProps) {
  return (
    <Wheels
      mode="time"
      value={convertTimeToDate(value)}
      onValueChange={(_event, date) => onChange(convertDateToTime(date))}
      accessibilityLabel={accessibilityLabel}
    />
  );
}

export function WheelDatePicker({
  value,
  onChange,
  minimumDate,
  maximumDate,
  accessibilityLabel,
}: DatePickerProps) {
  return (
    <Wheels
      mode="date"
      value={parseIsoDate(value)}
      minimumDate={parseIsoDate(minimumDate)}
      maximumDate={parseIsoDate(maximumDate)}
      onValueChange={(_event, date) => onChange(formatIsoDate(date))}
      accessibilityLabel={accessibilityLabel}
    />
  );
}

const styles = StyleSheet.create({
  wheels: {alignSelf: 'center'},
});
