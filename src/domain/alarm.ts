import {z} from 'zod';
import {MINUTE_MS} from './time';

export const MAX_ALARMS = 20;
export const MAX_ALARM_LABEL_LENGTH = 20;
export const SNOOZE_MIN = 9;
export const RAMP_RANGE_MIN = {min: 1, max: 15};
export const MAX_VOLUME_RANGE = {min: 10, max: 100};
export const RAMP_START_VOLUME = 5;

/** An occurrence that stays unanswered for this long is missed. */
export const RING_TIMEOUT_MS = 30 * MINUTE_MS;

export const ALARM_SOUND_IDS = [
  'morning_birds',
  'wind_chimes',
  'music_box',
  'singing_bowl',
] as const;

export type AlarmSoundId = (typeof ALARM_SOUND_IDS)[number];

const alarmSettingsSchema = z.object({
  hour: z.int().min(0).max(23),
  minute: z.int().min(0).max(59),
  /** 0 is Sunday. An empty list rings once. */
  days: z.array(z.int().min(0).max(6)),
  soundId: z.enum(ALARM_SOUND_IDS),
  rampMin: z.int().min(RAMP_RANGE_MIN.min).max(RAMP_RANGE_MIN.max),
  maxVolume: z.int().min(MAX_VOLUME_RANGE.min).max(MAX_VOLUME_RANGE.max),
  label: z.string(),
});

export const alarmSchema = alarmSettingsSchema.extend({
  id: z.string(),
  enabled: z.boolean(),
  /** Occurrences after this timestamp have not been answered. */
  armedAt: z.number(),
  /** `getTimezoneOffset()` of `armedAt` when it was set, which reveals a change of time zone. */
  armedOffsetMin: z.number(),
  snoozedUntil: z.number().nullable(),
  /** The latest occurrence, if it timed out unanswered. */
  missedAt: z.number().nullable(),
});

export type AlarmSettings = z.infer<typeof alarmSettingsSchema>;
export type Alarm = z.infer<typeof alarmSchema>;

export const DEFAULT_ALARM_SETTINGS: AlarmSettings = {
  hour: 7,
  minute: 0,
  days: [],
  soundId: 'morning_birds',
  rampMin: 5,
  maxVolume: 80,
  label: '',
};

/** The app's own ramp, as opposed to a notification sound. */
export interface Ringing {
  alarmId: string;
  dueAt: number;
  rampStartsAt: number;
  /** Set when the ramp could not start or was interrupted, which makes the backup notification immediate. */
  failedAt: number | null;
}
