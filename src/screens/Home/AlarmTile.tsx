import {useNavigation} from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import {useTranslation} from 'react-i18next';
import {listNextOccurrences} from '../../domain/alarmSchedule';
import {useFormatters} from '../../hooks/useFormatters';
import {useAppSelector} from '../../hooks/useStore';
import {ToolTile} from './ToolTile';

export function AlarmTile() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatTime} = useFormatters();
  const alarms = useAppSelector(state => state.alarms.records);
  const nextOccurrence = listNextOccurrences(alarms).at(0);
  return (
    <ToolTile
      name={t('alarm.title')}
      icon={AlarmClock}
      tint="blue"
      status={nextOccurrence && formatTime(nextOccurrence.dueAt)}
      onPress={() => navigation.navigate('Alarms')}
    />
  );
}
