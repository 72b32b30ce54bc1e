import {createGate} from '../dsp/curves';
import {addEvent, divideLoop, type Slot} from '../dsp/events';
import {createSilence, type Loop} from '../dsp/loop';
import {createMonoNoise} from '../dsp/noise';
import {applyReverb, type Reverb} from '../dsp/reverb';
import {applyEnvelope, mixLayers, type Channels} from '../dsp/signal';
import {applySpectrum, type Spectrum} from '../dsp/spectrum';
import {createSwellEnvelope, type Swell} from '../dsp/swells';

/** A cat purrs on both halves of a breath, at different rates and timbres. */
interface BreathPhase {
  /** Start and length as fractions of the breath. */
  offset: number;
  share: number;
  pulsesPerSecond: number;
  /** The sign of the pressure pulse follows the direction of the air. */
  polarity: 1 | -1;
  throat: Spectrum;
  airLevelDb: number;
  levelDb: number;
}

const BREATH_COUNT = 12;
const PHASES: BreathPhase[] = [
  {
    offset: 0,
    share: 0.57,
    pulsesPerSecond: 25,
    polarity: -1,
    throat: {
      15: -14,
      50: 0,
      110: -3,
      200: -7,
      300: -14,
      480: -15,
      800: -38,
      2000: -60,
      8000: -80,
    },
    airLevelDb: -11,
    levelDb: 0,
  },
  {
    offset: 0.58,
    share: 0.4,
    pulsesPerSecond: 27.5,
    polarity: 1,
    throat: {
      15: -14,
      60: 0,
      130: -3,
      200: -1,
      300: -11,
      500: -13,
      800: -34,
      2000: -56,
      8000: -80,
    },
    airLevelDb: -8,
    levelDb: -1,
  },
];
/** Air that escapes through the nose each time the glottis opens. */
const NASAL_AIR: Spectrum = {
  60: -6,
  250: 0,
  520: 0,
  900: -19,
  1400: -17,
  2500: -26,
  7000: -31,
  16000: -50,
};
const ROOM_TONE: Spectrum = {20: -6, 60: 0, 500: -18, 4000: -32, 16000: -48};
const CHEST_RESONANCE: Reverb = {decaySeconds: 0.08, wetDb: -8};
const IMPULSE = Float32Array.of(1);

function drawPulses({random}: Loop, phase: BreathPhase, breath: Slot): Swell[] {
  const phaseSeconds = phase.share * breath.durationSeconds;
  const startSeconds =
    breath.startSeconds + phase.offset * breath.durationSeconds;
  const getGate = createGate(phaseSeconds, 0.1, 0.25 * phaseSeconds);
  const breathGain = random.drawGain(0.8);
  const pulses: Swell[] = [];
  let seconds = 0;
  while (seconds < phaseSeconds) {
    pulses.push({
      peakSeconds: startSeconds + seconds,
      attackSeconds: 0.004,
      decaySeconds: 0.011,
      gain: breathGain * (0.15 + getGate(seconds)) * random.drawGain(0.8),
    });
    const slowing = 0.96 + (0.08 * seconds) / phaseSeconds;
    seconds +=
      (slowing * random.drawUniform([0.98, 1.02])) / phase.pulsesPerSecond;
  }
  return pulses;
}

function renderPhase(
  loop: Loop,
  phase: BreathPhase,
  breaths: Slot[],
): Channels {
  const pulses = breaths.flatMap(breath => drawPulses(loop, phase, breath));
  const impulses = createSilence(loop, 1);
  for (const {peakSeconds, gain} of pulses) {
    addEvent(impulses, IMPULSE, {
      startSeconds: peakSeconds,
      gain: phase.polarity * gain,
    });
  }
  const air = applyEnvelope(
    createMonoNoise(loop, NASAL_AIR),
    createSwellEnvelope(loop, pulses),
  );
  return mixLayers([
    {channels: applySpectrum(impulses, phase.throat), levelDb: 0},
    {channels: air, levelDb: phase.airLevelDb},
  ]);
}

export function renderCatPurr(loop: Loop): Channels {
  const breaths = divideLoop(loop, BREATH_COUNT, 0.08, -0.3);
  const purr = mixLayers(
    PHASES.map(phase => ({
      channels: renderPhase(loop, phase, breaths),
      levelDb: phase.levelDb,
    })),
  );
  return mixLayers([
    {channels: applyReverb(loop, purr, CHEST_RESONANCE), levelDb: 0},
    {channels: createMonoNoise(loop, ROOM_TONE), levelDb: -20},
  ]);
}
