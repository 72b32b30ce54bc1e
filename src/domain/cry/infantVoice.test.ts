import {createFrames, createSilentFrames} from '../../../test/cry/createFrames';
import type {Frame} from './frameAnalyzer';
import {findInfantVoice} from './infantVoice';

/** A burst whose pitch wavers by 3% around `pitchHz`. */
function createBurstFrames(
  durationSec: number,
  pitchHz: number,
  overrides: Partial<Frame> = {},
): Frame[] {
  return createFrames(durationSec, overrides).map((frame, index) => ({
    ...frame,
    pitchHz: pitchHz * (1 + 0.03 * Math.sin(index / 2)),
  }));
}

it('returns the range from the first cry burst to the last', () => {
  const pause = createSilentFrames(0.5);
  const burst = createBurstFrames(1, 450);

  expect(
    findInfantVoice([...pause, ...burst, ...pause, ...burst, ...pause]),
  ).toEqual({startIndex: 20, endIndex: 120});
});

it('accepts 0.15 s at a typical pitch', () => {
  expect(findInfantVoice(createBurstFrames(0.15, 450))).not.toBeNull();
});

it('rejects 0.125 s at a typical pitch', () => {
  expect(findInfantVoice(createBurstFrames(0.125, 450))).toBeNull();
});

it('accepts 2 s at a high pitch', () => {
  expect(findInfantVoice(createBurstFrames(2, 600))).not.toBeNull();
});

it('rejects 1.5 s at a high pitch', () => {
  expect(findInfantVoice(createBurstFrames(1.5, 600))).toBeNull();
});

it('rejects a constant pitch', () => {
  expect(findInfantVoice(createFrames(2))).toBeNull();
});

it.each([
  ['without upper harmonics', {brightnessHz: 500}],
  ['that is barely periodic', {clarity: 0.7}],
  ['that barely exceeds the background', {prominenceDb: 4}],
])('rejects a burst %s', (_, overrides) => {
  expect(findInfantVoice(createBurstFrames(2, 450, overrides))).toBeNull();
});

it('rejects a high syllable in adult speech', () => {
  const speech = createBurstFrames(2, 200, {brightnessHz: 600});

  expect(
    findInfantVoice([...speech, ...createBurstFrames(0.3, 330)]),
  ).toBeNull();
});

it('accepts a cry that outlasts adult speech', () => {
  const speech = createBurstFrames(1, 200, {brightnessHz: 600});

  expect(
    findInfantVoice([...speech, ...createBurstFrames(2, 330)]),
  ).not.toBeNull();
});
