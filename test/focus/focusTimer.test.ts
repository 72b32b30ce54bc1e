import {getRemainingMs} from '../../src/domain/focusCycle';
import {HOUR_MS, MINUTE_MS} from '../../src/domain/time';
import {
  pauseFocus,
  resetFocus,
  skipFocusPhase,
  updateFocusSettings,
} from '../../src/redux/slices/focusSlice';
import {startFocus} from '../../src/redux/thunks/focusThunks';
import {
  createTestStore,
  restartStore,
  turnScreenOff,
  turnScreenOn,
} from '../createTestStore';
import {advanceMinutes, startDefaultSet} from './focusStore';

/** Returns [status, phase, cycleIndex, minutes left], or null when ready. */
function describeRun(store) {
  const {run} = store.getState().focus;
  return (
    run && [
      run.status,
      run.phase,
      run.cycleIndex,
      getRemainingMs(run, Date.now()) / MINUTE_MS,
    ]
  );
}

describe('controls', () => {
  it('freezes the time left during a pause', async () => {
    const {store, dispatch} = await startDefaultSet();
    await advanceMinutes(10);

    await dispatch(pauseFocus());
    await advanceMinutes(60);
    await dispatch(startFocus());

    expect(describeRun(store)).toEqual(['running', 'focus', 0, 15]);
  });

  it('counts a skipped focus phase and starts the break in full', async () => {
    const {store, dispatch} = await startDefaultSet();
    await advanceMinutes(10);

    await dispatch(skipFocusPhase());

    expect(describeRun(store)).toEqual(['running', 'shortBreak', 1, 5]);
  });

  it('stays paused after a skip', async () => {
    const {store, dispatch} = await startDefaultSet();

    await dispatch(pauseFocus(), skipFocusPhase());

    expect(describeRun(store)).toEqual(['paused', 'shortBreak', 1, 5]);
  });

  it('is ready after the long break is skipped', async () => {
    const {store, dispatch} = await startDefaultSet();
    await advanceMinutes(116);

    await dispatch(skipFocusPhase());

    expect(describeRun(store)).toBeNull();
  });

  it('starts from the first cycle after Reset', async () => {
    const {store, dispatch} = await startDefaultSet();
    await advanceMinutes(56);

    await dispatch(resetFocus(), startFocus());

    expect(describeRun(store)).toEqual(['running', 'focus', 0, 25]);
  });

  it('keeps the count through a long wait, and the long break still comes', async () => {
    const {store, dispatch} = await startDefaultSet();
    await advanceMinutes(85);

    await dispatch(pauseFocus());
    await advanceMinutes(48 * 60);
    await dispatch(startFocus());
    await advanceMinutes(30);

    expect(describeRun(store)).toEqual(['running', 'longBreak', 4, 15]);
  });
});

describe('a settings change during a set', () => {
  it('leaves the current phase and applies to the next', async () => {
    const {store, dispatch} = await startDefaultSet();

    await dispatch(updateFocusSettings({focusMin: 1, shortBreakMin: 10}));
    await advanceMinutes(25);

    expect(describeRun(store)).toEqual(['running', 'shortBreak', 1, 10]);
  });

  it('brings the long break next when the cycle count is already exceeded', async () => {
    const {store, dispatch} = await startDefaultSet();
    await advanceMinutes(60);

    await dispatch(updateFocusSettings({cyclesBeforeLong: 2}));
    await advanceMinutes(25);

    expect(describeRun(store)).toEqual(['running', 'longBreak', 3, 15]);
  });
});

describe('suspension and restart', () => {
  it('catches up with the phases that ended while the app was closed', async () => {
    const {services} = await startDefaultSet();

    const {store} = await restartStore(services, {closedForMs: 87 * MINUTE_MS});

    expect(describeRun(store)).toEqual(['running', 'shortBreak', 3, 3]);
  });

  it('is ready when the set ended while the app was closed', async () => {
    const {services} = await startDefaultSet();

    const {store} = await restartStore(services, {closedForMs: 9 * HOUR_MS});

    expect(describeRun(store)).toBeNull();
  });

  it('keeps a pause across a restart', async () => {
    const app = await startDefaultSet();
    await advanceMinutes(31);
    await app.dispatch(pauseFocus());

    const {store} = await restartStore(app.services, {closedForMs: HOUR_MS});

    expect(describeRun(store)).toEqual(['paused', 'focus', 1, 24]);
  });

  it('does not lengthen the phase when the clock is set back', async () => {
    const {store, services} = await startDefaultSet();
    await turnScreenOff(services);

    jest.setSystemTime(Date.now() - HOUR_MS);
    await turnScreenOn(services);
    await advanceMinutes(26);

    expect(describeRun(store)).toEqual(['running', 'shortBreak', 1, 4]);
  });

  it('keeps the valid settings beside a damaged one', async () => {
    const stored = {focusMin: 50, shortBreakMin: 0, run: {status: 'running'}};

    const {store} = await createTestStore({
      storedEntries: {'slice/focus': JSON.stringify(stored)},
    });

    expect(store.getState().focus).toMatchObject({
      focusMin: 50,
      shortBreakMin: 5,
      run: null,
    });
  });
});
