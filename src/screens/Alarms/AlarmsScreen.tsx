import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {StorageNotice} from '../../components/features/StorageNotice';
import {Screen} from '../../components/layout/Screen';
import {useContentPadding} from '../../components/layout/useContentPadding';
import {AppText} from '../../components/ui/AppText';
import {Button} from '../../components/ui/Button';
import {EmptyState} from '../../components/ui/EmptyState';
import type {Alarm} from '../../domain/alarm';
import {listNextOccurrences} from '../../domain/alarmSchedule';
import {MINUTE_MS} from '../../domain/time';
import {useNow} from '../../hooks/useNow';
import {useServices} from '../../hooks/useServices';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {formatDuration} from '../../i18n/formatters';
import type {ScreenProps} from '../../navigation/routes';
import {selectAlarmsByTime} from '../../redux/selectors/alarmSelectors';
import {checkAlarmCapacity} from '../../redux/thunks/alarmThunks';
import {AlarmCard} from './AlarmCard';
import {AlarmWarnings} from './AlarmWarnings';
import {styles} from './styles';

function NextAlarmSummary({alarms}: {alarms: Alarm[]}) {
  const {t} = useTranslation();
  const dueAt = listNextOccurrences(alarms).at(0)?.dueAt;
  const now = useNow(MINUTE_MS, dueAt ?? null);
  return (
    <View accessible style={styles.summary}>
      <AppText isSecondary>
        {dueAt === undefined ? t('alarm.next') : t('alarm.nextIn')}
      </AppText>
      <AppText variant="title">
        {dueAt === undefined ? t('alarm.allOff') : formatDuration(dueAt - now)}
      </AppText>
    </View>
  );
}

function SilentModeHint() {
  const {t} = useTranslation();
  const {isMutedBySilentMode} = useServices().notifier;
  return isMutedBySilentMode ? (
    <AppText variant="caption" isSecondary isCentered style={styles.hint}>
      {t('alarm.silentModeHint')}
    </AppText>
  ) : null;
}

function AlarmList({alarms}: {alarms: Alarm[]}) {
  const paddingHorizontal = useContentPadding();
  return (
    <FlatList
      data={alarms}
      initialNumToRender={6}
      renderItem={({item}) => <AlarmCard alarm={item} />}
      ListHeaderComponent={
        <>
          <NextAlarmSummary alarms={alarms} />
          <StorageNotice />
          <AlarmWarnings />
        </>
      }
      ListHeaderComponentStyle={styles.listHeader}
      ListFooterComponent={SilentModeHint}
      contentContainerStyle={[styles.list, {paddingHorizontal}]}
    />
  );
}

export function AlarmsScreen({navigation}: ScreenProps<'Alarms'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const alarms = useAppSelector(selectAlarmsByTime);
  const isEmpty = alarms.length === 0;

  function addAlarm() {
    if (dispatch(checkAlarmCapacity())) {
      navigation.navigate('AlarmEditor', {});
    }
  }

  return (
    <Screen
      title={t('alarm.title')}
      hasStars={isEmpty}
      isScrollable={isEmpty}
      footer={<Button label={t('alarm.add')} icon={Plus} onPress={addAlarm} />}>
      {isEmpty ? (
        <>
          <StorageNotice />
          <EmptyState
            icon={AlarmClock}
            tint="amber"
            title={t('alarm.emptyTitle')}
            message={t('alarm.emptyMessage')}
          />
        </>
      ) : (
        <AlarmList alarms={alarms} />
      )}
    </Screen>
  );
}
