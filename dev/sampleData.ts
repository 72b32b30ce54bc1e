import {DEFAULT_ALARM_SETTINGS} from '../src/domain/alarm';
import {DAY_MS, MINUTE_MS} from '../src/domain/time';
import {setAlarmEnabled, upsertAlarm} from '../src/redux/slices/alarmsSlice';
import {upsertMix} from '../src/redux/slices/mixesSlice';
import {
  clearMonitorEvents,
  updateMonitorSettings,
  upsertMonitorEvent,
} from '../src/redux/slices/monitorSlice';
import type {AppStore} from '../src/redux/store';

const MIXES = [
  {name: 'Deep work', volumes: {brown_noise: 65, ocean_waves: 45}},
  {name: 'Nap time', volumes: {heartbeat: 80, shushing: 60}},
  {
    name: 'Rain night',
    volumes: {gentle_rain: 80, night_wind: 40, crackling_fire: 62},
  },
];

const ALARMS = [
  {label: 'Work', hour: 6, minute: 30, days: [1, 2, 3, 4, 5]},
  {label: 'Slow weekend', hour: 8, minute: 15, days: [0, 6]},
  {label: 'Nap', hour: 14, minute: 20, days: []},
];

const EVENTS = [
  {ageMs: DAY_MS + 40 * MINUTE_MS, durationSec: 95, action: 'soothed'},
  {ageMs: 49 * MINUTE_MS, durationSec: 14, action: 'soothed'},
  {ageMs: 41 * MINUTE_MS, durationSec: 6, action: 'ignored_already_playing'},
] as const;

export function loadSampleData({dispatch}: AppStore) {
  for (const {name, volumes} of MIXES) {
    const items = Object.entries(volumes).map(([soundId, volume]) => ({
      soundId,
      volume,
    }));
    dispatch(upsertMix({id: name, name, items}));
  }
  for (const alarm of ALARMS) {
    dispatch(
      upsertAlarm({...DEFAULT_ALARM_SETTINGS, ...alarm, id: alarm.label}),
    );
  }
  dispatch(setAlarmEnabled({id: 'Nap', enabled: false}));
  dispatch(updateMonitorSettings({soothingMixId: 'Nap time'}));
  dispatch(clearMonitorEvents());
  for (const {ageMs, ...event} of EVENTS) {
    dispatch(
      upsertMonitorEvent({
        ...event,
        id: String(ageMs),
        detectedAt: Date.now() - ageMs,
      }),
    );
  }
}
