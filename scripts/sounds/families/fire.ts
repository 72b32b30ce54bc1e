import {createGainDrift} from '../dsp/curves';
import {drawOnsets, scatterEvents} from '../dsp/events';
import {renderBurst, type Burst} from '../dsp/grains';
import type {Loop} from '../dsp/loop';
import {createStereoNoise} from '../dsp/noise';
import {applyReverb} from '../dsp/reverb';
import {applyEnvelope, mixLayers, type Channels} from '../dsp/signal';
import {applySpectrum, type Spectrum} from '../dsp/spectrum';
import {createSwellEnvelope} from '../dsp/swells';

const ROAR: Spectrum = {
  20: -20,
  90: 0,
  180: -3,
  400: -17,
  1000: -32,
  4000: -50,
};
const STEAM_HISS: Spectrum = {
  300: -14,
  2000: -2,
  5000: 0,
  9000: -5,
  18000: -30,
};
const CRACKLE: Burst = {
  frequencyHz: [1500, 9000],
  decayMs: [0.15, 1],
  quality: 0.9,
};
const WOOD_POP: Burst = {
  frequencyHz: [500, 2200],
  decayMs: [0.8, 3],
  quality: 2.5,
};
const HEARTH_RESPONSE: Spectrum = {5000: 0, 10000: -6, 18000: -30};

/** A splitting log releases its crackles in short clusters. */
function renderCrackles(loop: Loop): Channels {
  const {random} = loop;
  const clusters = drawOnsets(loop, () => 1.2).map(peakSeconds => ({
    peakSeconds,
    attackSeconds: 0.01,
    decaySeconds: random.drawLogUniform([0.03, 0.2]),
    gain: random.drawUniform([2, 7]),
  }));
  return scatterEvents(loop, {
    ratePerSecond: 18,
    getDensity: createSwellEnvelope(loop, clusters, 1),
    levelDeviationDb: 8,
    renderEvent: () => renderBurst(random, CRACKLE),
  });
}

export function renderCracklingFire(loop: Loop): Channels {
  const getFlicker = createGainDrift(loop, 7, 2);
  const getDraught = createGainDrift(loop, 0.3, 2);
  const roar = applyEnvelope(
    createStereoNoise(loop, ROAR),
    seconds => getFlicker(seconds) * getDraught(seconds),
  );
  const hiss = applyEnvelope(
    createStereoNoise(loop, STEAM_HISS),
    createGainDrift(loop, 1.2, 4),
  );
  const pops = scatterEvents(loop, {
    ratePerSecond: 2.5,
    levelDeviationDb: 4,
    renderEvent: () => renderBurst(loop.random, WOOD_POP),
  });
  const wood = mixLayers([
    {channels: renderCrackles(loop), levelDb: 0},
    {channels: pops, levelDb: -9},
  ]);
  const hearth = applyReverb(loop, wood, {decaySeconds: 0.2, wetDb: -14});
  return mixLayers([
    {channels: roar, levelDb: 0},
    {channels: hiss, levelDb: -24},
    {channels: applySpectrum(hearth, HEARTH_RESPONSE), levelDb: -11},
  ]);
}
