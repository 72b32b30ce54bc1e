import {useNavigation} from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/ui/IconButton';

export function GalleryButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Images}
      label={t('postcard.gallery.title')}
      onPress={() => navigation.navigate('PostcardGallery')}
    />
  );
}
