import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/ui/Notice';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {selectPermissionStatus} from '../../redux/selectors/permissionSelectors';
import {resolveDeniedPermission} from '../../redux/thunks/permissionThunks';

/** The more serious one first. */
const PERMISSION_NAMES = ['notifications', 'exactAlarms'] as const;

/** Says what the user will miss while a permission for the phase alerts is denied. */
export function AlertsNotice() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const deniedName = useAppSelector(state =>
    PERMISSION_NAMES.find(
      name => selectPermissionStatus(state, name) === 'denied',
    ),
  );
  if (!deniedName) {
    return null;
  }
  return (
    <Notice
      message={t(`focus.warnings.${deniedName}`)}
      action={{
        label: t('common.openSettings'),
        onPress: () => dispatch(resolveDeniedPermission(deniedName)),
      }}
    />
  );
}
