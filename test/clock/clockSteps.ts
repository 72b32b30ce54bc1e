import {screen} from '@testing-library/react-native';
import {updateClockPrefs} from '../../src/redux/slices/clockSlice';
import {pressControl, renderApp} from '../renderApp';

/** Opens the Clock with location granted and weather agreed to. `prepare` receives the services first. */
export async function openClock({prepare = () => {}, ...options} = {}) {
  const app = await renderApp({permissions: {location: 'granted'}, ...options});
  await app.dispatch(updateClockPrefs({hasWeatherConsent: true}));
  prepare(app.services);
  await pressControl('Clock');
  return app;
}

export function showControls() {
  return pressControl('Show controls');
}

export async function exitClock() {
  await showControls();
  await pressControl('Exit');
}

export const queryControls = () => screen.queryByTestId('clockControls');
