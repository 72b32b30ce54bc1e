import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/ui/AppText';
import {Card, Divider} from '../../components/ui/Card';
import {Chip} from '../../components/ui/Chip';
import {ChipGroup} from '../../components/ui/ChipGroup';
import {ControlRow} from '../../components/ui/ListRow';
import {Slider} from '../../components/ui/Slider';
import {
  ALARM_SOUND_IDS,
  MAX_VOLUME_RANGE,
  RAMP_RANGE_MIN,
  type AlarmSettings,
} from '../../domain/alarm';
import {getSound} from '../../domain/catalogue';
import {useIsScreenVisible} from '../../hooks/useIsScreenVisible';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {setAlarmPreview} from '../../redux/slices/alarmsSlice';
import {useStyles} from './styles';

interface AlarmSoundCardProps {
  settings: AlarmSettings;
  onChange(changes: Partial<AlarmSettings>): void;
}

function SliderHeading({label, valueText}: {label: string; valueText: string}) {
  return (
    <View style={useStyles().headingRow}>
      <AppText variant="label">{label}</AppText>
      <AppText isSecondary>{valueText}</AppText>
    </View>
  );
}

/** The sound, its ramp and its volume. A preview in progress follows the choices. */
export function AlarmSoundCard({
  settings: {soundId, rampMin, maxVolume},
  onChange,
}: AlarmSoundCardProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isVisible = useIsScreenVisible();
  const isPreviewing = useAppSelector(state => state.alarms.preview !== null);

  useEffect(
    () => () => {
      dispatch(setAlarmPreview(null));
    },
    [dispatch, isVisible],
  );

  function changeSound(changes: Partial<AlarmSettings>) {
    onChange(changes);
    if (isPreviewing) {
      dispatch(
        setAlarmPreview({
          soundId: changes.soundId ?? soundId,
          maxVolume: changes.maxVolume ?? maxVolume,
        }),
      );
    }
  }

  return (
    <Card style={styles.soundCard}>
      <ControlRow label={t('alarm.sound')}>
        <Chip
          label={isPreviewing ? t('alarm.stopPreview') : t('alarm.preview')}
          icon={isPreviewing ? Square : Play}
          onPress={() =>
            dispatch(
              setAlarmPreview(isPreviewing ? null : {soundId, maxVolume}),
            )
          }
        />
      </ControlRow>
      <ChipGroup
        label={t('alarm.sound')}
        columnCount={2}
        options={ALARM_SOUND_IDS.map(id => ({
          value: id,
          label: getSound(id).name,
        }))}
        value={soundId}
        onChange={id => changeSound({soundId: id})}
      />
      <View style={styles.divider}>
        <Divider />
      </View>
      <SliderHeading
        label={t('alarm.ramp')}
        valueText={t('common.minutes', {count: rampMin})}
      />
      <Slider
        {...RAMP_RANGE_MIN}
        label={t('alarm.rampLabel')}
        value={rampMin}
        onChange={value => onChange({rampMin: value})}
      />
      <SliderHeading
        label={t('alarm.maxVolume')}
        valueText={t('alarm.percent', {count: maxVolume})}
      />
      <Slider
        {...MAX_VOLUME_RANGE}
        label={t('alarm.maxVolume')}
        value={maxVolume}
        onChange={value => changeSound({maxVolume: value})}
      />
    </Card>
  );
}
