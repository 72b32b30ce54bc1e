import {answerAlarm} from '../../src/redux/thunks/alarmThunks';
import {playSound} from '../../src/redux/thunks/playerThunks';
import {restartStore, turnScreenOff} from '../createTestStore';
import {advanceTime, advanceTo} from '../testClock';
import {
  createAlarmAction,
  createStoreWithAlarm,
  getDeliveredTimes,
  toTimestamp,
} from './alarmHelpers';

async function ringAlarm() {
  const app = await createStoreWithAlarm();
  await advanceTo('2027-01-15T06:31');
  return app;
}

describe('a later alarm, while the first is unanswered,', () => {
  async function ringSecondAlarm() {
    const app = await createStoreWithAlarm({maxVolume: 10});
    await app.dispatch(
      createAlarmAction({
        id: 'safety',
        minute: 45,
        soundId: 'music_box',
        rampMin: 1,
      }),
    );
    await advanceTo('2027-01-15T06:47');
    return app;
  }

  it('takes over the ramp', async () => {
    const {audioOutput} = await ringSecondAlarm();

    expect(audioOutput.getActiveSoundIds()).toEqual(['music_box']);
  });

  it('has its own backup', async () => {
    const {notifier} = await ringSecondAlarm();

    expect(getDeliveredTimes(notifier).at(-1)).toBe(
      toTimestamp('2027-01-15T06:46'),
    );
  });

  it('is answered with it by one Stop', async () => {
    const {dispatch, getAlarms} = await ringSecondAlarm();

    await dispatch(answerAlarm('stop'));

    expect(getAlarms().ringing).toBeNull();
  });
});

it('sounds the backup of a failed ramp once, however slow the OS is', async () => {
  const firstRun = await createStoreWithAlarm(
    {},
    {startTime: '2027-01-15T06:29'},
  );
  firstRun.notifier.listDelayMs = 3000;
  const {audioOutput, notifier, appLifecycle} = (
    await restartStore(firstRun.services, {
      closedForMs: 120_000,
      isInForeground: false,
    })
  ).services;
  audioOutput.canResume = false;

  appLifecycle.emitForegroundChange(true);
  await advanceTime(60_000);

  expect(getDeliveredTimes(notifier)).toEqual([
    toTimestamp('2027-01-15T06:30'),
    toTimestamp('2027-01-15T06:31'),
  ]);
});

describe('a call during the ramp', () => {
  it('hands over to the notification', async () => {
    const {audioSession, audioOutput, notifier} = await ringAlarm();

    audioSession.emitInterruption('began');
    await advanceTime(1000);

    expect(audioOutput.getActiveSoundIds()).toEqual([]);
    expect(getDeliveredTimes(notifier)).toEqual([
      toTimestamp('2027-01-15T06:31'),
    ]);
  });

  it('is followed by the ramp again', async () => {
    const {audioSession, audioOutput} = await ringAlarm();
    audioSession.emitInterruption('began');
    await advanceTime(1000);

    audioSession.emitInterruption('ended');
    await advanceTime(1000);

    expect(audioOutput.getActiveSoundIds()).toEqual(['morning_birds']);
  });
});

it('keeps the ramp sounding when its own backup takes the audio focus', async () => {
  const {audioSession, audioOutput} = await ringAlarm();
  await advanceTo('2027-01-15T06:35');

  audioSession.emitInterruption('began');
  await advanceTime(1000);

  expect(audioOutput.getActiveSoundIds()).toEqual(['morning_birds']);
});

describe('on the lock screen while ringing', () => {
  it('Pause snoozes', async () => {
    const {mediaControls, getAlarms} = await ringAlarm();

    mediaControls.emitCommand('pause');

    expect(getAlarms().records[0].snoozedUntil).toBe(
      toTimestamp('2027-01-15T06:40'),
    );
  });

  it('Play does not start the sleep sounds', async () => {
    const {dispatch, mediaControls, store} = await createStoreWithAlarm();
    await dispatch(playSound('gentle_rain'));
    await advanceTo('2027-01-15T06:31');

    mediaControls.emitCommand('play');

    expect(store.getState().player.status).toBe('paused');
  });
});

describe('after an alarm with no sounds played', () => {
  it('the audio is not held for the next one', async () => {
    const {dispatch, audioOutput} = await ringAlarm();
    await dispatch(createAlarmAction({id: 'evening', hour: 18}));

    await dispatch(answerAlarm('stop'));
    await advanceTime(2000);

    expect(audioOutput.isRunning).toBe(false);
  });

  it('a snooze rings its ramp with the screen off', async () => {
    const {dispatch, services, audioOutput} = await ringAlarm();
    await dispatch(answerAlarm('snooze'));
    await turnScreenOff(services);

    await advanceTo('2027-01-15T06:41');

    expect(audioOutput.getActiveSoundIds()).toEqual(['morning_birds']);
  });
});
