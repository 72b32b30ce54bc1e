import type {LucideIcon} from 'lucide-react-native';
import Timer from 'lucide-react-native/icons/timer';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../components/ui/Icon';
import {Touchable} from '../../components/ui/Touchable';
import {
  convertTemperature,
  isWeatherFresh,
  WEATHER_CACHE_LIFETIME_MS,
  type WeatherCache,
} from '../../domain/weather';
import {useFormatters} from '../../hooks/useFormatters';
import {useNow} from '../../hooks/useNow';
import {useAppSelector} from '../../hooks/useStore';
import {useTimerCountdown} from '../../hooks/useTimerCountdown';
import {selectIsWeatherEnabled} from '../../redux/selectors/clockSelectors';
import {FaceText} from './FaceText';
import {styles} from './styles';
import {WEATHER_ICONS} from './weatherIcons';

interface ReadingProps {
  icon: LucideIcon;
  text: string;
  label: string;
}

function Reading({icon, text, label}: ReadingProps) {
  const colorHex = useAppSelector(state => state.clock.colorHex);
  return (
    <View style={styles.reading}>
      <Icon icon={icon} color={colorHex} />
      <FaceText aria-label={label} style={styles.readingText}>
        {text}
      </FaceText>
    </View>
  );
}

function TimerReading() {
  const {t} = useTranslation();
  const countdown = useTimerCountdown();
  return countdown === null ? null : (
    <Reading
      icon={Timer}
      text={countdown}
      label={t('clock.timerLabel', {countdown})}
    />
  );
}

function WeatherReading({weather}: {weather: WeatherCache}) {
  const {t} = useTranslation();
  const {temperatureUnit} = useFormatters().preferences;
  const temperature = t(`clock.weather.${temperatureUnit}`, {
    degrees: convertTemperature(weather.tempC, temperatureUnit),
  });
  const condition = t(`clock.weather.conditions.${weather.iconCode}`);
  return (
    <Reading
      icon={WEATHER_ICONS[weather.iconCode]}
      text={temperature}
      label={t('clock.weather.readingLabel', {temperature, condition})}
    />
  );
}

/** Says why there is no reading, or that the one shown cannot be updated. */
function WeatherNote({weather}: {weather: WeatherCache | null}) {
  const {t} = useTranslation();
  const {formatTime} = useFormatters();
  const status = useAppSelector(state => state.clock.weatherStatus);
  const isEnabled = useAppSelector(selectIsWeatherEnabled);
  if (weather && isEnabled && status !== 'offline') {
    return null;
  }
  const missingText =
    status === 'loading'
      ? t('clock.weather.loading')
      : t('clock.weather.unavailable');
  return (
    <View style={styles.note}>
      <FaceText style={styles.noteText}>
        {weather
          ? t('clock.weather.lastReading', {
              time: formatTime(weather.fetchedAt),
            })
          : missingText}
      </FaceText>
    </View>
  );
}

/** Open-Meteo's licence requires this link beside its data. */
function WeatherCredit({onPress}: {onPress(): void}) {
  const {t} = useTranslation();
  return (
    <Touchable role="link" onPress={onPress} style={styles.credit}>
      <FaceText style={styles.creditText}>{t('clock.weather.credit')}</FaceText>
    </Touchable>
  );
}

/** The weather and the sleep timer. */
export function Readings({onCreditPress}: {onCreditPress(): void}) {
  const showWeather = useAppSelector(state => state.clock.showWeather);
  const cache = useAppSelector(state => state.clock.weatherCache);
  // Ticks at the moment that the cache expires.
  const now = useNow(WEATHER_CACHE_LIFETIME_MS, cache?.fetchedAt ?? null);
  const weather =
    showWeather && cache && isWeatherFresh(cache, now) ? cache : null;
  return (
    <View style={styles.readings}>
      <View style={styles.readingRow}>
        {weather && <WeatherReading weather={weather} />}
        <TimerReading />
      </View>
      {showWeather && <WeatherNote weather={weather} />}
      {weather && <WeatherCredit onPress={onCreditPress} />}
    </View>
  );
}
