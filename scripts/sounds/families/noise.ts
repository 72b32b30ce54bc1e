import type {Loop} from '../dsp/loop';
import {
  createMonoNoise,
  createStereoNoise,
  createTurbulentNoise,
  createWhiteNoise,
} from '../dsp/noise';
import {mixLayers, type Channels} from '../dsp/signal';
import {applySpectrum, type Spectrum} from '../dsp/spectrum';

const SLOPE_START_HZ = 50;
const SLOPE_END_HZ = 10_000;

/** Noise with an exact slope from 50 Hz to 10 kHz, rolled off on both sides. */
export function renderColouredNoise(
  loop: Loop,
  slopeDbPerOctave: number,
): Channels {
  const endDb = slopeDbPerOctave * Math.log2(SLOPE_END_HZ / SLOPE_START_HZ);
  const spectrum: Spectrum = {
    12: -30,
    35: 0,
    [SLOPE_START_HZ]: 0,
    [SLOPE_END_HZ]: endDb,
    13000: endDb - 6,
    18000: endDb - 30,
  };
  // Unlike createStereoNoise, this mix is flat, so the slope stays exact.
  const mid = [createWhiteNoise(loop)];
  const white = mixLayers([
    {channels: mid, levelDb: -3},
    {channels: [createWhiteNoise(loop), createWhiteNoise(loop)], levelDb: 0},
  ]);
  return applySpectrum(white, spectrum);
}

/** A half-octave band at `centreHz` over a soft bed that takes off its edge. */
export function renderTinnitusMask(loop: Loop, centreHz: number): Channels {
  const band = createMonoNoise(loop, {
    [centreHz / 4]: -60,
    [centreHz / 2 ** 0.5]: -14,
    [centreHz / 2 ** 0.2]: -2,
    [centreHz]: 0,
    [centreHz * 2 ** 0.2]: -2,
    [centreHz * 2 ** 0.5]: -14,
    [centreHz * 4]: -60,
  });
  const bed = createMonoNoise(loop, {
    30: -24,
    150: 0,
    500: -2,
    2000: -12,
    16000: -50,
  });
  return mixLayers([
    {channels: band, levelDb: 0},
    {channels: bed, levelDb: -8},
  ]);
}

/**
 * Covers both parts of a firework: restless bass in which a distant boom does
 * not stand out, and a steady wash for the crackle. It has no bangs of its own.
 */
export function renderFireworksMasking(loop: Loop): Channels {
  const bass = createTurbulentNoise(
    loop,
    {20: -14, 55: 0, 180: -1, 500: -14, 2000: -44, 8000: -76},
    {rateHz: 1.5, depthDb: 3},
  );
  const wash = createStereoNoise(loop, {
    60: -12,
    300: 0,
    800: -1,
    2000: -8,
    5000: -19,
    16000: -50,
  });
  return mixLayers([
    {channels: bass, levelDb: 0},
    {channels: wash, levelDb: -2},
  ]);
}
