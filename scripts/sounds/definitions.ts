import type {Loop} from './dsp/loop';
import type {Channels} from './dsp/signal';
import {renderCracklingFire} from './families/fire';
import {renderColouredNoise, renderTinnitusMask} from './families/noise';
import {renderOceanWaves} from './families/ocean';
import {renderGentleRain, renderHeavyRain} from './families/rain';
import {renderNightWind} from './families/wind';

export interface SoundDefinition {
  /** Also the random seed. */
  id: string;
  categoryId: string;
  name: string;
  /** A multiple of the 24 ms MP3 frame. */
  loopMs: number;
  /** Overrides the default level, for piercing or peaky sounds. */
  loudnessLufs?: number;
  /** Returns exactly one period, at any level. */
  render: (loop: Loop) => Channels;
}

export const SOUND_DEFINITIONS: SoundDefinition[] = [
  {
    id: 'gentle_rain',
    categoryId: 'relaxSleep',
    name: 'Gentle rain',
    loopMs: 40_104,
    render: renderGentleRain,
  },
  {
    id: 'heavy_rain',
    categoryId: 'relaxSleep',
    name: 'Heavy rain',
    loopMs: 41_304,
    render: renderHeavyRain,
  },
  {
    id: 'ocean_waves',
    categoryId: 'relaxSleep',
    name: 'Ocean waves',
    loopMs: 50_112,
    render: renderOceanWaves,
  },
  {
    id: 'night_wind',
    categoryId: 'relaxSleep',
    name: 'Night wind',
    loopMs: 45_120,
    render: renderNightWind,
  },
  {
    id: 'crackling_fire',
    categoryId: 'relaxSleep',
    name: 'Crackling fire',
    loopMs: 42_312,
    loudnessLufs: -25.5,
    render: renderCracklingFire,
  },
  {
    id: 'pink_noise',
    categoryId: 'tinnitusRelief',
    name: 'Pink noise',
    loopMs: 30_408,
    render: loop => renderColouredNoise(loop, -3),
  },
  {
    id: 'brown_noise',
    categoryId: 'tinnitusRelief',
    name: 'Brown noise',
    loopMs: 30_720,
    render: loop => renderColouredNoise(loop, -6),
  },
  {
    id: 'masking_4khz',
    categoryId: 'tinnitusRelief',
    name: 'Mask for low ringing',
    loopMs: 20_016,
    loudnessLufs: -25.5,
    render: loop => renderTinnitusMask(loop, 4000),
  },
  {
    id: 'masking_6khz',
    categoryId: 'tinnitusRelief',
    name: 'Mask for mid ringing',
    loopMs: 20_400,
    loudnessLufs: -25.5,
    render: loop => renderTinnitusMask(loop, 6000),
  },
  {
    id: 'masking_8khz',
    categoryId: 'tinnitusRelief',
    name: 'Mask for high ringing',
    loopMs: 20_808,
    loudnessLufs: -25.5,
    render: loop => renderTinnitusMask(loop, 8000),
  },
  {
    id: 'white_noise',
    categoryId: 'focusStudy',
    name: 'White noise',
    loopMs: 30_000,
    loudnessLufs: -25,
    render: loop => renderColouredNoise(loop, 0),
  },
];
