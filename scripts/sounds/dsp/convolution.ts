import FFT from 'fft.js';
import {addWrapped, type Signal} from './signal';

/** Interleaved real and imaginary parts of the spectrum of `signal`, zero-padded. */
export function transformSignal(fft: FFT, signal: Signal): Float64Array {
  const padded = new Float64Array(fft.size);
  padded.set(signal);
  const bins = new Float64Array(2 * fft.size);
  fft.realTransform(bins, padded);
  fft.completeSpectrum(bins);
  return bins;
}

/** Real part of the inverse transform of interleaved `bins`. */
export function invertSpectrum(fft: FFT, bins: Float64Array): Signal {
  const complex = new Float64Array(2 * fft.size);
  fft.inverseTransform(complex, bins);
  return new Float32Array(fft.size).map((_, index) => complex[2 * index]);
}

/** Circular convolution by overlap-add: the tail wraps to the start of `signal`. */
export function convolveWrapped(signal: Signal, kernel: Signal): Signal {
  const fft = new FFT(2 ** Math.ceil(Math.log2(3 * kernel.length)));
  const blockLength = fft.size - kernel.length;
  const kernelBins = transformSignal(fft, kernel);
  const output = new Float32Array(signal.length);
  for (let start = 0; start < signal.length; start += blockLength) {
    const block = signal.subarray(start, start + blockLength);
    const bins = transformSignal(fft, block);
    for (let index = 0; index < bins.length; index += 2) {
      const real = bins[index];
      const imaginary = bins[index + 1];
      bins[index] =
        real * kernelBins[index] - imaginary * kernelBins[index + 1];
      bins[index + 1] =
        real * kernelBins[index + 1] + imaginary * kernelBins[index];
    }
    addWrapped(output, invertSpectrum(fft, bins), start);
  }
  return output;
}
