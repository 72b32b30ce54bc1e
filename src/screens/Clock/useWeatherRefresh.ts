import {useEffect} from 'react';
import {MINUTE_MS} from '../../domain/time';
import {useIsScreenVisible} from '../../hooks/useIsScreenVisible';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {selectIsWeatherEnabled} from '../../redux/selectors/clockSelectors';
import {refreshWeather} from '../../redux/thunks/weatherThunks';

/** Checks each minute whether to fetch, while the screen is visible and weather is enabled. */
export function useWeatherRefresh() {
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector(selectIsWeatherEnabled);
  const isActive = useIsScreenVisible() && isEnabled;

  useEffect(() => {
    if (!isActive) {
      return;
    }
    const controller = new AbortController();
    const requestRefresh = () => dispatch(refreshWeather(controller.signal));
    requestRefresh();
    const intervalId = setInterval(requestRefresh, MINUTE_MS);
    return () => {
      controller.abort();
      clearInterval(intervalId);
    };
  }, [dispatch, isActive]);
}
