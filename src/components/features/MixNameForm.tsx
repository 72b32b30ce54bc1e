import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getMixNameError, MAX_MIX_NAME_LENGTH} from '../../domain/mix';
import {Button} from '../ui/Button';
import {TextField} from '../ui/TextField';

interface MixNameFormProps {
  name: string;
  onNameChange(name: string): void;
  /** Refuses the name, because another mix has it. */
  isNameTaken?: boolean;
  /** Called only with a valid name. */
  onSubmit(): void;
}

export function MixNameForm({
  name,
  onNameChange,
  isNameTaken,
  onSubmit,
}: MixNameFormProps) {
  const {t} = useTranslation();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const nameError = getMixNameError(name);

  function getErrorMessage() {
    if (nameError === 'tooLong') {
      return t('common.tooLong', {limit: MAX_MIX_NAME_LENGTH});
    }
    if (hasSubmitted && nameError === 'empty') {
      return t('mixes.nameEmpty');
    }
    return hasSubmitted && isNameTaken ? t('mixes.nameTaken') : null;
  }

  function submitName() {
    setHasSubmitted(true);
    if (!nameError && !isNameTaken) {
      onSubmit();
    }
  }

  return (
    <>
      <TextField
        autoFocus
        selectTextOnFocus
        label={t('mixes.nameLabel')}
        placeholder={t('mixes.namePlaceholder')}
        characterLimit={MAX_MIX_NAME_LENGTH}
        value={name}
        error={getErrorMessage()}
        onChangeText={onNameChange}
        onSubmitEditing={submitName}
      />
      <Button label={t('common.save')} onPress={submitName} />
    </>
  );
}
