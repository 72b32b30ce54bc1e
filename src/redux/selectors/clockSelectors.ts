import {isSouthernHemisphere} from '../../domain/coordinates';
import type {RootState} from '../rootReducer';
import {selectPermissionStatus} from './permissionSelectors';

/** The user has turned weather on, and the phone allows the location that it needs. */
export const selectIsWeatherEnabled = (state: RootState) =>
  state.clock.showWeather &&
  state.clock.hasWeatherConsent &&
  selectPermissionStatus(state, 'location') === 'granted';

/** The last weather position is the only record of where the phone is. */
export const selectIsMoonMirrored = ({clock}: RootState) =>
  clock.weatherCache !== null && isSouthernHemisphere(clock.weatherCache);
