export interface AppLifecycle {
  /** False with the screen off, behind another app, or in a headless task. */
  isInForeground(): boolean;
  onForegroundChange(handler: (isInForeground: boolean) => void): void;
}
