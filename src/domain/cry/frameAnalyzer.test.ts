import {mixSignals} from '../../../test/cry/signal';
import {synthesizeTone} from '../../../test/cry/synthesizeHousehold';
import {createFrameAnalyzer, type Frame} from './frameAnalyzer';
import {FRAME_LENGTH, FRAMES_PER_SEC} from './timing';

const THRESHOLD_DBFS = -32;

function createToneFrame(
  pitchHz: number,
  levelDbfs: number,
  harmonicCount = 1,
): Float32Array {
  return synthesizeTone({
    durationSec: 1 / FRAMES_PER_SEC,
    levelDbfs,
    getPitchHz: () => pitchHz,
    harmonicCount,
  });
}

function analyzeAfterSilence(samples: Float32Array): Frame {
  const analyzer = createFrameAnalyzer(THRESHOLD_DBFS);
  analyzer.analyzeFrame(new Float32Array(FRAME_LENGTH));
  return analyzer.analyzeFrame(samples);
}

it.each([250, 450, 700])('finds the pitch of a %d Hz sine', pitchHz => {
  const frame = analyzeAfterSilence(createToneFrame(pitchHz, -20));

  expect(frame.pitchHz).toBeCloseTo(pitchHz, -1);
});

it('finds the fundamental when its harmonics are stronger', () => {
  const samples = mixSignals(
    createToneFrame(900, -20),
    createToneFrame(450, -26, 3),
  );

  expect(analyzeAfterSilence(samples).pitchHz).toBeCloseTo(450, -1);
});

it('gives a sine a brightness equal to its pitch', () => {
  const frame = analyzeAfterSilence(createToneFrame(1000, -20));

  expect(frame.brightnessHz).toBeCloseTo(1000, -2);
});

it('attenuates a 7.5 kHz tone that would alias to 500 Hz', () => {
  expect(analyzeAfterSilence(createToneFrame(7500, -20)).pitchHz).toBeNull();
});

it('finds no pitch far below the level threshold', () => {
  expect(analyzeAfterSilence(createToneFrame(450, -45)).pitchHz).toBeNull();
});

it('measures prominence from the preceding background', () => {
  const analyzer = createFrameAnalyzer(THRESHOLD_DBFS);
  analyzer.analyzeFrame(createToneFrame(1000, -30));

  const frame = analyzer.analyzeFrame(createToneFrame(1000, -20));

  expect(frame.prominenceDb).toBeCloseTo(10, 0);
});

it('treats a tone as background once it has lasted 4 s', () => {
  const analyzer = createFrameAnalyzer(THRESHOLD_DBFS);
  analyzer.analyzeFrame(createToneFrame(1000, -30));
  const samples = createToneFrame(1000, -20);

  const frames = Array.from({length: 4 * FRAMES_PER_SEC}, () =>
    analyzer.analyzeFrame(samples),
  );

  expect(frames.pop()?.pitchHz).toBeNull();
});
