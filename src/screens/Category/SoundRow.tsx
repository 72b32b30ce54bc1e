import Check from 'lucide-react-native/icons/check';
import Repeat from 'lucide-react-native/icons/repeat';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SoundBadge} from '../../components/features/SoundBadge';
import {AppText} from '../../components/ui/AppText';
import {Chip} from '../../components/ui/Chip';
import {Icon} from '../../components/ui/Icon';
import {Touchable} from '../../components/ui/Touchable';
import type {Sound} from '../../domain/catalogue';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {
  selectIsInMix,
  selectIsPlaying,
} from '../../redux/selectors/playerSelectors';
import {playSound, toggleMixItem} from '../../redux/thunks/playerThunks';
import {useTheme} from '../../theme/ThemeContext';
import {useStyles} from './styles';

export function SoundRow({sound: {id, name}}: {sound: Sound}) {
  const {t} = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isInMix = useAppSelector(state => selectIsInMix(state, id));
  const isPlaying = useAppSelector(state => isInMix && selectIsPlaying(state));
  const status = isPlaying ? t('player.loopPlaying') : t('player.loop');

  return (
    <View style={[styles.row, isInMix && styles.rowInMix]}>
      <Touchable
        aria-label={t('player.playSound', {name, status})}
        onPress={() => dispatch(playSound(id))}
        style={styles.sound}>
        <SoundBadge soundId={id} />
        <View style={styles.soundText}>
          <AppText variant="label">{name}</AppText>
          <View style={styles.loopBadge}>
            <Icon icon={Repeat} size={13} color={theme.secondaryText} />
            <AppText variant="caption" isSecondary style={styles.loopText}>
              {status}
            </AppText>
          </View>
        </View>
      </Touchable>
      <Chip
        label={isInMix ? t('mixer.inMix') : t('mixer.addToMix')}
        aria-label={
          isInMix
            ? t('mixer.inMixLabel', {name})
            : t('mixer.addSoundLabel', {name})
        }
        icon={isInMix ? Check : undefined}
        isSelected={isInMix}
        onPress={() => dispatch(toggleMixItem(id))}
      />
    </View>
  );
}
