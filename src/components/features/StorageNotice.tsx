import {useTranslation} from 'react-i18next';
import {Notice} from '../ui/Notice';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {setStorageProblem} from '../../redux/slices/appSlice';
import {retryStorageWrite} from '../../redux/thunks/storageThunks';

export function StorageNotice() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const problem = useAppSelector(state => state.app.storageProblem);
  if (!problem) {
    return null;
  }
  const actions = {
    setAside: {
      label: t('common.dismiss'),
      onPress: () => dispatch(setStorageProblem(null)),
    },
    writeFailed: {
      label: t('storage.retry'),
      onPress: () => dispatch(retryStorageWrite()),
    },
    unreadable: undefined,
    newerVersion: undefined,
  };
  return <Notice message={t(`storage.${problem}`)} action={actions[problem]} />;
}
