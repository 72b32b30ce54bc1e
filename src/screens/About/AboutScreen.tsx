import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/layout/Screen';

export function AboutScreen() {
  const {t} = useTranslation();
  return <Screen title={t('settings.title')}>{null}</Screen>;
}
