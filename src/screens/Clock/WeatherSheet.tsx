import {useTranslation} from 'react-i18next';
import {BottomSheet} from '../../components/sheets/BottomSheet';
import {AppText} from '../../components/ui/AppText';
import {Button} from '../../components/ui/Button';
import {Notice} from '../../components/ui/Notice';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {selectPermissionStatus} from '../../redux/selectors/permissionSelectors';
import {updateClockPrefs} from '../../redux/slices/clockSlice';
import {
  requestPermission,
  resolveDeniedPermission,
} from '../../redux/thunks/permissionThunks';
import {styles} from './styles';

/** Says what weather sends, before the app asks for the location. */
export function WeatherSheet({onClose}: {onClose(): void}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isDenied = useAppSelector(
    state => selectPermissionStatus(state, 'location') === 'denied',
  );

  function closeWithChoice(showWeather: boolean) {
    dispatch(updateClockPrefs({showWeather, hasWeatherConsent: showWeather}));
    onClose();
  }

  async function requestLocation() {
    if ((await dispatch(requestPermission('location'))) === 'granted') {
      closeWithChoice(true);
    }
  }

  function openLocationSettings() {
    closeWithChoice(true);
    dispatch(resolveDeniedPermission('location'));
  }

  return (
    <BottomSheet title={t('clock.weather.sheetTitle')} onClose={onClose}>
      <AppText style={styles.reason}>{t('clock.weather.reason')}</AppText>
      {isDenied && <Notice message={t('clock.weather.denied')} />}
      {/* Outlined, because a filled button would light the room. */}
      <Button
        variant="secondary"
        label={isDenied ? t('common.openSettings') : t('clock.weather.show')}
        onPress={isDenied ? openLocationSettings : requestLocation}
      />
      <Button
        variant="secondary"
        label={t('clock.weather.hide')}
        onPress={() => closeWithChoice(false)}
      />
    </BottomSheet>
  );
}
