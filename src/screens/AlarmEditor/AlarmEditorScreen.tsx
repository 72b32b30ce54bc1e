import {nanoid} from '@reduxjs/toolkit';
import {isEqual, pick} from 'lodash-es';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/layout/Screen';
import {ConfirmSheet} from '../../components/sheets/ConfirmPanel';
import {Button} from '../../components/ui/Button';
import {IconButton} from '../../components/ui/IconButton';
import {TextField} from '../../components/ui/TextField';
import {
  DEFAULT_ALARM_SETTINGS,
  MAX_ALARM_LABEL_LENGTH,
  type AlarmSettings,
} from '../../domain/alarm';
import {countCharacters} from '../../domain/text';
import {useFormatters} from '../../hooks/useFormatters';
import {useServices} from '../../hooks/useServices';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import type {ScreenProps} from '../../navigation/routes';
import {deleteAlarm} from '../../redux/slices/alarmsSlice';
import {showToast} from '../../redux/slices/toastSlice';
import {saveAlarm} from '../../redux/thunks/alarmThunks';
import {AlarmSoundCard} from './AlarmSoundCard';
import {DayPicker} from './DayPicker';
import {useDiscardGuard} from './useDiscardGuard';

export function AlarmEditorScreen({route}: ScreenProps<'AlarmEditor'>) {
  const {alarmId} = route.params;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {TimePicker} = useServices().pickers;
  const {formatTimeOfDay, preferences} = useFormatters();
  const alarm = useAppSelector(state =>
    state.alarms.records.find(({id}) => id === alarmId),
  );
  const [initialSettings] = useState<AlarmSettings>({
    ...DEFAULT_ALARM_SETTINGS,
    ...pick(alarm, Object.keys(DEFAULT_ALARM_SETTINGS)),
  });
  // One id for the life of the screen, so that a double tap on Save makes one alarm.
  const [newAlarmId] = useState(() => nanoid());
  const [settings, setSettings] = useState(initialSettings);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const discardGuard = useDiscardGuard(!isEqual(settings, initialSettings));

  const updateSettings = (changes: Partial<AlarmSettings>) =>
    setSettings(current => ({...current, ...changes}));
  const isLabelTooLong =
    countCharacters(settings.label) > MAX_ALARM_LABEL_LENGTH;

  function saveAndLeave() {
    if (isLabelTooLong) {
      dispatch(
        showToast(t('alarm.labelTooLong', {limit: MAX_ALARM_LABEL_LENGTH})),
      );
    } else {
      dispatch(saveAlarm(settings, alarmId ?? newAlarmId));
      discardGuard.leaveScreen();
    }
  }

  return (
    <Screen
      title={alarmId ? t('alarm.editTitle') : t('alarm.newTitle')}
      headerAction={
        alarm && (
          <IconButton
            icon={Trash2}
            label={t('alarm.delete')}
            onPress={() => setIsConfirmingDelete(true)}
          />
        )
      }
      footer={<Button label={t('common.save')} onPress={saveAndLeave} />}>
      <TimePicker
        accessibilityLabel={t('alarm.time')}
        value={{hour: settings.hour, minute: settings.minute}}
        displayText={formatTimeOfDay(settings.hour, settings.minute)}
        uses24HourClock={preferences.uses24HourClock}
        onChange={updateSettings}
      />
      <DayPicker
        days={settings.days}
        onChange={days => updateSettings({days})}
      />
      <AlarmSoundCard settings={settings} onChange={updateSettings} />
      <TextField
        label={t('alarm.label')}
        placeholder={t('alarm.labelPlaceholder')}
        characterLimit={MAX_ALARM_LABEL_LENGTH}
        value={settings.label}
        error={
          isLabelTooLong
            ? t('common.tooLong', {limit: MAX_ALARM_LABEL_LENGTH})
            : null
        }
        onChangeText={label => updateSettings({label})}
      />

      {isConfirmingDelete && alarm && (
        <ConfirmSheet
          title={t('alarm.deleteTitle')}
          message={t('alarm.deleteMessage')}
          confirmLabel={t('common.delete')}
          onCancel={() => setIsConfirmingDelete(false)}
          onConfirm={() => {
            dispatch(deleteAlarm(alarm.id));
            discardGuard.leaveScreen();
          }}
        />
      )}
      {discardGuard.isAsking && (
        <ConfirmSheet
          title={t('alarm.discardTitle')}
          message={t('alarm.discardMessage')}
          confirmLabel={t('alarm.discard')}
          cancelLabel={t('alarm.keepEditing')}
          onCancel={discardGuard.stayOnScreen}
          onConfirm={discardGuard.leaveScreen}
        />
      )}
    </Screen>
  );
}
