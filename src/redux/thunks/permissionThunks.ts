import type {
  PermissionStatus,
  SensorPermission,
} from '../../services/permissions';
import {selectPermissionStatus} from '../selectors/permissionSelectors';
import {recordRefusal, updatePermissions} from '../slices/permissionsSlice';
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

/** Shows the system prompt, unless the user has already answered it. */
export const requestPermission =
  (
    name: SensorPermission | 'notifications',
  ): AppThunk<Promise<PermissionStatus>> =>
  async (dispatch, getState, {services}) => {
    const knownStatus = selectPermissionStatus(getState(), name);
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
