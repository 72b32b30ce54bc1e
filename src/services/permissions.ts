/**
 * Android reports `undetermined` also after a refusal; only a request returns
 * `denied` there. The store remembers that answer.
 */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export type SensorPermission = 'microphone' | 'location';
export type NotificationPermission =
  'notifications' | 'exactAlarms' | 'fullScreenAlerts';
export type PermissionName = SensorPermission | NotificationPermission;

export interface Permissions {
  getStatus(name: SensorPermission): Promise<PermissionStatus>;
  requestPermission(
    name: SensorPermission | 'notifications',
  ): Promise<PermissionStatus>;
  /** Opens the system settings page on which the user can grant `name`. */
  openSettings(name: PermissionName): Promise<void>;
}
