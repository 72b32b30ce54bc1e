import type {LucideIcon} from 'lucide-react-native';
import {MIN_TOUCH_SIZE, RADII} from '../../theme/metrics';
import {createThemedStyles, useTheme} from '../../theme/ThemeContext';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  isSelected?: boolean;
  icon?: LucideIcon;
}

export function Chip({
  label,
  isSelected,
  icon,
  style,
  ...touchableProps
}: ChipProps) {
  const theme = useTheme();
  const styles = useStyles();
  const color = isSelected ? theme.onPrimary : theme.text;
  return (
    <Touchable
      style={[styles.chip, isSelected && styles.selected, style]}
      {...touchableProps}>
      {icon && <Icon icon={icon} color={color} size={16} />}
      <AppText variant="chip" color={color} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(theme => ({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 16,
    borderWidth: 1,
    borderColor: theme.outline,
    borderRadius: RADII.pill,
  },
  selected: {backgroundColor: theme.primary, borderColor: theme.primary},
  label: {flexShrink: 1},
}));
