import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {MIN_TOUCH_SIZE, RADII} from '../../theme/metrics';
import {applyOpacity, useTheme} from '../../theme/ThemeContext';
import {Touchable} from './Touchable';

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

const TRACK_WIDTH = 52;
const THUMB_SIZE = 26;
const THUMB_INSET = 3;

export function Switch({label, isOn, onChange}: SwitchProps) {
  const theme = useTheme();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(
          isOn ? TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_INSET : 0,
          {duration: 180},
        ),
      },
    ],
  }));
  const trackColor = isOn ? theme.tints.mint : applyOpacity(theme.text, 0.2);
  const thumbColor = isOn ? theme.onPrimary : theme.secondaryText;
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}>
      <View style={[styles.track, {backgroundColor: trackColor}]}>
        <Animated.View
          style={[styles.thumb, {backgroundColor: thumbColor}, thumbPosition]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
  track: {width: TRACK_WIDTH, padding: THUMB_INSET, borderRadius: RADII.pill},
  thumb: {width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADII.pill},
});
