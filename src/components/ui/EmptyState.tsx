import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';
import {GAP} from '../../theme/metrics';
import {useTheme} from '../../theme/ThemeContext';
import type {TintName} from '../../theme/themes';
import {Halo} from '../scenes/Halo';
import {AppText} from './AppText';
import {IconBadge} from './IconBadge';

interface EmptyStateProps {
  icon: LucideIcon;
  tint: TintName;
  title: string;
  message: string;
}

/** Fills a screen that has nothing to list. The screen's footer holds the button. */
export function EmptyState({icon, tint, title, message}: EmptyStateProps) {
  const theme = useTheme();
  return (
    <View style={styles.container}>
      <View style={styles.artwork}>
        <Halo color={theme.tints[tint]} size={280} opacity={0.3} />
        <IconBadge icon={icon} tint={tint} size={104} />
      </View>
      <AppText role="heading" variant="header" isCentered>
        {title}
      </AppText>
      <AppText isSecondary isCentered style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP,
    paddingVertical: 24,
  },
  artwork: {alignItems: 'center', justifyContent: 'center', marginBottom: GAP},
  message: {maxWidth: 320, lineHeight: 23},
});
