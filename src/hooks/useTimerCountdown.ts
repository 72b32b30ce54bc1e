import {formatCountdown, SECOND_MS} from '../domain/time';
import {useNow} from './useNow';
import {useAppSelector} from './useStore';

/** The sleep timer's time left, or null without one. It ticks, so call it from a leaf component. */
export function useTimerCountdown(): string | null {
  const timer = useAppSelector(state => state.player.timer);
  const now = useNow(SECOND_MS, timer?.isRunning ? timer.endsAt : null);
  return (
    timer &&
    formatCountdown(timer.isRunning ? timer.endsAt - now : timer.remainingMs)
  );
}
