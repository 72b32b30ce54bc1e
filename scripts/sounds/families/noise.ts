import type {Loop} from '../dsp/loop';
import {
  createMonoNoise,
  createStereoNoise,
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
  // One mid signal in both channels keeps the image stable and the slope exact.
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
