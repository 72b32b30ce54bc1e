import {useMemo} from 'react';
import {createFormatters, type Formatters} from '../i18n/formatters';
import {useServices} from './useServices';

export function useFormatters(): Formatters {
  const {languageTag, uses24HourClock, temperatureUnit} =
    useServices().locale.getPreferences();
  return useMemo(
    () => createFormatters({languageTag, uses24HourClock, temperatureUnit}),
    [languageTag, uses24HourClock, temperatureUnit],
  );
}
