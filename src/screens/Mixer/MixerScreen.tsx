import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {SoundPicker} from '../../components/features/SoundPicker';
import {Screen} from '../../components/layout/Screen';
import {BottomSheet} from '../../components/sheets/BottomSheet';
import {SleepTimerSheet} from '../../components/sheets/SleepTimerSheet';
import {AppText} from '../../components/ui/AppText';
import {Button, ButtonRow} from '../../components/ui/Button';
import {Icon} from '../../components/ui/Icon';
import {Touchable} from '../../components/ui/Touchable';
import {MAX_MIX_ITEMS} from '../../domain/mix';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useTimerCountdown} from '../../hooks/useTimerCountdown';
import {selectSoundIds} from '../../redux/selectors/playerSelectors';
import {toggleMixItem} from '../../redux/thunks/playerThunks';
import {MixerSlot} from './MixerSlot';
import {SaveMixSheet} from './SaveMixSheet';
import {useStyles} from './styles';
import {VolumeRings} from './VolumeRings';

function TimerButton({onPress}: {onPress(): void}) {
  const {t} = useTranslation();
  const countdown = useTimerCountdown();
  return (
    <Button
      variant="secondary"
      icon={Timer}
      label={countdown ?? t('mixer.timer')}
      aria-label={
        countdown === null ? undefined : t('mixer.timerLabel', {countdown})
      }
      onPress={onPress}
    />
  );
}

export function MixerScreen() {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const soundIds = useAppSelector(selectSoundIds, shallowEqual);
  const [openSheet, setOpenSheet] = useState<
    'picker' | 'timer' | 'save' | null
  >(null);
  const closeSheet = () => setOpenSheet(null);
  const openPicker = () => setOpenSheet('picker');
  const emptySlotIndexes = Array.from(
    {length: MAX_MIX_ITEMS - soundIds.length},
    (_, index) => index,
  );

  const footer = (
    <ButtonRow>
      <TimerButton onPress={() => setOpenSheet('timer')} />
      <Button
        label={t('common.save')}
        disabled={soundIds.length === 0}
        onPress={() => setOpenSheet('save')}
      />
    </ButtonRow>
  );

  return (
    <Screen title={t('mixer.title')} footer={footer} hasStars>
      <VolumeRings />
      {soundIds.map((soundId, slotIndex) => (
        <MixerSlot key={soundId} soundId={soundId} slotIndex={slotIndex} />
      ))}
      {emptySlotIndexes.map(index => (
        <Touchable key={index} onPress={openPicker} style={styles.emptySlot}>
          <Icon icon={Plus} size={20} />
          <AppText variant="label">{t('mixer.addSound')}</AppText>
        </Touchable>
      ))}

      {openSheet === 'picker' && (
        <BottomSheet title={t('mixer.addSound')} onClose={closeSheet}>
          <SoundPicker
            selectedIds={soundIds}
            onSelect={soundId => {
              dispatch(toggleMixItem(soundId));
              closeSheet();
            }}
          />
        </BottomSheet>
      )}
      {openSheet === 'timer' && <SleepTimerSheet onClose={closeSheet} />}
      {openSheet === 'save' && <SaveMixSheet onClose={closeSheet} />}
    </Screen>
  );
}
