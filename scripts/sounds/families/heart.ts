import {createGainDrift, getFadeGain} from '../dsp/curves';
import {addEvent} from '../dsp/events';
import {createSilence, type Loop} from '../dsp/loop';
import {createMonoNoise} from '../dsp/noise';
import {applyResonance} from '../dsp/resonator';
import {
  applyEnvelope,
  mixLayers,
  SAMPLE_RATE_HZ,
  sampleCurve,
  TWO_PI,
  type Channels,
  type Signal,
} from '../dsp/signal';
import {applySpectrum, type Spectrum} from '../dsp/spectrum';
import {createSwellEnvelope} from '../dsp/swells';

/** The thud of a pair of heart valves closing. */
interface Valve {
  delaySeconds: number;
  frequencyHz: number;
  attackSeconds: number;
  decaySeconds: number;
  gain: number;
}

const VALVES: Valve[] = [
  {
    delaySeconds: 0,
    frequencyHz: 68,
    attackSeconds: 0.03,
    decaySeconds: 0.034,
    gain: 1,
  },
  {
    delaySeconds: 0.32,
    frequencyHz: 88,
    attackSeconds: 0.018,
    decaySeconds: 0.024,
    gain: 0.7,
  },
];
const BEATS_PER_BREATH = 4.5;
const ARRHYTHMIA_SECONDS = 0.018;
/** The upper part of the thud, which is all that a phone speaker reproduces. */
const CHEST_KNOCK: Spectrum = {
  60: -12,
  200: -1,
  400: 0,
  600: -14,
  1500: -56,
  4000: -80,
};
const BODY_TONE: Spectrum = {20: -12, 60: 0, 200: -10, 600: -32, 3000: -70};
const BLOOD_FLOW: Spectrum = {
  30: -14,
  120: 0,
  450: 0,
  700: -16,
  1200: -44,
  4000: -70,
};
const TISSUE_RESPONSE: Spectrum = {120: 0, 300: -12, 1000: -44};

/** Beat times at about `beatsPerMinute`, quickening with each breath in. */
function getBeatTimes(loop: Loop, beatsPerMinute: number): number[] {
  const beatCount = Math.round((loop.seconds * beatsPerMinute) / 60);
  const breathCount = Math.round(beatCount / BEATS_PER_BREATH);
  return Array.from({length: beatCount}, (_, index) => {
    const progress = index / beatCount;
    return (
      0.1 +
      progress * loop.seconds +
      ARRHYTHMIA_SECONDS * Math.sin(TWO_PI * breathCount * progress)
    );
  });
}

/** The pitch falls as the tissue relaxes, and saturation adds overtones. */
function renderThud(
  {frequencyHz, attackSeconds, decaySeconds}: Valve,
  tuning: number,
): Signal {
  let phase = 0;
  return sampleCurve(attackSeconds + 9 * decaySeconds, seconds => {
    const glide = 0.8 + 0.6 * Math.exp(-seconds / 0.04);
    phase += (TWO_PI * frequencyHz * tuning * glide) / SAMPLE_RATE_HZ;
    const envelope =
      getFadeGain(seconds / attackSeconds) *
      Math.exp(-Math.max(0, seconds - attackSeconds) / decaySeconds);
    return Math.tanh(1.4 * envelope * Math.sin(phase));
  });
}

function renderBeats(loop: Loop, beatTimes: number[]): Channels {
  const {random} = loop;
  const thuds = createSilence(loop, 1);
  const knocks = beatTimes.flatMap(beatSeconds =>
    VALVES.map(valve => {
      const startSeconds = beatSeconds + valve.delaySeconds;
      const gain = valve.gain * random.drawGain(0.5);
      addEvent(thuds, renderThud(valve, random.drawUniform([0.97, 1.03])), {
        startSeconds,
        gain,
      });
      return {
        ...valve,
        gain,
        peakSeconds: startSeconds + valve.attackSeconds,
        decaySeconds: 0.6 * valve.decaySeconds,
      };
    }),
  );
  const knock = applyEnvelope(
    createMonoNoise(loop, CHEST_KNOCK),
    createSwellEnvelope(loop, knocks),
  );
  return mixLayers([
    {channels: thuds, levelDb: 0},
    {channels: knock, levelDb: -5},
  ]);
}

export function renderHeartbeat(loop: Loop): Channels {
  return mixLayers([
    {channels: renderBeats(loop, getBeatTimes(loop, 66)), levelDb: 0},
    {channels: createMonoNoise(loop, BODY_TONE), levelDb: -28},
  ]);
}

export function renderWomb(loop: Loop): Channels {
  const beatTimes = getBeatTimes(loop, 72);
  // Each beat sends a surge through the arteries, followed by a smaller rebound.
  const surges = beatTimes.flatMap(beatSeconds => [
    {
      peakSeconds: beatSeconds + 0.22,
      attackSeconds: 0.2,
      decaySeconds: 0.08,
      gain: loop.random.drawGain(0.6),
    },
    {
      peakSeconds: beatSeconds + 0.52,
      attackSeconds: 0.18,
      decaySeconds: 0.08,
      gain: 0.35,
    },
  ]);
  const getFlow = createSwellEnvelope(loop, surges, 0.07);
  const whoosh = applyResonance(
    createMonoNoise(loop, BLOOD_FLOW),
    seconds => 140 + 260 * getFlow(seconds),
    4,
  );
  const fluid = applyEnvelope(
    createMonoNoise(loop, BODY_TONE),
    createGainDrift(loop, 0.5, 2),
  );
  return mixLayers([
    {channels: applyEnvelope(whoosh, getFlow), levelDb: -1},
    {
      channels: applySpectrum(renderBeats(loop, beatTimes), TISSUE_RESPONSE),
      levelDb: 2,
    },
    {channels: fluid, levelDb: -16},
  ]);
}
