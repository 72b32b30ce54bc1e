import fc from 'fast-check';
import {
  FOCUS_RANGES,
  getRemainingMs,
  getSetDurationMs,
} from '../../src/domain/focusCycle';
import {HOUR_MS, MINUTE_MS} from '../../src/domain/time';
import {
  advanceFocus,
  focusReducer,
  pauseFocus,
  resetFocus,
  runFocus,
  skipFocusPhase,
  storedFocusSchema,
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

describe('for any settings', () => {
  const PARAMETERS = {seed: 20270114, numRuns: 100};
  const settingsArbitrary = fc.record(
    Object.fromEntries(
      Object.entries(FOCUS_RANGES).map(([name, range]) => [
        name,
        fc.integer(range),
      ]),
    ),
  );

  const reduceAt = (state, action, now) =>
    focusReducer(state, {...action, meta: {now}});

  const createStartedState = settings =>
    reduceAt(
      reduceAt(undefined, updateFocusSettings(settings), 0),
      runFocus(),
      0,
    );

  it('reaches the same state after any suspensions as by running through', () => {
    const sharesArbitrary = fc.array(fc.integer({min: 0, max: 1100}), {
      minLength: 1,
    });
    fc.assert(
      fc.property(settingsArbitrary, sharesArbitrary, (settings, shares) => {
        const wakeTimes = shares
          .map(share => (getSetDurationMs(settings) / 1000) * share)
          .sort((first, second) => first - second);
        let continuous = createStartedState(settings);
        let suspended = continuous;
        let minuteTime = 0;

        for (const wakeTime of wakeTimes) {
          for (; minuteTime <= wakeTime; minuteTime += MINUTE_MS) {
            continuous = reduceAt(continuous, advanceFocus(), minuteTime);
          }
          suspended = reduceAt(suspended, advanceFocus(), wakeTime);
          expect(suspended).toEqual(continuous);
        }
      }),
      PARAMETERS,
    );
  });

  it('ends the set after its stated duration', () => {
    fc.assert(
      fc.property(settingsArbitrary, settings => {
        const state = createStartedState(settings);
        const endsAt = getSetDurationMs(settings);

        expect(reduceAt(state, advanceFocus(), endsAt - 1).run.phase).toBe(
          'longBreak',
        );
        expect(reduceAt(state, advanceFocus(), endsAt).run).toBeNull();
      }),
      PARAMETERS,
    );
  });

  it('holds a state that storage accepts after any actions', () => {
    const actionArbitrary = fc.oneof(
      fc.constantFrom(
        runFocus(),
        pauseFocus(),
        skipFocusPhase(),
        advanceFocus(),
      ),
      settingsArbitrary.map(settings => updateFocusSettings(settings)),
    );
    const delayArbitrary = fc.integer({min: -10, max: 90});
    const stepsArbitrary = fc.array(fc.tuple(actionArbitrary, delayArbitrary), {
      size: 'medium',
    });
    fc.assert(
      fc.property(stepsArbitrary, steps => {
        let state;
        let now = 0;
        for (const [action, delayMin] of steps) {
          now += delayMin * MINUTE_MS;
          state = reduceAt(state, action, now);
          expect(storedFocusSchema.safeParse(state).error).toBeUndefined();
        }
      }),
      PARAMETERS,
    );
  });
});
