import {useNavigation} from '@react-navigation/native';
import Baby from 'lucide-react-native/icons/baby';
import MicOff from 'lucide-react-native/icons/mic-off';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/ui/Card';
import {IconBadge} from '../../components/ui/IconBadge';
import {LinkRow} from '../../components/ui/ListRow';
import {useAppSelector} from '../../hooks/useStore';
import {selectMonitorActivity} from '../../redux/selectors/monitorSelectors';

/** Shows at the top of Home for as long as the monitor is on. */
export function MonitorBanner() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const activity = useAppSelector(selectMonitorActivity);
  if (activity === 'off') {
    return null;
  }
  const hasProblem = activity === 'lost' || activity === 'interrupted';
  return (
    <Card style={styles.banner}>
      <LinkRow
        label={t('monitor.title')}
        description={t(`monitor.activity.${activity}`)}
        leading={
          hasProblem ? (
            <IconBadge icon={MicOff} tint="amber" />
          ) : (
            <IconBadge icon={Baby} tint="rose" />
          )
        }
        onPress={() => navigation.navigate('Monitor')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {paddingVertical: 6},
});
