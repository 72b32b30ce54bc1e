import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/layout/Screen';

export function FocusScreen() {
  const {t} = useTranslation();
  return <Screen title={t('focus.title')}>{null}</Screen>;
}
