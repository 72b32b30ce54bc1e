/**
 * The timers that fakes use for native events. Tests replace them with ones
 * that keep running while the app's own JS timers are frozen.
 */
export const nativeTimers = {
  setTimeout: (callback: () => void, delayMs: number) =>
    setTimeout(callback, delayMs),
  clearTimeout: (id: ReturnType<typeof setTimeout> | undefined) =>
    clearTimeout(id),
};

export type NativeTimeoutId = ReturnType<typeof setTimeout> | undefined;
