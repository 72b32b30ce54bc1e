import MapPin from 'lucide-react-native/icons/map-pin';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/ui/AppText';
import {Card} from '../../components/ui/Card';
import {IconBadge} from '../../components/ui/IconBadge';
import {LinkRow} from '../../components/ui/ListRow';
import type {City} from '../../domain/cities/cityIndex';
import {useStyles} from './styles';

interface CityResultsProps {
  cities: City[];
  onSelect(city: City): void;
}

export function CityResults({cities, onSelect}: CityResultsProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  if (cities.length === 0) {
    return (
      <Card aria-live="polite" style={styles.field}>
        <AppText variant="label">{t('postcard.search.noMatchTitle')}</AppText>
        <AppText isSecondary style={styles.hint}>
          {t('postcard.search.noMatchHint')}
        </AppText>
      </Card>
    );
  }
  return (
    <View>
      {cities.map(city => (
        <LinkRow
          key={`${city.name}/${city.area}`}
          label={city.name}
          description={city.area}
          leading={<IconBadge icon={MapPin} tint="cream" size={40} />}
          onPress={() => onSelect(city)}
        />
      ))}
    </View>
  );
}
