import type {NotificationPayload} from '../../notifier';

/** A drawable. Resources that only JS names are listed in res/raw/moonlull_keep.xml. */
export const NOTIFICATION_ICON = 'ic_notification';

/** NotificationChannels.kt creates these. A channel's sound is fixed, so each alarm sound has one. */
export function getChannelId(payload: NotificationPayload): string {
  return payload.kind === 'alarm' ? `alarm_${payload.soundId}` : payload.kind;
}
