import type {
  PermissionName,
  PermissionStatus,
  SensorPermission,
} from '../../services/permissions';
import {selectPermissionStatus} from '../selectors/permissionSelectors';
import {recordRefusal, updatePermissions} from '../slices/permissionsSlice';
import {showToast} from '../slices/toastSlice';
import type {AppThunk} from '../types';

export const refreshPermissions =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {services: {notifier, permissions}}) => {
    const [microphone, location, notificationStatuses] = await Promise.all([
      permissions.getStatus('microphone'),
      permissions.getStatus('location'),
      notifier.getPermissionStatus(),
    ]);
    dispatch(
      updatePermissions({microphone, location, ...notificationStatuses}),
    );
  };

/** Shows the system prompt, unless the OS reports that it has been answered. */
export const requestPermission =
  (
    name: SensorPermission | 'notifications',
  ): AppThunk<Promise<PermissionStatus>> =>
  async (dispatch, getState, {services}) => {
    const knownStatus = getState().permissions.statuses[name];
    if (knownStatus === 'granted' || knownStatus === 'denied') {
      return knownStatus;
    }
    const status = await services.permissions.requestPermission(name);
    dispatch(updatePermissions({[name]: status}));
    if (status === 'denied') {
      dispatch(recordRefusal(name));
    }
    return status;
  };

/**
 * Opens the system settings for a permission that the user refused. If the OS
 * may prompt again, as after "Ask every time", the prompt comes first.
 */
export const resolveDeniedPermission =
  (name: PermissionName): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {services}) => {
    const hasPrompt = name !== 'exactAlarms' && name !== 'fullScreenAlerts';
    if (!hasPrompt || (await dispatch(requestPermission(name))) !== 'granted') {
      await services.permissions.openSettings(name);
    }
  };

/** Without the permission iOS refuses to schedule, and the screens already warn of that. */
export const reportScheduleFailure =
  (message: string): AppThunk =>
  (dispatch, getState) => {
    if (selectPermissionStatus(getState(), 'notifications') === 'granted') {
      dispatch(showToast(message));
    }
  };
