import {groupBy} from 'lodash-es';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionList, View} from 'react-native';
import {useContentPadding} from '../../components/layout/useContentPadding';
import {ConfirmSheet} from '../../components/sheets/ConfirmPanel';
import {AppText} from '../../components/ui/AppText';
import {Chip} from '../../components/ui/Chip';
import type {MonitorEvent} from '../../domain/monitor';
import {HOUR_MS, MINUTE_MS} from '../../domain/time';
import {useFormatters} from '../../hooks/useFormatters';
import {useNow} from '../../hooks/useNow';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {formatDuration} from '../../i18n/formatters';
import {clearMonitorEvents} from '../../redux/slices/monitorSlice';
import {styles} from './styles';

/** Returns local midnight, `dayOffset` days from the day of `timestamp`. */
function getDayStart(timestamp: number, dayOffset = 0): number {
  const date = new Date(timestamp);
  return new Date(
    date.getFullYear(),
    date.getMonth(),
    date.getDate() + dayOffset,
  ).getTime();
}

function DayHeading({dayStart}: {dayStart: number}) {
  const {t} = useTranslation();
  const {formatDay} = useFormatters();
  const now = useNow(HOUR_MS / 4);
  const relativeNames = {
    [getDayStart(now)]: t('monitor.today'),
    [getDayStart(now, -1)]: t('monitor.yesterday'),
  };
  return (
    <AppText role="heading" variant="section" style={styles.dayHeading}>
      {relativeNames[dayStart] ?? formatDay(dayStart)}
    </AppText>
  );
}

function EventRow({
  event: {detectedAt, durationSec, action},
}: {
  event: MonitorEvent;
}) {
  const {t} = useTranslation();
  const {formatTime} = useFormatters();
  const duration =
    durationSec < 120
      ? t('monitor.seconds', {count: durationSec})
      : formatDuration(Math.round(durationSec / 60) * MINUTE_MS);
  return (
    <View accessible style={styles.event}>
      <AppText isSecondary style={styles.eventTime}>
        {formatTime(detectedAt)}
      </AppText>
      <AppText variant="label" style={styles.eventAction}>
        {t(`monitor.actions.${action}`)}
      </AppText>
      <AppText variant="caption" isSecondary>
        {t('monitor.criedFor', {duration})}
      </AppText>
    </View>
  );
}

function EmptyLog() {
  const {t} = useTranslation();
  return (
    <>
      <AppText role="heading" variant="section" style={styles.dayHeading}>
        {t('monitor.log')}
      </AppText>
      <AppText isSecondary>{t('monitor.logEmpty')}</AppText>
    </>
  );
}

function ClearLogButton() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Chip
        label={t('monitor.clearLog')}
        onPress={() => setIsConfirming(true)}
        style={styles.clearLog}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('monitor.clearLogTitle')}
          message={t('monitor.clearLogMessage')}
          confirmLabel={t('monitor.clearLog')}
          onCancel={() => setIsConfirming(false)}
          onConfirm={() => dispatch(clearMonitorEvents())}
        />
      )}
    </>
  );
}

/** The events by day, in one scrolling list under `children`. */
export function EventLog({children}: {children: ReactElement}) {
  const paddingHorizontal = useContentPadding();
  const events = useAppSelector(state => state.monitor.events);
  const sections = useMemo(
    () =>
      Object.entries(
        groupBy(events, event => getDayStart(event.detectedAt)),
      ).map(([key, data]) => ({key, data})),
    [events],
  );
  return (
    <SectionList
      sections={sections}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={children}
      ListFooterComponent={events.length > 0 ? ClearLogButton : EmptyLog}
      renderSectionHeader={({section}) => (
        <DayHeading dayStart={Number(section.key)} />
      )}
      renderItem={({item}) => <EventRow event={item} />}
      contentContainerStyle={[styles.list, {paddingHorizontal}]}
    />
  );
}
