import {screen} from '@testing-library/react-native';
import {upsertMonitorEvent} from '../../src/redux/slices/monitorSlice';
import {
  createStarterMix,
  startMonitor,
} from '../../src/redux/thunks/monitorThunks';
import {turnScreenOff, turnScreenOn} from '../createTestStore';
import {pressControl, renderApp, restartApp} from '../renderApp';
import {advanceTime} from '../testClock';
import {hearCry, SOOTHING_SOUND_IDS} from './monitorHelpers';

async function openMonitor() {
  const app = await renderApp({permissions: {microphone: 'granted'}});
  await pressControl('Baby Monitor');
  return app;
}

it('disables Start until a mix is chosen', async () => {
  await openMonitor();

  expect(screen.getByText('Choose a soothing mix')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Start listening'})).toBeDisabled();
});

it('remembers a refusal that Android’s check does not report', async () => {
  const {services} = await renderApp();
  services.permissions.promptAnswer = 'denied';
  await pressControl('Baby Monitor');
  await pressControl('Allow microphone');
  services.permissions.statuses.microphone = 'undetermined';

  await restartApp(services);
  await pressControl('Baby Monitor');

  expect(screen.getByText('The microphone is off')).toBeOnTheScreen();
});

it('prompts again, instead of opening the settings, when the OS allows it', async () => {
  const {services} = await renderApp();
  services.permissions.promptAnswer = 'denied';
  await pressControl('Baby Monitor');
  await pressControl('Allow microphone');
  await turnScreenOff(services);
  services.permissions.statuses.microphone = 'undetermined';
  services.permissions.promptAnswer = 'granted';
  await turnScreenOn(services);

  await pressControl('Open settings');

  expect(
    screen.getByRole('button', {name: 'Start listening'}),
  ).toBeOnTheScreen();
});

it.each([
  [300, 'starting'],
  [2000, 'off'],
])(
  'treats a press of Stop %d ms after Start as leaving it %s',
  async (delayMs, expectedStatus) => {
    const {store} = await openMonitor();
    await pressControl('Use this mix');
    await pressControl('Start listening');
    await advanceTime(delayMs);

    await pressControl('Stop listening');

    expect(store.getState().monitor.status).toBe(expectedStatus);
  },
);

it('plays the mix to check its level', async () => {
  const {services} = await openMonitor();
  await pressControl('Use this mix');

  await pressControl('Play to check the volume');

  expect(services.audioOutput.getActiveSoundIds()).toEqual(SOOTHING_SOUND_IDS);
});

it('moves the meter with the sound level', async () => {
  const {dispatch, services} = await openMonitor();
  await dispatch(createStarterMix(), startMonitor());
  await advanceTime(1000);
  const getMeterValue = () => screen.getByRole('meter').props['aria-valuenow'];
  const quietValue = getMeterValue();

  await hearCry(services.microphone, {durationSec: 0.5});

  expect(getMeterValue()).toBeGreaterThan(quietValue + 30);
});

it('shows the soothing time left', async () => {
  const {dispatch, services} = await openMonitor();
  await dispatch(createStarterMix(), startMonitor());

  await hearCry(services.microphone);

  expect(
    screen.getByText(/^14:5\d left\. Still listening\.$/),
  ).toBeOnTheScreen();
});

it('groups the log by day', async () => {
  const {dispatch} = await openMonitor();

  await dispatch(
    ...['2027-01-10T03:00', '2027-01-13T23:59', '2027-01-14T00:01'].map(time =>
      upsertMonitorEvent({
        id: time,
        detectedAt: new Date(time).getTime(),
        durationSec: 14,
        action: 'soothed',
      }),
    ),
  );

  const headings = screen
    .getAllByRole('heading')
    .map(heading => heading.props.children);
  expect(headings).toEqual([
    'Baby Monitor',
    'Today',
    'Yesterday',
    'Sunday 10 January',
  ]);
});

it('shows on Home while listening', async () => {
  const {dispatch} = await renderApp();

  await dispatch(createStarterMix(), startMonitor());
  await advanceTime(1000);

  expect(screen.getByText('Listening')).toBeOnTheScreen();
});

it('warns before deleting the mix that the monitor uses', async () => {
  const {dispatch} = await renderApp();
  await dispatch(createStarterMix());

  await pressControl('Options for Hush, baby');
  await pressControl('Delete');

  expect(screen.getByText(/^The baby monitor uses this mix/)).toBeOnTheScreen();
});
