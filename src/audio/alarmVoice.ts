import {RAMP_START_VOLUME, type AlarmSoundId} from '../domain/alarm';
import {getSound} from '../domain/catalogue';
import {SECOND_MS} from '../domain/time';
import type {AudioOutput} from '../services/audioOutput';
import type {SoundCache} from './soundCache';
import {DECLICK_SEC} from './soundSource';
import {startVoice, type Voice} from './voice';

/** Catalogue sounds are mastered for sleep; at volume 100 an alarm peaks here instead. */
const ALARM_PEAK_DBFS = -1;

export interface AlarmRamp {
  soundId: AlarmSoundId;
  maxVolume: number;
  startDelayMs: number;
  rampMs: number;
}

export function getAlarmGain(soundId: AlarmSoundId, volume: number): number {
  const makeUpGain =
    10 ** ((ALARM_PEAK_DBFS - getSound(soundId).peakDbfs) / 20);
  return (volume / 100) * makeUpGain;
}

/** Plays straight to the destination, so master volume and the sleep timer have no effect. */
export function startAlarmVoice(
  output: AudioOutput,
  soundCache: SoundCache,
  {soundId, maxVolume, startDelayMs, rampMs}: AlarmRamp,
  onError: (error: unknown) => void,
): Voice {
  const getGain = (volume: number) => getAlarmGain(soundId, volume);
  const startSec = Math.max(0, startDelayMs) / SECOND_MS;
  return startVoice({
    output,
    soundCache,
    destination: output.context.destination,
    soundId,
    points: [
      {delaySec: startSec, gain: 0},
      {delaySec: startSec + DECLICK_SEC, gain: getGain(RAMP_START_VOLUME)},
      {delaySec: startSec + rampMs / SECOND_MS, gain: getGain(maxVolume)},
    ],
    onError,
  });
}
