import type {LucideIcon} from 'lucide-react-native';
import {AppText} from '../../components/ui/AppText';
import {TouchableCard} from '../../components/ui/Card';
import {IconBadge} from '../../components/ui/IconBadge';
import {useTheme} from '../../theme/ThemeContext';
import type {TintName} from '../../theme/themes';
import {useStyles} from './styles';

interface ToolTileProps {
  name: string;
  icon: LucideIcon;
  tint: TintName;
  /** What the tool is doing now, if anything. */
  status?: string;
  onPress(): void;
}

export function ToolTile({name, icon, tint, status, onPress}: ToolTileProps) {
  const theme = useTheme();
  const styles = useStyles();
  return (
    <TouchableCard onPress={onPress} style={styles.toolTile}>
      <IconBadge icon={icon} tint={tint} />
      <AppText variant="chip" isCentered style={styles.toolName}>
        {name}
      </AppText>
      {status !== undefined && (
        <AppText
          variant="caption"
          isCentered
          color={theme.tints[tint]}
          style={styles.toolStatus}>
          {status}
        </AppText>
      )}
    </TouchableCard>
  );
}
