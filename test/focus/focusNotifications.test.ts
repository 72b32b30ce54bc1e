import {MINUTE_MS} from '../../src/domain/time';
import {
  pauseFocus,
  resetFocus,
  skipFocusPhase,
  updateFocusSettings,
} from '../../src/redux/slices/focusSlice';
import {startFocus} from '../../src/redux/thunks/focusThunks';
import {
  createTestStore,
  killApp,
  restartStore,
  turnScreenOff,
  turnScreenOn,
} from '../createTestStore';
import {advanceMinutes, startDefaultSet} from './focusStore';

const DEFAULT_PHASE_ENDS_MIN = [25, 30, 55, 60, 85, 90, 115, 130];

const getPendingDelaysMin = ({notifier}) =>
  notifier.getPending('focus').map(({at}) => (at - Date.now()) / MINUTE_MS);

const getVisibleTitles = ({notifier}) =>
  notifier.getVisible().map(({payload}) => payload.title);

it('schedules the whole set at Start', async () => {
  const {services} = await startDefaultSet();

  expect(getPendingDelaysMin(services)).toEqual(DEFAULT_PHASE_ENDS_MIN);
});

it('says what comes next in each notification', async () => {
  const {services} = await startDefaultSet();

  const bodies = services.notifier
    .getPending()
    .map(({payload}) => payload.body);

  expect(bodies.slice(-4)).toEqual([
    '3 of 4 sessions done. Rest for 5 min.',
    'Session 4 of 4 · 25 min',
    'All 4 sessions done. Rest for 15 min.',
    'Your long break is over. Well done.',
  ]);
});

it('schedules 16 for the longest set', async () => {
  const {services, dispatch} = await startDefaultSet();

  await dispatch(updateFocusSettings({cyclesBeforeLong: 8}));

  expect(getPendingDelaysMin(services)).toHaveLength(16);
});

it.each([
  ['Pause', pauseFocus],
  ['Reset', resetFocus],
])('cancels them all on %s', async (_name, createAction) => {
  const {services, dispatch} = await startDefaultSet();
  await advanceMinutes(26);

  await dispatch(createAction());

  expect(await services.notifier.listNotificationIds()).toEqual([]);
});

it('postpones them by the length of a pause', async () => {
  const {services, dispatch} = await startDefaultSet();

  await dispatch(pauseFocus());
  await advanceMinutes(7);
  await dispatch(startFocus());

  expect(getPendingDelaysMin(services)).toEqual(DEFAULT_PHASE_ENDS_MIN);
});

it('brings them forward on Skip, with none for the skipped phase', async () => {
  const {services, dispatch} = await startDefaultSet();

  await dispatch(skipFocusPhase());

  expect(getPendingDelaysMin(services)).toEqual([5, 30, 35, 60, 65, 90, 105]);
});

it('reschedules the later ones on a settings change', async () => {
  const {services, dispatch} = await startDefaultSet();

  await dispatch(updateFocusSettings({focusMin: 10, cyclesBeforeLong: 2}));

  expect(getPendingDelaysMin(services)).toEqual([25, 30, 40, 55]);
});

it.each([
  ['in the foreground', null, async () => {}],
  ['with the screen off', null, turnScreenOff],
  ['with the screen off and a sound', 'white_noise', turnScreenOff],
  ['with the app closed', null, killApp],
])('alerts once and on time %s', async (_name, soundId, leaveApp) => {
  const {services} = await startDefaultSet({soundId});
  const startedAt = Date.now();

  await leaveApp(services);
  await advanceMinutes(140);

  expect(
    services.notifier.deliveryLog.map(({at}) => (at - startedAt) / MINUTE_MS),
  ).toEqual(DEFAULT_PHASE_ENDS_MIN);
});

it('does not repeat an alert on return to the app', async () => {
  const {services} = await startDefaultSet();
  await turnScreenOff(services);
  await advanceMinutes(25);

  await turnScreenOn(services);
  await advanceMinutes(1);

  expect(services.notifier.deliveryLog).toHaveLength(1);
});

it('keeps only the latest delivered notification', async () => {
  const {services} = await startDefaultSet();

  await advanceMinutes(31);

  expect(getVisibleTitles(services)).toEqual(['Time to focus']);
});

it('keeps the final notification through a launch in the background', async () => {
  const {services} = await startDefaultSet();
  await advanceMinutes(130);

  await restartStore(services, {isInForeground: false});

  expect(getVisibleTitles(services)).toEqual(['Set complete']);
});

it('schedules again at launch what the OS has dropped', async () => {
  const {services} = await startDefaultSet();
  for (const id of await services.notifier.listNotificationIds()) {
    await services.notifier.cancelNotification(id);
  }

  await restartStore(services);

  expect(getPendingDelaysMin(services)).toEqual(DEFAULT_PHASE_ENDS_MIN);
});

describe('with unreadable storage', () => {
  async function restartUnreadable() {
    const {services} = await startDefaultSet();
    services.storage.canRead = false;
    return restartStore(services);
  }

  it('leaves the scheduled set alone', async () => {
    const {services} = await restartUnreadable();

    expect(getPendingDelaysMin(services)).toEqual(DEFAULT_PHASE_ENDS_MIN);
  });

  it('still cancels a set that the user starts and resets', async () => {
    const {services, dispatch} = await restartUnreadable();

    await dispatch(startFocus());
    await dispatch(resetFocus());

    expect(getPendingDelaysMin(services)).toEqual([]);
  });
});

it('tells the user when scheduling fails', async () => {
  const {store, services, dispatch} = await createTestStore();
  services.notifier.canSchedule = false;

  await dispatch(startFocus());

  expect(store.getState().toast.current.message).toMatch(
    /couldn’t be scheduled/,
  );
});
