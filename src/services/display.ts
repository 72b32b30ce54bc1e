export interface Display {
  /** Not reference-counted; screens use `useKeepAwake`, which is. */
  setKeepAwake(isAwake: boolean): void;
  /** Hides the Android navigation bar. The status bar is React Native's `StatusBar`. */
  setNavigationBarHidden(isHidden: boolean): void;
}
