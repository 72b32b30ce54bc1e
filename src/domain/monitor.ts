import {z} from 'zod';
import type {MixItem} from './mix';

export const MAX_MONITOR_EVENTS = 500;
export const SOOTHING_RANGE_MIN = {min: 5, max: 60};

/** Soothing raises a lower master volume to this, so that the mix is audible. */
export const MIN_SOOTHING_MASTER_VOLUME = 50;

export const STARTER_SOOTHING_ITEMS: MixItem[] = [
  {soundId: 'white_noise', volume: 50},
  {soundId: 'heartbeat', volume: 80},
  {soundId: 'shushing', volume: 70},
];

export const soothingMinutesSchema = z
  .int()
  .min(SOOTHING_RANGE_MIN.min)
  .max(SOOTHING_RANGE_MIN.max);

export const monitorEventSchema = z.object({
  id: z.string(),
  detectedAt: z.number(),
  durationSec: z.int().min(0),
  action: z.enum(['soothed', 'ignored_already_playing', 'playback_failed']),
});

export type MonitorEvent = z.infer<typeof monitorEventSchema>;
