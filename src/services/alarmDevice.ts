/** What a ringing alarm needs from the phone besides audio and notifications. */
export interface AlarmDevice {
  /** On Android, raises the media volume and shows the app over the lock screen. */
  beginRinging(): Promise<void>;
  /** Undoes `beginRinging` and a full-screen launch. Safe to call when not ringing. */
  endRinging(): Promise<void>;
  /**
   * Reports a change of time zone or system time; on Android also with the app
   * closed, where the process stays alive until the handler's promise settles.
   */
  onTimeChange(handler: () => Promise<void>): void;
}
