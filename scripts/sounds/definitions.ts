import {
  SOUND_CATEGORY_IDS,
  type SoundCategoryId,
} from '../../src/domain/catalogue';
import type {Loop} from './dsp/loop';
import type {Channels} from './dsp/signal';
import {
  renderDeepSingingBowl,
  renderSingingBowl,
  renderWindChimes,
} from './families/bells';
import {renderMorningBirds} from './families/birds';
import {renderShushing} from './families/breath';
import {renderSummerNight} from './families/crickets';
import {renderCracklingFire} from './families/fire';
import {renderHeartbeat, renderWomb} from './families/heart';
import {
  renderAirplaneCabin,
  renderCarRide,
  renderDeskFan,
} from './families/machines';
import {renderOmMantra, renderSoHumMantra} from './families/mantras';
import {renderMusicBox, renderSlowHarp} from './families/melodies';
import {
  renderColouredNoise,
  renderFireworksMasking,
  renderTinnitusMask,
} from './families/noise';
import {renderOceanWaves} from './families/ocean';
import {renderCatPurr} from './families/purr';
import {renderGentleRain, renderHeavyRain} from './families/rain';
import {renderForestStream, renderWaterfall} from './families/river';
import {renderThunderstorm} from './families/thunder';
import {
  renderBinauralTone,
  renderPureTone,
  renderSteadyDrone,
} from './families/tones';
import {renderNightTrain} from './families/train';
import {renderNightWind} from './families/wind';

export interface SoundDefinition {
  /** Also the random seed. */
  id: string;
  categoryId: SoundCategoryId;
  name: string;
  /** A multiple of the 24 ms MP3 frame. */
  loopMs: number;
  /** Lower than the default for piercing or peaky sounds. */
  loudnessLufs: number;
  /** Returns exactly one period, at any level. */
  render: (loop: Loop) => Channels;
}

const DEFAULT_LOUDNESS_LUFS = -24;

function defineSound(
  id: string,
  name: string,
  loopMs: number,
  render: SoundDefinition['render'],
  loudnessLufs = DEFAULT_LOUDNESS_LUFS,
): Omit<SoundDefinition, 'categoryId'> {
  return {id, name, loopMs, render, loudnessLufs};
}

const SOUNDS_BY_CATEGORY_ID = {
  relaxSleep: [
    defineSound('gentle_rain', 'Gentle rain', 40_104, renderGentleRain),
    defineSound('heavy_rain', 'Heavy rain', 41_304, renderHeavyRain),
    defineSound('thunderstorm', 'Thunderstorm', 55_008, renderThunderstorm),
    defineSound('ocean_waves', 'Ocean waves', 50_112, renderOceanWaves),
    defineSound('waterfall', 'Waterfall', 31_104, renderWaterfall),
    defineSound('forest_stream', 'Forest stream', 35_112, renderForestStream),
    defineSound('night_wind', 'Night wind', 45_120, renderNightWind),
    defineSound(
      'crackling_fire',
      'Crackling fire',
      42_312,
      renderCracklingFire,
      -25.5,
    ),
    defineSound(
      'summer_night',
      'Summer night',
      36_312,
      renderSummerNight,
      -25.5,
    ),
    defineSound(
      'morning_birds',
      'Morning birds',
      51_408,
      renderMorningBirds,
      -25,
    ),
  ],
  kidsZone: [
    defineSound('womb', 'Womb', 21_408, renderWomb),
    defineSound('heartbeat', 'Heartbeat', 16_320, renderHeartbeat, -25),
    defineSound('shushing', 'Shushing', 26_208, renderShushing, -25),
    defineSound(
      'pure_tone_432',
      'Soft tone',
      6_000,
      loop => renderPureTone(loop, 432),
      -25.5,
    ),
    defineSound(
      'pure_tone_528',
      'Bright tone',
      6_000,
      loop => renderPureTone(loop, 528),
      -25.5,
    ),
    defineSound('music_box', 'Music box', 42_624, renderMusicBox),
  ],
  tinnitusRelief: [
    defineSound('pink_noise', 'Pink noise', 30_408, loop =>
      renderColouredNoise(loop, -3),
    ),
    defineSound('brown_noise', 'Brown noise', 30_720, loop =>
      renderColouredNoise(loop, -6),
    ),
    defineSound(
      'masking_4khz',
      'Mask for low ringing',
      20_016,
      loop => renderTinnitusMask(loop, 4000),
      -25.5,
    ),
    defineSound(
      'masking_6khz',
      'Mask for mid ringing',
      20_400,
      loop => renderTinnitusMask(loop, 6000),
      -25.5,
    ),
    defineSound(
      'masking_8khz',
      'Mask for high ringing',
      20_808,
      loop => renderTinnitusMask(loop, 8000),
      -25.5,
    ),
  ],
  focusStudy: [
    defineSound(
      'white_noise',
      'White noise',
      30_000,
      loop => renderColouredNoise(loop, 0),
      -25,
    ),
    defineSound('desk_fan', 'Desk fan', 31_512, renderDeskFan),
    defineSound('steady_drone', 'Steady hum', 15_408, renderSteadyDrone),
    defineSound(
      'binaural_tone',
      'Focus tone',
      6_000,
      renderBinauralTone,
      -25.5,
    ),
  ],
  zenMindfulness: [
    defineSound('singing_bowl', 'Singing bowl', 40_704, renderSingingBowl),
    defineSound(
      'deep_singing_bowl',
      'Deep bowl',
      41_808,
      renderDeepSingingBowl,
    ),
    defineSound('om_mantra', 'Om mantra', 37_608, renderOmMantra),
    defineSound('so_hum_mantra', 'So Hum mantra', 35_712, renderSoHumMantra),
    defineSound('wind_chimes', 'Wind chimes', 45_816, renderWindChimes, -25),
  ],
  travelMode: [
    defineSound(
      'airplane_cabin',
      'Airplane cabin',
      31_920,
      renderAirplaneCabin,
    ),
    defineSound('night_train', 'Night train', 36_912, renderNightTrain),
    defineSound('car_ride', 'Car ride', 32_304, renderCarRide),
  ],
  petCalming: [
    defineSound('cat_purr', 'Cat purr', 22_104, renderCatPurr),
    defineSound(
      'fireworks_masking',
      'Fireworks cover',
      32_712,
      renderFireworksMasking,
    ),
    defineSound('slow_harp', 'Slow harp', 46_800, renderSlowHarp),
  ],
};

export const SOUND_DEFINITIONS: SoundDefinition[] = SOUND_CATEGORY_IDS.flatMap(
  categoryId =>
    SOUNDS_BY_CATEGORY_ID[categoryId].map(sound => ({...sound, categoryId})),
);
