// Written by `npm run generate:sounds`. Metro needs a static require per file.
export const SOUND_ASSETS: Record<string, number> = {
  gentle_rain: require('./gentle_rain.mp3'),
  ocean_waves: require('./ocean_waves.mp3'),
  night_wind: require('./night_wind.mp3'),
  crackling_fire: require('./crackling_fire.mp3'),
  pink_noise: require('./pink_noise.mp3'),
  brown_noise: require('./brown_noise.mp3'),
  white_noise: require('./white_noise.mp3'),
};
