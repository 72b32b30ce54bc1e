import {roundCoordinates} from '../../domain/coordinates';
import {getWeatherIconCode, isWeatherAttemptDue} from '../../domain/weather';
import {
  receiveWeather,
  recordWeatherAttempt,
  setWeatherStatus,
} from '../slices/clockSlice';
import type {AppThunk} from '../types';

/** A missing fix counts as an attempt too, so that the position is not polled all night. */
const attemptWeatherFetch =
  (signal: AbortSignal): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {services, persistence}) => {
    const coordinates = await services.location
      .getCoordinates()
      .then(roundCoordinates, () => null);
    if (signal.aborted) {
      return;
    }
    const attemptAt = Date.now();
    dispatch(recordWeatherAttempt(attemptAt));
    if (!coordinates) {
      return;
    }
    const [conditions] = await Promise.all([
      services.weatherProvider.fetchConditions(coordinates).catch(() => null),
      persistence.flush(),
    ]);
    if (conditions) {
      const {tempC, conditionCode, isDay} = conditions;
      const weather = {
        ...coordinates,
        tempC,
        conditionCode,
        iconCode: getWeatherIconCode(conditionCode, isDay),
        fetchedAt: Date.now(),
      };
      dispatch(receiveWeather({attemptAt, weather}));
    }
  };

/**
 * Fetches the weather if the phone is online and an attempt is due. Any failure
 * keeps the cache. No request starts once `signal` is aborted.
 */
export const refreshWeather =
  (signal: AbortSignal): AppThunk<Promise<void>> =>
  async (dispatch, getState, {services}) => {
    if (!(await services.network.isOnline())) {
      dispatch(setWeatherStatus('offline'));
      return;
    }
    const {lastWeatherAttemptAt} = getState().clock;
    if (
      !signal.aborted &&
      isWeatherAttemptDue(lastWeatherAttemptAt, Date.now())
    ) {
      dispatch(setWeatherStatus('loading'));
      await dispatch(attemptWeatherFetch(signal));
    }
    dispatch(setWeatherStatus('idle'));
  };
