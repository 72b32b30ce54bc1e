import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/layout/Screen';

export function PostcardGalleryScreen() {
  const {t} = useTranslation();
  return <Screen title={t('postcard.title')}>{null}</Screen>;
}
