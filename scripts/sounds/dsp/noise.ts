import {createGainDrift} from './curves';
import {createSilence, type Loop} from './loop';
import {applyResonance} from './resonator';
import {
  addWrapped,
  applyEnvelope,
  sampleCurve,
  type Channels,
  type Signal,
} from './signal';
import {applySpectrum, type Spectrum} from './spectrum';

export interface Turbulence {
  rateHz: number;
  depthDb: number;
}

const OCTAVE_CENTRES_HZ = [60, 120, 240, 480, 960, 1920, 3840, 7680];
const OCTAVE_QUALITY = 1.4;
/** As in a real sound field, the two ears hear nearly the same bass. */
const SIDE_SPECTRUM: Spectrum = {60: -12, 400: -3};

export function createWhiteNoise({seconds, random}: Loop): Signal {
  return sampleCurve(seconds, () => random.drawGaussian());
}

export function createMonoNoise(loop: Loop, spectrum: Spectrum): Channels {
  return applySpectrum([createWhiteNoise(loop)], spectrum);
}

/** Diffuse noise: the channel correlation is 0.33 above 400 Hz. */
export function createStereoNoise(loop: Loop, spectrum: Spectrum): Channels {
  const mid = createWhiteNoise(loop);
  const [side] = createMonoNoise(loop, SIDE_SPECTRUM);
  const left = mid.map((sample, index) => sample + side[index]);
  const right = mid.map((sample, index) => sample - side[index]);
  return applySpectrum([left, right], spectrum);
}

/** Stereo noise whose octaves swell independently, like eddies of many sizes. */
export function createTurbulentNoise(
  loop: Loop,
  spectrum: Spectrum,
  {rateHz, depthDb}: Turbulence,
): Channels {
  const noise = createStereoNoise(loop, spectrum);
  const output = createSilence(loop, 2);
  for (const centreHz of OCTAVE_CENTRES_HZ) {
    const band = applyResonance(noise, () => centreHz, OCTAVE_QUALITY);
    applyEnvelope(band, createGainDrift(loop, rateHz, depthDb)).forEach(
      (signal, channel) => addWrapped(output[channel], signal, 0),
    );
  }
  return output;
}
