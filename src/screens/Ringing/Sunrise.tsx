import {clamp} from 'lodash-es';
import {memo, useEffect} from 'react';
import {View} from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import {GradientBackground} from '../../components/layout/GradientBackground';
import {Glow, Pines, Ridge} from '../../components/scenes/parts';
import {SceneCanvas} from '../../components/scenes/SceneCanvas';
import {StarField} from '../../components/scenes/StarField';
import {useIsScreenVisible} from '../../hooks/useIsScreenVisible';
import {GROUND_COLOR, styles, SUN_SIZE} from './styles';

const FIRST_LIGHT_SKY = ['#101842', '#252661', '#4B3A7C', '#8F5585', '#DE8D78'];
const SUNRISE_SKY = ['#222B62', '#533F80', '#935884', '#F09C76', '#FFE0A8'];
const SUN_TRAVEL = 58;
const HILLS = {width: 900, height: 150};

function Hills() {
  const ground = {width: HILLS.width, bottom: HILLS.height, hillCount: 2.6};
  return (
    <SceneCanvas {...HILLS}>
      <Ridge
        {...ground}
        y={24}
        amplitude={14}
        seed={2.4}
        colors={['#96597A', '#6E4672']}
      />
      <Ridge
        {...ground}
        y={74}
        amplitude={11}
        seed={0.3}
        colors={['#563C6C', '#41305F']}
      />
      {[30, 268, 560, 790].map(x => (
        <Pines
          key={x}
          x={x}
          y={140}
          count={6}
          height={x < 450 ? 54 : 42}
          color={GROUND_COLOR}
        />
      ))}
      <Ridge
        {...ground}
        y={135}
        amplitude={3}
        seed={1}
        colors={[GROUND_COLOR, GROUND_COLOR]}
      />
    </SceneCanvas>
  );
}

/** Fills its parent with a sky that brightens, and a sun that climbs, as the ramp proceeds. */
export const Sunrise = memo(
  ({startsAt, durationMs}: {startsAt: number; durationMs: number}) => {
    const isVisible = useIsScreenVisible();
    const progress = useSharedValue(0);

    useEffect(() => {
      const elapsedMs = clamp(Date.now() - startsAt, 0, durationMs);
      progress.value = elapsedMs / durationMs;
      if (isVisible) {
        // Too slow to read as motion, whereas jumping to full brightness would dazzle.
        progress.value = withTiming(1, {
          duration: durationMs - elapsedMs,
          easing: Easing.linear,
          reduceMotion: ReduceMotion.Never,
        });
      }
      return () => cancelAnimation(progress);
    }, [durationMs, isVisible, progress, startsAt]);

    const brightness = useAnimatedStyle(() => ({opacity: progress.value}));
    const sunPosition = useAnimatedStyle(() => ({
      transform: [{translateY: (1 - progress.value) * SUN_TRAVEL}],
    }));

    return (
      <View style={styles.fill}>
        <View style={styles.skyGradient}>
          <GradientBackground colors={FIRST_LIGHT_SKY} />
          <Animated.View style={[styles.fill, brightness]}>
            <GradientBackground colors={SUNRISE_SKY} />
          </Animated.View>
        </View>
        <StarField />
        <Animated.View style={[styles.sun, sunPosition]}>
          <Svg
            aria-hidden
            width={SUN_SIZE}
            height={SUN_SIZE}
            viewBox="0 0 100 100">
            <Glow x={50} y={50} radius={50} color="#FFD9A0" opacity={0.85} />
            <Circle cx={50} cy={50} r={13} fill="#FFF3D6" />
          </Svg>
        </Animated.View>
        <View style={styles.hills}>
          <Hills />
        </View>
      </View>
    );
  },
);
