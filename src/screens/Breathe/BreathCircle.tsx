import {useId, type ReactNode} from 'react';
import {View} from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, {Circle, Defs, RadialGradient, Stop} from 'react-native-svg';
import {Halo} from '../../components/scenes/Halo';
import {BREATH_CYCLE_MS, BREATH_PHASE_END_MS} from '../../domain/breathing';
import {useTheme} from '../../theme/ThemeContext';
import {useStyles} from './styles';
import {useBreathAnimation} from './useBreathAnimation';

const VIEW_SIZE = 330;
const CENTER = {cx: VIEW_SIZE / 2, cy: VIEW_SIZE / 2};
const TRACK_RADIUS = 158;
const TRACK_DOT_COUNT = 114;
const RING_RADIUS = 142;
const DISC_RADII = [RING_RADIUS, 116, 90];
/** As [radius, opacity], brightest under the ring. */
const RING_GLOW_STOPS = [
  [96, 0],
  [128, 0.08],
  [RING_RADIUS, 0.34],
  [150, 0.12],
  [VIEW_SIZE / 2, 0],
];

function Canvas({children}: {children: ReactNode}) {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${VIEW_SIZE} ${VIEW_SIZE}`}>
      {children}
    </Svg>
  );
}

/** One turn is one cycle, with a larger dot where each phase ends. */
function Track() {
  const {text} = useTheme();
  return (
    <Canvas>
      <Circle
        {...CENTER}
        r={TRACK_RADIUS}
        fill="none"
        stroke={text}
        strokeOpacity={0.3}
        strokeWidth={2}
        strokeLinecap="round"
        strokeDasharray={[
          0.01,
          (2 * Math.PI * TRACK_RADIUS) / TRACK_DOT_COUNT - 0.01,
        ]}
        transform={`rotate(-90 ${CENTER.cx} ${CENTER.cy})`}
      />
      {BREATH_PHASE_END_MS.map(endMs => (
        <Circle
          key={endMs}
          cx={CENTER.cx}
          cy={CENTER.cy - TRACK_RADIUS}
          r={3}
          fill={text}
          fillOpacity={0.6}
          transform={`rotate(${(360 * endMs) / BREATH_CYCLE_MS} ${CENTER.cx} ${CENTER.cy})`}
        />
      ))}
    </Canvas>
  );
}

function Discs() {
  const {isDark, text, tints} = useTheme();
  const glowId = useId();
  return (
    <Canvas>
      <Defs>
        <RadialGradient id={glowId}>
          {RING_GLOW_STOPS.map(([radius, opacity]) => (
            <Stop
              key={radius}
              offset={radius / (VIEW_SIZE / 2)}
              stopColor={tints.mint}
              stopOpacity={isDark ? opacity : opacity * 0.6}
            />
          ))}
        </RadialGradient>
      </Defs>
      <Circle {...CENTER} r={VIEW_SIZE / 2} fill={`url(#${glowId})`} />
      {DISC_RADII.map(radius => (
        <Circle
          key={radius}
          {...CENTER}
          r={radius}
          fill={tints.mint}
          fillOpacity={0.07}
        />
      ))}
      <Circle
        {...CENTER}
        r={RING_RADIUS}
        fill="none"
        stroke={isDark ? text : tints.mint}
        strokeWidth={3}
      />
    </Canvas>
  );
}

interface BreathCircleProps {
  size: number;
  /** Null while no session runs. */
  startedAt: number | null;
  children: ReactNode;
}

export function BreathCircle({size, startedAt, children}: BreathCircleProps) {
  const theme = useTheme();
  const styles = useStyles();
  const {circleStyle, glowStyle, markerStyle} = useBreathAnimation(startedAt);
  return (
    <View style={[styles.circle, {width: size, height: size}]}>
      <Animated.View style={[styles.circleLayer, glowStyle]}>
        <Halo color={theme.tints.mint} size={size * 1.5} opacity={0.2} />
      </Animated.View>
      <View style={styles.circleLayer}>
        <Track />
      </View>
      <Animated.View
        testID="breath-circle"
        style={[styles.circleLayer, circleStyle]}>
        <Discs />
      </Animated.View>
      <Animated.View style={[styles.circleLayer, markerStyle]}>
        <Canvas>
          <Circle
            cx={CENTER.cx}
            cy={CENTER.cy - TRACK_RADIUS}
            r={6}
            fill={theme.tints.mint}
          />
        </Canvas>
      </Animated.View>
      {children}
    </View>
  );
}
