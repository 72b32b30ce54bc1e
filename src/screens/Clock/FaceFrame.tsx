import {clamp} from 'lodash-es';
import {useEffect, useState, type ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MAX_DRIFT} from '../../domain/clock';
import {styles} from './styles';

const MIN_SCALE = 0.3;

interface FaceFrameProps {
  /** The height that the controls cover at the bottom of the screen. */
  controlsHeight: number;
  areControlsVisible: boolean;
  children: ReactNode;
}

/** Centres the clock face, and lifts or shrinks it as far as needed to clear the controls. */
export function FaceFrame({
  controlsHeight,
  areControlsVisible,
  children,
}: FaceFrameProps) {
  const {height: windowHeight} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [faceHeight, setFaceHeight] = useState(0);

  function getPlacement(coveredHeight: number) {
    const heightWithDrift = faceHeight + 2 * MAX_DRIFT.y;
    const freeBottom = windowHeight - coveredHeight;
    const freeHeight = freeBottom - insets.top;
    const scale = clamp(freeHeight / heightWithDrift, MIN_SCALE, 1);
    const faceBottom = (windowHeight + heightWithDrift * scale) / 2;
    return {scale, y: Math.min(0, freeBottom - faceBottom)};
  }
  const resting = getPlacement(insets.bottom);
  const lifted = getPlacement(controlsHeight);

  const lift = useSharedValue(0);
  useEffect(() => {
    lift.value = withTiming(areControlsVisible ? 1 : 0);
  }, [areControlsVisible, lift]);
  const placement = useAnimatedStyle(() => ({
    transform: [
      {translateY: interpolate(lift.value, [0, 1], [resting.y, lifted.y])},
      {scale: interpolate(lift.value, [0, 1], [resting.scale, lifted.scale])},
    ],
  }));

  return (
    <View style={styles.frame}>
      <Animated.View
        onLayout={({nativeEvent}) => setFaceHeight(nativeEvent.layout.height)}
        style={placement}>
        {children}
      </Animated.View>
    </View>
  );
}
