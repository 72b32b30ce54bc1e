import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/layout/Screen';

export function AlarmEditorScreen() {
  const {t} = useTranslation();
  return <Screen title={t('alarm.title')}>{null}</Screen>;
}
