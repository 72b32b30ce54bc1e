import {deleteMix} from '../../src/redux/slices/mixesSlice';
import {
  updateMonitorSettings,
  upsertMonitorEvent,
} from '../../src/redux/slices/monitorSlice';
import {
  pausePlayback,
  setMasterVolume,
  setTimer,
} from '../../src/redux/slices/playerSlice';
import {answerAlarm} from '../../src/redux/thunks/alarmThunks';
import {startSoothing} from '../../src/redux/thunks/monitorThunks';
import {playSound, toggleMixItem} from '../../src/redux/thunks/playerThunks';
import {createAlarmAction} from '../alarm/alarmHelpers';
import {turnScreenOff} from '../createTestStore';
import {synthesizeCry} from '../cry/synthesizeCry';
import {advanceTime, advanceTo} from '../testClock';
import {
  createListeningStore,
  hearCry,
  SOOTHING_SOUND_IDS,
} from './monitorHelpers';

const listActions = state => state.monitor.events.map(event => event.action);

it('replaces the playing sound and its timer', async () => {
  const {dispatch, microphone, audioOutput, getState} =
    await createListeningStore();
  await dispatch(playSound('gentle_rain'), setTimer(90));

  await hearCry(microphone);

  expect(audioOutput.getActiveSoundIds()).toEqual(SOOTHING_SOUND_IDS);
  expect(getState().player.timer.durationMin).toBe(15);
});

it('offers Undo for an unsaved mix that it replaces', async () => {
  const {dispatch, microphone, getState} = await createListeningStore();
  await dispatch(toggleMixItem('gentle_rain'), toggleMixItem('night_wind'));
  const {items} = getState().player;

  await hearCry(microphone);

  expect(getState().toast.current.undoSelection.items).toEqual(items);
});

it('stops after the soothing duration with the screen off, and keeps listening', async () => {
  const {dispatch, services, microphone, getState} =
    await createListeningStore();
  await dispatch(updateMonitorSettings({soothingMin: 5}));
  await turnScreenOff(services);

  await hearCry(microphone);
  await advanceTime(5 * 60_000);

  expect(getState()).toMatchObject({
    player: {status: 'idle'},
    monitor: {status: 'listening'},
  });
});

it.each([
  [20, 50],
  [80, 80],
])('sets a master volume of %d to %d', async (volume, expected) => {
  const {dispatch, microphone, getState} = await createListeningStore();
  await dispatch(setMasterVolume(volume));

  await hearCry(microphone);

  expect(getState().player.masterVolume).toBe(expected);
});

it('logs a second cry during the mix as ignored, and keeps the timer', async () => {
  const {microphone, getState} = await createListeningStore();
  await hearCry(microphone);
  const {timer} = getState().player;
  await advanceTime(60_000);

  await hearCry(microphone);

  expect(listActions(getState())).toEqual([
    'ignored_already_playing',
    'soothed',
  ]);
  expect(getState().player.timer).toEqual(timer);
});

it('starts a new soothing period for a cry during the fade', async () => {
  const {dispatch, microphone, getState} = await createListeningStore();
  await dispatch(updateMonitorSettings({soothingMin: 5}));
  await hearCry(microphone);
  await advanceTime(275_000);

  await hearCry(microphone);

  expect(listActions(getState())).toEqual(['soothed', 'soothed']);
  expect(getState().player.status).toBe('playing');
});

it('logs a long episode once, with its duration', async () => {
  const {microphone, getState} = await createListeningStore();

  await hearCry(microphone, {durationSec: 40});
  await advanceTime(30_000);

  expect(getState().monitor.events).toHaveLength(1);
  expect(
    Math.abs(getState().monitor.events[0].durationSec - 40),
  ).toBeLessThanOrEqual(2);
});

it('does not restart a mix that the parent paused during the same episode', async () => {
  const {dispatch, microphone, getState} = await createListeningStore();
  await hearCry(microphone);

  await dispatch(pausePlayback());
  await hearCry(microphone);

  expect(getState().player.status).toBe('paused');
});

it('applies a new sensitivity while listening', async () => {
  const {dispatch, microphone, getState} = await createListeningStore();
  await dispatch(updateMonitorSettings({sensitivity: 'low'}));
  await hearCry(microphone, {levelDbfs: -33});
  expect(listActions(getState())).toEqual([]);

  await dispatch(updateMonitorSettings({sensitivity: 'high'}));
  await hearCry(microphone, {levelDbfs: -33});

  expect(listActions(getState())).toEqual(['soothed']);
});

it('ignores a cry during a call', async () => {
  const {audioSession, microphone, getState} = await createListeningStore();

  audioSession.emitInterruption('began');
  await hearCry(microphone);

  expect(listActions(getState())).toEqual([]);
});

it('ignores a cry while an alarm rings', async () => {
  const {dispatch, microphone, getState} = await createListeningStore({
    startTime: '2027-01-15T06:29:50',
  });
  await dispatch(createAlarmAction());
  await advanceTo('2027-01-15T06:30');

  microphone.queueSamples(synthesizeCry({durationSec: 6, levelDbfs: -20}));
  await advanceTime(6000);

  expect(listActions(getState())).toEqual([]);
});

it('stops listening and clears the choice when the soothing mix is deleted', async () => {
  const {dispatch, microphone, getState} = await createListeningStore();

  await dispatch(deleteMix(getState().monitor.soothingMixId));

  expect([microphone.options, getState().monitor.soothingMixId]).toEqual([
    null,
    null,
  ]);
});

it('raises the volume of a mix that is already playing too quietly', async () => {
  const {dispatch, microphone, getState} = await createListeningStore();
  await dispatch(startSoothing(), setMasterVolume(0));

  await hearCry(microphone);

  expect(getState().player.masterVolume).toBe(50);
});

it('tries again during the episode when the audio failed to start', async () => {
  const {microphone, audioOutput, getState} = await createListeningStore();
  audioOutput.canResume = false;
  await hearCry(microphone);

  audioOutput.canResume = true;
  await hearCry(microphone);

  expect(getState().player.status).toBe('playing');
});

it('logs that the mix could not play when the audio fails to start', async () => {
  const {microphone, audioOutput, getState} = await createListeningStore();
  audioOutput.canResume = false;

  await hearCry(microphone);
  await advanceTime(30_000);

  expect(listActions(getState())).toEqual(['playback_failed']);
});

it('logs the episode as soothed once a retry starts the mix', async () => {
  const {microphone, audioOutput, getState} = await createListeningStore();
  audioOutput.canResume = false;
  await hearCry(microphone);

  audioOutput.canResume = true;
  await hearCry(microphone);

  expect(listActions(getState())).toEqual(['soothed']);
});

it('keeps the log entry of an ended episode when a later start fails', async () => {
  const {dispatch, microphone, audioOutput, getState} =
    await createListeningStore();
  await hearCry(microphone);
  await advanceTime(30_000);
  await dispatch(pausePlayback());

  audioOutput.canResume = false;
  await dispatch(startSoothing());

  expect(listActions(getState())).toEqual(['soothed']);
});

it('leaves no timer for the parent’s own sound after a level check', async () => {
  const {dispatch, getState} = await createListeningStore();
  await dispatch(startSoothing(), pausePlayback());

  await dispatch(playSound('gentle_rain'));

  expect(getState().player.timer).toBeNull();
});

it('listens again after an alarm whose backup notification kept the audio focus', async () => {
  const {dispatch, audioSession, microphone, getState} =
    await createListeningStore({startTime: '2027-01-15T06:29:50'});
  await dispatch(createAlarmAction({rampMin: 1}));
  await advanceTo('2027-01-15T06:31');
  audioSession.emitInterruption('began');
  await dispatch(answerAlarm('stop'));

  await hearCry(microphone);

  expect(listActions(getState())).toEqual(['soothed']);
});

it('keeps the newest 500 events', async () => {
  const {store, getState} = await createListeningStore();

  for (let index = 0; index <= 500; index += 1) {
    store.dispatch(
      upsertMonitorEvent({
        id: `${index}`,
        detectedAt: index,
        durationSec: 5,
        action: 'soothed',
      }),
    );
  }

  const {events} = getState().monitor;
  expect([events.length, events[0].id, events.at(-1).id]).toEqual([
    500,
    '500',
    '1',
  ]);
});
