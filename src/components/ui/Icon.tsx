import type {LucideIcon} from 'lucide-react-native';
import {ICON_STROKE_WIDTH} from '../../theme/metrics';
import {useTheme} from '../../theme/ThemeContext';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: string;
  isFilled?: boolean;
}

/** Decorative: the control or row around it carries the label. */
export function Icon({icon: Glyph, size = 22, color, isFilled}: IconProps) {
  const theme = useTheme();
  const strokeColor = color ?? theme.text;
  return (
    <Glyph
      aria-hidden
      size={size}
      color={strokeColor}
      fill={isFilled ? strokeColor : 'none'}
      strokeWidth={ICON_STROKE_WIDTH}
    />
  );
}
