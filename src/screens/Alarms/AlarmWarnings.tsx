import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {Notice} from '../../components/ui/Notice';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {selectMissingAlarmPermissions} from '../../redux/selectors/alarmSelectors';
import {selectPermissionStatus} from '../../redux/selectors/permissionSelectors';
import {
  requestPermission,
  resolveDeniedPermission,
} from '../../redux/thunks/permissionThunks';

/** One notice for each missing permission, with the button that grants it. */
export function AlarmWarnings() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const missingNames = useAppSelector(
    selectMissingAlarmPermissions,
    shallowEqual,
  );
  const canPrompt = useAppSelector(
    state => selectPermissionStatus(state, 'notifications') === 'undetermined',
  );

  return missingNames.map(name => (
    <Notice
      key={name}
      message={t(`alarm.warnings.${name}`)}
      action={
        name === 'notifications' && canPrompt
          ? {
              label: t('alarm.allowNotifications'),
              onPress: () => dispatch(requestPermission(name)),
            }
          : {
              label: t('common.openSettings'),
              onPress: () => dispatch(resolveDeniedPermission(name)),
            }
      }
    />
  ));
}
