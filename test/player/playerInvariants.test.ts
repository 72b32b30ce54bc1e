import fc from 'fast-check';
import {selectIsPlaying} from '../../src/redux/selectors/playerSelectors';
import {
  setItemVolume,
  setMasterVolume,
  setTimer,
} from '../../src/redux/slices/playerSlice';
import {
  playSound,
  toggleMixItem,
  togglePlayback,
} from '../../src/redux/thunks/playerThunks';
import {createTestStore} from '../createTestStore';
import {advanceTime} from '../testClock';

const soundIds = fc.constantFrom(
  'gentle_rain',
  'night_wind',
  'ocean_waves',
  'pink_noise',
  'womb',
);

/** Labels `run` with `name`, so that a counterexample is readable. */
const createStep = (name, run) => ({run, toString: () => name});
const createActionStep = createAction => argument =>
  createStep(`${createAction.name}(${JSON.stringify(argument)})`, app =>
    app.dispatch(createAction(argument)),
  );

const steps = fc.oneof(
  soundIds.map(createActionStep(playSound)),
  {arbitrary: soundIds.map(createActionStep(toggleMixItem)), weight: 4},
  fc.constant(undefined).map(createActionStep(togglePlayback)),
  fc
    .record({soundId: soundIds, volume: fc.nat(100)})
    .map(createActionStep(setItemVolume)),
  fc.nat(100).map(createActionStep(setMasterVolume)),
  fc.constantFrom(null, 1, 5).map(createActionStep(setTimer)),
  fc
    .constantFrom('began', 'ended')
    .map(type =>
      createStep(type, app => app.services.audioSession.emitInterruption(type)),
    ),
  fc
    .constantFrom(10, 150, 40_000, 400_000)
    .map(durationMs =>
      createStep(`wait ${durationMs}`, () => advanceTime(durationMs)),
    ),
);

it('sounds exactly what the state holds after any sequence of actions', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(steps, {minLength: 5, maxLength: 30, size: 'max'}),
      async sequence => {
        const app = await createTestStore();
        const {audioOutput} = app.services;
        audioOutput.decodeDelayMs = 100;

        for (const step of sequence) {
          await step.run(app);
        }
        await app.dispatch(setTimer(null));
        await advanceTime(1500);

        const {items, masterVolume} = app.store.getState().player;
        const expectedItems = selectIsPlaying(app.store.getState())
          ? items
          : [];
        expect(items.length).toBeLessThanOrEqual(3);
        expect(audioOutput.getActiveSoundIds().sort()).toEqual(
          expectedItems.map(item => item.soundId).sort(),
        );
        expect(
          audioOutput.soundSources.filter(source => source.isConnected),
        ).toHaveLength(expectedItems.length);
        for (const {soundId, volume} of expectedItems) {
          expect(audioOutput.getGains()[soundId]).toBeCloseTo(
            (volume / 100) * (masterVolume / 100) ** 2,
          );
        }
      },
    ),
    {seed: 1, numRuns: 150},
  );
});
