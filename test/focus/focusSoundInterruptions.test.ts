import {DEFAULT_ALARM_SETTINGS} from '../../src/domain/alarm';
import {upsertAlarm} from '../../src/redux/slices/alarmsSlice';
import {pauseFocus} from '../../src/redux/slices/focusSlice';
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
import {createTestStore, turnScreenOff} from '../createTestStore';
import {runAndSettle} from '../testClock';
import {
  advanceMinutes,
  FOCUS_SOUND,
  SILENCE,
  startSetWithSound,
  getSettledGains,
} from './focusStore';

const emitInterruption = ({audioSession}, type, shouldResume) =>
  runAndSettle(() => audioSession.emitInterruption(type, shouldResume));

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
