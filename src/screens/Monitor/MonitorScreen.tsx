import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/layout/Screen';

export function MonitorScreen() {
  const {t} = useTranslation();
  return <Screen title={t('monitor.title')}>{null}</Screen>;
}
