import {mkdirSync} from 'node:fs';
import {join} from 'node:path';
import {createGate, interpolate, type Breakpoints} from '../dsp/curves';
import {compressPeaks, masterChannels, type Mastering} from '../dsp/dynamics';
import {measureTruePeakDbfs} from '../dsp/metering';
import {
  applyEnvelope,
  applyGain,
  mixToMono,
  sliceWrapped,
  toGain,
  toSampleCount,
  type Channels,
} from '../dsp/signal';
import {applySpectrum, type Spectrum} from '../dsp/spectrum';
import {encodeFile, VBR_MP3} from './ffmpeg';

interface Platform {
  directory: string;
  extension: string;
  codecArgs: string[];
}

interface AlarmClip {
  platform: Platform;
  suffix: string;
  durationSeconds: number;
  /** Linear gain by time in seconds. */
  ramp: Breakpoints;
}

export const FOCUS_TONE_ID = 'focus_tone';

const ANDROID: Platform = {
  directory: 'android/app/src/main/res/raw',
  extension: 'mp3',
  codecArgs: VBR_MP3,
};
/** iOS accepts neither MP3 nor a clip of 30 s or more as a notification sound. */
const IOS: Platform = {
  directory: 'ios/Moonlull/Sounds',
  extension: 'caf',
  codecArgs: ['-c:a', 'adpcm_ima_qt', '-ar', '24000'],
};
const ALARM_CLIPS: AlarmClip[] = [
  {
    platform: ANDROID,
    suffix: '',
    durationSeconds: 60,
    ramp: [
      [0, 0.1],
      [40, 1],
    ],
  },
  {
    platform: IOS,
    suffix: '_soft',
    durationSeconds: 28,
    ramp: [
      [0, 0.05],
      [26, 0.4],
    ],
  },
  {
    platform: IOS,
    suffix: '_rising',
    durationSeconds: 28,
    ramp: [
      [0, 0.15],
      [24, 1],
    ],
  },
  {platform: IOS, suffix: '_full', durationSeconds: 28, ramp: [[0, 1]]},
];
/** Bass that a phone speaker cannot play would only use up headroom. */
const PHONE_SPEAKER: Spectrum = {80: -40, 200: -14, 450: 0};
const ALARM_MASTERING: Mastering = {
  loudnessLufs: -8,
  ceilingDbfs: -1.7,
  releaseSeconds: 0.08,
};
const FADE_IN_SECONDS = 0.03;
const FADE_OUT_SECONDS = 0.8;
const FOCUS_TONE_PEAK_DBFS = -4;

function writeClip(platform: Platform, name: string, clip: Channels): void {
  mkdirSync(platform.directory, {recursive: true});
  const path = join(platform.directory, `${name}.${platform.extension}`);
  encodeFile(path, clip, platform.codecArgs);
}

export function writeAlarmClips(soundId: string, period: Channels): void {
  const filtered = applySpectrum([mixToMono(period)], PHONE_SPEAKER);
  const [loud] = masterChannels(compressPeaks(filtered), ALARM_MASTERING);
  for (const {platform, suffix, durationSeconds, ramp} of ALARM_CLIPS) {
    const getGate = createGate(
      durationSeconds,
      FADE_IN_SECONDS,
      FADE_OUT_SECONDS,
    );
    const clip = applyEnvelope(
      [sliceWrapped(loud, 0, toSampleCount(durationSeconds))],
      seconds => interpolate(ramp, seconds) * getGate(seconds),
    );
    writeClip(platform, `alarm_${soundId}${suffix}`, clip);
  }
}

export function writeFocusTone(tone: Channels): void {
  const clip = applyGain(
    tone,
    toGain(FOCUS_TONE_PEAK_DBFS - measureTruePeakDbfs(tone)),
  );
  writeClip(ANDROID, FOCUS_TONE_ID, clip);
  writeClip(IOS, FOCUS_TONE_ID, clip);
}
