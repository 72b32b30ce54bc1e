import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import {useTranslation} from 'react-i18next';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {selectIsPlaying} from '../../redux/selectors/playerSelectors';
import {togglePlayback} from '../../redux/thunks/playerThunks';
import {IconButton} from '../ui/IconButton';

export function PlayPauseButton({size}: {size: number}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isPlaying = useAppSelector(selectIsPlaying);
  return (
    <IconButton
      variant="primary"
      size={size}
      icon={isPlaying ? Pause : Play}
      label={isPlaying ? t('player.pause') : t('player.play')}
      onPress={() => dispatch(togglePlayback())}
    />
  );
}
