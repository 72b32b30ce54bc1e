import {DEFAULT_ALARM_SETTINGS} from '../../src/domain/alarm';
import {upsertAlarm} from '../../src/redux/slices/alarmsSlice';
import {
  pauseFocus,
  resetFocus,
  skipFocusPhase,
} from '../../src/redux/slices/focusSlice';
import {
  pausePlayback,
  resumePlayback,
  setDefaultTimer,
  setItemVolume,
} from '../../src/redux/slices/playerSlice';
import {answerAlarm} from '../../src/redux/thunks/alarmThunks';
import {
  chooseFocusSound,
  restoreFocusSound,
  startFocus,
} from '../../src/redux/thunks/focusThunks';
import {
  createStarterMix,
  startSoothing,
} from '../../src/redux/thunks/monitorThunks';
import {playSound} from '../../src/redux/thunks/playerThunks';
import {createTestStore, restartStore, turnScreenOff} from '../createTestStore';
import {advanceTime, runAndSettle} from '../testClock';
import {advanceMinutes, startDefaultSet} from './focusStore';

const FOCUS_SOUND = {desk_fan: 0.7};
const SILENCE = {};

const startSetWithSound = () => startDefaultSet({soundId: 'desk_fan'});

/** The gain of each sound, once any start or stop ramp has finished. */
async function getSettledGains({audioOutput}) {
  await advanceTime(200);
  return audioOutput.getGains();
}

const emitInterruption = ({audioSession}, type, shouldResume) =>
  runAndSettle(() => audioSession.emitInterruption(type, shouldResume));

describe('with the phases', () => {
  it('plays during focus phases only, also with the screen off', async () => {
    const {services} = await startSetWithSound();
    await turnScreenOff(services);
    const gains = [];

    for (const stepMin of [0, 25, 5, 85]) {
      await advanceMinutes(stepMin);
      gains.push(await getSettledGains(services));
    }

    expect(gains).toEqual([FOCUS_SOUND, SILENCE, FOCUS_SOUND, SILENCE]);
  });

  it.each([
    ['Pause', pauseFocus],
    ['Reset', resetFocus],
    ['Skip', skipFocusPhase],
    ['choosing no sound', () => chooseFocusSound(null)],
  ])('stops on %s', async (_name, createAction) => {
    const {services, dispatch} = await startSetWithSound();

    await dispatch(createAction());

    expect(await getSettledGains(services)).toEqual(SILENCE);
  });

  it('changes to a sound chosen during the phase', async () => {
    const {services, dispatch} = await startSetWithSound();

    await dispatch(chooseFocusSound('white_noise'));

    expect(await getSettledGains(services)).toEqual({white_noise: 0.7});
  });

  it('keeps its volume across a break', async () => {
    const {services, dispatch} = await startSetWithSound();

    await dispatch(setItemVolume({soundId: 'desk_fan', volume: 30}));
    await advanceMinutes(30);

    expect(await getSettledGains(services)).toEqual({desk_fan: 0.3});
  });

  it('ignores the default timer', async () => {
    const {services, dispatch} = await startDefaultSet();

    await dispatch(setDefaultTimer(5), chooseFocusSound('desk_fan'));
    await advanceMinutes(6);

    expect(await getSettledGains(services)).toEqual(FOCUS_SOUND);
  });

  it('releases the audio after the set', async () => {
    const {services} = await startSetWithSound();
    await turnScreenOff(services);

    await advanceMinutes(131);

    expect(services.audioOutput.isRunning).toBe(false);
  });

  it('runs without a sound that this version does not bundle', async () => {
    const {store} = await startDefaultSet({soundId: 'removed_sound'});

    expect(store.getState()).toMatchObject({
      focus: {run: {status: 'running'}},
      audio: {isOpen: false},
    });
  });
});

describe('with the user’s own playback', () => {
  it('leaves another sound alone through breaks and focus phases', async () => {
    const {services, dispatch} = await startSetWithSound();

    await dispatch(playSound('gentle_rain'));
    await advanceMinutes(31);

    expect(await getSettledGains(services)).toEqual({gentle_rain: 0.7});
  });

  it('takes the player back at the next Start', async () => {
    const {services, dispatch} = await startSetWithSound();

    await dispatch(playSound('gentle_rain'), resetFocus(), startFocus());

    expect(await getSettledGains(services)).toEqual(FOCUS_SOUND);
  });

  it('never touches the player when Focus has no sound', async () => {
    const {services, dispatch} = await createTestStore();

    await dispatch(playSound('gentle_rain'), startFocus());
    await advanceMinutes(26);

    expect(await getSettledGains(services)).toEqual({gentle_rain: 0.7});
  });

  it('stays paused in later phases after a pause in the mini player', async () => {
    const {services, dispatch} = await startSetWithSound();

    await dispatch(pausePlayback());
    await advanceMinutes(31);

    expect(await getSettledGains(services)).toEqual(SILENCE);
  });

  it('stops for the break again after Play in the mini player', async () => {
    const {services, dispatch} = await startSetWithSound();

    await dispatch(pausePlayback(), resumePlayback());
    await advanceMinutes(25);

    expect(await getSettledGains(services)).toEqual(SILENCE);
  });

  it('does not start by itself after a restart', async () => {
    const app = await startSetWithSound();

    const {store} = await restartStore(app.services);
    await advanceMinutes(31);

    expect(store.getState()).toMatchObject({
      player: {status: 'paused'},
      audio: {isOpen: false},
    });
  });

  it('follows the phases again after a restart and Play in the mini player', async () => {
    const app = await startSetWithSound();
    const {services, dispatch} = await restartStore(app.services);

    await dispatch(resumePlayback());
    expect(await getSettledGains(services)).toEqual(FOCUS_SOUND);

    await advanceMinutes(25);
    expect(await getSettledGains(services)).toEqual(SILENCE);
  });
});

describe('with the phone’s events', () => {
  it('stays off the speaker when headphones come out during a break', async () => {
    const {services} = await startSetWithSound();
    await advanceMinutes(26);

    await runAndSettle(services.audioSession.emitHeadphonesDisconnect);
    await advanceMinutes(5);

    expect(await getSettledGains(services)).toEqual(SILENCE);
  });

  it('waits for the end of a call that spans the start of a focus phase', async () => {
    const {services} = await startSetWithSound();
    await advanceMinutes(29);

    await emitInterruption(services, 'began');
    await advanceMinutes(2);
    expect(await getSettledGains(services)).toEqual(SILENCE);

    await emitInterruption(services, 'ended');
    expect(await getSettledGains(services)).toEqual(FOCUS_SOUND);
  });

  it('does not resume into a break that began while a call stopped the audio clock', async () => {
    const {services} = await startSetWithSound();
    await turnScreenOff(services);

    await emitInterruption(services, 'began');
    await services.audioOutput.suspend();
    await advanceMinutes(26);
    await emitInterruption(services, 'ended');

    expect(services.audioOutput.soundSources).toHaveLength(1);
    expect(await getSettledGains(services)).toEqual(SILENCE);
  });

  it('does not start over a call when the timer is resumed during it', async () => {
    const {services, dispatch} = await startSetWithSound();
    await emitInterruption(services, 'began');

    await dispatch(pauseFocus(), startFocus());

    expect(await getSettledGains(services)).toEqual(SILENCE);
  });

  it('stays off when the system says not to resume', async () => {
    const {services} = await startSetWithSound();

    await emitInterruption(services, 'began');
    await emitInterruption(services, 'ended', false);

    expect(await getSettledGains(services)).toEqual(SILENCE);
  });

  it('takes the audio back from another app on request', async () => {
    const {services, dispatch} = await startSetWithSound();
    await emitInterruption(services, 'began');

    await dispatch(restoreFocusSound());

    expect(await getSettledGains(services)).toEqual(FOCUS_SOUND);
  });

  it('starts neither over nor after an alarm that spans the start of a focus phase', async () => {
    const {services, dispatch} = await startSetWithSound();
    const alarm = {...DEFAULT_ALARM_SETTINGS, id: 'a', hour: 22, minute: 29};
    await dispatch(upsertAlarm(alarm));

    await advanceMinutes(31);
    expect(Object.keys(await getSettledGains(services))).toEqual([
      alarm.soundId,
    ]);

    await dispatch(answerAlarm('stop'));
    expect(await getSettledGains(services)).toEqual(SILENCE);
  });
});

describe('with a baby’s soothing mix', () => {
  it('does not replace it at the start of a focus phase', async () => {
    const {store, dispatch} = await startSetWithSound();
    await advanceMinutes(26);

    await dispatch(createStarterMix(), startSoothing());
    await advanceMinutes(5);

    expect(store.getState().player).toMatchObject({
      owner: 'monitor',
      status: 'playing',
    });
  });

  async function startSetWhileSoothing() {
    const app = await createTestStore();
    await app.dispatch(
      createStarterMix(),
      startSoothing(),
      chooseFocusSound('desk_fan'),
      startFocus(),
    );
    return app;
  }

  it('does not replace it on Start, and says why', async () => {
    const {store} = await startSetWhileSoothing();

    expect(store.getState().player.owner).toBe('monitor');
    expect(store.getState().toast.current.message).toMatch(/soothing mix/);
  });

  it('stays off once the mix has ended', async () => {
    const {services} = await startSetWhileSoothing();

    await advanceMinutes(31);

    expect(await getSettledGains(services)).toEqual(SILENCE);
  });
});
