import CircleOff from 'lucide-react-native/icons/circle-off';
import {memo} from 'react';
import {hasSound} from '../../domain/catalogue';
import {IconBadge} from '../ui/IconBadge';
import {SOUND_APPEARANCES} from './soundAppearance';

export const SoundBadge = memo(
  ({soundId, size}: {soundId: string; size?: number}) => {
    const appearance = hasSound(soundId)
      ? SOUND_APPEARANCES[soundId]
      : {icon: CircleOff};
    return <IconBadge {...appearance} size={size} />;
  },
);
