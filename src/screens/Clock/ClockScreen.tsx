import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking, Pressable, StyleSheet, View} from 'react-native';
import {ScreenToastHost} from '../../components/layout/ScreenToastHost';
import {SleepTimerSheet} from '../../components/sheets/SleepTimerSheet';
import {useIsScreenVisible} from '../../hooks/useIsScreenVisible';
import {useKeepAwake} from '../../hooks/useKeepAwake';
import {useAppSelector} from '../../hooks/useStore';
import {ThemeContext} from '../../theme/ThemeContext';
import {ClockControls} from './ClockControls';
import {ClockFace} from './ClockFace';
import {createClockTheme} from './clockTheme';
import {ControlsHint} from './ControlsHint';
import {FaceFrame} from './FaceFrame';
import {HiddenSystemBars} from './HiddenSystemBars';
import {styles} from './styles';
import {useControlsVisibility} from './useControlsVisibility';
import {useWeatherRefresh} from './useWeatherRefresh';
import {WeatherSheet} from './WeatherSheet';

const ACCESSIBILITY_ACTIONS = [{name: 'activate'}];
const WEATHER_CREDIT_URL = 'https://open-meteo.com/';

function openWeatherCredit() {
  Linking.openURL(WEATHER_CREDIT_URL).catch(console.warn);
}

export function ClockScreen() {
  const {t} = useTranslation();
  const isVisible = useIsScreenVisible();
  const colorHex = useAppSelector(state => state.clock.colorHex);
  const theme = useMemo(() => createClockTheme(colorHex), [colorHex]);
  const [openSheet, setOpenSheet] = useState<'timer' | 'weather' | null>(null);
  const [controlsHeight, setControlsHeight] = useState(0);
  const [isTouchingControls, setIsTouchingControls] = useState(false);
  const [isPinned, setIsPinned] = useState(false);
  const {areControlsVisible, showControls} = useControlsVisibility(
    isPinned || isTouchingControls || openSheet !== null,
  );
  const closeSheet = () => setOpenSheet(null);
  useKeepAwake();
  useWeatherRefresh();

  // A screen reader needs more than 5 s to reach the controls.
  function pinControls() {
    setIsPinned(true);
    showControls();
  }

  return (
    <ThemeContext value={theme}>
      <View style={styles.screen}>
        {isVisible && <HiddenSystemBars />}
        <Pressable
          role="button"
          aria-label={t('clock.showControls')}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={pinControls}
          onAccessibilityTap={pinControls}
          onPress={showControls}
          style={StyleSheet.absoluteFill}
        />
        <FaceFrame
          controlsHeight={controlsHeight}
          areControlsVisible={areControlsVisible}>
          <Pressable accessible={false} onPress={showControls}>
            {/* A tap meant for the controls must not open a bright browser. */}
            <ClockFace
              onCreditPress={
                areControlsVisible ? openWeatherCredit : showControls
              }
            />
          </Pressable>
        </FaceFrame>
        <ControlsHint isHidden={areControlsVisible} />
        {areControlsVisible && (
          <ClockControls
            onUse={showControls}
            onTouchingChange={setIsTouchingControls}
            onHeightChange={setControlsHeight}
            onOpenSheet={setOpenSheet}
          />
        )}
        <ScreenToastHost />
        {openSheet === 'timer' && <SleepTimerSheet onClose={closeSheet} />}
        {openSheet === 'weather' && <WeatherSheet onClose={closeSheet} />}
      </View>
    </ThemeContext>
  );
}
