import {createGainDrift} from './curves';
import {createSilence, quantizeFrequency, type Loop} from './loop';
import {
  addWrapped,
  applyEnvelope,
  sampleCurve,
  toGain,
  TWO_PI,
  type Channels,
  type Signal,
} from './signal';

/** A sine at the nearest frequency that has whole cycles in the loop. */
export function createSine(loop: Loop, frequencyHz: number, phase = 0): Signal {
  const radiansPerSecond = TWO_PI * quantizeFrequency(loop, frequencyHz);
  return sampleCurve(loop.seconds, seconds =>
    Math.sin(radiansPerSecond * seconds + phase),
  );
}

interface Hum {
  fundamentalHz: number;
  /** Level of each harmonic, from the fundamental up. */
  harmonicLevelsDb: number[];
  /** Each harmonic drifts by this much, separately in each channel. */
  driftDb: number;
}

/** The stereo harmonic series of a motor or a drone. */
export function createHum(
  loop: Loop,
  {fundamentalHz, harmonicLevelsDb, driftDb}: Hum,
): Channels {
  const channels = createSilence(loop, 2);
  harmonicLevelsDb.forEach((levelDb, index) => {
    const frequencyHz = (index + 1) * quantizeFrequency(loop, fundamentalHz);
    const sine = createSine(
      loop,
      frequencyHz,
      loop.random.drawUniform([0, TWO_PI]),
    );
    for (const signal of channels) {
      const [drifting] = applyEnvelope(
        [sine],
        createGainDrift(loop, 0.3, driftDb),
      );
      addWrapped(signal, drifting, 0, toGain(levelDb));
    }
  });
  return channels;
}
