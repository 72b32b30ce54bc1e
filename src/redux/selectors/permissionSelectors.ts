import type {
  PermissionName,
  PermissionStatus,
} from '../../services/permissions';
import type {RootState} from '../rootReducer';

/** Undefined until the first check finishes. */
export function selectPermissionStatus(
  {permissions}: RootState,
  name: PermissionName,
): PermissionStatus | undefined {
  const status = permissions.statuses[name];
  const wasRefused = permissions.refused.some(
    refusedName => refusedName === name,
  );
  return status === 'undetermined' && wasRefused ? 'denied' : status;
}
