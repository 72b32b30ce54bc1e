import {useNavigation} from '@react-navigation/native';
import Settings2 from 'lucide-react-native/icons/settings-2';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useContentPadding} from '../../components/layout/useContentPadding';
import {AppText} from '../../components/ui/AppText';
import {IconButton} from '../../components/ui/IconButton';
import {getMoonPhase} from '../../domain/moonPhase';
import {MINUTE_MS} from '../../domain/time';
import {useGreeting} from '../../hooks/useGreeting';
import {useNow} from '../../hooks/useNow';
import {formatMoonSummary} from '../../i18n/formatMoonSummary';
import {useTheme} from '../../theme/ThemeContext';
import {HomeScene} from './HomeScene';
import {useStyles} from './styles';

export function HomeHero() {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const paddingHorizontal = useContentPadding();
  const now = useNow(15 * MINUTE_MS);
  const greeting = useGreeting(now);
  const moonPhase = getMoonPhase(new Date(now));

  return (
    <View>
      {/* Rounded, so that the scene is not redrawn for an invisible change. */}
      <HomeScene moonAgeDays={Math.round(moonPhase.ageDays * 10) / 10} />
      <View
        style={[
          styles.hero,
          {paddingHorizontal, paddingTop: Math.max(insets.top, 20) + 16},
        ]}>
        <View style={styles.fill}>
          <AppText role="heading" variant="title">
            {greeting}
          </AppText>
          <AppText isSecondary={useTheme().isDark}>
            {formatMoonSummary(moonPhase)}
          </AppText>
        </View>
        <IconButton
          icon={Settings2}
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
    </View>
  );
}
