import {createGainDrift, createGate} from '../dsp/curves';
import {addEvent, divideLoop} from '../dsp/events';
import {createSilence, type Loop} from '../dsp/loop';
import {createMonoNoise} from '../dsp/noise';
import type {Random} from '../dsp/random';
import {applyResonance} from '../dsp/resonator';
import {applyReverb} from '../dsp/reverb';
import {
  applyEnvelope,
  mixLayers,
  type Channels,
  type Signal,
} from '../dsp/signal';
import type {Spectrum} from '../dsp/spectrum';

const INHALATION: Spectrum = {
  100: -24,
  500: -4,
  800: -9,
  1400: 0,
  1900: -8,
  2600: -3,
  4000: -14,
  12000: -40,
};
/** The jet of air on the teeth, before the mouth's resonances. */
const JET: Spectrum = {
  80: -24,
  300: -17,
  1100: -17,
  2000: -2,
  3500: 0,
  6000: -6,
  9000: -20,
  16000: -44,
};
const MOUTH_RESONANCES = [
  {frequencyHz: 1950, quality: 8, levelDb: -5},
  {frequencyHz: 2700, quality: 7, levelDb: 0},
  {frequencyHz: 3600, quality: 7, levelDb: -4},
  {frequencyHz: 5900, quality: 5, levelDb: -11},
];
const ROOM_TONE: Spectrum = {30: -20, 120: 0, 600: -8, 4000: -30, 16000: -56};
/** For each breath, the share of it that each "shh" takes. */
const PHRASES = [
  [1],
  [1],
  [0.2, 0.2, 0.6],
  [1],
  [0.35, 0.65],
  [1],
  [0.2, 0.2, 0.6],
  [1],
];
const INHALATION_SECONDS = 0.55;
const PAUSE_SECONDS = 0.75;

export function renderInhalation(random: Random, seconds: number): Signal {
  const noise = createMonoNoise({seconds, random}, INHALATION);
  return applyEnvelope(
    noise,
    createGate(seconds, 0.6 * seconds, 0.3 * seconds),
  )[0];
}

/** The lips round and the air pressure falls as each "shh" goes on. */
function renderShush(random: Random, seconds: number): Signal {
  // The resonators settle on the last half second, so short shushes render longer.
  const span = {seconds: seconds + 0.5, random};
  const jet = createMonoNoise(span, JET);
  const mouthScale = random.drawUniform([0.96, 1.04]);
  const getTuning = (time: number) =>
    mouthScale * (1.04 - 0.1 * Math.exp(-time / 0.1) - (0.1 * time) / seconds);
  const shush = mixLayers([
    {channels: jet, levelDb: -4},
    ...MOUTH_RESONANCES.map(({frequencyHz, quality, levelDb}) => ({
      channels: applyResonance(
        jet,
        time => frequencyHz * getTuning(time),
        quality,
      ),
      levelDb,
    })),
  ]);
  const getGate = createGate(
    seconds,
    Math.min(0.22, 0.3 * seconds),
    0.35 * seconds,
  );
  const getWaver = createGainDrift(span, 5, 0.9);
  return applyEnvelope(
    shush,
    time => getGate(time) * getWaver(time) * (1 - (0.3 * time) / seconds),
  )[0];
}

export function renderShushing(loop: Loop): Channels {
  const {random} = loop;
  const shushes = createSilence(loop, 1);
  const breaths = createSilence(loop, 1);
  divideLoop(loop, PHRASES.length, 0.14, -0.2).forEach((slot, index) => {
    let startSeconds = slot.startSeconds;
    for (const share of PHRASES[index]) {
      const seconds = share * (slot.durationSeconds - PAUSE_SECONDS);
      addEvent(shushes, renderShush(random, seconds), {
        startSeconds,
        gain: random.drawGain(0.8),
      });
      startSeconds += seconds;
    }
    addEvent(breaths, renderInhalation(random, INHALATION_SECONDS), {
      startSeconds: startSeconds + 0.08,
      gain: random.drawGain(2),
    });
  });
  const dry = mixLayers([
    {channels: shushes, levelDb: 0},
    {channels: breaths, levelDb: -21},
    {channels: createMonoNoise(loop, ROOM_TONE), levelDb: -22},
  ]);
  return applyReverb(loop, dry, {decaySeconds: 0.4, wetDb: -13});
}
