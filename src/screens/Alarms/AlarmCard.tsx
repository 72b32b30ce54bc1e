import {useNavigation} from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {TimeNumerals} from '../../components/features/TimeNumerals';
import {useWeekdays} from '../../components/features/useWeekdays';
import {AppText} from '../../components/ui/AppText';
import {Card, Divider} from '../../components/ui/Card';
import {Chip} from '../../components/ui/Chip';
import {Icon} from '../../components/ui/Icon';
import {ControlRow} from '../../components/ui/ListRow';
import {Switch} from '../../components/ui/Switch';
import {Touchable} from '../../components/ui/Touchable';
import type {Alarm} from '../../domain/alarm';
import {HOUR_MS} from '../../domain/time';
import {useFormatters} from '../../hooks/useFormatters';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {selectMissingAlarmPermissions} from '../../redux/selectors/alarmSelectors';
import {dismissAlarms} from '../../redux/slices/alarmsSlice';
import {toggleAlarm} from '../../redux/thunks/alarmThunks';
import {useTheme} from '../../theme/ThemeContext';
import {styles} from './styles';

const MISSED_VISIBLE_MS = 12 * HOUR_MS;

function DayInitials({days}: {days: number[]}) {
  const theme = useTheme();
  const weekdays = useWeekdays();
  const dayNames = weekdays
    .filter(({day}) => days.includes(day))
    .map(({name}) => name);
  return (
    <View role="img" aria-label={dayNames.join(', ')} style={styles.days}>
      {weekdays.map(({day, initial}) => (
        <View key={day} style={styles.day}>
          <AppText
            variant={days.includes(day) ? 'chip' : 'caption'}
            isSecondary={!days.includes(day)}
            style={styles.dayInitial}>
            {initial}
          </AppText>
          <View
            style={[
              styles.dayDot,
              days.includes(day) && {backgroundColor: theme.tints.mint},
            ]}
          />
        </View>
      ))}
    </View>
  );
}

export const AlarmCard = memo(({alarm}: {alarm: Alarm}) => {
  const {id, hour, minute, days, label, enabled, snoozedUntil, missedAt} =
    alarm;
  const {t} = useTranslation();
  const theme = useTheme();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {formatTime, formatTimeOfDay} = useFormatters();
  const lacksPermission = useAppSelector(
    state => selectMissingAlarmPermissions(state).length > 0,
  );

  const time = formatTimeOfDay(hour, minute);
  const wasMissed =
    missedAt !== null && Date.now() - missedAt < MISSED_VISIBLE_MS;
  const warnings = [
    ...(enabled && lacksPermission ? [t('alarm.mayNotRing')] : []),
    ...(wasMissed ? [t('alarm.missedAt', {time: formatTime(missedAt)})] : []),
  ];

  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityHint={t('alarm.editTitle')}
        onPress={() => navigation.navigate('AlarmEditor', {alarmId: id})}
        style={styles.cardBody}>
        <TimeNumerals
          hour={hour}
          minute={minute}
          fontSize={48}
          isSecondary={!enabled}
        />
        <View style={styles.details}>
          <AppText isSecondary={!enabled} style={styles.label}>
            {label || t('alarm.title')}
          </AppText>
          {days.length > 0 ? (
            <DayInitials days={days} />
          ) : (
            <AppText variant="chip" isSecondary>
              {t('alarm.once')}
            </AppText>
          )}
        </View>
        {warnings.length > 0 && (
          <View style={styles.warning}>
            <Icon icon={TriangleAlert} size={16} color={theme.warning} />
            <AppText variant="chip" color={theme.warning} style={styles.label}>
              {warnings.join(' · ')}
            </AppText>
          </View>
        )}
      </Touchable>
      <View style={styles.toggle}>
        <Switch
          label={t('alarm.toggleLabel', {time})}
          isOn={enabled}
          onChange={isOn => dispatch(toggleAlarm(alarm, isOn))}
        />
      </View>
      {snoozedUntil !== null && (
        <View style={styles.snooze}>
          <Divider />
          <ControlRow
            label={t('alarm.snoozedUntil', {time: formatTime(snoozedUntil)})}>
            <Chip
              label={t('common.cancel')}
              aria-label={t('alarm.cancelSnooze')}
              onPress={() => dispatch(dismissAlarms([id]))}
            />
          </ControlRow>
        </View>
      )}
    </Card>
  );
});
