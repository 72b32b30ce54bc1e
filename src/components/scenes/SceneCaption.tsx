import type {ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {GradientBackground} from '../layout/GradientBackground';

/** Darkens the lower part of a scene, so that white text over it is legible. */
export const SCRIM = {
  colors: ['#0A1228', '#0A1228', '#0A1228'],
  opacities: [0, 0.46, 0.6],
};

/** Text at the bottom of a scene, on a scrim that grows with it. */
export function SceneCaption({
  style,
  children,
}: {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}) {
  return (
    <View>
      <GradientBackground {...SCRIM} />
      <View style={style}>{children}</View>
    </View>
  );
}
