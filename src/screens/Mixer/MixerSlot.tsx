import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ItemVolumeSlider} from '../../components/features/ItemVolumeSlider';
import {SoundBadge} from '../../components/features/SoundBadge';
import {AppText} from '../../components/ui/AppText';
import {Card} from '../../components/ui/Card';
import {IconButton} from '../../components/ui/IconButton';
import {getSound} from '../../domain/catalogue';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {selectItemVolume} from '../../redux/selectors/playerSelectors';
import {removeItem} from '../../redux/slices/playerSlice';
import {useStyles} from './styles';

function VolumeText({soundId}: {soundId: string}) {
  const volume = useAppSelector(state => selectItemVolume(state, soundId));
  return (
    <AppText aria-hidden isSecondary style={useStyles().volume}>
      {volume}
    </AppText>
  );
}

export function MixerSlot({
  soundId,
  slotIndex,
}: {
  soundId: string;
  slotIndex: number;
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const {name} = getSound(soundId);
  return (
    <Card style={styles.slot}>
      <SoundBadge soundId={soundId} />
      <View style={styles.slotBody}>
        <View style={styles.slotHeading}>
          <AppText variant="label" style={styles.slotName}>
            {name}
          </AppText>
          <VolumeText soundId={soundId} />
        </View>
        <ItemVolumeSlider soundId={soundId} slotIndex={slotIndex} />
      </View>
      <IconButton
        variant="plain"
        icon={X}
        label={t('mixer.removeSoundLabel', {name})}
        onPress={() => dispatch(removeItem(soundId))}
      />
    </Card>
  );
}
