import {View} from 'react-native';
import type {Pickers} from '../../src/services/pickers';

/** Tests find it by label and call `fireEvent(picker, 'change', value)`. */
function FakePicker({
  accessibilityLabel,
  displayText,
}: {
  accessibilityLabel: string;
  displayText: string;
}) {
  return (
    <View
      accessible
      aria-label={accessibilityLabel}
      aria-valuetext={displayText}
    />
  );
}

export const fakePickers: Pickers = {
  TimePicker: FakePicker,
  DatePicker: FakePicker,
};
