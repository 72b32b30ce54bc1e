import MapPin from 'lucide-react-native/icons/map-pin';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/ui/AppText';
import {Icon} from '../../components/ui/Icon';
import {Touchable} from '../../components/ui/Touchable';
import type {BirthPlace} from '../../domain/postcard';
import {useTheme} from '../../theme/ThemeContext';
import {useStyles} from './styles';

interface PlaceFieldProps {
  place: BirthPlace | null;
  error: string | null;
  onPress(): void;
}

export function PlaceField({place, error, onPress}: PlaceFieldProps) {
  const {t} = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const text = place?.area
    ? t('postcard.placeWithArea', {name: place.name, area: place.area})
    : (place?.name ?? t('postcard.choosePlace'));
  return (
    <View style={styles.field}>
      <AppText variant="chip" isSecondary>
        {t('postcard.birthPlace')}
      </AppText>
      {error !== null && (
        <AppText role="alert" variant="chip" color={theme.destructive}>
          {error}
        </AppText>
      )}
      <Touchable
        aria-label={t('postcard.placeFieldLabel', {place: text})}
        onPress={onPress}
        style={[styles.placeInput, error !== null && styles.invalid]}>
        <AppText isSecondary={!place} style={styles.fill}>
          {text}
        </AppText>
        <Icon icon={MapPin} size={20} color={theme.secondaryText} />
      </Touchable>
    </View>
  );
}
