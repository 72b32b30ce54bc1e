import {useNavigation} from '@react-navigation/native';
import Baby from 'lucide-react-native/icons/baby';
import Clock3 from 'lucide-react-native/icons/clock-3';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Wind from 'lucide-react-native/icons/wind';
import {useTranslation} from 'react-i18next';
import {TileGrid} from '../../components/layout/TileGrid';
import {AlarmTile} from './AlarmTile';
import {FocusTile} from './FocusTile';
import {ToolTile} from './ToolTile';

export function ToolTiles() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <TileGrid columnCount={3}>
      <ToolTile
        name={t('clock.title')}
        icon={Clock3}
        tint="amber"
        onPress={() => navigation.navigate('Clock')}
      />
      <ToolTile
        name={t('breathe.title')}
        icon={Wind}
        tint="mint"
        onPress={() => navigation.navigate('Breathe')}
      />
      <FocusTile />
      <ToolTile
        name={t('postcard.title')}
        icon={MoonStar}
        tint="cream"
        onPress={() => navigation.navigate('Postcard')}
      />
      <ToolTile
        name={t('monitor.title')}
        icon={Baby}
        tint="rose"
        onPress={() => navigation.navigate('Monitor')}
      />
      <AlarmTile />
    </TileGrid>
  );
}
