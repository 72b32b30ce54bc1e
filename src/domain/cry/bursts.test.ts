import {createFrames, createSilentFrames} from '../../../test/cry/createFrames';
import {findBursts} from './bursts';

it('splits bursts at an unvoiced frame', () => {
  const frames = [
    ...createFrames(0.25),
    ...createSilentFrames(0.025),
    ...createFrames(0.25),
  ];

  expect(findBursts(frames).map(burst => burst.startIndex)).toEqual([0, 11]);
});

it('splits bursts at a jump in pitch', () => {
  const frames = [
    ...createFrames(0.25, {pitchHz: 400}),
    ...createFrames(0.25, {pitchHz: 500}),
  ];

  expect(findBursts(frames).map(burst => burst.pitchHz)).toEqual([400, 500]);
});

it('treats octave errors as one burst without movement', () => {
  const frames = createFrames(0.5).map((frame, index) => ({
    ...frame,
    pitchHz: index % 4 === 0 ? 220 : 440,
  }));

  expect(findBursts(frames)).toMatchObject([{pitchHz: 440, movementCents: 0}]);
});

it('omits bursts shorter than 0.1 s', () => {
  expect(findBursts(createFrames(0.075))).toEqual([]);
});

it.each([10, -10])(
  'measures a glide of %d cents per frame as 30 cents',
  stepCents => {
    const frames = createFrames(0.5).map((frame, index) => ({
      ...frame,
      pitchHz: 440 * 2 ** ((index * stepCents) / 1200),
    }));

    expect(findBursts(frames)[0].movementCents).toBeCloseTo(30);
  },
);
