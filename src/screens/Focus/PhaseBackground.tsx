import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import Svg from 'react-native-svg';
import {GradientBackground} from '../../components/layout/GradientBackground';
import {Ridge} from '../../components/scenes/parts';
import {FOCUS_PHASES, type FocusPhase} from '../../domain/focusCycle';
import {PHASE_THEMES} from './phaseThemes';
import {styles} from './styles';

const CROSS_FADE_MS = 1200;
const RIDGE = {width: 390, bottom: 90, colors: ['#000000', '#000000']};

function PhaseLayer({phase, isShown}: {phase: FocusPhase; isShown: boolean}) {
  const fade = useAnimatedStyle(() => ({
    opacity: withTiming(isShown ? 1 : 0, {duration: CROSS_FADE_MS}),
  }));
  return (
    <Animated.View
      testID={`${phase}-background`}
      style={[StyleSheet.absoluteFill, fade]}>
      <GradientBackground colors={PHASE_THEMES[phase].backgroundGradient} />
    </Animated.View>
  );
}

/** The focus colour stays opaque under the two break colours, so a cross-fade never shows through. */
export const PhaseBackground = memo(({phase}: {phase: FocusPhase}) => {
  return (
    <>
      {FOCUS_PHASES.map(layerPhase => (
        <PhaseLayer
          key={layerPhase}
          phase={layerPhase}
          isShown={layerPhase === 'focus' || layerPhase === phase}
        />
      ))}
      <Svg
        aria-hidden
        width="100%"
        height={RIDGE.bottom}
        viewBox={`0 0 ${RIDGE.width} ${RIDGE.bottom}`}
        preserveAspectRatio="none"
        style={styles.ridges}>
        <Ridge
          {...RIDGE}
          y={20}
          amplitude={13}
          seed={2.6}
          opacities={[0.12, 0.12]}
        />
        <Ridge
          {...RIDGE}
          y={52}
          amplitude={10}
          seed={4.4}
          opacities={[0.16, 0.16]}
        />
      </Svg>
    </>
  );
});
