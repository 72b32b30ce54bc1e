import {clamp} from 'lodash-es';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {PlayPauseButton} from '../../components/features/PlayPauseButton';
import {Halo} from '../../components/scenes/Halo';
import {AppText} from '../../components/ui/AppText';
import {ProgressArc} from '../../components/ui/ProgressArc';
import {RingCanvas} from '../../components/ui/RingCanvas';
import {MAX_MIX_ITEMS} from '../../domain/mix';
import {useAppSelector} from '../../hooks/useStore';
import {
  selectHasItems,
  selectIsPlaying,
} from '../../redux/selectors/playerSelectors';
import {useTheme} from '../../theme/ThemeContext';
import {useStyles} from './styles';

const VIEW_SIZE = 256;
const RING_RADII = [122, 100, 78];
/** The height that the header, the slots and the footer need. */
const RESERVED_HEIGHT = 500;

function VolumeArc({slotIndex}: {slotIndex: number}) {
  const theme = useTheme();
  const volume = useAppSelector(
    state => state.player.items.at(slotIndex)?.volume ?? 0,
  );
  return (
    <ProgressArc
      center={VIEW_SIZE / 2}
      radius={RING_RADII[slotIndex]}
      strokeWidth={7}
      progress={volume / 100}
      color={theme.slots[slotIndex]}
    />
  );
}

/** One arc for each slot's volume, around the Play button. */
export function VolumeRings() {
  const {t} = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const {width, height} = useWindowDimensions();
  const hasItems = useAppSelector(selectHasItems);
  const isPlaying = useAppSelector(selectIsPlaying);
  const size = clamp(
    Math.min(height - RESERVED_HEIGHT, width * 0.68),
    140,
    300,
  );

  return (
    <View style={[styles.rings, {minHeight: size}]}>
      <Halo
        color={theme.tints.blue}
        size={size}
        opacity={isPlaying ? 0.75 : 0.2}
      />
      <RingCanvas size={size} viewSize={VIEW_SIZE}>
        {RING_RADII.map((radius, slotIndex) => (
          <VolumeArc key={radius} slotIndex={slotIndex} />
        ))}
      </RingCanvas>
      {hasItems ? (
        <PlayPauseButton size={Math.max(52, size * 0.34)} />
      ) : (
        <AppText variant="chip" isCentered style={{width: size * 0.46}}>
          {t('mixer.emptyHint', {count: MAX_MIX_ITEMS})}
        </AppText>
      )}
    </View>
  );
}
