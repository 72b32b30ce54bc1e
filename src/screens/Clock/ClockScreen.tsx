import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/layout/Screen';

export function ClockScreen() {
  const {t} = useTranslation();
  return <Screen title={t('clock.title')}>{null}</Screen>;
}
