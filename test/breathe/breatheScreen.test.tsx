import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {getAnimatedStyle} from 'react-native-reanimated';
import {updateSettings} from '../../src/redux/slices/settingsSlice';
import {playSound} from '../../src/redux/thunks/playerThunks';
import {turnScreenOff, turnScreenOn} from '../createTestStore';
import {pressControl, renderApp} from '../renderApp';
import {advanceTime, runAndSettle, setJsTimersFrozen} from '../testClock';

/** `actions` are dispatched first. */
async function openBreathe(...actions) {
  const {services, dispatch} = await renderApp();
  await dispatch(...actions);
  await pressControl('Breathe');
  return services;
}

async function startSession(...actions) {
  const services = await openBreathe(...actions);
  await pressControl('Start');
  return services;
}

async function pressRepeatedly(name, pressCount) {
  for (let index = 0; index < pressCount; index++) {
    await pressControl(name);
  }
}

async function completeOneCycleSession() {
  const services = await openBreathe();
  await pressRepeatedly('Decrease Cycles', 3);
  await pressControl('Start');
  await advanceTime(19_000);
  return services;
}

const getCircleScale = () =>
  getAnimatedStyle(screen.getByTestId('breath-circle')).transform[0].scale;

it.each([
  ['Decrease Cycles', 3, '19 s'],
  ['Increase Cycles', 2, '1 min 54 s'],
])('stops "%s" after %i presses, at %s', async (name, pressCount, total) => {
  await openBreathe();

  await pressRepeatedly(name, pressCount);

  expect(screen.getByText(total)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name})).toBeDisabled();
});

it('runs the chosen number of cycles', async () => {
  await completeOneCycleSession();

  expect(screen.getByText('1 cycle completed')).toBeOnTheScreen();
});

it('keeps the chosen number of cycles for another session', async () => {
  await completeOneCycleSession();
  await advanceTime(1000);

  await pressControl('Go again');
  await pressControl('Start');

  expect(screen.getByText('Cycle 1 of 1')).toBeOnTheScreen();
});

it('counts down the seconds of the phase', async () => {
  await startSession();

  await advanceTime(6000);

  expect(screen.getByRole('timer')).toHaveTextContent('5');
});

it('grows the circle for 4 s, holds it for 7 s and shrinks it for 8 s', async () => {
  await startSession();
  const scales = [];

  for (const stepMs of [2000, 2000, 7000, 4000, 4000]) {
    await advanceTime(stepMs);
    scales.push(getCircleScale());
  }

  expect(scales).toEqual(
    [0.84, 1, 1, 0.84, 0.68].map(scale => expect.closeTo(scale, 2)),
  );
});

it('keeps later phases on time after a late timer', async () => {
  const {haptics} = await startSession();
  const startedAt = Date.now();

  setJsTimersFrozen(true);
  await advanceTime(5000);
  await runAndSettle(() => setJsTimersFrozen(false));
  await advanceTime(6000);

  expect(haptics.pulseTimes.map(time => time - startedAt)).toEqual([
    0, 5000, 11_000,
  ]);
});

it('does not vibrate with haptics off', async () => {
  const {haptics} = await startSession(
    updateSettings({isHapticsEnabled: false}),
  );

  await advanceTime(4000);

  expect(screen.getByText('Hold')).toBeOnTheScreen();
  expect(haptics.pulseTimes).toEqual([]);
});

it('announces each phase and the result to screen readers', async () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
  announce.mockClear();

  await completeOneCycleSession();

  expect(announce.mock.calls.flat()).toEqual([
    // The stepper, on the way down to one cycle.
    '3',
    '2',
    '1',
    'Breathe in',
    'Hold',
    'Breathe out',
    'Done. 1 cycle completed',
  ]);
});

it('keeps the screen awake only during a session', async () => {
  const {display} = await startSession();
  expect(display.isAwake).toBe(true);
  await advanceTime(1000);

  await pressControl('End session');

  expect(display.isAwake).toBe(false);
});

it('keeps running after a double tap on Start', async () => {
  await startSession();
  await advanceTime(150);

  await pressControl('End session');

  expect(screen.getByText('Cycle 1 of 4')).toBeOnTheScreen();
});

it('counts only whole cycles when ended early', async () => {
  await startSession();
  await advanceTime(25_000);

  await pressControl('End session');

  expect(screen.getByText('1 cycle completed')).toBeOnTheScreen();
});

it('returns to ready when ended within the first cycle', async () => {
  await startSession();
  await advanceTime(1000);

  await pressControl('End session');

  expect(screen.getByRole('button', {name: 'Start'})).toBeOnTheScreen();
});

it('cancels the session on leaving the screen', async () => {
  const {haptics} = await startSession();

  await pressControl('Back');
  await advanceTime(12_000);

  expect(haptics.pulseTimes).toHaveLength(1);
});

it('cancels the session on leaving the app', async () => {
  const services = await startSession();

  await turnScreenOff(services);
  await advanceTime(12_000);
  await turnScreenOn(services);

  expect(screen.getByRole('button', {name: 'Start'})).toBeOnTheScreen();
  expect(services.haptics.pulseTimes).toHaveLength(1);
});

it('lets a playing sound continue', async () => {
  const {audioOutput} = await startSession(playSound('gentle_rain'));

  await advanceTime(5000);

  expect(audioOutput.getGains()).toEqual({gentle_rain: 0.7});
});
