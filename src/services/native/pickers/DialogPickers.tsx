import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useFocusEffect} from '@react-navigation/native';
import {noop} from 'lodash-es';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import {useCallback, type PropsWithChildren} from 'react';
import {Pressable, Text, type ViewStyle} from 'react-native';
import {
  BUTTON_HEIGHT,
  GAP,
  GUTTER,
  ICON_STROKE_WIDTH,
  RADII,
  TEXT_VARIANTS,
} from '../../../theme/metrics';
import {createThemedStyles, useTheme} from '../../../theme/ThemeContext';
import type {DatePickerProps, TimePickerProps} from '../../pickers';
import {
  convertDateToTime,
  convertTimeToDate,
  formatIsoDate,
  parseIsoDate,
  PICKER_TIME_ZONE,
} from './pickerValues';

interface FieldProps extends PropsWithChildren {
  accessibilityLabel: string;
  displayText: string;
  style: ViewStyle;
  onPress(): void;
}

function Field({displayText, style, ...pressableProps}: FieldProps) {
  const styles = useStyles();
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityValue={{text: displayText}}
      style={({pressed}) => [styles.field, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

/** Closes the dialog when another screen, such as a ringing alarm, covers its own. */
function useDismissOnBlur(mode: 'date' | 'time') {
  useFocusEffect(
    useCallback(
      () => () => {
        // It rejects when the activity is gone, and the dialog with it.
        DateTimePickerAndroid.dismiss(mode).catch(noop);
      },
      [mode],
    ),
  );
}

export function DialogTimePicker({
  value,
  onChange,
  uses24HourClock,
  ...fieldProps
}: TimePickerProps) {
  const styles = useStyles();
  useDismissOnBlur('time');

  function openDialog() {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: convertTimeToDate(value),
      is24Hour: uses24HourClock,
      timeZoneName: PICKER_TIME_ZONE,
      onValueChange: (_event, date) => onChange(convertDateToTime(date)),
    });
  }

  return (
    <Field {...fieldProps} style={styles.timeField} onPress={openDialog}>
      <Text style={styles.time} numberOfLines={1} adjustsFontSizeToFit>
        {fieldProps.displayText}
      </Text>
    </Field>
  );
}

export function DialogDatePicker({
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...fieldProps
}: DatePickerProps) {
  const styles = useStyles();
  const theme = useTheme();
  useDismissOnBlur('date');

  function openDialog() {
    DateTimePickerAndroid.open({
      mode: 'date',
      // A birth date is decades away.
      startOnYearSelection: true,
      value: parseIsoDate(value),
      minimumDate: parseIsoDate(minimumDate),
      maximumDate: parseIsoDate(maximumDate),
      timeZoneName: PICKER_TIME_ZONE,
      onValueChange: (_event, date) => onChange(formatIsoDate(date)),
    });
  }

  return (
    <Field {...fieldProps} style={styles.dateField} onPress={openDialog}>
      <Text style={styles.date}>{fieldProps.displayText}</Text>
      <CalendarIcon
        size={20}
        color={theme.secondaryText}
        strokeWidth={ICON_STROKE_WIDTH}
      />
    </Field>
  );
}

const useStyles = createThemedStyles(theme => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    borderWidth: 1,
    backgroundColor: theme.card,
  },
  pressed: {opacity: 0.7},
  timeField: {
    padding: GUTTER,
    borderRadius: RADII.card,
    borderColor: theme.cardBorder,
  },
  time: {
    ...TEXT_VARIANTS.numeral,
    flex: 1,
    textAlign: 'center',
    color: theme.text,
  },
  dateField: {
    gap: GAP,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 16,
    borderRadius: RADII.field,
    borderColor: theme.outline,
  },
  date: {...TEXT_VARIANTS.body, flex: 1, color: theme.text},
}));
