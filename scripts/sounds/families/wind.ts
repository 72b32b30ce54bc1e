import {createDrift, createGainDrift} from '../dsp/curves';
import type {Loop} from '../dsp/loop';
import {createStereoNoise, createTurbulentNoise} from '../dsp/noise';
import {applyResonance} from '../dsp/resonator';
import {
  applyEnvelope,
  mixLayers,
  type Channels,
  type Curve,
} from '../dsp/signal';
import type {Spectrum} from '../dsp/spectrum';

const BUFFETING: Spectrum = {
  20: -20,
  55: 0,
  120: -3,
  400: -18,
  2000: -44,
  8000: -70,
};
const RUSH: Spectrum = {
  40: -20,
  200: 0,
  500: -2,
  1000: -8,
  3000: -22,
  16000: -60,
};
const FOLIAGE: Spectrum = {300: -20, 1500: 0, 3000: -3, 8000: -16, 16000: -36};
/** Vortex-shedding tones of branches of different widths, at the mean speed. */
const AEOLIAN_TONES = [
  {frequencyHz: 310, quality: 8, levelDb: -5},
  {frequencyHz: 470, quality: 14, levelDb: -7},
  {frequencyHz: 740, quality: 20, levelDb: -14},
];
/** A gust passes the left ear this long before the right. */
const GUST_TRAVEL_SECONDS = 0.35;

/** Air speed as a multiple of its mean. */
export function createWindSpeed(loop: Loop): Curve {
  const getGust = createDrift(loop, 0.33);
  const getEddy = createDrift(loop, 1.3);
  return seconds => 1 + 0.28 * getGust(seconds) + 0.08 * getEddy(seconds);
}

/** Amplitude follows the air speed raised to `exponent`. */
function applyGusts(
  channels: Channels,
  getSpeed: Curve,
  exponent: number,
): Channels {
  return channels.flatMap((signal, channel) =>
    applyEnvelope(
      [signal],
      seconds => getSpeed(seconds - channel * GUST_TRAVEL_SECONDS) ** exponent,
    ),
  );
}

export function renderNightWind(loop: Loop): Channels {
  const getSpeed = createWindSpeed(loop);
  const buffeting = createTurbulentNoise(loop, BUFFETING, {
    rateHz: 7,
    depthDb: 7,
  });
  const foliage = applyEnvelope(
    createStereoNoise(loop, FOLIAGE),
    createGainDrift(loop, 9, 1.5),
  );
  const tones = AEOLIAN_TONES.map(({frequencyHz, quality, levelDb}) => {
    const getWaver = createDrift(loop, 0.8);
    const tone = applyResonance(
      createStereoNoise(loop, RUSH),
      seconds => frequencyHz * (getSpeed(seconds) + 0.04 * getWaver(seconds)),
      quality,
    );
    return {channels: applyGusts(tone, getSpeed, 2.2), levelDb};
  });
  return mixLayers([
    {channels: applyGusts(buffeting, getSpeed, 1.2), levelDb: 1},
    {
      channels: applyGusts(createStereoNoise(loop, RUSH), getSpeed, 1.6),
      levelDb: -2,
    },
    {channels: applyGusts(foliage, getSpeed, 3), levelDb: -13},
    ...tones,
  ]);
}
