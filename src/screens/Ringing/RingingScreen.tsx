import {usePreventRemove} from '@react-navigation/native';
import {noop} from 'lodash-es';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {TimeNumerals} from '../../components/features/TimeNumerals';
import {ScreenStatusBar} from '../../components/layout/ScreenStatusBar';
import {AppText} from '../../components/ui/AppText';
import {Button} from '../../components/ui/Button';
import {SNOOZE_MIN, type Alarm, type Ringing} from '../../domain/alarm';
import {getSound} from '../../domain/catalogue';
import {MINUTE_MS} from '../../domain/time';
import {useGreeting} from '../../hooks/useGreeting';
import {useKeepAwake} from '../../hooks/useKeepAwake';
import {useNow} from '../../hooks/useNow';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {selectRingingAlarm} from '../../redux/selectors/alarmSelectors';
import {showToast} from '../../redux/slices/toastSlice';
import {answerAlarm} from '../../redux/thunks/alarmThunks';
import {GUTTER} from '../../theme/metrics';
import {ThemeContext} from '../../theme/ThemeContext';
import {NIGHT_THEME} from '../../theme/themes';
import {styles} from './styles';
import {Sunrise} from './Sunrise';

function RingingContent({alarm, ringing}: {alarm: Alarm; ringing: Ringing}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  const isLandscape = width > height;
  const actionsPadding = {
    paddingLeft: GUTTER,
    paddingRight: GUTTER + insets.right,
    paddingBottom: Math.max(insets.bottom, GUTTER),
  };
  // The screen opens a moment before the alarm is due.
  const time = new Date(Math.max(useNow(MINUTE_MS), ringing.dueAt));
  const greeting = useGreeting(time.getTime());

  function snoozeAlarm() {
    dispatch(answerAlarm('snooze'));
    dispatch(
      showToast(
        t('alarm.ringsIn', {
          duration: t('common.minutes', {count: SNOOZE_MIN}),
        }),
      ),
    );
  }

  return (
    <View style={isLandscape ? styles.landscape : styles.portrait}>
      <View
        style={[
          styles.sky,
          {paddingTop: insets.top + Math.max(GUTTER, (height - 400) / 6)},
        ]}>
        <Sunrise
          startsAt={ringing.rampStartsAt}
          durationMs={alarm.rampMin * MINUTE_MS}
        />
        <AppText role="heading" variant="section" isCentered>
          {greeting}
        </AppText>
        <TimeNumerals
          hour={time.getHours()}
          minute={time.getMinutes()}
          fontSize={Math.min(width, height) * 0.25}
        />
        <AppText variant="label" isCentered>
          {[alarm.label, getSound(alarm.soundId).name]
            .filter(Boolean)
            .join(' · ')}
        </AppText>
      </View>
      <View
        style={[
          styles.actions,
          isLandscape && styles.sideActions,
          actionsPadding,
        ]}>
        <Button
          label={t('alarm.snooze', {count: SNOOZE_MIN})}
          variant="secondary"
          onPress={snoozeAlarm}
          style={styles.button}
        />
        <Button
          label={t('alarm.stop')}
          onPress={() => dispatch(answerAlarm('stop'))}
          style={styles.button}
        />
      </View>
    </View>
  );
}

export function RingingScreen() {
  const alarm = useAppSelector(selectRingingAlarm);
  const ringing = useAppSelector(state => state.alarms.ringing);
  useKeepAwake();
  // Android's back button must not hide Stop and Snooze while the sound goes on.
  usePreventRemove(ringing !== null, noop);

  return (
    <ThemeContext value={NIGHT_THEME}>
      <View style={styles.screen}>
        <ScreenStatusBar />
        {alarm && ringing && <RingingContent alarm={alarm} ringing={ringing} />}
      </View>
    </ThemeContext>
  );
}
