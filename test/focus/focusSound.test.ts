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
import {chooseFocusSound, startFocus} from '../../src/redux/thunks/focusThunks';
import {playSound} from '../../src/redux/thunks/playerThunks';
import {createTestStore, restartStore, turnScreenOff} from '../createTestStore';
import {
  advanceMinutes,
  startDefaultSet,
  FOCUS_SOUND,
  SILENCE,
  startSetWithSound,
  getSettledGains,
} from './focusStore';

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
