import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';
import {RADII} from '../../theme/metrics';
import {applyOpacity, useTheme} from '../../theme/ThemeContext';
import type {TintName} from '../../theme/themes';
import {Icon} from './Icon';

interface IconBadgeProps {
  icon: LucideIcon;
  tint?: TintName;
  size?: number;
}

/** A tinted icon on a disc of the same colour. */
export function IconBadge({icon, tint, size = 44}: IconBadgeProps) {
  const theme = useTheme();
  const color = tint ? theme.tints[tint] : theme.text;
  return (
    <View
      style={[
        styles.disc,
        {width: size, height: size, backgroundColor: applyOpacity(color, 0.15)},
      ]}>
      <Icon icon={icon} color={color} size={Math.round(size / 2)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
