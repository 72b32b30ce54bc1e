import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/layout/Screen';

export function BreatheScreen() {
  const {t} = useTranslation();
  return <Screen title={t('breathe.title')}>{null}</Screen>;
}
