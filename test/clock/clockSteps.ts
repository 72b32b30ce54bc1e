import {screen} from '@testing-library/react-native';
import {pressControl, renderApp} from '../renderApp';

/** Opens the Clock with location granted. `prepare` receives the services first. */
export async function openClock({prepare = () => {}, ...options} = {}) {
  const app = await renderApp({permissions: {location: 'granted'}, ...options});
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
