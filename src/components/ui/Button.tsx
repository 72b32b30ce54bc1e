import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {BUTTON_HEIGHT, GAP, RADII} from '../../theme/metrics';
import {useTheme} from '../../theme/ThemeContext';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: 'primary' | 'secondary' | 'destructive';
  icon?: LucideIcon;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  style,
  ...touchableProps
}: ButtonProps) {
  const theme = useTheme();
  const isFilled = variant === 'primary';
  const accent = variant === 'destructive' ? theme.destructive : theme.primary;
  const color = isFilled ? theme.onPrimary : accent;
  return (
    <Touchable
      style={[
        styles.button,
        {borderColor: accent},
        isFilled && {backgroundColor: accent},
        style,
      ]}
      {...touchableProps}>
      {icon && <Icon icon={icon} color={color} size={20} />}
      <AppText variant="button" color={color} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Two buttons of equal width. */
export function ButtonRow({children}: {children: [ReactNode, ReactNode]}) {
  return (
    <View style={styles.row}>
      <View style={styles.cell}>{children[0]}</View>
      <View style={styles.cell}>{children[1]}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderWidth: 2,
    borderRadius: RADII.pill,
  },
  label: {flexShrink: 1, fontVariant: ['tabular-nums']},
  row: {flexDirection: 'row', alignItems: 'center', gap: GAP},
  cell: {flex: 1},
});
