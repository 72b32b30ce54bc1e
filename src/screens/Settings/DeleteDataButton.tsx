import Trash2 from 'lucide-react-native/icons/trash-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet} from '../../components/sheets/BottomSheet';
import {ConfirmPanel} from '../../components/sheets/ConfirmPanel';
import {Button} from '../../components/ui/Button';
import {Notice} from '../../components/ui/Notice';
import {useAppDispatch} from '../../hooks/useStore';
import {showToast} from '../../redux/slices/toastSlice';
import {deleteAllData} from '../../redux/thunks/storageThunks';
import {useStyles} from './styles';

export function DeleteDataButton() {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<'confirm' | 'deleting' | 'failed' | null>(
    null,
  );
  const closeSheet = () => setStep(null);

  async function deleteData() {
    setStep('deleting');
    try {
      await dispatch(deleteAllData());
      closeSheet();
      dispatch(showToast(t('settings.deleted')));
    } catch {
      setStep('failed');
    }
  }

  return (
    <>
      <Button
        label={t('settings.deleteData')}
        icon={Trash2}
        variant="destructive"
        onPress={() => setStep('confirm')}
        style={styles.deleteButton}
      />
      {step !== null && (
        <BottomSheet
          title={
            step === 'confirm'
              ? t('settings.deleteTitle')
              : t('settings.deleteData')
          }
          onClose={closeSheet}>
          {step === 'confirm' && (
            <ConfirmPanel
              message={t('settings.deleteMessage')}
              confirmLabel={t('settings.deleteConfirm')}
              onConfirm={deleteData}
              onCancel={closeSheet}
            />
          )}
          {step === 'deleting' && (
            <Button
              label={t('settings.deleting')}
              variant="secondary"
              disabled
            />
          )}
          {step === 'failed' && (
            <>
              <Notice message={t('settings.deleteFailed')} />
              <Button label={t('storage.retry')} onPress={deleteData} />
            </>
          )}
        </BottomSheet>
      )}
    </>
  );
}
