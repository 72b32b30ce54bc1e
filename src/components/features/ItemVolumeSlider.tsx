import {useTranslation} from 'react-i18next';
import {getSound} from '../../domain/catalogue';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {selectItemVolume} from '../../redux/selectors/playerSelectors';
import {setItemVolume} from '../../redux/slices/playerSlice';
import {useTheme} from '../../theme/ThemeContext';
import {Slider} from '../ui/Slider';

export function ItemVolumeSlider({
  soundId,
  slotIndex,
}: {
  soundId: string;
  slotIndex: number;
}) {
  const {t} = useTranslation();
  const theme = useTheme();
  const dispatch = useAppDispatch();
  const currentVolume = useAppSelector(state =>
    selectItemVolume(state, soundId),
  );
  return (
    <Slider
      label={t('mixer.volumeLabel', {name: getSound(soundId).name})}
      value={currentVolume}
      color={theme.slots[slotIndex]}
      onChange={volume => dispatch(setItemVolume({soundId, volume}))}
    />
  );
}
