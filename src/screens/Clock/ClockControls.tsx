import {useNavigation} from '@react-navigation/native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Palette from 'lucide-react-native/icons/palette';
import Sun from 'lucide-react-native/icons/sun';
import Timer from 'lucide-react-native/icons/timer';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Chip} from '../../components/ui/Chip';
import {FadeIn} from '../../components/ui/FadeIn';
import {Icon} from '../../components/ui/Icon';
import {Slider} from '../../components/ui/Slider';
import {
  MAX_BRIGHTNESS,
  MIN_BRIGHTNESS,
  type ClockPrefs,
} from '../../domain/clock';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {selectIsWeatherEnabled} from '../../redux/selectors/clockSelectors';
import {updateClockPrefs} from '../../redux/slices/clockSlice';
import {applyOpacity, useTheme} from '../../theme/ThemeContext';
import {ColorSwatches} from './ColorSwatches';
import {HueSlider} from './HueSlider';
import {PANEL_MARGIN, styles} from './styles';
import {useFaceLayout} from './useFaceLayout';

/** The swatches and the hue track dim with the clock, but only down to this. */
const MIN_COLOR_OPACITY = 0.55;

interface ClockControlsProps {
  onUse(): void;
  onTouchingChange(isTouching: boolean): void;
  onHeightChange(height: number): void;
  onOpenSheet(sheet: 'timer' | 'weather'): void;
}

export function ClockControls({
  onUse,
  onTouchingChange,
  onHeightChange,
  onOpenSheet,
}: ClockControlsProps) {
  const {t} = useTranslation();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {isLandscape} = useFaceLayout();
  const colorHex = useAppSelector(state => state.clock.colorHex);
  const brightness = useAppSelector(state => state.clock.brightness);
  const isWeatherOn = useAppSelector(selectIsWeatherEnabled);

  function updatePrefs(prefs: Partial<ClockPrefs>) {
    dispatch(updateClockPrefs(prefs));
    onUse();
  }

  const colorProps = {
    colorHex,
    opacity: Math.max(MIN_COLOR_OPACITY, brightness / MAX_BRIGHTNESS),
    onChange: (color: string) => updatePrefs({colorHex: color}),
  };
  const columnStyle = isLandscape && styles.fill;

  return (
    <FadeIn
      offsetY={16}
      onLayout={({nativeEvent}) => onHeightChange(nativeEvent.layout.height)}
      style={[
        styles.controls,
        {
          paddingHorizontal: Math.max(insets.left, insets.right, PANEL_MARGIN),
          paddingBottom: Math.max(insets.bottom, PANEL_MARGIN),
        },
      ]}>
      <View
        testID="clockControls"
        onTouchStart={() => onTouchingChange(true)}
        onTouchEnd={() => onTouchingChange(false)}
        onTouchCancel={() => onTouchingChange(false)}
        style={[
          styles.panel,
          isLandscape && styles.landscapePanel,
          {backgroundColor: theme.floating},
        ]}>
        <View style={columnStyle}>
          <ColorSwatches {...colorProps} />
          <View style={styles.sliderRow}>
            <Icon icon={Palette} size={20} />
            <HueSlider {...colorProps} />
          </View>
        </View>
        <View style={columnStyle}>
          <View style={styles.sliderRow}>
            <Icon icon={Sun} size={20} />
            <View style={styles.fill}>
              <Slider
                label={t('clock.brightness')}
                value={brightness}
                min={MIN_BRIGHTNESS}
                max={MAX_BRIGHTNESS}
                onChange={value => updatePrefs({brightness: value})}
              />
            </View>
          </View>
          <View style={styles.actions}>
            <Chip
              icon={Timer}
              label={t('clock.timer')}
              onPress={() => onOpenSheet('timer')}
              style={styles.action}
            />
            <Chip
              role="switch"
              aria-checked={isWeatherOn}
              icon={isWeatherOn ? Cloud : CloudOff}
              label={t('clock.weather.label')}
              onPress={() =>
                isWeatherOn
                  ? updatePrefs({showWeather: false})
                  : onOpenSheet('weather')
              }
              style={[
                styles.action,
                isWeatherOn && {
                  backgroundColor: applyOpacity(theme.primary, 0.16),
                  borderColor: theme.primary,
                },
              ]}
            />
            <Chip
              icon={X}
              label={t('clock.exit')}
              onPress={() => navigation.goBack()}
              style={styles.action}
            />
          </View>
        </View>
      </View>
    </FadeIn>
  );
}
