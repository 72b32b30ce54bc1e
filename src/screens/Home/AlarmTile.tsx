import {useNavigation} from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {listNextOccurrences} from '../../domain/alarmSchedule';
import {DAY_MS, HOUR_MS} from '../../domain/time';
import {useFormatters} from '../../hooks/useFormatters';
import {useNow} from '../../hooks/useNow';
import {useAppSelector} from '../../hooks/useStore';
import {selectMissingAlarmPermissions} from '../../redux/selectors/alarmSelectors';
import {ToolTile} from './ToolTile';

export function AlarmTile() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatTime} = useFormatters();
  const now = useNow(HOUR_MS);
  const alarms = useAppSelector(state => state.alarms.records);
  const lacksPermission = useAppSelector(
    state => selectMissingAlarmPermissions(state).length > 0,
  );
  const dueAt = listNextOccurrences(alarms).at(0)?.dueAt;
  const tile = {
    name: t('alarm.title'),
    onPress: () => navigation.navigate('Alarms'),
  };

  if (dueAt === undefined) {
    return <ToolTile {...tile} icon={AlarmClock} tint="blue" />;
  }
  if (lacksPermission) {
    return (
      <ToolTile
        {...tile}
        icon={TriangleAlert}
        tint="amber"
        status={t('alarm.mayNotRing')}
      />
    );
  }
  const time = formatTime(dueAt);
  const weekday = t('alarm.weekdayAbbreviations', {returnObjects: true})[
    new Date(dueAt).getDay()
  ];
  return (
    <ToolTile
      {...tile}
      icon={AlarmClock}
      tint="blue"
      status={dueAt - now < DAY_MS ? time : `${weekday} ${time}`}
    />
  );
}
