import NativeSlider from '@react-native-community/slider';
import {clamp} from 'lodash-es';
import {StyleSheet, View, type AccessibilityActionEvent} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../theme/metrics';
import {applyOpacity, useTheme} from '../../theme/ThemeContext';

interface SliderProps {
  label: string;
  value: number;
  onChange(value: number): void;
  min?: number;
  max?: number;
  color?: string;
  /** The unfilled part of the track. */
  trackColor?: string;
}

const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];
const ACCESSIBILITY_STEP_COUNT = 20;

/** A slider of whole numbers that reports each value while it is dragged. */
export function Slider({
  label,
  value,
  onChange,
  min = 0,
  max = 100,
  color,
  trackColor,
}: SliderProps) {
  const theme = useTheme();

  function handleAccessibilityAction({nativeEvent}: AccessibilityActionEvent) {
    const step = Math.ceil((max - min) / ACCESSIBILITY_STEP_COUNT);
    onChange(
      clamp(
        value + (nativeEvent.actionName === 'increment' ? step : -step),
        min,
        max,
      ),
    );
  }

  return (
    <View
      accessible
      // iOS gives the adjustable trait for this, and not for role="slider".
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}>
      <View aria-hidden>
        <NativeSlider
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={1}
          tapToSeek
          thumbSize={24}
          thumbTintColor={theme.primary}
          minimumTrackTintColor={color ?? theme.primary}
          maximumTrackTintColor={trackColor ?? applyOpacity(theme.text, 0.2)}
          onValueChange={newValue => onChange(Math.round(newValue))}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: {height: MIN_TOUCH_SIZE},
});
