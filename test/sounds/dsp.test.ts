import {convolveWrapped} from '../../scripts/sounds/dsp/convolution';
import {createDrift} from '../../scripts/sounds/dsp/curves';
import {masterChannels} from '../../scripts/sounds/dsp/dynamics';
import {
  measureLoudnessLufs,
  measureSeamErrorDbfs,
  measureTruePeakDbfs,
} from '../../scripts/sounds/dsp/metering';
import {createWhiteNoise} from '../../scripts/sounds/dsp/noise';
import {createSine} from '../../scripts/sounds/dsp/oscillator';
import {Random} from '../../scripts/sounds/dsp/random';
import {applyResonance} from '../../scripts/sounds/dsp/resonator';
import {
  SAMPLE_RATE_HZ,
  sliceWrapped,
  toDecibels,
} from '../../scripts/sounds/dsp/signal';

const createLoop = (seed = 'seed') => ({seconds: 1, random: new Random(seed)});

describe('noise', () => {
  it('is the same for the same seed', () => {
    expect(createWhiteNoise(createLoop('a'))).toEqual(
      createWhiteNoise(createLoop('a')),
    );
  });

  it('differs between seeds', () => {
    expect(createWhiteNoise(createLoop('a'))[0]).not.toBe(
      createWhiteNoise(createLoop('b'))[0],
    );
  });
});

describe('periodicity', () => {
  it('wraps the tail of a convolution to the start', () => {
    const output = convolveWrapped(
      Float32Array.of(0, 0, 0, 1),
      Float32Array.of(3, 2, 1),
    );

    expect([...output]).toEqual(
      [2, 1, 0, 3].map(sample => expect.closeTo(sample)),
    );
  });

  it('repeats a drift with the loop', () => {
    const getDrift = createDrift(createLoop(), 5);

    expect(getDrift(1.3)).toBeCloseTo(getDrift(0.3), 9);
  });

  it('starts a resonator in the state in which it ends', () => {
    const noise = createWhiteNoise(createLoop());
    const twoPeriods = sliceWrapped(noise, 0, 2 * noise.length);

    const [output] = applyResonance([twoPeriods], () => 300, 20);

    expect(output[0]).toBeCloseTo(output[noise.length], 6);
  });
});

describe('metering', () => {
  it('reads a full-scale 997 Hz sine in both channels as 0 LUFS', () => {
    const sine = createSine(createLoop(), 997);

    expect(measureLoudnessLufs([sine, sine])).toBeCloseTo(0, 1);
  });

  it('finds a peak that lies between samples', () => {
    const sine = createSine(createLoop(), SAMPLE_RATE_HZ / 4, Math.PI / 4);

    expect(measureTruePeakDbfs([sine])).toBeCloseTo(0, 0);
  });

  it('reports a seam whose loop points are half a cycle apart', () => {
    const sine = createSine(createLoop(), 1000);

    expect(measureSeamErrorDbfs([sine], 4800, 9624)).toBeCloseTo(6, 0);
  });
});

it('limits a transient to the ceiling', () => {
  const signal = createSine(createLoop(), 1000);
  signal[100] = 30;

  const [output] = masterChannels([signal], {
    loudnessLufs: -24,
    ceilingDbfs: -6,
    releaseSeconds: 0.02,
  });

  expect(toDecibels(output[100])).toBeCloseTo(-6);
});
