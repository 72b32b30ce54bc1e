import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {View} from 'react-native';
import {GAP} from '../../theme/metrics';
import {
  applyOpacity,
  createThemedStyles,
  useTheme,
} from '../../theme/ThemeContext';
import {AppText} from './AppText';
import {Card} from './Card';
import {Chip} from './Chip';
import {Icon} from './Icon';

interface NoticeProps {
  message: string;
  action?: {label: string; onPress(): void};
}

/** A warning that stays on screen, with the button that resolves it. */
export function Notice({message, action}: NoticeProps) {
  const theme = useTheme();
  const styles = useStyles();
  return (
    <Card role="alert" style={styles.notice}>
      <Icon icon={TriangleAlert} color={theme.warning} />
      <View style={styles.body}>
        <AppText style={styles.message}>{message}</AppText>
        {action && <Chip label={action.label} onPress={action.onPress} />}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(theme => ({
  notice: {
    flexDirection: 'row',
    gap: GAP,
    borderColor: applyOpacity(theme.warning, 0.45),
  },
  body: {flex: 1, alignItems: 'flex-start', gap: GAP},
  message: {fontSize: 15, lineHeight: 21},
}));
