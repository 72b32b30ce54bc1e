import type {AlarmSoundId} from '../../../domain/alarm';
import type {NotificationPayload} from '../../notifier';

/** A drawable. Resources that only JS names are listed in res/raw/moonlull_keep.xml. */
export const NOTIFICATION_ICON = 'ic_notification';

/** A channel's sound is fixed, so each alarm sound has its own channel. */
export function getAlarmChannelId(soundId: AlarmSoundId): string {
  return `alarm_${soundId}`;
}

/** NotificationChannels.kt creates the channels. */
export function getChannelId(payload: NotificationPayload): string {
  return payload.kind === 'alarm'
    ? getAlarmChannelId(payload.soundId)
    : payload.kind;
}
