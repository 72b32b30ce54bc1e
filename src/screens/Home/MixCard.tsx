import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {MixBadges} from '../../components/features/MixBadges';
import {AppText} from '../../components/ui/AppText';
import {TouchableCard} from '../../components/ui/Card';
import {IconButton} from '../../components/ui/IconButton';
import type {Mix} from '../../domain/mix';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {playMix} from '../../redux/thunks/playerThunks';
import {useStyles} from './styles';

interface MixCardProps {
  mix: Mix;
  onOpenOptions(mix: Mix): void;
}

export const MixCard = memo(({mix, onOpenOptions}: MixCardProps) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isCurrent = useAppSelector(state => state.player.mixId === mix.id);
  const optionsLabel = t('mixes.options', {name: mix.name});
  const openOptions = () => onOpenOptions(mix);

  return (
    <View style={styles.mixCell}>
      <TouchableCard
        aria-label={t('mixes.play', {name: mix.name})}
        accessibilityState={{selected: isCurrent}}
        accessibilityActions={[{name: 'longpress', label: optionsLabel}]}
        onAccessibilityAction={openOptions}
        onLongPress={openOptions}
        onPress={() => dispatch(playMix(mix))}
        style={[styles.mixCard, isCurrent && styles.currentMixCard]}>
        <MixBadges items={mix.items} />
        <AppText variant="label" numberOfLines={2}>
          {mix.name}
        </AppText>
      </TouchableCard>
      <IconButton
        variant="plain"
        icon={EllipsisVertical}
        label={optionsLabel}
        onPress={openOptions}
        style={styles.mixOptions}
      />
    </View>
  );
});
