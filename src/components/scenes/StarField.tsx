import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Svg from 'react-native-svg';
import {Stars} from './parts';

/** Stars across the top of a screen. */
export const StarField = memo(() => {
  return (
    <Svg
      aria-hidden
      width="100%"
      height={420}
      viewBox="0 0 390 420"
      preserveAspectRatio="xMidYMin slice"
      style={styles.field}>
      <Stars width={390} height={420} count={46} seed={11} />
    </Svg>
  );
});

const styles = StyleSheet.create({
  field: {
    position: 'absolute',
    top: 0,
    left: 0,
    pointerEvents: 'none',
  },
});
