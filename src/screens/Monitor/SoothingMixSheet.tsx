import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {MixBadges} from '../../components/features/MixBadges';
import {SoundBadge} from '../../components/features/SoundBadge';
import {
  BottomSheet,
  useSheetPadding,
} from '../../components/sheets/BottomSheet';
import {AppText} from '../../components/ui/AppText';
import {Chip} from '../../components/ui/Chip';
import {ChoiceRow} from '../../components/ui/ListRow';
import {findMixByName} from '../../domain/mix';
import {STARTER_SOOTHING_ITEMS} from '../../domain/monitor';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {updateMonitorSettings} from '../../redux/slices/monitorSlice';
import {createStarterMix} from '../../redux/thunks/monitorThunks';
import {styles} from './styles';

/** Saves and chooses a ready-made mix with one tap. */
export function StarterMixOffer({onCreate}: {onCreate?(): void}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <View style={styles.starterMix}>
      <AppText>{t('monitor.starterMixMessage')}</AppText>
      <View style={styles.starterMixRow}>
        <MixBadges items={STARTER_SOOTHING_ITEMS} />
        <Chip
          isSelected
          label={t('monitor.createStarterMix')}
          onPress={() => {
            dispatch(createStarterMix());
            onCreate?.();
          }}
        />
      </View>
    </View>
  );
}

export function SoothingMixSheet({onClose}: {onClose(): void}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const mixes = useAppSelector(state => state.mixes.records);
  const soothingMixId = useAppSelector(state => state.monitor.soothingMixId);
  const padding = useSheetPadding();
  const hasStarterMix =
    findMixByName(mixes, t('monitor.starterMixName')) !== undefined;
  return (
    <BottomSheet
      title={t('monitor.soothingMix')}
      onClose={onClose}
      isScrollable={false}>
      <FlatList
        data={mixes}
        initialNumToRender={15}
        contentContainerStyle={padding}
        ListFooterComponent={
          hasStarterMix ? null : <StarterMixOffer onCreate={onClose} />
        }
        renderItem={({item: {id, name, items}}) => (
          <ChoiceRow
            label={name}
            leading={<SoundBadge soundId={items[0].soundId} size={40} />}
            isSelected={id === soothingMixId}
            onPress={() => {
              dispatch(updateMonitorSettings({soothingMixId: id}));
              onClose();
            }}
          />
        )}
      />
    </BottomSheet>
  );
}
