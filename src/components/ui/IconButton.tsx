import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE, RADII} from '../../theme/metrics';
import {applyOpacity, useTheme} from '../../theme/ThemeContext';
import {Icon} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  label: string;
  /** `primary` is a solid disc with a filled icon, as for Play. */
  variant?: 'soft' | 'plain' | 'primary';
  size?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'soft',
  size = MIN_TOUCH_SIZE,
  style,
  ...touchableProps
}: IconButtonProps) {
  const theme = useTheme();
  const {backgroundColor, color} = {
    soft: {backgroundColor: applyOpacity(theme.text, 0.11), color: theme.text},
    plain: {backgroundColor: undefined, color: theme.secondaryText},
    primary: {backgroundColor: theme.primary, color: theme.onPrimary},
  }[variant];
  return (
    <Touchable
      aria-label={label}
      style={[styles.disc, {width: size, height: size, backgroundColor}, style]}
      {...touchableProps}>
      <Icon
        icon={icon}
        color={color}
        size={Math.max(20, Math.round(size * 0.36))}
        isFilled={variant === 'primary'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
