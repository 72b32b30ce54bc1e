import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/ui/AppText';
import {Card, Divider} from '../../components/ui/Card';
import {ChipGroup} from '../../components/ui/ChipGroup';
import {IconButton} from '../../components/ui/IconButton';
import {ControlRow, LinkRow} from '../../components/ui/ListRow';
import {Stepper} from '../../components/ui/Stepper';
import {SENSITIVITIES} from '../../domain/cry/sensitivity';
import {SOOTHING_RANGE_MIN} from '../../domain/monitor';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {
  selectIsSoothingMixPlaying,
  selectSoothingMix,
} from '../../redux/selectors/monitorSelectors';
import {updateMonitorSettings} from '../../redux/slices/monitorSlice';
import {pausePlayback} from '../../redux/slices/playerSlice';
import {startSoothing} from '../../redux/thunks/monitorThunks';
import {StarterMixOffer} from './SoothingMixSheet';
import {styles} from './styles';

const SOOTHING_STEP_MIN = 5;

/** Plays the mix exactly as a cry would, so that the parent hears its real level. */
function CheckLevelButton() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isPlaying = useAppSelector(selectIsSoothingMixPlaying);
  return isPlaying ? (
    <IconButton
      icon={Pause}
      label={t('monitor.stopCheck')}
      onPress={() => dispatch(pausePlayback())}
    />
  ) : (
    <IconButton
      icon={Play}
      label={t('monitor.checkLevel')}
      onPress={() => dispatch(startSoothing())}
    />
  );
}

function SoothingMixRow({onChooseMix}: {onChooseMix(): void}) {
  const {t} = useTranslation();
  const mix = useAppSelector(selectSoothingMix);
  const hasSavedMixes = useAppSelector(state => state.mixes.records.length > 0);
  if (!hasSavedMixes) {
    return <StarterMixOffer />;
  }
  return (
    <View style={styles.mixRow}>
      <View style={styles.fill}>
        <LinkRow
          label={t('monitor.soothingMix')}
          description={mix?.name ?? t('monitor.noMixChosen')}
          onPress={onChooseMix}
        />
      </View>
      {mix && <CheckLevelButton />}
    </View>
  );
}

export function MonitorSettingsCard({onChooseMix}: {onChooseMix(): void}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const sensitivity = useAppSelector(state => state.monitor.sensitivity);
  const soothingMin = useAppSelector(state => state.monitor.soothingMin);
  return (
    <Card style={styles.settings}>
      <SoothingMixRow onChooseMix={onChooseMix} />
      <Divider />
      <ControlRow label={t('monitor.playFor')}>
        <Stepper
          {...SOOTHING_RANGE_MIN}
          step={SOOTHING_STEP_MIN}
          label={t('monitor.duration')}
          value={soothingMin}
          valueText={t('common.minutes', {count: soothingMin})}
          onChange={value =>
            dispatch(updateMonitorSettings({soothingMin: value}))
          }
        />
      </ControlRow>
      <Divider />
      <View style={styles.sensitivity}>
        <AppText variant="label">{t('monitor.sensitivity')}</AppText>
        <AppText variant="caption" isSecondary>
          {t('monitor.thresholdHint')}
        </AppText>
      </View>
      <ChipGroup
        label={t('monitor.sensitivity')}
        options={SENSITIVITIES.map(value => ({
          value,
          label: t(`monitor.sensitivities.${value}`),
        }))}
        value={sensitivity}
        onChange={value =>
          dispatch(updateMonitorSettings({sensitivity: value}))
        }
      />
    </Card>
  );
}
