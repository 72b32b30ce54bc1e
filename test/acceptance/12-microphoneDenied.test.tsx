import {screen} from '@testing-library/react-native';
import {turnScreenOff, turnScreenOn} from '../createTestStore';
import {pressControl, renderApp} from '../renderApp';

async function openMonitorDenied() {
  const {services} = await renderApp({permissions: {microphone: 'denied'}});
  await pressControl('Baby Monitor');
  return services;
}

it('explains why the microphone is needed, and offers no Start', async () => {
  await openMonitorDenied();

  expect(
    screen.getByText(/needs the microphone to hear crying/),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /Start/})).not.toBeOnTheScreen();
});

it('opens the system settings', async () => {
  const {permissions} = await openMonitorDenied();

  await pressControl('Open settings');

  expect(permissions.openedSettings).toEqual(['microphone']);
});

it('offers Start on returning with the permission granted', async () => {
  const services = await openMonitorDenied();

  await turnScreenOff(services);
  services.permissions.statuses.microphone = 'granted';
  await turnScreenOn(services);

  expect(
    screen.getByRole('button', {name: 'Start listening'}),
  ).toBeOnTheScreen();
});
