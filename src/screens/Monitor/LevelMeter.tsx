import {clamp} from 'lodash-es';
import Baby from 'lucide-react-native/icons/baby';
import MicOff from 'lucide-react-native/icons/mic-off';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {Circle, Line} from 'react-native-svg';
import {Halo} from '../../components/scenes/Halo';
import {Icon} from '../../components/ui/Icon';
import {ProgressArc} from '../../components/ui/ProgressArc';
import {RingCanvas} from '../../components/ui/RingCanvas';
import {LEVEL_THRESHOLDS_DBFS} from '../../domain/cry/sensitivity';
import {useIsScreenVisible} from '../../hooks/useIsScreenVisible';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {setMeterVisible} from '../../redux/slices/monitorSlice';
import {useTheme} from '../../theme/ThemeContext';
import {styles} from './styles';

const FLOOR_DBFS = -75;
const CEILING_DBFS = -10;
const VIEW_SIZE = 180;
const CENTER = VIEW_SIZE / 2;
const RING_RADIUS = 80;
/** The height of each bar at full level, in points. */
const BAR_HEIGHTS = [16, 28, 44, 32, 56, 40, 66, 48, 58, 34, 42, 26, 16];

const getMeterFraction = (levelDbfs: number) =>
  clamp((levelDbfs - FLOOR_DBFS) / (CEILING_DBFS - FLOOR_DBFS), 0, 1);

function LevelBars({fraction}: {fraction: number}) {
  const theme = useTheme();
  const scale = useAnimatedStyle(() => ({
    transform: [{scaleY: withTiming(0.25 + 0.75 * fraction, {duration: 140})}],
  }));
  return (
    <Animated.View style={[styles.bars, scale]}>
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={index}
          style={[styles.bar, {height, backgroundColor: theme.text}]}
        />
      ))}
    </Animated.View>
  );
}

/** A ring that fills with the sound level, with a mark at the level from which crying counts. */
export function LevelMeter({
  isListening,
  hasProblem,
}: {
  isListening: boolean;
  hasProblem: boolean;
}) {
  const {t} = useTranslation();
  const theme = useTheme();
  const dispatch = useAppDispatch();
  const size = useWindowDimensions().height < 700 ? 140 : VIEW_SIZE;
  const isVisible = useIsScreenVisible();
  const level = useAppSelector(state =>
    getMeterFraction(state.monitor.levelDbfs ?? FLOOR_DBFS),
  );
  const threshold = useAppSelector(state =>
    getMeterFraction(LEVEL_THRESHOLDS_DBFS[state.monitor.sensitivity]),
  );
  const color = hasProblem ? theme.warning : theme.tints.rose;

  useEffect(() => {
    dispatch(setMeterVisible(isVisible));
    return () => {
      dispatch(setMeterVisible(false));
    };
  }, [dispatch, isVisible]);

  return (
    <View
      accessible
      role="meter"
      aria-label={t('monitor.levelLabel', {
        percent: Math.round(threshold * 100),
      })}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(level * 100)}
      style={[styles.meter, {width: size, height: size}]}>
      <Halo
        color={color}
        size={size * 1.15}
        opacity={isListening ? 0.6 : 0.25}
      />
      <RingCanvas size={size} viewSize={VIEW_SIZE}>
        <Circle
          cx={CENTER}
          cy={CENTER}
          r={62}
          fill={color}
          fillOpacity={0.09}
        />
        {isListening && (
          <Circle
            cx={CENTER}
            cy={CENTER}
            r={RING_RADIUS}
            fill="none"
            stroke={color}
            strokeOpacity={0.3}
            strokeWidth={5}
          />
        )}
        <ProgressArc
          center={CENTER}
          radius={RING_RADIUS}
          strokeWidth={5}
          progress={level}
          color={color}
        />
        <Line
          x1={CENTER}
          x2={CENTER}
          y1={CENTER - RING_RADIUS - 7}
          y2={CENTER - RING_RADIUS + 7}
          stroke={theme.text}
          strokeWidth={3}
          strokeLinecap="round"
          transform={`rotate(${threshold * 360} ${CENTER} ${CENTER})`}
        />
      </RingCanvas>
      {isListening ? (
        <LevelBars fraction={level} />
      ) : (
        <Icon icon={hasProblem ? MicOff : Baby} size={46} color={color} />
      )}
    </View>
  );
}
