import {Platform} from 'react-native';
import type {Pickers} from '../../pickers';
import {DialogDatePicker, DialogTimePicker} from './DialogPickers';
import {WheelDatePicker, WheelTimePicker} from './WheelPickers';

export function createPickers(): Pickers {
  return Platform.OS === 'ios'
    ? {TimePicker: WheelTimePicker, DatePicker: WheelDatePicker}
    : {TimePicker: DialogTimePicker, DatePicker: DialogDatePicker};
}
