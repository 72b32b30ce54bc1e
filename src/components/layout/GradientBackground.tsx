import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Svg from 'react-native-svg';
import {GradientRect, type GradientProps} from '../scenes/parts';

/** Fills its parent with a top-to-bottom gradient. */
export const GradientBackground = memo((gradient: GradientProps) => {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 1 1"
      preserveAspectRatio="none"
      style={styles.fill}>
      <GradientRect width={1} height={1} {...gradient} />
    </Svg>
  );
});

const styles = StyleSheet.create({
  fill: {position: 'absolute', top: 0, left: 0, pointerEvents: 'none'},
});
