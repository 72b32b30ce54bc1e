import {union} from 'lodash-es';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import {useTranslation} from 'react-i18next';
import {SoundPicker} from '../../components/features/SoundPicker';
import {BottomSheet} from '../../components/sheets/BottomSheet';
import {AppText} from '../../components/ui/AppText';
import {IconBadge} from '../../components/ui/IconBadge';
import {ChoiceRow} from '../../components/ui/ListRow';
import {SOUND_CATEGORY_IDS, type SoundCategoryId} from '../../domain/catalogue';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {selectFocusSoundId} from '../../redux/selectors/focusSelectors';
import {chooseFocusSound} from '../../redux/thunks/focusThunks';

const CATEGORY_IDS = union<SoundCategoryId>(['focusStudy'], SOUND_CATEGORY_IDS);

export function FocusSoundSheet({onClose}: {onClose(): void}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const selectedId = useAppSelector(selectFocusSoundId);

  function chooseSound(soundId: string | null) {
    onClose();
    dispatch(chooseFocusSound(soundId));
  }

  return (
    <BottomSheet title={t('focus.sound')} onClose={onClose}>
      <AppText isSecondary>{t('focus.soundHint')}</AppText>
      <ChoiceRow
        label={t('focus.noSound')}
        leading={<IconBadge icon={VolumeOff} size={40} />}
        isSelected={selectedId === null}
        onPress={() => chooseSound(null)}
      />
      <SoundPicker
        categoryIds={CATEGORY_IDS}
        selectedIds={selectedId ? [selectedId] : []}
        onSelect={chooseSound}
      />
    </BottomSheet>
  );
}
