import {
  getLocales,
  getTemperatureUnit,
  uses24HourClock,
} from 'react-native-localize';
import type {Locale} from '../locale';

export function createLocale(): Locale {
  return {
    getPreferences: () => ({
      languageTag: getLocales()[0].languageTag,
      uses24HourClock: uses24HourClock(),
      temperatureUnit: getTemperatureUnit(),
    }),
  };
}
