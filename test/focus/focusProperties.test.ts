import fc from 'fast-check';
import {FOCUS_RANGES, getSetDurationMs} from '../../src/domain/focusCycle';
import {MINUTE_MS} from '../../src/domain/time';
import {
  advanceFocus,
  focusReducer,
  pauseFocus,
  runFocus,
  skipFocusPhase,
  storedFocusSchema,
  updateFocusSettings,
} from '../../src/redux/slices/focusSlice';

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
