import FFT from 'fft.js';
import {convolveWrapped, invertSpectrum, transformSignal} from './convolution';
import {interpolate} from './curves';
import {SAMPLE_RATE_HZ, toGain, type Channels, type Signal} from './signal';

/** Level in dB by frequency in Hz, interpolated over log frequency. */
export type Spectrum = Record<number, number>;

const KERNEL_LENGTH = 16_384;

/** Returns a function from frequency in Hz to the linear gain of `spectrum`. */
export function createResponse(
  spectrum: Spectrum,
): (frequencyHz: number) => number {
  const points = Object.entries(spectrum)
    .map(([hz, levelDb]) => [Math.log(Number(hz)), levelDb] as const)
    .sort((a, b) => a[0] - b[0]);
  return frequencyHz => toGain(interpolate(points, Math.log(frequencyHz)));
}

/** Minimum-phase kernel from the folded cepstrum, so transients have no pre-echo. */
function createKernel(spectrum: Spectrum): Signal {
  const fft = new FFT(KERNEL_LENGTH);
  const getGain = createResponse(spectrum);
  const logMagnitudes = new Float64Array(2 * fft.size);
  for (let bin = 0; bin < fft.size; bin++) {
    const hz = (Math.min(bin, fft.size - bin) * SAMPLE_RATE_HZ) / fft.size;
    logMagnitudes[2 * bin] = Math.log(getGain(hz));
  }
  const causalCepstrum = invertSpectrum(fft, logMagnitudes)
    .subarray(0, fft.size / 2)
    .map((value, index) => (index === 0 ? value : 2 * value));
  const bins = transformSignal(fft, causalCepstrum);
  for (let index = 0; index < bins.length; index += 2) {
    const magnitude = Math.exp(bins[index]);
    const phase = bins[index + 1];
    bins[index] = magnitude * Math.cos(phase);
    bins[index + 1] = magnitude * Math.sin(phase);
  }
  return invertSpectrum(fft, bins);
}

/** Filters periodic `channels` with the magnitude response `spectrum`. */
export function applySpectrum(
  channels: Channels,
  spectrum: Spectrum,
): Channels {
  const kernel = createKernel(spectrum);
  return channels.map(signal => convolveWrapped(signal, kernel));
}
