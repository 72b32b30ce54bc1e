import {createGainDrift} from '../dsp/curves';
import {divideLoop, type Slot} from '../dsp/events';
import type {Loop} from '../dsp/loop';
import {createStereoNoise, createTurbulentNoise} from '../dsp/noise';
import {applyReverb} from '../dsp/reverb';
import {applyEnvelope, mixLayers, type Channels} from '../dsp/signal';
import type {Spectrum} from '../dsp/spectrum';
import {applyStereoSwells} from '../dsp/swells';

interface ImpactBand {
  spectrum: Spectrum;
  decaySeconds: number;
  levelDb: number;
}

const RAIL_COUNT = 24;
const RAIL_METRES = 25;
/** The bogie under the listener, the next carriage's, and two farther off. */
const AXLES = [
  {offsetMetres: 0, gain: 1, pan: -0.3},
  {offsetMetres: 2.5, gain: 0.85, pan: -0.15},
  {offsetMetres: 7.5, gain: 0.7, pan: 0.25},
  {offsetMetres: 10, gain: 0.75, pan: 0.4},
  {offsetMetres: 17.5, gain: 0.16, pan: -0.7},
  {offsetMetres: 20, gain: 0.2, pan: -0.6},
];
const RUMBLE: Spectrum = {
  18: -10,
  45: 0,
  160: -2,
  280: -4,
  600: -12,
  1200: -21,
  4000: -38,
  16000: -66,
};
/** Rolling noise, with the resonances of the wheels and the rail. */
const ROLLING: Spectrum = {
  100: -16,
  380: 0,
  480: -6,
  640: 1,
  800: -7,
  1050: -3,
  1300: -11,
  1750: -8,
  2200: -17,
  2900: -14,
  4000: -24,
  16000: -52,
};

/** A wheel that drops into a rail joint thumps the floor and rings the bogie. */
const IMPACT_BANDS: ImpactBand[] = [
  {
    spectrum: {30: -16, 130: 0, 270: 0, 500: -14, 2000: -44, 8000: -76},
    decaySeconds: 0.075,
    levelDb: -2,
  },
  {
    spectrum: {150: -14, 450: 0, 1000: -3, 2000: -11, 4000: -22, 16000: -56},
    decaySeconds: 0.055,
    levelDb: -6,
  },
];

function renderRailJoints(
  loop: Loop,
  rails: Slot[],
  band: ImpactBand,
): Channels {
  const getTrackGain = createGainDrift(loop, 0.3, 2);
  const impacts = rails.flatMap(rail =>
    AXLES.map(({offsetMetres, gain, pan}) => ({
      peakSeconds:
        rail.startSeconds + (rail.durationSeconds * offsetMetres) / RAIL_METRES,
      attackSeconds: 0.012,
      decaySeconds: band.decaySeconds,
      gain: gain * getTrackGain(rail.startSeconds) * loop.random.drawGain(1),
      pan,
    })),
  );
  return applyStereoSwells(
    loop,
    createStereoNoise(loop, band.spectrum),
    impacts,
  );
}

export function renderNightTrain(loop: Loop): Channels {
  const rails = divideLoop(loop, RAIL_COUNT, 0.015, 0.1);
  const rolling = applyEnvelope(
    createStereoNoise(loop, ROLLING),
    createGainDrift(loop, 0.7, 2),
  );
  const track = mixLayers([
    ...IMPACT_BANDS.map(band => ({
      channels: renderRailJoints(loop, rails, band),
      levelDb: band.levelDb,
    })),
    {
      channels: createTurbulentNoise(loop, RUMBLE, {rateHz: 8, depthDb: 3}),
      levelDb: 0,
    },
    {channels: rolling, levelDb: -6},
  ]);
  return applyReverb(loop, track, {decaySeconds: 0.25, wetDb: 0});
}
