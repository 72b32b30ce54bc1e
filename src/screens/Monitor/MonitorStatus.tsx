import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/ui/AppText';
import {Chip} from '../../components/ui/Chip';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useTimerCountdown} from '../../hooks/useTimerCountdown';
import {
  selectMonitorActivity,
  selectSoothingMix,
} from '../../redux/selectors/monitorSelectors';
import {openAudio} from '../../redux/slices/audioSlice';
import {useTheme} from '../../theme/ThemeContext';
import {LevelMeter} from './LevelMeter';
import {styles} from './styles';

function SoothingHint() {
  const {t} = useTranslation();
  const countdown = useTimerCountdown();
  return countdown === null
    ? t('monitor.stillListening')
    : t('monitor.soothingLeft', {countdown});
}

/** The meter, and what the monitor is doing in words. */
export function MonitorStatus() {
  const {t} = useTranslation();
  const theme = useTheme();
  const dispatch = useAppDispatch();
  const activity = useAppSelector(selectMonitorActivity);
  const hasMix = useAppSelector(
    state => selectSoothingMix(state) !== undefined,
  );
  const hasProblem = activity === 'lost' || activity === 'interrupted';
  const statusText = hasMix
    ? t(`monitor.activity.${activity}`)
    : t('monitor.chooseMix');
  useAnnouncement(statusText);

  return (
    <View style={styles.status}>
      <LevelMeter
        isListening={activity === 'listening' || activity === 'soothing'}
        hasProblem={hasProblem}
      />
      <AppText
        role="status"
        variant="header"
        isCentered
        color={hasProblem ? theme.warning : undefined}>
        {statusText}
      </AppText>
      <AppText variant="caption" isSecondary isCentered style={styles.hint}>
        {activity === 'soothing' ? (
          <SoothingHint />
        ) : (
          t(`monitor.hints.${hasMix ? activity : 'noMix'}`)
        )}
      </AppText>
      {activity === 'interrupted' && (
        <Chip
          label={t('monitor.resume')}
          onPress={() => dispatch(openAudio())}
          style={styles.resume}
        />
      )}
    </View>
  );
}
