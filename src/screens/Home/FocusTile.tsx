import {useNavigation} from '@react-navigation/native';
import Target from 'lucide-react-native/icons/target';
import {useTranslation} from 'react-i18next';
import {ToolTile} from './ToolTile';

export function FocusTile() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ToolTile
      name={t('focus.title')}
      icon={Target}
      tint="coral"
      onPress={() => navigation.navigate('Focus')}
    />
  );
}
