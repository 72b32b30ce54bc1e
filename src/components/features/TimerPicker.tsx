import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  MAX_TIMER_MIN,
  MIN_TIMER_MIN,
  parseTimerMinutes,
  TIMER_PRESETS_MIN,
} from '../../domain/sleepTimer';
import {GAP} from '../../theme/metrics';
import {Button, ButtonRow} from '../ui/Button';
import {ChipGroup} from '../ui/ChipGroup';
import {TextField} from '../ui/TextField';

interface TimerPickerProps {
  label: string;
  /** Null is Off. */
  minutes: number | null;
  onChange(minutes: number | null): void;
}

function CustomTimerForm({
  onSubmit,
  onCancel,
}: {
  onSubmit(minutes: number): void;
  onCancel(): void;
}) {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const minutes = parseTimerMinutes(text);
  const range = {min: MIN_TIMER_MIN, max: MAX_TIMER_MIN};

  function submitMinutes() {
    setHasSubmitted(true);
    if (minutes !== null) {
      onSubmit(minutes);
    }
  }

  return (
    <View style={styles.form}>
      <TextField
        autoFocus
        inputMode="numeric"
        label={t('timer.customLabel')}
        placeholder={t('timer.customPlaceholder', range)}
        value={text}
        error={
          hasSubmitted && minutes === null
            ? t('timer.customError', range)
            : null
        }
        onChangeText={setText}
        onSubmitEditing={submitMinutes}
      />
      <ButtonRow>
        <Button
          label={t('common.cancel')}
          variant="secondary"
          onPress={onCancel}
        />
        <Button label={t('timer.set')} onPress={submitMinutes} />
      </ButtonRow>
    </View>
  );
}

/** Off, the presets, or a custom number of minutes. */
export function TimerPicker({label, minutes, onChange}: TimerPickerProps) {
  const {t} = useTranslation();
  const [isEditingCustom, setIsEditingCustom] = useState(false);

  if (isEditingCustom) {
    return (
      <CustomTimerForm
        onCancel={() => setIsEditingCustom(false)}
        onSubmit={customMinutes => {
          setIsEditingCustom(false);
          onChange(customMinutes);
        }}
      />
    );
  }

  const isCustom = minutes !== null && !TIMER_PRESETS_MIN.includes(minutes);
  return (
    <ChipGroup<number | null | 'custom'>
      label={label}
      columnCount={4}
      options={[
        {value: null, label: t('timer.off')},
        ...TIMER_PRESETS_MIN.map(count => ({
          value: count,
          label: t('common.minutes', {count}),
        })),
        {value: 'custom', label: t('timer.custom')},
      ]}
      value={isCustom ? 'custom' : minutes}
      onChange={value =>
        value === 'custom' ? setIsEditingCustom(true) : onChange(value)
      }
    />
  );
}

const styles = StyleSheet.create({
  form: {gap: GAP},
});
