import type {InputHTMLAttributes} from 'react';
import type {
  DatePickerProps,
  Pickers,
  TimePickerProps,
} from '../../src/services/pickers';
import {useTheme} from '../../src/theme/ThemeContext';

function PickerInput(inputProps: InputHTMLAttributes<HTMLInputElement>) {
  const theme = useTheme();
  const colors = {
    color: theme.text,
    background: theme.card,
    borderColor: theme.cardBorder,
    colorScheme: theme.isDark ? 'dark' : 'light',
  };
  return <input className="picker" required style={colors} {...inputProps} />;
}

function TimePicker({value, onChange, accessibilityLabel}: TimePickerProps) {
  return (
    <PickerInput
      type="time"
      aria-label={accessibilityLabel}
      defaultValue={[value.hour, value.minute]
        .map(part => String(part).padStart(2, '0'))
        .join(':')}
      onChange={({target}) => {
        if (target.validity.valid) {
          const [hour, minute] = target.value.split(':').map(Number);
          onChange({hour, minute});
        }
      }}
    />
  );
}

/** Like the phone's picker, it reports only dates within its bounds, and shows the last one. */
function DatePicker({
  value,
  onChange,
  accessibilityLabel,
  minimumDate,
  maximumDate,
}: DatePickerProps) {
  return (
    <PickerInput
      type="date"
      aria-label={accessibilityLabel}
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      onChange={({target}) => target.validity.valid && onChange(target.value)}
      onBlur={({target}) => (target.value = value)}
    />
  );
}

export const browserPickers: Pickers = {TimePicker, DatePicker};
