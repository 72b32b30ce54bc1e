import {DEFAULT_ALARM_SETTINGS} from '../src/domain/alarm';
import {MINUTE_MS} from '../src/domain/time';
import {upsertAlarm} from '../src/redux/slices/alarmsSlice';
import type {AppStore} from '../src/redux/store';
import {refreshPermissions} from '../src/redux/thunks/permissionThunks';
import type {
  PermissionName,
  PermissionStatus,
} from '../src/services/permissions';
import {synthesizeCry} from '../test/cry/synthesizeCry';
import {loadSampleData} from './sampleData';
import type {PreviewServices} from './standIns/createPreviewServices';

export type PreviewActions = ReturnType<typeof createPreviewActions>;

/** The events that take more than one call on a stand-in. */
export function createPreviewActions(
  services: PreviewServices,
  store: AppStore,
) {
  return {
    loadSampleData: () => loadSampleData(store),

    /** As if the user had changed them in the phone's settings. */
    setPermissions(
      statuses: Partial<Record<PermissionName, PermissionStatus>>,
    ) {
      Object.assign(services.permissions.statuses, statuses);
      return store.dispatch(refreshPermissions());
    },

    /** Adds an alarm for this minute, dated back so that it is already due. */
    ringAlarm() {
      const now = new Date();
      const alarm = {
        ...DEFAULT_ALARM_SETTINGS,
        id: 'preview',
        label: 'Work',
        hour: now.getHours(),
        minute: now.getMinutes(),
        rampMin: 1,
      };
      store.dispatch({
        ...upsertAlarm(alarm),
        meta: {now: now.getTime() - MINUTE_MS},
      });
    },

    playCry: () =>
      services.microphone.playSamples(
        synthesizeCry({durationSec: 8, levelDbfs: -20}),
      ),
  };
}
