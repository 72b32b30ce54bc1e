import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MixNameForm} from '../../components/features/MixNameForm';
import {BottomSheet} from '../../components/sheets/BottomSheet';
import {ConfirmPanel} from '../../components/sheets/ConfirmPanel';
import {Button, ButtonRow} from '../../components/ui/Button';
import {findMixByName, type Mix} from '../../domain/mix';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {deleteMix} from '../../redux/slices/mixesSlice';
import {renameMix} from '../../redux/thunks/mixThunks';

export function MixOptionsSheet({mix, onClose}: {mix: Mix; onClose(): void}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const mixes = useAppSelector(state => state.mixes.records);
  const isSoothingMix = useAppSelector(
    state => state.monitor.soothingMixId === mix.id,
  );
  const [step, setStep] = useState<'options' | 'rename' | 'delete'>('options');
  const [name, setName] = useState(mix.name);
  const otherMixes = mixes.filter(({id}) => id !== mix.id);
  const titles = {
    options: mix.name,
    rename: t('mixes.renameTitle'),
    delete: t('mixes.deleteTitle', {name: mix.name}),
  };

  return (
    <BottomSheet
      title={titles[step]}
      onClose={onClose}
      isDismissLocked={name !== mix.name}>
      {step === 'options' && (
        <ButtonRow>
          <Button
            label={t('mixes.rename')}
            icon={Pencil}
            variant="secondary"
            onPress={() => setStep('rename')}
          />
          <Button
            label={t('common.delete')}
            icon={Trash2}
            variant="destructive"
            onPress={() => setStep('delete')}
          />
        </ButtonRow>
      )}
      {step === 'rename' && (
        <MixNameForm
          name={name}
          onNameChange={setName}
          isNameTaken={findMixByName(otherMixes, name) !== undefined}
          onSubmit={() => {
            onClose();
            dispatch(renameMix(mix, name));
          }}
        />
      )}
      {step === 'delete' && (
        <ConfirmPanel
          message={
            isSoothingMix
              ? t('mixes.deleteSoothingMessage')
              : t('mixes.deleteMessage')
          }
          confirmLabel={t('common.delete')}
          onCancel={onClose}
          onConfirm={() => {
            onClose();
            dispatch(deleteMix(mix.id));
          }}
        />
      )}
    </BottomSheet>
  );
}
