import type {AlarmSoundId} from '../domain/alarm';
import type {AlarmClip} from '../domain/alarmPlan';
import type {NotificationPermission, PermissionStatus} from './permissions';

interface AlarmActions {
  /** Returned with the event when the user presses Stop or Snooze. */
  alarmIds: string[];
  /** Where the OS can, it removes the notification at this timestamp. */
  expiresAt: number;
}

export type NotificationPayload = {id: string; title: string; body: string} &
  /** Sounds the alarm clip, with Stop and Snooze. */
  (
    | ({kind: 'alarm'; soundId: AlarmSoundId; clip: AlarmClip} & AlarmActions)
    /** Silent, with Stop and Snooze: the app is playing the ramp itself. */
    | ({kind: 'ringing'} & AlarmActions)
    /** Silent. */
    | {kind: 'missed'}
    /** Sounds the focus tone, also in the foreground. */
    | {kind: 'focus'}
    /** Sounds the system's default tone. */
    | {kind: 'monitor'}
  );

export type NotificationEvent =
  | {type: 'delivered'; kind: NotificationPayload['kind']}
  | {type: 'stop' | 'snooze'; alarmIds: string[]};

export interface Notifier {
  /** True on Android. iOS plays a notification sound once, for at most 30 s. */
  readonly canLoopSound: boolean;
  /** True on iOS. Android's alarm channels sound in silent mode. */
  readonly isMutedBySilentMode: boolean;
  /** Replaces any pending notification with the same `payload.id`. A past `at` delivers it at once. */
  scheduleNotification(at: number, payload: NotificationPayload): Promise<void>;
  /** Cancels the notification, whether pending or delivered. */
  cancelNotification(id: string): Promise<void>;
  /** Lists the ids of the app's pending and delivered notifications. */
  listNotificationIds(): Promise<string[]>;
  /** A permission that the system does not have is `granted`. */
  getPermissionStatus(): Promise<
    Record<NotificationPermission, PermissionStatus>
  >;
  /**
   * Events that arrive before `handler` is set wait for it. With the app
   * closed, the process stays alive until the handler's promise settles.
   */
  onEvent(handler: (event: NotificationEvent) => Promise<void>): void;
}
