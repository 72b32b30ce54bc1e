import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Svg from 'react-native-svg';
import {useTheme} from '../../theme/ThemeContext';
import {Glow} from './parts';

interface HaloProps {
  color: string;
  size: number;
  opacity: number;
}

/** A soft light behind its siblings. The parent must centre its children on both axes. */
export const Halo = memo(({color, size, opacity}: HaloProps) => {
  const theme = useTheme();
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 100 100"
      style={styles.halo}>
      <Glow
        x={50}
        y={50}
        radius={50}
        color={color}
        opacity={theme.isDark ? opacity : opacity * 0.6}
      />
    </Svg>
  );
});

const styles = StyleSheet.create({
  halo: {position: 'absolute', pointerEvents: 'none'},
});
