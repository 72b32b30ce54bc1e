import Baby from 'lucide-react-native/icons/baby';
import MicOff from 'lucide-react-native/icons/mic-off';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Screen} from '../../components/layout/Screen';
import {AppText} from '../../components/ui/AppText';
import {Button} from '../../components/ui/Button';
import {EmptyState} from '../../components/ui/EmptyState';
import {Notice} from '../../components/ui/Notice';
import {useDoubleTapGuard} from '../../hooks/useDoubleTapGuard';
import {useIsScreenVisible} from '../../hooks/useIsScreenVisible';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {
  selectIsMonitorOn,
  selectSoothingMix,
} from '../../redux/selectors/monitorSelectors';
import {selectPermissionStatus} from '../../redux/selectors/permissionSelectors';
import {startMonitor, stopMonitor} from '../../redux/thunks/monitorThunks';
import {
  requestPermission,
  resolveDeniedPermission,
} from '../../redux/thunks/permissionThunks';
import {EventLog} from './EventLog';
import {MonitorSettingsCard} from './MonitorSettingsCard';
import {MonitorStatus} from './MonitorStatus';
import {SoothingMixSheet} from './SoothingMixSheet';
import {styles} from './styles';

function Disclaimer() {
  const {t} = useTranslation();
  return (
    <AppText variant="caption" isSecondary isCentered>
      {t('monitor.disclaimer')}
    </AppText>
  );
}

function PermissionScreen({isDenied}: {isDenied: boolean}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const footer = isDenied ? (
    <Button
      label={t('common.openSettings')}
      onPress={() => dispatch(resolveDeniedPermission('microphone'))}
    />
  ) : (
    <Button
      label={t('monitor.allowMicrophone')}
      onPress={() => dispatch(requestPermission('microphone'))}
    />
  );
  return (
    <Screen title={t('monitor.title')} footer={footer} hasStars>
      {isDenied ? (
        <EmptyState
          icon={MicOff}
          tint="rose"
          title={t('monitor.deniedTitle')}
          message={t('monitor.deniedMessage')}
        />
      ) : (
        <EmptyState
          icon={Baby}
          tint="rose"
          title={t('monitor.introTitle')}
          message={t('monitor.introMessage')}
        />
      )}
      <Disclaimer />
    </Screen>
  );
}

function StartStopButton() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isOn = useAppSelector(selectIsMonitorOn);
  const hasMix = useAppSelector(
    state => selectSoothingMix(state) !== undefined,
  );
  // Stop lies where Start and a ringing alarm's Stop have just been.
  const guardPress = useDoubleTapGuard(useIsScreenVisible() && isOn);
  return isOn ? (
    <Button
      label={t('monitor.stop')}
      variant="secondary"
      onPress={guardPress(() => dispatch(stopMonitor()))}
    />
  ) : (
    <Button
      label={t('monitor.start')}
      disabled={!hasMix}
      onPress={() => dispatch(startMonitor())}
    />
  );
}

export function MonitorScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isOn = useAppSelector(selectIsMonitorOn);
  const microphoneStatus = useAppSelector(state =>
    selectPermissionStatus(state, 'microphone'),
  );
  const areNotificationsDenied = useAppSelector(
    state => selectPermissionStatus(state, 'notifications') === 'denied',
  );
  const [isMixSheetOpen, setIsMixSheetOpen] = useState(false);

  if (microphoneStatus !== 'granted' && !isOn) {
    return <PermissionScreen isDenied={microphoneStatus === 'denied'} />;
  }
  return (
    <Screen
      title={t('monitor.title')}
      footer={<StartStopButton />}
      isScrollable={false}
      hasStars>
      <EventLog>
        <View style={styles.controls}>
          <MonitorStatus />
          {areNotificationsDenied && (
            <Notice
              message={t('monitor.notificationsOff')}
              action={{
                label: t('common.openSettings'),
                onPress: () =>
                  dispatch(resolveDeniedPermission('notifications')),
              }}
            />
          )}
          <MonitorSettingsCard onChooseMix={() => setIsMixSheetOpen(true)} />
          <Disclaimer />
        </View>
      </EventLog>
      {isMixSheetOpen && (
        <SoothingMixSheet onClose={() => setIsMixSheetOpen(false)} />
      )}
    </Screen>
  );
}
