import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useTimerCountdown} from '../../hooks/useTimerCountdown';
import {setTimer} from '../../redux/slices/playerSlice';
import {AppText} from '../ui/AppText';
import {TimerPicker} from './TimerPicker';

function Countdown() {
  const {t} = useTranslation();
  const countdown = useTimerCountdown();
  return (
    <AppText role="timer" variant="numeral" isCentered>
      {countdown ?? t('timer.off')}
    </AppText>
  );
}

/** The time left on the sleep timer, and the picker that sets it. */
export function SleepTimerPanel() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {formatTime} = useFormatters();
  const timer = useAppSelector(state => state.player.timer);

  function getHint() {
    if (!timer) {
      return t('timer.offHint');
    }
    return timer.isRunning
      ? t('timer.stopsAt', {time: formatTime(timer.endsAt)})
      : t('timer.waitingHint');
  }

  return (
    <View>
      <Countdown />
      <AppText variant="caption" isSecondary isCentered style={styles.hint}>
        {getHint()}
      </AppText>
      <TimerPicker
        label={t('timer.title')}
        minutes={timer?.durationMin ?? null}
        onChange={minutes => dispatch(setTimer(minutes))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {marginBottom: 16},
});
