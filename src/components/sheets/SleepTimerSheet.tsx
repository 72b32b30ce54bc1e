import {useTranslation} from 'react-i18next';
import {SleepTimerPanel} from '../features/SleepTimerPanel';
import {BottomSheet} from './BottomSheet';

export function SleepTimerSheet({onClose}: {onClose(): void}) {
  const {t} = useTranslation();
  return (
    <BottomSheet title={t('timer.title')} onClose={onClose}>
      <SleepTimerPanel />
    </BottomSheet>
  );
}
