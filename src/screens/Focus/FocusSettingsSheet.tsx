import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BottomSheet} from '../../components/sheets/BottomSheet';
import {AppText} from '../../components/ui/AppText';
import {Divider} from '../../components/ui/Card';
import {ControlRow} from '../../components/ui/ListRow';
import {Slider} from '../../components/ui/Slider';
import {Stepper} from '../../components/ui/Stepper';
import {
  FOCUS_PHASES,
  FOCUS_RANGES,
  getSetDurationMs,
  type FocusPhase,
} from '../../domain/focusCycle';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {formatDuration} from '../../i18n/formatters';
import {updateFocusSettings} from '../../redux/slices/focusSlice';

/** The slider covers the range in one drag, and the stepper sets the exact minute. */
function PhaseLengthField({phase}: {phase: FocusPhase}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const settingName = `${phase}Min` as const;
  const minutes = useAppSelector(state => state.focus[settingName]);
  const controlProps = {
    ...FOCUS_RANGES[settingName],
    label: t(`focus.phases.${phase}`),
    value: minutes,
    onChange: (value: number) =>
      dispatch(updateFocusSettings({[settingName]: value})),
  };
  return (
    <>
      <ControlRow label={controlProps.label}>
        <Stepper
          {...controlProps}
          valueText={t('common.minutes', {count: minutes})}
        />
      </ControlRow>
      <Slider {...controlProps} />
      <Divider />
    </>
  );
}

function CycleCountField() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const cycleCount = useAppSelector(state => state.focus.cyclesBeforeLong);
  const label = t('focus.cyclesBeforeLong');
  return (
    <ControlRow label={label} description={t('focus.cyclesBeforeLongHint')}>
      <Stepper
        {...FOCUS_RANGES.cyclesBeforeLong}
        label={label}
        value={cycleCount}
        valueText={String(cycleCount)}
        onChange={cyclesBeforeLong =>
          dispatch(updateFocusSettings({cyclesBeforeLong}))
        }
      />
    </ControlRow>
  );
}

function SettingsHint() {
  const {t} = useTranslation();
  const hasRun = useAppSelector(state => state.focus.run !== null);
  const setDurationMs = useAppSelector(state => getSetDurationMs(state.focus));
  return (
    <AppText variant="caption" isSecondary isCentered>
      {hasRun
        ? t('focus.appliesNext')
        : t('focus.setDuration', {duration: formatDuration(setDurationMs)})}
    </AppText>
  );
}

export function FocusSettingsSheet({onClose}: {onClose(): void}) {
  const {t} = useTranslation();
  return (
    <BottomSheet title={t('focus.settingsTitle')} onClose={onClose}>
      <View>
        {FOCUS_PHASES.map(phase => (
          <PhaseLengthField key={phase} phase={phase} />
        ))}
        <CycleCountField />
      </View>
      <SettingsHint />
    </BottomSheet>
  );
}
