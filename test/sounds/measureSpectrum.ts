import FFT from 'fft.js';
import {mean, range, sum} from 'lodash-es';
import {transformSignal} from '../../scripts/sounds/dsp/convolution';
import {
  SAMPLE_RATE_HZ,
  TWO_PI,
  type Signal,
} from '../../scripts/sounds/dsp/signal';

const FFT_SIZE = 16_384;
const BLOCK_COUNT = 16;
const BIN_HZ = SAMPLE_RATE_HZ / FFT_SIZE;

/** Power per bin, summed over Hann-windowed blocks from the start of `signal`. */
export function measurePowers(signal: Signal): number[] {
  const fft = new FFT(FFT_SIZE);
  const hann = range(FFT_SIZE).map(
    index => 1 - Math.cos((TWO_PI * index) / FFT_SIZE),
  );
  const spectra = range(BLOCK_COUNT).map(block =>
    transformSignal(
      fft,
      signal
        .subarray(block * FFT_SIZE, (block + 1) * FFT_SIZE)
        .map((sample, index) => sample * hann[index]),
    ),
  );
  return range(FFT_SIZE / 2).map(bin =>
    sum(spectra.map(bins => bins[2 * bin] ** 2 + bins[2 * bin + 1] ** 2)),
  );
}

export function getPeakHz(powers: number[]): number {
  return powers.indexOf(Math.max(...powers)) * BIN_HZ;
}

/** The frequency with half of the power above `minHz` on each side. */
export function getMedianHz(powers: number[], minHz: number): number {
  let bin = Math.round(minHz / BIN_HZ);
  let remainingPower = sum(powers.slice(bin)) / 2;
  while (remainingPower > 0) {
    remainingPower -= powers[bin++];
  }
  return bin * BIN_HZ;
}

/** Least-squares slope of the power density in third-octave bands. */
export function getSlopeDbPerOctave(
  powers: number[],
  minHz: number,
  maxHz: number,
): number {
  const getBin = (octave: number) => Math.round((minHz * 2 ** octave) / BIN_HZ);
  const octaves = range(0, Math.log2(maxHz / minHz) - 1 / 3, 1 / 3);
  const levelsDb = octaves.map(
    octave =>
      10 *
      Math.log10(mean(powers.slice(getBin(octave), getBin(octave + 1 / 3)))),
  );
  const offsets = octaves.map(octave => octave - mean(octaves));
  return (
    sum(offsets.map((offset, band) => offset * levelsDb[band])) /
    sum(offsets.map(offset => offset ** 2))
  );
}
