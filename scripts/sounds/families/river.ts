import {createGainDrift} from '../dsp/curves';
import {addEvent, drawOnsets, scatterEvents} from '../dsp/events';
import {renderBubble} from '../dsp/grains';
import {createSilence, type Loop} from '../dsp/loop';
import {createStereoNoise, createTurbulentNoise} from '../dsp/noise';
import type {Range} from '../dsp/random';
import {applyReverb} from '../dsp/reverb';
import {applyEnvelope, mixLayers, type Channels} from '../dsp/signal';
import {applySpectrum, type Spectrum} from '../dsp/spectrum';

/** A stone over which the water folds, trapping bubbles of similar sizes. */
interface Riffle {
  frequencyHz: Range;
  bubblesPerSecond: number;
  levelDb: number;
  pan: number;
}

const RIFFLES: Riffle[] = [
  {frequencyHz: [330, 800], bubblesPerSecond: 45, levelDb: -5, pan: -0.2},
  {frequencyHz: [550, 1400], bubblesPerSecond: 130, levelDb: 0, pan: 0.55},
  {frequencyHz: [700, 2000], bubblesPerSecond: 170, levelDb: 0, pan: -0.6},
  {frequencyHz: [1200, 3200], bubblesPerSecond: 260, levelDb: -2, pan: 0.2},
  {frequencyHz: [2500, 8000], bubblesPerSecond: 420, levelDb: -7, pan: -0.1},
];
const CURRENT: Spectrum = {
  30: -20,
  150: -6,
  700: 0,
  1500: -2,
  4000: -13,
  16000: -40,
};
const PLUNGE: Spectrum = {
  20: -16,
  60: 0,
  550: 0,
  1000: -4,
  2000: -10,
  5000: -16,
  9000: -24,
  16000: -40,
};
const SPRAY_RESPONSE: Spectrum = {
  200: -14,
  600: -2,
  1500: 0,
  6000: -4,
  16000: -24,
};

function renderRiffle(loop: Loop, riffle: Riffle): Channels {
  const {random} = loop;
  const getGurgle = createGainDrift(loop, 11, 10);
  const getFlow = createGainDrift(loop, 0.4, 2.5);
  const channels = createSilence(loop, 2);
  const onsets = drawOnsets(
    loop,
    seconds => riffle.bubblesPerSecond * getGurgle(seconds) * getFlow(seconds),
  );
  for (const startSeconds of onsets) {
    addEvent(channels, renderBubble(random, riffle.frequencyHz), {
      startSeconds,
      gain: random.drawGain(6),
      pan: riffle.pan + random.drawUniform([-0.4, 0.4]),
    });
  }
  return channels;
}

export function renderForestStream(loop: Loop): Channels {
  const bubbles = mixLayers(
    RIFFLES.map(riffle => ({
      channels: renderRiffle(loop, riffle),
      levelDb: riffle.levelDb,
    })),
  );
  return mixLayers([
    {
      channels: applyReverb(loop, bubbles, {decaySeconds: 0.35, wetDb: -10}),
      levelDb: 0,
    },
    {
      channels: createTurbulentNoise(loop, CURRENT, {rateHz: 12, depthDb: 3}),
      levelDb: -3,
    },
  ]);
}

export function renderWaterfall(loop: Loop): Channels {
  const plunge = applyEnvelope(
    createStereoNoise(loop, PLUNGE),
    createGainDrift(loop, 0.25, 0.7),
  );
  const bubbles = scatterEvents(loop, {
    ratePerSecond: 2200,
    getDensity: createGainDrift(loop, 6, 4),
    levelDeviationDb: 5,
    renderEvent: () => renderBubble(loop.random, [220, 7000]),
  });
  return mixLayers([
    {channels: plunge, levelDb: 0},
    {channels: applySpectrum(bubbles, SPRAY_RESPONSE), levelDb: -6},
  ]);
}
