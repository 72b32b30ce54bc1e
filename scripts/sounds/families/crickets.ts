import {createGainDrift, createGate} from '../dsp/curves';
import {addEvent, divideLoop} from '../dsp/events';
import {createSilence, type Loop} from '../dsp/loop';
import {createStereoNoise} from '../dsp/noise';
import type {Random} from '../dsp/random';
import {applyReverb} from '../dsp/reverb';
import {
  applyEnvelope,
  balanceChannels,
  mixLayers,
  sampleCurve,
  toGain,
  TWO_PI,
  type Channels,
  type Signal,
} from '../dsp/signal';
import type {Spectrum} from '../dsp/spectrum';

interface Cricket {
  carrierHz: number;
  /** Wing strokes per chirp. */
  pulseCount: number;
  pulsesPerSecond: number;
  chirpsPerSecond: number;
  levelDb: number;
  pan: number;
}

const FIELD_CRICKET = {pulseCount: 4, pulsesPerSecond: 30};
const TREE_CRICKET = {pulseCount: 8, pulsesPerSecond: 48};
const NEAR_CRICKETS: Cricket[] = [
  {
    ...FIELD_CRICKET,
    carrierHz: 4300,
    chirpsPerSecond: 2,
    levelDb: 0,
    pan: -0.45,
  },
  {
    ...FIELD_CRICKET,
    carrierHz: 4550,
    chirpsPerSecond: 1.7,
    levelDb: -8,
    pan: 0.65,
  },
  {
    ...TREE_CRICKET,
    carrierHz: 2750,
    chirpsPerSecond: 1.4,
    levelDb: -13,
    pan: 0.2,
  },
];
const DISTANT_CRICKET_COUNT = 12;
const NIGHT_AIR: Spectrum = {
  25: -14,
  90: 0,
  250: -9,
  700: -14,
  2000: -25,
  8000: -42,
  16000: -60,
};
const PULSE_DUTY = 0.68;
/** The wing slows during a stroke, so each pulse falls in pitch by this fraction. */
const PULSE_GLIDE = 0.08;

function renderPulse(random: Random, cricket: Cricket): Signal {
  const pulseSeconds = PULSE_DUTY / cricket.pulsesPerSecond;
  const getGate = createGate(
    pulseSeconds,
    0.35 * pulseSeconds,
    0.45 * pulseSeconds,
  );
  const startHz =
    cricket.carrierHz *
    (1 + PULSE_GLIDE / 2) *
    random.drawUniform([0.995, 1.005]);
  return sampleCurve(pulseSeconds, seconds => {
    const phase =
      TWO_PI *
      startHz *
      seconds *
      (1 - (PULSE_GLIDE * seconds) / (2 * pulseSeconds));
    return getGate(seconds) * (Math.sin(phase) + 0.04 * Math.sin(2 * phase));
  });
}

function renderCrickets(loop: Loop, crickets: Cricket[]): Channels {
  const channels = createSilence(loop, 2);
  for (const cricket of crickets) {
    const getEffort = createGainDrift(loop, 0.2, 3);
    const chirpCount = Math.round(cricket.chirpsPerSecond * loop.seconds);
    for (const {startSeconds} of divideLoop(
      loop,
      chirpCount,
      0.1,
      loop.random.drawUniform(),
    )) {
      const gain = toGain(cricket.levelDb) * getEffort(startSeconds);
      for (let pulse = 0; pulse < cricket.pulseCount; pulse++) {
        addEvent(channels, renderPulse(loop.random, cricket), {
          startSeconds: startSeconds + pulse / cricket.pulsesPerSecond,
          gain: pulse === 0 ? 0.6 * gain : gain,
          pan: cricket.pan,
        });
      }
    }
  }
  return channels;
}

export function renderSummerNight(loop: Loop): Channels {
  const {random} = loop;
  const distantCrickets = Array.from({length: DISTANT_CRICKET_COUNT}, () => ({
    ...FIELD_CRICKET,
    carrierHz: random.drawUniform([3900, 4700]),
    chirpsPerSecond: random.drawUniform([1.6, 2.8]),
    levelDb: random.drawUniform([-6, 0]),
    pan: random.drawUniform([-1, 1]),
  }));
  const near = renderCrickets(loop, NEAR_CRICKETS);
  const distant = renderCrickets(loop, distantCrickets);
  const air = applyEnvelope(
    createStereoNoise(loop, NIGHT_AIR),
    createGainDrift(loop, 0.2, 2),
  );
  return balanceChannels(
    mixLayers([
      {
        channels: applyReverb(loop, near, {decaySeconds: 0.5, wetDb: -13}),
        levelDb: 0,
      },
      {
        channels: applyReverb(loop, distant, {decaySeconds: 1.2, wetDb: 3}),
        levelDb: -12,
      },
      {channels: air, levelDb: -2},
    ]),
  );
}
