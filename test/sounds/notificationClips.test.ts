import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {
  measureLoudnessLufs,
  measureTruePeakDbfs,
} from '../../scripts/sounds/dsp/metering';
import {toSampleCount, type Channels} from '../../scripts/sounds/dsp/signal';
import {ALARM_SOUND_IDS} from '../../src/domain/alarm';
import {decodeFile, PROJECT_ROOT} from './decodeAudio';

const ANDROID_DIRECTORY = join(PROJECT_ROOT, 'android/app/src/main/res/raw');
const IOS_DIRECTORY = join(PROJECT_ROOT, 'ios/Moonlull/Sounds');
const ALARM_NAMES = ALARM_SOUND_IDS.map(id => `alarm_${id}`);

function sliceSeconds(
  [signal]: Channels,
  start: number,
  end?: number,
): Channels {
  return [signal.subarray(toSampleCount(start), end && toSampleCount(end))];
}

/** Reads the description and data chunks of a constant-bit-rate CAF file. */
function readCafFormat(path: string) {
  const bytes = readFileSync(path);
  const description = bytes.subarray(bytes.indexOf('desc') + 12);
  const audio = bytes.subarray(bytes.indexOf('data') + 16);
  const packetCount = audio.length / description.readUInt32BE(16);
  return {
    codec: description.toString('ascii', 8, 12),
    durationSeconds:
      (packetCount * description.readUInt32BE(20)) /
      description.readDoubleBE(0),
  };
}

describe.each(ALARM_NAMES)('%s.mp3', name => {
  let clip: Channels;

  beforeAll(async () => {
    clip = await decodeFile(join(ANDROID_DIRECTORY, `${name}.mp3`));
  });

  it('is louder than -11 LUFS after 40 s', () => {
    expect(measureLoudnessLufs(sliceSeconds(clip, 40))).toBeGreaterThan(-11);
  });

  it('starts softer than -20 LUFS', () => {
    expect(measureLoudnessLufs(sliceSeconds(clip, 0, 3))).toBeLessThan(-20);
  });

  it('does not clip', () => {
    expect(measureTruePeakDbfs(clip)).toBeLessThan(0);
  });

  it('ends in silence, so that it repeats without a click', () => {
    expect(measureTruePeakDbfs(sliceSeconds(clip, -0.005))).toBeLessThan(-60);
  });
});

it('focus_tone.mp3 has faded out after 2.2 s', async () => {
  const clip = await decodeFile(join(ANDROID_DIRECTORY, 'focus_tone.mp3'));

  expect(measureTruePeakDbfs(sliceSeconds(clip, 2.19))).toBeLessThan(-60);
});

it.each([
  ...ALARM_NAMES.flatMap(name => [
    `${name}_soft`,
    `${name}_rising`,
    `${name}_full`,
  ]),
  'focus_tone',
])('%s.caf is IMA4 under 30 s, as iOS requires', name => {
  const {codec, durationSeconds} = readCafFormat(
    join(IOS_DIRECTORY, `${name}.caf`),
  );

  expect(codec).toBe('ima4');
  expect(durationSeconds).toBeLessThan(30);
});
