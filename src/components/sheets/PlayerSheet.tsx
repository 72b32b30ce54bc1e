import {useNavigation} from '@react-navigation/native';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {getSound} from '../../domain/catalogue';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {
  selectPlayerTitle,
  selectSoundIds,
} from '../../redux/selectors/playerSelectors';
import {setMasterVolume} from '../../redux/slices/playerSlice';
import {GAP} from '../../theme/metrics';
import {ItemVolumeSlider} from '../features/ItemVolumeSlider';
import {PlayPauseButton} from '../features/PlayPauseButton';
import {SleepTimerPanel} from '../features/SleepTimerPanel';
import {SoundBadge} from '../features/SoundBadge';
import {AppText} from '../ui/AppText';
import {Button} from '../ui/Button';
import {Card, Divider} from '../ui/Card';
import {IconBadge} from '../ui/IconBadge';
import {Slider} from '../ui/Slider';
import {BottomSheet} from './BottomSheet';

const BADGE_SIZE = 36;

function VolumeRow({
  badge,
  name,
  children,
}: {
  badge: ReactNode;
  name: string;
  children: ReactNode;
}) {
  return (
    <View style={styles.row}>
      {badge}
      <AppText variant="label" style={styles.name}>
        {name}
      </AppText>
      <View style={styles.slider}>{children}</View>
    </View>
  );
}

function MasterVolumeSlider() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const masterVolume = useAppSelector(state => state.player.masterVolume);
  return (
    <Slider
      label={t('player.masterVolume')}
      value={masterVolume}
      onChange={volume => dispatch(setMasterVolume(volume))}
    />
  );
}

export function PlayerSheet({onClose}: {onClose(): void}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const title = useAppSelector(selectPlayerTitle);
  const soundIds = useAppSelector(selectSoundIds, shallowEqual);

  function openMixer() {
    onClose();
    navigation.navigate('Mixer');
  }

  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      headerAccessory={<PlayPauseButton size={56} />}>
      <View style={styles.volumes}>
        {soundIds.map((soundId, slotIndex) => (
          <VolumeRow
            key={soundId}
            badge={<SoundBadge soundId={soundId} size={BADGE_SIZE} />}
            name={getSound(soundId).name}>
            <ItemVolumeSlider soundId={soundId} slotIndex={slotIndex} />
          </VolumeRow>
        ))}
        <Divider />
        <VolumeRow
          badge={<IconBadge icon={Volume2} size={BADGE_SIZE} />}
          name={t('player.masterVolume')}>
          <MasterVolumeSlider />
        </VolumeRow>
      </View>
      <Card>
        <AppText variant="caption" isSecondary isCentered>
          {t('timer.title')}
        </AppText>
        <SleepTimerPanel />
      </Card>
      <Button
        label={t('player.openMixer')}
        variant="secondary"
        onPress={openMixer}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  volumes: {gap: 5},
  row: {flexDirection: 'row', alignItems: 'center', gap: GAP},
  name: {flex: 2, fontSize: 15},
  slider: {flex: 3},
});
