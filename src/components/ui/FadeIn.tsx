import {useEffect} from 'react';
import type {ViewProps} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

interface FadeInProps extends ViewProps {
  /** How far below its position the view starts. */
  offsetY?: number;
}

/** Fades and slides its children in when it mounts. Reanimated skips this under Reduce Motion. */
export function FadeIn({offsetY = 0, style, ...viewProps}: FadeInProps) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.value = withTiming(1, {
      duration: 320,
      easing: Easing.out(Easing.cubic),
    });
  }, [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.value * 2),
    transform: [{translateY: (1 - progress.value) * offsetY}],
  }));
  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
