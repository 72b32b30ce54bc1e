import {createFrames, createSilentFrames} from '../../../test/cry/createFrames';
import type {Frame} from './frameAnalyzer';
import {
  createWindowRule,
  STEP_FRAME_COUNT,
  WINDOW_FRAME_COUNT,
} from './windowRule';

const THRESHOLD_DBFS = -32;

/** Adds one window per step, and returns the rule's result for the last. */
function evaluateRule(windows: Frame[][]): boolean | undefined {
  const rule = createWindowRule(THRESHOLD_DBFS);
  return windows.map(window => rule.addWindow(window)).pop();
}

/** Builds windows 0.25 s apart, of which those at `startTimesSec` are `window`. */
function createWindows(
  startTimesSec: number[],
  window = createFrames(1),
): Frame[][] {
  const stepSec = STEP_FRAME_COUNT / WINDOW_FRAME_COUNT;
  const stepCount = Math.max(...startTimesSec) / stepSec + 1;
  return Array.from({length: stepCount}, (_, index) =>
    startTimesSec.includes(index * stepSec) ? window : createSilentFrames(1),
  );
}

it('accepts three consecutive windows', () => {
  expect(evaluateRule(createWindows([0, 1, 2]))).toBe(true);
});

it('accepts three windows that span 5 s', () => {
  expect(evaluateRule(createWindows([0, 2, 4]))).toBe(true);
});

it('rejects three windows that span more than 5 s', () => {
  expect(evaluateRule(createWindows([0, 2, 4.25]))).toBe(false);
});

it('does not count overlapping windows', () => {
  expect(evaluateRule(createWindows([0, 0.5, 1, 1.75]))).toBe(false);
});

it.each([
  [249, false],
  [250, true],
  [700, true],
  [701, false],
  [null, false],
])('for a pitch of %s Hz returns %s', (pitchHz, expected) => {
  expect(
    evaluateRule(createWindows([0, 1, 2], createFrames(1, {pitchHz}))),
  ).toBe(expected);
});

it.each([
  [-32.1, false],
  [-31.9, true],
])('for a level of %d dBFS returns %s', (levelDbfs, expected) => {
  const window = createFrames(1, {meanSquare: 10 ** (levelDbfs / 10)});

  expect(evaluateRule(createWindows([0, 1, 2], window))).toBe(expected);
});

it('rejects windows whose dominant pitch is below the band', () => {
  const window = [...createFrames(0.4), ...createFrames(0.6, {pitchHz: 180})];

  expect(evaluateRule(createWindows([0, 1, 2], window))).toBe(false);
});
