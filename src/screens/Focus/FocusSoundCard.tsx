import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SOUND_APPEARANCES} from '../../components/features/soundAppearance';
import {AppText} from '../../components/ui/AppText';
import {Card} from '../../components/ui/Card';
import {Icon} from '../../components/ui/Icon';
import {IconBadge} from '../../components/ui/IconBadge';
import {IconButton} from '../../components/ui/IconButton';
import {Touchable} from '../../components/ui/Touchable';
import {getSound} from '../../domain/catalogue';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {
  selectFocusSoundId,
  selectIsFocusSoundBlocked,
} from '../../redux/selectors/focusSelectors';
import {restoreFocusSound} from '../../redux/thunks/focusThunks';
import {styles} from './styles';

export function FocusSoundCard({onPress}: {onPress(): void}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const soundId = useAppSelector(selectFocusSoundId);
  const isBlocked = useAppSelector(selectIsFocusSoundBlocked);
  const name = soundId ? getSound(soundId).name : t('focus.noSound');
  return (
    <Card style={styles.soundCard}>
      <Touchable onPress={onPress} style={styles.soundSummary}>
        <IconBadge
          icon={soundId ? SOUND_APPEARANCES[soundId].icon : VolumeOff}
        />
        <View style={styles.soundText}>
          <AppText variant="caption" isSecondary>
            {isBlocked ? t('focus.soundPaused') : t('focus.sound')}
          </AppText>
          <AppText variant="label">{name}</AppText>
        </View>
        <Icon icon={ChevronRight} size={18} />
      </Touchable>
      {isBlocked && (
        <IconButton
          variant="primary"
          icon={Volume2}
          label={t('focus.restoreSound', {name})}
          onPress={() => dispatch(restoreFocusSound())}
          style={styles.restoreSound}
        />
      )}
    </Card>
  );
}
