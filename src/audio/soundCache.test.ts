import {createSoundCache} from './soundCache';

const SOUND_IDS = ['gentle_rain', 'night_wind', 'ocean_waves'];

/** Each sound decodes to 30 MB, so the budget holds three copies. */
function createCache() {
  const endSources = [];
  const decodeSound = jest.fn(async () => ({
    byteLength: 30e6,
    createSource: onEnded => endSources.push(onEnded),
  }));
  const getDecodedIds = () => decodeSound.mock.calls.map(([sound]) => sound.id);
  return {
    cache: createSoundCache({decodeSound}),
    decodeSound,
    getDecodedIds,
    endSources,
  };
}

async function loadInOrder(cache, soundIds) {
  for (const soundId of soundIds) {
    await cache.loadSound(soundId);
  }
}

it('shares one decode between concurrent loads', async () => {
  const {cache, getDecodedIds} = createCache();

  await Promise.all([
    cache.loadSound('gentle_rain'),
    cache.loadSound('gentle_rain'),
  ]);

  expect(getDecodedIds()).toEqual(['gentle_rain']);
});

it('evicts the least recently used sound over the budget', async () => {
  const {cache, getDecodedIds} = createCache();
  await loadInOrder(cache, [...SOUND_IDS, 'gentle_rain', 'pink_noise']);

  await loadInOrder(cache, ['gentle_rain', 'night_wind']);

  expect(getDecodedIds()).toEqual([...SOUND_IDS, 'pink_noise', 'night_wind']);
});

it('counts a source against the budget', async () => {
  const {cache, getDecodedIds} = createCache();
  await loadInOrder(cache, SOUND_IDS);

  (await cache.loadSound('ocean_waves')).createSource(() => {});
  await cache.loadSound('gentle_rain');

  expect(getDecodedIds()).toEqual([...SOUND_IDS, 'gentle_rain']);
});

it('stops counting a source that has ended', async () => {
  const {cache, getDecodedIds, endSources} = createCache();
  (await cache.loadSound('gentle_rain')).createSource(() => {});

  endSources[0]();
  await loadInOrder(cache, [...SOUND_IDS, ...SOUND_IDS]);

  expect(getDecodedIds()).toEqual(SOUND_IDS);
});

it('tries again after a failed decode', async () => {
  const {cache, decodeSound} = createCache();
  decodeSound.mockRejectedValueOnce(new Error('Out of memory'));
  await expect(cache.loadSound('gentle_rain')).rejects.toThrow('Out of memory');

  await expect(cache.loadSound('gentle_rain')).resolves.toMatchObject({
    byteLength: 30e6,
  });
});
