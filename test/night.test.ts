import {selectMonitorActivity} from '../src/redux/selectors/monitorSelectors';
import {updateClockPrefs} from '../src/redux/slices/clockSlice';
import {setTimer} from '../src/redux/slices/playerSlice';
import {
  createStarterMix,
  startMonitor,
} from '../src/redux/thunks/monitorThunks';
import {toggleMixItem} from '../src/redux/thunks/playerThunks';
import {createAlarmAction} from './alarm/alarmHelpers';
import {turnScreenOff, turnScreenOn} from './createTestStore';
import {hearCry, SOOTHING_SOUND_IDS} from './monitor/monitorHelpers';
import {pressControl, renderApp, restartApp} from './renderApp';
import {advanceTime, advanceTo, runAndSettle} from './testClock';

// One night is simulated once, and each test reads one of its checkpoints.

const checkpoints = {};
let app;

function recordCheckpoint(name) {
  const {audioOutput, display, notifier, weatherProvider} = app.services;
  const state = app.store.getState();
  checkpoints[name] = {
    soundIds: audioOutput.getActiveSoundIds(),
    playerStatus: state.player.status,
    monitorActivity: selectMonitorActivity(state),
    eventActions: state.monitor.events.map(event => event.action),
    isAudioRunning: audioOutput.isRunning,
    isAwake: display.isAwake,
    weatherRequestCount: weatherProvider.requests.length,
    deliveredKinds: notifier.deliveryLog.map(({payload}) => payload.kind),
    nextAlarmAt: notifier.getPending('alarm').at(0)?.at,
  };
}

async function simulateEvening() {
  app = await renderApp({
    startTime: '2027-01-14T23:30',
    permissions: {
      notifications: 'granted',
      microphone: 'granted',
      location: 'granted',
    },
  });
  await app.dispatch(
    createAlarmAction({hour: 5, minute: 0}),
    createStarterMix(),
    startMonitor(),
  );
  await app.dispatch(
    toggleMixItem('gentle_rain'),
    toggleMixItem('night_wind'),
    setTimer(30),
  );
  await app.dispatch(updateClockPrefs({hasWeatherConsent: true}));
  await pressControl('Clock');
  await advanceTo('2027-01-14T23:32');
  recordCheckpoint('bedtime');

  await turnScreenOff(app.services);
  await runAndSettle(() => app.services.audioSession.emitInterruption('began'));
  await advanceTime(60_000);
  recordCheckpoint('duringCall');
  await runAndSettle(() => app.services.audioSession.emitInterruption('ended'));
  await advanceTo('2027-01-15T00:00:45');
  recordCheckpoint('fading');
  await advanceTo('2027-01-15T00:01:01');
  recordCheckpoint('afterTimer');
}

async function simulateSmallHours() {
  await advanceTo('2027-01-15T01:00');
  await hearCry(app.services.microphone);
  recordCheckpoint('afterCry');
  await advanceTo('2027-01-15T01:16');
  recordCheckpoint('afterSoothing');

  app = await restartApp(app.services, {closedForMs: 10 * 60_000});
  recordCheckpoint('afterRestart');
  await app.dispatch(startMonitor());
  await turnScreenOff(app.services);
  await advanceTo('2027-01-15T04:55');
  await hearCry(app.services.microphone);
}

async function simulateMorning() {
  await advanceTo('2027-01-15T05:01');
  await hearCry(app.services.microphone);
  recordCheckpoint('ringing');
  await turnScreenOn(app.services);
  await pressControl('Stop');
  await advanceTime(2000);
  recordCheckpoint('afterStop');
}

beforeAll(async () => {
  globalThis.setTimeZone('Europe/London');
  await simulateEvening();
  await simulateSmallHours();
  await simulateMorning();
}, 300_000);

it('plays the mix while the monitor listens and the Clock stays awake', () => {
  expect(checkpoints.bedtime).toMatchObject({
    soundIds: ['gentle_rain', 'night_wind'],
    monitorActivity: 'listening',
    isAwake: true,
  });
});

it('pauses the mix and the monitor for a call', () => {
  expect(checkpoints.duringCall).toMatchObject({
    soundIds: [],
    monitorActivity: 'interrupted',
  });
});

it('ends the timer later by the length of the call', () => {
  expect([
    checkpoints.fading.playerStatus,
    checkpoints.afterTimer.playerStatus,
  ]).toEqual(['fading', 'idle']);
});

it('keeps listening after the timer', () => {
  expect(checkpoints.afterTimer).toMatchObject({
    monitorActivity: 'listening',
    isAudioRunning: true,
  });
});

it('soothes a cry with the screen off', () => {
  expect(checkpoints.afterCry).toMatchObject({
    soundIds: SOOTHING_SOUND_IDS,
    eventActions: ['soothed'],
  });
});

it('returns to listening after the soothing duration', () => {
  expect(checkpoints.afterSoothing).toMatchObject({
    soundIds: [],
    monitorActivity: 'listening',
    deliveredKinds: [],
  });
});

it('fetches no weather while the screen is off', () => {
  expect(checkpoints.afterSoothing.weatherRequestCount).toBe(1);
});

it('warns that the monitor stopped when the app dies', () => {
  expect(checkpoints.afterRestart).toMatchObject({
    monitorActivity: 'off',
    deliveredKinds: ['monitor'],
  });
});

it('keeps the log and the alarm across the restart, in silence', () => {
  expect(checkpoints.afterRestart).toMatchObject({
    eventActions: ['soothed'],
    nextAlarmAt: new Date('2027-01-15T05:00').getTime(),
    soundIds: [],
  });
});

it('rings in place of the soothing mix, and ignores a cry meanwhile', () => {
  expect(checkpoints.ringing).toMatchObject({
    soundIds: ['morning_birds'],
    eventActions: ['soothed', 'soothed'],
  });
});

it('is silent, listening and set for tomorrow after Stop', () => {
  expect(checkpoints.afterStop).toMatchObject({
    soundIds: [],
    playerStatus: 'paused',
    monitorActivity: 'listening',
    nextAlarmAt: new Date('2027-01-16T05:00').getTime(),
  });
});
