import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {HeroScreen} from '../../components/layout/HeroScreen';
import {useContentPadding} from '../../components/layout/useContentPadding';
import {CategoryScene} from '../../components/scenes/CategoryScene';
import {AppText} from '../../components/ui/AppText';
import {getCategorySounds} from '../../domain/catalogue';
import type {ScreenProps} from '../../navigation/routes';
import {useTheme} from '../../theme/ThemeContext';
import {NIGHT_THEME} from '../../theme/themes';
import {SoundRow} from './SoundRow';
import {useStyles} from './styles';

export function CategoryScreen({route}: ScreenProps<'Category'>) {
  const {categoryId} = route.params;
  const {t} = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingHorizontal = useContentPadding();
  const name = t(`categories.${categoryId}.name`);

  const hero = (
    <View style={styles.hero}>
      <CategoryScene categoryId={categoryId} isHeader isFading={theme.isDark} />
      <View
        style={[
          styles.heroText,
          {paddingHorizontal, marginTop: Math.max(insets.top, 24) + 162},
        ]}>
        <AppText role="heading" variant="title">
          {name}
        </AppText>
        <AppText isSecondary>
          {t(`categories.${categoryId}.description`)}
        </AppText>
      </View>
    </View>
  );

  return (
    <HeroScreen hero={hero} heroTheme={NIGHT_THEME} title={name}>
      <View style={styles.list}>
        {getCategorySounds(categoryId).map(sound => (
          <SoundRow key={sound.id} sound={sound} />
        ))}
      </View>
    </HeroScreen>
  );
}
