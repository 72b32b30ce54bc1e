import {getTemperatureUnit, uses24HourClock} from 'react-native-localize';
import {createLocale} from './locale';

jest.mock('react-native-localize', () =>
  require('react-native-localize/mock/jest'),
);

it("reads the phone's current settings on each call", () => {
  const locale = createLocale();
  jest.mocked(uses24HourClock).mockReturnValueOnce(false);
  jest.mocked(getTemperatureUnit).mockReturnValueOnce('fahrenheit');

  expect(locale.getPreferences()).toEqual({
    languageTag: 'en-US',
    uses24HourClock: false,
    temperatureUnit: 'fahrenheit',
  });
  expect(locale.getPreferences()).toEqual({
    languageTag: 'en-US',
    uses24HourClock: true,
    temperatureUnit: 'celsius',
  });
});
