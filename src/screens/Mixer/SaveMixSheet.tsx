import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MixNameForm} from '../../components/features/MixNameForm';
import {BottomSheet} from '../../components/sheets/BottomSheet';
import {ConfirmPanel} from '../../components/sheets/ConfirmPanel';
import {findMixByName} from '../../domain/mix';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {selectCurrentMix} from '../../redux/selectors/playerSelectors';
import {saveMix} from '../../redux/thunks/mixThunks';

export function SaveMixSheet({onClose}: {onClose(): void}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const currentName = useAppSelector(
    state => selectCurrentMix(state)?.name ?? '',
  );
  const [name, setName] = useState(currentName);
  const [isConfirming, setIsConfirming] = useState(false);
  const replacedMix = useAppSelector(state =>
    findMixByName(state.mixes.records, name),
  );

  function saveAndClose() {
    onClose();
    dispatch(saveMix(name));
  }

  const title =
    isConfirming && replacedMix
      ? t('mixes.replaceTitle', {name: replacedMix.name})
      : t('mixes.saveTitle');
  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      isDismissLocked={name !== currentName}>
      {isConfirming ? (
        <ConfirmPanel
          message={t('mixes.replaceMessage')}
          confirmLabel={t('mixes.replace')}
          onConfirm={saveAndClose}
          onCancel={() => setIsConfirming(false)}
        />
      ) : (
        <MixNameForm
          name={name}
          onNameChange={setName}
          onSubmit={replacedMix ? () => setIsConfirming(true) : saveAndClose}
        />
      )}
    </BottomSheet>
  );
}
