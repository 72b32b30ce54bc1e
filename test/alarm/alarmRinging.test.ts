import {getAlarmGain} from '../../src/audio/alarmVoice';
import {ALARM_SOUND_IDS} from '../../src/domain/alarm';
import {getSound} from '../../src/domain/catalogue';
import {deleteAlarm} from '../../src/redux/slices/alarmsSlice';
import {setMasterVolume, setTimer} from '../../src/redux/slices/playerSlice';
import {answerAlarm} from '../../src/redux/thunks/alarmThunks';
import {playSound} from '../../src/redux/thunks/playerThunks';
import {restartStore, turnScreenOff} from '../createTestStore';
import {advanceTime, advanceTo} from '../testClock';
import {
  createAlarmAction,
  createStoreWithAlarm,
  getDeliveredTimes,
  getPendingTimes,
  toTimestamp,
} from './alarmHelpers';

const getLevel = audioOutput =>
  (audioOutput.getGains().morning_birds / getAlarmGain('morning_birds', 100)) *
  100;

async function ringAlarm(alarmChanges) {
  const app = await createStoreWithAlarm(alarmChanges);
  await advanceTo('2027-01-15T06:31');
  return app;
}

async function fallAsleepWithTimer(alarmChanges) {
  const app = await createStoreWithAlarm(alarmChanges);
  await app.dispatch(playSound('gentle_rain'), setTimer(30));
  await turnScreenOff(app.services);
  return app;
}

it.each(ALARM_SOUND_IDS)('peaks at -1 dBFS for %s at volume 100', soundId => {
  expect(
    getSound(soundId).peakDbfs + 20 * Math.log10(getAlarmGain(soundId, 100)),
  ).toBeCloseTo(-1);
});

describe('with the screen off', () => {
  it('starts the true ramp when sounds were playing that night', async () => {
    const {audioOutput} = await fallAsleepWithTimer();

    await advanceTo('2027-01-15T06:32:30');

    expect(getLevel(audioOutput)).toBeCloseTo((5 + 80) / 2, 1);
  });

  it('does not hold the audio for an alarm more than 12 hours away', async () => {
    const {audioOutput} = await fallAsleepWithTimer({hour: 11});

    await advanceTo('2027-01-14T22:31');

    expect(audioOutput.isRunning).toBe(false);
  });

  it('rings by notification when no sound was playing', async () => {
    const {services, notifier} = await createStoreWithAlarm();
    await turnScreenOff(services);

    await advanceTo('2027-01-15T06:31');

    expect(getDeliveredTimes(notifier)).toEqual([
      toTimestamp('2027-01-15T06:30'),
    ]);
  });

  it('rings by notification during a call', async () => {
    const {audioSession, notifier, getAlarms} = await fallAsleepWithTimer();
    await advanceTo('2027-01-15T06:25');

    audioSession.emitInterruption('began');
    await advanceTo('2027-01-15T06:31');

    expect(getAlarms().ringing).toBeNull();
    expect(getDeliveredTimes(notifier)).toEqual([
      toTimestamp('2027-01-15T06:30'),
    ]);
  });

  it('stops after 30 minutes unanswered, and leaves only a missed notification', async () => {
    const {audioOutput, notifier} = await fallAsleepWithTimer();

    await advanceTo('2027-01-15T07:00:05');

    expect(audioOutput.isRunning).toBe(false);
    expect(notifier.getVisible()).toMatchObject([{payload: {kind: 'missed'}}]);
  });
});

it('starts the ramp from 5% on a cold start from the notification', async () => {
  const firstRun = await createStoreWithAlarm(
    {},
    {startTime: '2027-01-15T06:29'},
  );
  const {audioOutput, notifier} = (
    await restartStore(firstRun.services, {closedForMs: 3 * 60_000})
  ).services;

  await advanceTime(100);

  expect(getLevel(audioOutput)).toBeCloseTo(5, 1);
  expect(notifier.getVisible()).toMatchObject([{payload: {kind: 'ringing'}}]);
});

it('sounds no notification until the backup at the end of the ramp', async () => {
  const {notifier} = await ringAlarm();

  await advanceTo('2027-01-15T06:40');

  expect(getDeliveredTimes(notifier)).toEqual([
    toTimestamp('2027-01-15T06:35'),
  ]);
});

it('sounds the backup at once when the ramp cannot play', async () => {
  const {audioOutput, notifier} = await createStoreWithAlarm();
  audioOutput.canResume = false;

  await advanceTo('2027-01-15T06:30:01');

  expect(getDeliveredTimes(notifier)).toEqual([
    toTimestamp('2027-01-15T06:30'),
  ]);
});

it.each(['stop', 'snooze'])('cancels the backup on %s', async answer => {
  const {dispatch, notifier} = await ringAlarm();

  await dispatch(answerAlarm(answer));
  await advanceTo('2027-01-15T06:39');

  expect(getDeliveredTimes(notifier)).toEqual([]);
});

it('ignores the master volume and the sleep timer', async () => {
  const {dispatch, audioOutput} = await createStoreWithAlarm(
    {},
    {startTime: '2027-01-15T06:29:10'},
  );
  await dispatch(playSound('gentle_rain'), setMasterVolume(0), setTimer(1));

  await advanceTo('2027-01-15T06:35');

  expect(getLevel(audioOutput)).toBeCloseTo(80);
});

it('pauses the player, which stays paused after Stop', async () => {
  const {dispatch, store} = await createStoreWithAlarm();
  await dispatch(playSound('gentle_rain'));
  await advanceTo('2027-01-15T06:31');

  await dispatch(answerAlarm('stop'));

  expect(store.getState().player.status).toBe('paused');
});

it('raises the phone’s volume only while ringing', async () => {
  const {dispatch, alarmDevice} = await ringAlarm();
  const wasRinging = alarmDevice.isRinging;

  await dispatch(answerAlarm('stop'));

  expect([wasRinging, alarmDevice.isRinging]).toEqual([true, false]);
});

it('turns an alarm without days off after Stop', async () => {
  const {dispatch, getAlarms} = await ringAlarm({days: []});

  await dispatch(answerAlarm('stop'));

  expect(getAlarms().records[0].enabled).toBe(false);
});

it('does not ring again when stopped just before it is due', async () => {
  const {dispatch, notifier, getAlarms} = await createStoreWithAlarm();
  await advanceTo('2027-01-15T06:29:59');

  await dispatch(answerAlarm('stop'));
  await advanceTime(60_000);

  expect([getAlarms().ringing, notifier.deliveryLog]).toEqual([null, []]);
});

it('stops the sound when the alarm is deleted', async () => {
  const {dispatch, audioOutput} = await ringAlarm();

  await dispatch(deleteAlarm('work'));
  await advanceTime(100);

  expect(audioOutput.getGains()).toEqual({});
});

it('keeps the next occurrence when the app is closed without Stop', async () => {
  const {services, notifier} = await ringAlarm();

  await restartStore(services, {closedForMs: 3_600_000, isInForeground: false});

  expect(getPendingTimes(notifier)[0]).toBe(toTimestamp('2027-01-16T06:30'));
});

describe('two alarms in one minute', () => {
  async function ringBoth() {
    const app = await createStoreWithAlarm();
    await app.dispatch(
      createAlarmAction({id: 'loud', soundId: 'music_box', maxVolume: 100}),
    );
    await advanceTo('2027-01-15T06:31');
    return app;
  }

  it('ring as the louder one', async () => {
    const {audioOutput} = await ringBoth();

    expect(audioOutput.getActiveSoundIds()).toEqual(['music_box']);
  });

  it('are both rescheduled by one Stop', async () => {
    const {dispatch, notifier} = await ringBoth();

    await dispatch(answerAlarm('stop'));

    expect(notifier.getPending()[0]).toMatchObject({
      at: toTimestamp('2027-01-16T06:30'),
      payload: {alarmIds: ['loud', 'work']},
    });
  });
});
