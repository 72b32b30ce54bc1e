import {createGainDrift} from '../dsp/curves';
import {compressPeaks} from '../dsp/dynamics';
import {divideLoop} from '../dsp/events';
import type {Loop} from '../dsp/loop';
import {createStereoNoise} from '../dsp/noise';
import type {Random} from '../dsp/random';
import {applyReverb} from '../dsp/reverb';
import {applyEnvelope, mixLayers, type Channels} from '../dsp/signal';
import type {Spectrum} from '../dsp/spectrum';
import {applyStereoSwells, type PannedSwell} from '../dsp/swells';
import {renderGentleRain} from './rain';

/** The arrival of the sound from one branch of a lightning channel. */
interface Peal extends PannedSwell {
  /** From 0 to 1: the share of the upper bands that survives the distance. */
  brightness: number;
}

interface Band {
  spectrum: Spectrum;
  /** How strongly distance attenuates the band. */
  absorption: number;
  decayScale: number;
  flutterHz: number;
  levelDb: number;
}

const ROLL_COUNT = 6;
const BANDS: Band[] = [
  {
    spectrum: {18: -18, 60: 0, 110: -3, 300: -22, 1500: -64},
    absorption: 0,
    decayScale: 1.4,
    flutterHz: 7,
    levelDb: 0,
  },
  {
    spectrum: {40: -20, 170: 0, 300: -4, 700: -22, 3000: -64},
    absorption: 1,
    decayScale: 1,
    flutterHz: 11,
    levelDb: -2,
  },
  {
    spectrum: {100: -20, 420: 0, 800: -8, 2000: -30, 6000: -64},
    absorption: 2,
    decayScale: 0.6,
    flutterHz: 17,
    levelDb: -9,
  },
];

/** Later peals come from farther along the channel: weaker and duller. */
function drawRoll(random: Random, startSeconds: number): Peal[] {
  const size = random.drawUniform([0.7, 1]);
  const brightness = random.drawUniform([0.55, 1]);
  const pan = random.drawUniform([-0.5, 0.5]);
  const rollSeconds = random.drawUniform([3.5, 7]);
  const pealCount = random.drawInteger([5, 9]);
  return Array.from({length: pealCount}, (_, index) => {
    const progress = (index + random.drawUniform()) / pealCount;
    return {
      peakSeconds: startSeconds + progress * rollSeconds,
      attackSeconds:
        index === 0
          ? random.drawUniform([0.5, 0.9])
          : random.drawUniform([0.08, 0.35]),
      decaySeconds: random.drawUniform([0.5, 1.1]) * (1 + progress),
      gain: size * random.drawUniform([0.5, 1]) * Math.exp(-1.5 * progress),
      brightness: brightness * (1 - 0.5 * progress),
      pan: pan + random.drawUniform([-0.3, 0.3]),
    };
  });
}

function renderBand(loop: Loop, peals: Peal[], band: Band): Channels {
  const getFlutter = createGainDrift(loop, band.flutterHz, 5);
  const swells = peals.map(peal => ({
    ...peal,
    decaySeconds: peal.decaySeconds * band.decayScale,
    gain: peal.gain * peal.brightness ** band.absorption,
  }));
  const rumble = applyEnvelope(
    createStereoNoise(loop, band.spectrum),
    getFlutter,
  );
  return applyStereoSwells(loop, rumble, swells);
}

export function renderThunderstorm(loop: Loop): Channels {
  const peals = divideLoop(loop, ROLL_COUNT, 0.2, 2.5).flatMap(slot =>
    drawRoll(loop.random, slot.startSeconds),
  );
  const thunder = mixLayers(
    BANDS.map(band => ({
      channels: renderBand(loop, peals, band),
      levelDb: band.levelDb,
    })),
  );
  const echoing = applyReverb(loop, thunder, {decaySeconds: 2.5, wetDb: -7});
  // Compression keeps the loudest peal from standing far above the rain.
  return mixLayers([
    {channels: compressPeaks(echoing), levelDb: 0},
    {channels: renderGentleRain(loop), levelDb: -7},
  ]);
}
