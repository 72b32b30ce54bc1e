import {selectMonitorActivity} from '../../src/redux/selectors/monitorSelectors';
import {
  createStarterMix,
  startMonitor,
  stopMonitor,
} from '../../src/redux/thunks/monitorThunks';
import {createTestStore, killApp, turnScreenOff} from '../createTestStore';
import {advanceTime} from '../testClock';
import {createListeningStore} from './monitorHelpers';

const listDeliveredKinds = notifier =>
  notifier.deliveryLog.map(({payload}) => payload.kind);

it('does not say "listening" before audio arrives', async () => {
  const {dispatch, store} = await createTestStore();

  await dispatch(createStarterMix(), startMonitor());

  expect(selectMonitorActivity(store.getState())).toBe('starting');
});

it('asks for notification permission at Start', async () => {
  const {permissions} = await createListeningStore();

  expect(permissions.requestedNames).toEqual(['microphone', 'notifications']);
});

it.each(['stalled', 'muted', 'unavailable'])(
  'reports a %s microphone as lost',
  async condition => {
    const {microphone, getState} = await createListeningStore();

    microphone.condition = condition;
    await advanceTime(6000);

    expect(selectMonitorActivity(getState())).toBe('lost');
  },
);

it('recovers a lost microphone with the screen off', async () => {
  const {services, microphone, getState} = await createListeningStore();
  await turnScreenOff(services);
  microphone.condition = 'unavailable';
  await advanceTime(60_000);

  microphone.condition = 'working';
  await advanceTime(30_000);

  expect(selectMonitorActivity(getState())).toBe('listening');
});

it('listens again after a call', async () => {
  const {audioSession, getState} = await createListeningStore();
  audioSession.emitInterruption('began');
  await advanceTime(60_000);
  expect(selectMonitorActivity(getState())).toBe('interrupted');

  audioSession.emitInterruption('ended');
  await advanceTime(1000);

  expect(selectMonitorActivity(getState())).toBe('listening');
});

it('records only while on', async () => {
  const {dispatch, audioSession, microphone} = await createListeningStore();
  expect(audioSession.options.isRecording).toBe(true);

  await dispatch(stopMonitor());

  expect([audioSession.options.isRecording, microphone.options]).toEqual([
    false,
    null,
  ]);
});

it('stops from the recording notification', async () => {
  const {microphone, getState} = await createListeningStore();

  microphone.options.onStopRequest();

  expect(selectMonitorActivity(getState())).toBe('off');
});

describe('the "stopped listening" notification', () => {
  it('never fires while audio arrives with the screen off', async () => {
    const {services, notifier} = await createListeningStore();
    await turnScreenOff(services);

    await advanceTime(10 * 60_000);

    expect(listDeliveredKinds(notifier)).toEqual([]);
  });

  it('fires within 90 s of the app dying', async () => {
    const {services, notifier} = await createListeningStore();

    await killApp(services);
    await advanceTime(90_000);

    expect(listDeliveredKinds(notifier)).toEqual(['monitor']);
  });

  it('fires when another app keeps the audio', async () => {
    const {audioSession, notifier} = await createListeningStore();

    audioSession.emitInterruption('began');
    await advanceTime(90_000);

    expect(listDeliveredKinds(notifier)).toEqual(['monitor']);
  });

  it('is withdrawn once listening resumes', async () => {
    const {audioSession, notifier} = await createListeningStore();
    audioSession.emitInterruption('began');
    await advanceTime(120_000);

    audioSession.emitInterruption('ended');
    await advanceTime(1000);

    expect(notifier.getVisible()).toEqual([]);
  });

  it('is cancelled by Stop', async () => {
    const {dispatch, notifier} = await createListeningStore();

    await dispatch(stopMonitor());

    expect(notifier.getPending()).toEqual([]);
  });
});
