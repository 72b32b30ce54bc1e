import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../ui/AppText';
import {Button, ButtonRow} from '../ui/Button';
import {BottomSheet} from './BottomSheet';

interface ConfirmPanelProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onCancel(): void;
}

/** The question before a destructive action, as one step of a sheet. */
export function ConfirmPanel({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmPanelProps) {
  const {t} = useTranslation();
  return (
    <>
      <AppText isSecondary style={styles.message}>
        {message}
      </AppText>
      <ButtonRow>
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="secondary"
          onPress={onCancel}
        />
        <Button
          label={confirmLabel}
          variant="destructive"
          onPress={onConfirm}
        />
      </ButtonRow>
    </>
  );
}

export function ConfirmSheet({
  title,
  ...panelProps
}: ConfirmPanelProps & {title: string}) {
  return (
    <BottomSheet title={title} onClose={panelProps.onCancel}>
      <ConfirmPanel {...panelProps} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  message: {lineHeight: 23, marginBottom: 4},
});
