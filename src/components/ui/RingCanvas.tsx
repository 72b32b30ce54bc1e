import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Svg from 'react-native-svg';

interface RingCanvasProps {
  /** The side of the square, in points. */
  size: number;
  /** The side of the square, in the units that `children` are drawn in. */
  viewSize: number;
  children: ReactNode;
}

/** A decorative square drawing behind the centred content of its parent. */
export function RingCanvas({size, viewSize, children}: RingCanvasProps) {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${viewSize} ${viewSize}`}
      style={styles.canvas}>
      {children}
    </Svg>
  );
}

const styles = StyleSheet.create({
  canvas: {position: 'absolute', pointerEvents: 'none'},
});
