import {useId, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Defs, G, Mask} from 'react-native-svg';
import {GradientRect} from './parts';

interface SceneCanvasProps {
  width: number;
  height: number;
  /** The scene fades to transparent from this y to its bottom edge. */
  fadeStartY?: number;
  children: ReactNode;
}

/** Covers its parent with a scene of `width` by `height` units, cropping the top or the sides. */
export function SceneCanvas({
  width,
  height,
  fadeStartY,
  children,
}: SceneCanvasProps) {
  const maskId = useId();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${width} ${height}`}
      preserveAspectRatio="xMidYMax slice"
      style={styles.canvas}>
      {fadeStartY === undefined ? (
        children
      ) : (
        <>
          <Defs>
            <Mask id={maskId}>
              <GradientRect
                width={width}
                height={fadeStartY + 0.5}
                colors={['#FFFFFF', '#FFFFFF']}
              />
              <GradientRect
                y={fadeStartY}
                width={width}
                height={height - fadeStartY}
                colors={['#FFFFFF', '#000000']}
              />
            </Mask>
          </Defs>
          <G mask={`url(#${maskId})`}>{children}</G>
        </>
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({
  canvas: {position: 'absolute', top: 0, left: 0, pointerEvents: 'none'},
});
