import {decodeLoop} from './decodeAudio';
import {
  getMedianHz,
  getPeakHz,
  getSlopeDbPerOctave,
  measurePowers,
} from './measureSpectrum';

it.each([
  ['white_noise', 0],
  ['pink_noise', -3],
  ['brown_noise', -6],
])(
  '%s slopes by %d dB per octave from 50 Hz to 10 kHz',
  async (id, expectedSlope) => {
    const [left] = await decodeLoop(id);

    const slope = getSlopeDbPerOctave(measurePowers(left), 50, 10_000);

    expect(Math.abs(slope - expectedSlope)).toBeLessThan(0.5);
  },
);

it.each([
  ['masking_4khz', 4000],
  ['masking_6khz', 6000],
  ['masking_8khz', 8000],
])('%s is centred on %d Hz', async (id, expectedHz) => {
  const [signal] = await decodeLoop(id);

  const centreHz = getMedianHz(measurePowers(signal), 2000);

  expect(Math.abs(centreHz / expectedHz - 1)).toBeLessThan(0.03);
});

it.each([
  ['pure_tone_432', 0, 432],
  ['pure_tone_528', 0, 528],
  ['binaural_tone', 0, 315],
  ['binaural_tone', 1, 325],
])('%s, channel %d, has a pitch of %d Hz', async (id, channel, expectedHz) => {
  const channels = await decodeLoop(id);

  const pitchHz = getPeakHz(measurePowers(channels[channel]));

  expect(Math.abs(pitchHz - expectedHz)).toBeLessThan(2);
});
