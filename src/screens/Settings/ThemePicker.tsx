import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {GradientBackground} from '../../components/layout/GradientBackground';
import {AppText} from '../../components/ui/AppText';
import {Icon} from '../../components/ui/Icon';
import {Touchable} from '../../components/ui/Touchable';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {settingsSchema, updateSettings} from '../../redux/slices/settingsSlice';
import {DAY_THEME, NIGHT_THEME, type Theme} from '../../theme/themes';
import {useStyles} from './styles';

const PREVIEW_THEMES = {
  night: [NIGHT_THEME],
  day: [DAY_THEME],
  system: [DAY_THEME, NIGHT_THEME],
};

function ThemeSwatch({theme}: {theme: Theme}) {
  return (
    <View style={useStyles().swatch}>
      <GradientBackground colors={theme.backgroundGradient} />
      <View>
        {theme.isDark ? (
          <Icon icon={Moon} color={theme.tints.cream} />
        ) : (
          <Icon icon={Sun} color={theme.tints.amber} />
        )}
      </View>
    </View>
  );
}

export function ThemePicker() {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const selectedName = useAppSelector(state => state.settings.theme);
  return (
    <View
      role="radiogroup"
      aria-label={t('settings.theme')}
      style={styles.themeOptions}>
      {settingsSchema.shape.theme.options.map(name => (
        <Touchable
          key={name}
          role="radio"
          aria-checked={name === selectedName}
          onPress={() => dispatch(updateSettings({theme: name}))}
          style={styles.themeOption}>
          <View
            style={[
              styles.previewFrame,
              name === selectedName && styles.selectedPreviewFrame,
            ]}>
            <View style={styles.preview}>
              {PREVIEW_THEMES[name].map((theme, index) => (
                <ThemeSwatch key={index} theme={theme} />
              ))}
            </View>
          </View>
          <AppText
            variant="chip"
            isCentered
            isSecondary={name !== selectedName}>
            {t(`settings.themes.${name}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}
