import {getIntroFile, getSound, SOUNDS} from '../../src/domain/catalogue';
import {
  pausePlayback,
  resumePlayback,
} from '../../src/redux/slices/playerSlice';
import {playSound} from '../../src/redux/thunks/playerThunks';
import {createTestStore} from '../createTestStore';
import {
  decodeSoundFile,
  measureRms,
  renderAudio,
  sliceSeconds,
} from '../renderAudio';
import {advanceTime} from '../testClock';

const readSamples = async sound =>
  Float32Array.from((await decodeSoundFile(sound)).getChannelData(0));

const measureRelativeError = (samples, expectedSamples) =>
  measureRms(samples.map((sample, index) => sample - expectedSamples[index])) /
  measureRms(expectedSamples);

async function playWhileDecoding(soundId) {
  const app = await createTestStore();
  app.services.audioOutput.decodeDelayMs = 1020;
  await app.dispatch(playSound(soundId));
  return {...app, audioOutput: app.services.audioOutput};
}

it('sounds before the loop has decoded', async () => {
  const {audioOutput} = await playWhileDecoding('thunderstorm');

  await advanceTime(200);

  expect(audioOutput.getGains()).toEqual({thunderstorm: 0.7});
});

it('hands over to the loop with the waveform unchanged', async () => {
  const {audioOutput} = await playWhileDecoding('slow_harp');
  const sound = getSound('slow_harp');
  const startSec = 0.02;

  await advanceTime(2000);

  const samples = sliceSeconds(
    await renderAudio(audioOutput),
    startSec + 0.5,
    startSec + 1.5,
  );
  const loopStartSec = sound.loopStartMs / 1000;
  const fileSamples = sliceSeconds(
    await readSamples(sound),
    loopStartSec + 0.5,
    loopStartSec + 1.5,
  );
  expect(
    measureRelativeError(
      samples,
      fileSamples.map(sample => 0.7 * sample),
    ),
  ).toBeLessThan(0.01);
});

it('is skipped for a sound that is already decoded', async () => {
  const {dispatch, audioOutput} = await playWhileDecoding('thunderstorm');
  await advanceTime(2000);
  const decodeIntro = jest.spyOn(audioOutput, 'decodeIntro');

  await dispatch(pausePlayback(), resumePlayback());

  expect(decodeIntro).not.toHaveBeenCalled();
});

it.each(SOUNDS.map(sound => [sound.id, sound]))(
  'of %s equals the first 3.5 s of its loop file',
  async (_id, sound) => {
    const introSamples = await readSamples({assetFile: getIntroFile(sound)});

    const expectedSamples = sliceSeconds(await readSamples(sound), 0, 3.5);
    expect(
      measureRelativeError(sliceSeconds(introSamples, 0, 3.5), expectedSamples),
    ).toBeLessThan(0.001);
  },
);
