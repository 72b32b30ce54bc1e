import {useEffect, useReducer} from 'react';
import {useIsScreenVisible} from './useIsScreenVisible';

/**
 * Returns the current timestamp, and re-renders at each multiple of
 * `intervalMs` from `origin` while the screen is visible. A null `origin` does not tick.
 */
export function useNow(intervalMs: number, origin: number | null = 0): number {
  const isVisible = useIsScreenVisible();
  const [, forceRender] = useReducer((tickCount: number) => tickCount + 1, 0);
  const now = Date.now();

  useEffect(() => {
    if (!isVisible || origin === null) {
      return;
    }
    const nextTickAt =
      origin + (Math.floor((now - origin) / intervalMs) + 1) * intervalMs;
    const timeoutId = setTimeout(forceRender, nextTickAt - Date.now());
    return () => clearTimeout(timeoutId);
  });

  return now;
}
