import {useEffect} from 'react';
import {
  cancelAnimation,
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {
  BREATH_CYCLE_MS,
  BREATH_PHASE_END_MS,
  MAX_BREATH_CYCLES,
} from '../../domain/breathing';

const EXHALED_SCALE = 0.68;
const MAX_SESSION_MS = MAX_BREATH_CYCLES * BREATH_CYCLE_MS;
const SETTLE_MS = 900;
const PHASE_BOUNDARIES_MS = [0, ...BREATH_PHASE_END_MS];
/** From 0, exhaled, to 1, inhaled. */
const EXPANSION_AT_BOUNDARIES = [0, 1, 1, 0];

/**
 * Derives every style from the time since `startedAt`, on the UI thread. A null
 * `startedAt` is the resting circle. Under Reduce Motion only the glow changes.
 */
export function useBreathAnimation(startedAt: number | null) {
  const isMotionReduced = useReducedMotion();
  const elapsedMs = useSharedValue(0);
  /** 1 during a session. It falls to 0 afterwards, so that ending mid-breath does not jump. */
  const amplitude = useSharedValue(0);

  useEffect(() => {
    if (startedAt === null) {
      amplitude.value = withTiming(0, {duration: SETTLE_MS});
      return;
    }
    const startOffsetMs = Date.now() - startedAt;
    amplitude.value = 1;
    elapsedMs.value = startOffsetMs;
    elapsedMs.value = withTiming(MAX_SESSION_MS, {
      duration: MAX_SESSION_MS - startOffsetMs,
      easing: Easing.linear,
      // This value is a clock, which must not skip to its end.
      reduceMotion: ReduceMotion.Never,
    });
    return () => cancelAnimation(elapsedMs);
  }, [amplitude, elapsedMs, startedAt]);

  const expansion = useDerivedValue(() => {
    const linearExpansion = interpolate(
      elapsedMs.value % BREATH_CYCLE_MS,
      PHASE_BOUNDARIES_MS,
      EXPANSION_AT_BOUNDARIES,
    );
    return (amplitude.value * (1 - Math.cos(Math.PI * linearExpansion))) / 2;
  });

  const circleStyle = useAnimatedStyle(() => ({
    transform: [
      {
        scale: isMotionReduced
          ? 1
          : interpolate(expansion.value, [0, 1], [EXHALED_SCALE, 1]),
      },
    ],
  }));
  const glowStyle = useAnimatedStyle(() => ({
    opacity: interpolate(expansion.value, [0, 1], [0.5, 1]),
  }));
  const markerStyle = useAnimatedStyle(() => ({
    opacity: isMotionReduced ? 0 : amplitude.value,
    transform: [{rotate: `${(360 * elapsedMs.value) / BREATH_CYCLE_MS}deg`}],
  }));

  return {circleStyle, glowStyle, markerStyle};
}
