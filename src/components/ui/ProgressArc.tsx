import {Circle} from 'react-native-svg';
import {applyOpacity, useTheme} from '../../theme/ThemeContext';

interface ProgressArcProps {
  center: number;
  radius: number;
  strokeWidth: number;
  /** From 0 to 1, clockwise from the top. */
  progress: number;
  color: string;
}

/** A ring with a filled arc, to be placed in a square `Svg`. */
export function ProgressArc({
  center,
  radius,
  strokeWidth,
  progress,
  color,
}: ProgressArcProps) {
  const theme = useTheme();
  const circumference = 2 * Math.PI * radius;
  const ring = {cx: center, cy: center, r: radius, strokeWidth, fill: 'none'};
  return (
    <>
      <Circle {...ring} stroke={applyOpacity(theme.text, 0.1)} />
      {progress > 0 && (
        <Circle
          {...ring}
          stroke={color}
          strokeLinecap="round"
          strokeDasharray={[circumference * progress, circumference]}
          transform={`rotate(-90 ${center} ${center})`}
        />
      )}
    </>
  );
}
