import {quantizeFrequency, type Loop} from '../dsp/loop';
import {createStereoNoise} from '../dsp/noise';
import {createHum, createSine} from '../dsp/oscillator';
import {applyEnvelope, mixLayers, TWO_PI, type Channels} from '../dsp/signal';

const OCTAVE_DETUNE_HZ = 0.5;
const SWELL_DEPTH = 0.25;
const BINAURAL_CARRIER_HZ = 320;
const BINAURAL_BEAT_HZ = 10;

/** A sine rounded by a faint octave, which swells once per loop like a slow breath. */
export function renderPureTone(loop: Loop, frequencyHz: number): Channels {
  const tone = mixLayers([
    {channels: [createSine(loop, frequencyHz)], levelDb: 0},
    {
      channels: [createSine(loop, 2 * frequencyHz + OCTAVE_DETUNE_HZ)],
      levelDb: -20,
    },
  ]);
  return applyEnvelope(
    tone,
    seconds => 1 + SWELL_DEPTH * Math.sin((TWO_PI * seconds) / loop.seconds),
  );
}

/** Each ear gets its own pitch, over a shared tone one octave lower. */
export function renderBinauralTone(loop: Loop): Channels {
  const carriers = [-0.5, 0.5].map(side =>
    createSine(loop, BINAURAL_CARRIER_HZ + side * BINAURAL_BEAT_HZ),
  );
  return mixLayers([
    {channels: carriers, levelDb: 0},
    {channels: [createSine(loop, BINAURAL_CARRIER_HZ / 2)], levelDb: -5},
  ]);
}

/** Two harmonic series a pure fifth apart, with a trace of air. */
export function renderSteadyDrone(loop: Loop): Channels {
  const rootHz = 2 * quantizeFrequency(loop, 55);
  const root = createHum(loop, {
    fundamentalHz: rootHz,
    harmonicLevelsDb: [0, -1, -5, -6, -16, -17, -32, -25],
    driftDb: 2,
  });
  const fifth = createHum(loop, {
    fundamentalHz: 1.5 * rootHz,
    harmonicLevelsDb: [0, -12, -9, -24],
    driftDb: 2.5,
  });
  const air = createStereoNoise(loop, {
    30: -20,
    200: 0,
    600: -5,
    3000: -30,
    16000: -66,
  });
  return mixLayers([
    {channels: root, levelDb: 0},
    {channels: fifth, levelDb: -8},
    {channels: air, levelDb: -17},
  ]);
}
