import {groupBy, uniq} from 'lodash-es';
import {RING_TIMEOUT_MS, type Alarm, type Ringing} from './alarm';
import {
  getMinuteIndex,
  listDueOccurrences,
  listNextOccurrences,
  listPendingTimes,
  sortOccurrences,
  type Occurrence,
} from './alarmSchedule';
import {MINUTE_MS, SECOND_MS} from './time';

/** iOS keeps 64 pending notifications. Focus takes 16 and the monitor 1. */
export const ALARM_NOTIFICATION_LIMIT = 46;

export type AlarmClip = 'soft' | 'rising' | 'full';

/** Where a notification sound cannot loop, this series stands in for the ramp. */
const SERIES_CLIPS: AlarmClip[] = [
  'soft',
  'rising',
  'full',
  'full',
  'full',
  'full',
];
const SERIES_INTERVAL_MS = 30 * SECOND_MS;

/** The occurrences of one minute, which share one notification. */
type Group = Occurrence & {alarmIds: string[]};

export type AlarmPlanEntry = Group & {
  at: number;
  /** Marks the controls and the backup of the app's own ramp. */
  isForRinging?: boolean;
} & ({kind: 'alarm'; clip: AlarmClip} | {kind: 'ringing'} | {kind: 'missed'});

interface PlanInput {
  alarms: Alarm[];
  ringing: Ringing | null;
  now: number;
  canLoopSound: boolean;
}

function createGroup(occurrences: Occurrence[]): Group {
  return {...occurrences[0], alarmIds: occurrences.map(({alarm}) => alarm.id)};
}

function createSeries(
  group: Group,
  startsAt: number,
  clips: AlarmClip[],
): AlarmPlanEntry[] {
  return clips.map((clip, index) => ({
    ...group,
    kind: 'alarm',
    clip,
    at: startsAt + index * SERIES_INTERVAL_MS,
  }));
}

function createMissedEntry(occurrence: Occurrence): AlarmPlanEntry {
  return {
    ...createGroup([occurrence]),
    kind: 'missed',
    at: occurrence.dueAt + RING_TIMEOUT_MS,
  };
}

/** Groups the occurrences that the app is not ringing itself by minute, soonest first. */
function listUnclaimedGroups(alarms: Alarm[], claimed: Occurrence[]): Group[] {
  const claimedIds = new Set(claimed.map(({alarm}) => alarm.id));
  const occurrences = alarms.flatMap(alarm =>
    listPendingTimes(alarm, ALARM_NOTIFICATION_LIMIT)
      .slice(claimedIds.has(alarm.id) ? 1 : 0)
      .map(dueAt => ({alarm, dueAt})),
  );
  const occurrencesByMinute = groupBy(sortOccurrences(occurrences), ({dueAt}) =>
    getMinuteIndex(dueAt),
  );
  return Object.values(occurrencesByMinute).map(createGroup);
}

/** A silent notification with Stop and Snooze, and a backup that sounds as the ramp ends. */
function planRinging(
  ringing: Ringing,
  group: Group,
  canLoopSound: boolean,
): AlarmPlanEntry[] {
  const backupAt =
    ringing.failedAt === null
      ? ringing.rampStartsAt + group.alarm.rampMin * MINUTE_MS
      : Math.max(ringing.dueAt, ringing.failedAt);
  const backupClips = Array<AlarmClip>(
    canLoopSound ? 1 : SERIES_CLIPS.length,
  ).fill('full');
  const entries: AlarmPlanEntry[] = [
    {...group, kind: 'ringing', at: ringing.rampStartsAt},
    ...createSeries(group, backupAt, backupClips).filter(
      ({at}) => at < ringing.dueAt + RING_TIMEOUT_MS,
    ),
  ];
  return entries.map(entry => ({...entry, isForRinging: true}));
}

/** Identifies an entry across plans, so that planning again replaces it. */
export function getEntryKey({kind, at}: AlarmPlanEntry): string {
  return `${kind}-${at}`;
}

/** Keeps the first entry of each key, which then answers for the alarms of all of them. */
function mergeEntries(entries: AlarmPlanEntry[]): AlarmPlanEntry[] {
  return Object.values(groupBy(entries, getEntryKey)).map(duplicates => ({
    ...duplicates[0],
    alarmIds: uniq(duplicates.flatMap(entry => entry.alarmIds)),
  }));
}

/**
 * Plans the alarm notifications that the OS should hold. An entry whose time
 * has passed stands for a delivered notification that should stay visible.
 */
export function planAlarmNotifications({
  alarms,
  ringing,
  now,
  canLoopSound,
}: PlanInput): AlarmPlanEntry[] {
  const claimed = ringing ? listDueOccurrences(alarms, now) : [];
  const groups = listUnclaimedGroups(alarms, claimed);

  const ringingEntries =
    ringing && claimed.length > 0
      ? planRinging(ringing, createGroup(claimed), canLoopSound)
      : [];
  const seriesEntries =
    groups.length > 0 && !ringing && !canLoopSound
      ? createSeries(groups[0], groups[0].dueAt, SERIES_CLIPS)
      : [];
  const singleEntries = groups.flatMap(group =>
    createSeries(group, group.dueAt, ['rising']),
  );
  // A snoozed alarm needs both its snooze and its next regular occurrence.
  const firstEntries = alarms.flatMap(alarm =>
    singleEntries
      .filter(entry => entry.alarmIds.includes(alarm.id))
      .slice(0, alarm.snoozedUntil === null ? 1 : 2),
  );
  const nextMissedEntries = listNextOccurrences(alarms)
    .slice(0, 1)
    .map(createMissedEntry);
  const pastMissedEntries = alarms.flatMap(alarm =>
    alarm.missedAt === null
      ? []
      : [createMissedEntry({alarm, dueAt: alarm.missedAt})],
  );

  const entriesByPriority = mergeEntries([
    ...ringingEntries,
    ...seriesEntries,
    ...firstEntries,
    ...nextMissedEntries,
    ...singleEntries,
  ]);
  return mergeEntries([
    ...entriesByPriority.slice(0, ALARM_NOTIFICATION_LIMIT),
    ...pastMissedEntries,
  ]);
}
