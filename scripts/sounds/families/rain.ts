import {createGainDrift} from '../dsp/curves';
import {scatterEvents} from '../dsp/events';
import {renderBubble, renderBurst, type Burst} from '../dsp/grains';
import type {Loop} from '../dsp/loop';
import {createStereoNoise} from '../dsp/noise';
import {applyReverb} from '../dsp/reverb';
import {applyEnvelope, mixLayers, type Channels} from '../dsp/signal';
import {applySpectrum, type Spectrum} from '../dsp/spectrum';

interface Rain {
  /** The merged sound of all the drops too distant to hear singly. */
  bedSpectrum: Spectrum;
  impactsPerSecond: number;
  impactLevelDb: number;
  dripsPerSecond: number;
  bubblesPerSecond: number;
  gustDepthDb: number;
}

const LEAF_IMPACT: Burst = {
  frequencyHz: [600, 7000],
  decayMs: [0.4, 3],
  quality: 1.5,
};
const HEAVY_DRIP: Burst = {
  frequencyHz: [350, 1400],
  decayMs: [2, 6],
  quality: 3,
};
const AIR_ABSORPTION: Spectrum = {4000: 0, 8000: -5, 12000: -12, 18000: -36};

function renderRain(loop: Loop, rain: Rain): Channels {
  const {random} = loop;
  const getIntensity = createGainDrift(loop, 0.2, rain.gustDepthDb);
  const bed = createStereoNoise(loop, rain.bedSpectrum);
  const impacts = scatterEvents(loop, {
    ratePerSecond: rain.impactsPerSecond,
    getDensity: seconds => getIntensity(seconds) ** 2,
    levelDeviationDb: 7,
    renderEvent: () => renderBurst(random, LEAF_IMPACT),
  });
  const drips = scatterEvents(loop, {
    ratePerSecond: rain.dripsPerSecond,
    levelDeviationDb: 4,
    renderEvent: () => renderBurst(random, HEAVY_DRIP),
  });
  const bubbles = scatterEvents(loop, {
    ratePerSecond: rain.bubblesPerSecond,
    levelDeviationDb: 5,
    renderEvent: () => renderBubble(random, [900, 4000]),
  });
  const drops = mixLayers([
    {channels: impacts, levelDb: 0},
    {channels: drips, levelDb: -10},
    {channels: bubbles, levelDb: -16},
  ]);
  const garden = applyReverb(loop, drops, {decaySeconds: 0.3, wetDb: -7});
  return mixLayers([
    {channels: applyEnvelope(bed, getIntensity), levelDb: 0},
    {
      channels: applySpectrum(garden, AIR_ABSORPTION),
      levelDb: rain.impactLevelDb,
    },
  ]);
}

export function renderGentleRain(loop: Loop): Channels {
  return renderRain(loop, {
    bedSpectrum: {
      30: -30,
      150: -2,
      400: 0,
      800: -1,
      3000: -8,
      8000: -17,
      16000: -36,
    },
    impactsPerSecond: 300,
    impactLevelDb: -3,
    dripsPerSecond: 14,
    bubblesPerSecond: 14,
    gustDepthDb: 1.2,
  });
}

export function renderHeavyRain(loop: Loop): Channels {
  return renderRain(loop, {
    bedSpectrum: {
      25: -24,
      90: -1,
      250: 2,
      800: 0,
      3000: -9,
      8000: -18,
      16000: -36,
    },
    impactsPerSecond: 1000,
    impactLevelDb: -4,
    dripsPerSecond: 70,
    bubblesPerSecond: 50,
    gustDepthDb: 2,
  });
}
