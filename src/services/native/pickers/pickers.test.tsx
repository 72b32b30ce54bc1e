import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {setPlatform} from '../../../../test/native/setPlatform';
import {createPickers} from './pickers';

// A screen that is focused for as long as it is mounted.
jest.mock('@react-navigation/native', () => ({
  useFocusEffect: effect => require('react').useEffect(effect, [effect]),
}));

const onChange = jest.fn();

beforeEach(() => {
  jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue(true);
});

function renderTimePicker() {
  const {TimePicker} = createPickers();
  render(
    <TimePicker
      value={{hour: 6, minute: 30}}
      onChange={onChange}
      uses24HourClock={false}
      accessibilityLabel="Time"
      displayText="6:30 AM"
    />,
  );
}

function renderDatePicker() {
  const {DatePicker} = createPickers();
  render(
    <DatePicker
      value="1950-06-01"
      onChange={onChange}
      minimumDate="1900-01-01"
      maximumDate="2030-01-15"
      accessibilityLabel="Birth date"
      displayText="1 June 1950"
    />,
  );
}

const createChangeEvent = (isoTime: string) => ({
  nativeEvent: {timestamp: Date.parse(isoTime), utcOffset: 0},
});

beforeEach(() => {
  jest.clearAllMocks();
  // Noon UTC is already the next day here.
  globalThis.setTimeZone('Pacific/Auckland');
});

describe('on iOS', () => {
  it('shows the time on wheels in UTC', () => {
    renderTimePicker();

    expect(screen.UNSAFE_getByType(DateTimePicker).props).toMatchObject({
      display: 'spinner',
      timeZoneName: 'UTC',
      value: new Date('2001-01-15T06:30Z'),
    });
  });

  it('reports the picked time', () => {
    renderTimePicker();

    fireEvent(
      screen.getByLabelText('Time'),
      'change',
      createChangeEvent('2001-01-15T23:05Z'),
    );

    expect(onChange).toHaveBeenCalledWith({hour: 23, minute: 5});
  });

  it('reports the picked day whatever the time zone', () => {
    renderDatePicker();

    fireEvent(
      screen.getByLabelText('Birth date'),
      'change',
      createChangeEvent('1900-01-01T12:00Z'),
    );

    expect(onChange).toHaveBeenCalledWith('1900-01-01');
  });
});

describe('on Android', () => {
  const openDialog = jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation();

  function pickInDialog(isoTime: string) {
    openDialog.mock.lastCall?.[0].onValueChange?.(
      createChangeEvent(isoTime),
      new Date(isoTime),
    );
  }

  beforeEach(() => setPlatform('android'));

  it('shows the value in a labelled field', () => {
    renderTimePicker();

    expect(
      screen.getByRole('button', {name: 'Time', value: {text: '6:30 AM'}}),
    ).toHaveTextContent('6:30 AM');
  });

  it('dismisses the dialog when its screen loses the focus', () => {
    renderTimePicker();

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });

  it('reports the time picked in the dialog', () => {
    renderTimePicker();

    fireEvent.press(screen.getByLabelText('Time'));
    pickInDialog('2001-01-15T00:45Z');

    expect(onChange).toHaveBeenCalledWith({hour: 0, minute: 45});
  });

  it('opens the date dialog in UTC, with both bounds', () => {
    renderDatePicker();

    fireEvent.press(screen.getByLabelText('Birth date'));

    expect(openDialog.mock.lastCall?.[0]).toMatchObject({
      timeZoneName: 'UTC',
      value: new Date('1950-06-01T12:00Z'),
      minimumDate: new Date('1900-01-01T12:00Z'),
      maximumDate: new Date('2030-01-15T12:00Z'),
    });
  });

  it('reports the day picked in the dialog', () => {
    renderDatePicker();

    fireEvent.press(screen.getByLabelText('Birth date'));
    pickInDialog('2000-01-06T12:00Z');

    expect(onChange).toHaveBeenCalledWith('2000-01-06');
  });
});
