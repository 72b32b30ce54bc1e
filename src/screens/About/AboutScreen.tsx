import AudioLines from 'lucide-react-native/icons/audio-lines';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mic from 'lucide-react-native/icons/mic';
import Shapes from 'lucide-react-native/icons/shapes';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Type from 'lucide-react-native/icons/type';
import {useTranslation} from 'react-i18next';
import {Linking, View} from 'react-native';
import {version} from '../../../package.json';
import {Screen} from '../../components/layout/Screen';
import {AppText} from '../../components/ui/AppText';
import {IconBadge} from '../../components/ui/IconBadge';
import {ControlRow, LinkRow} from '../../components/ui/ListRow';
import {useAppDispatch} from '../../hooks/useStore';
import {showToast} from '../../redux/slices/toastSlice';
import {SettingsSection} from '../Settings/SettingsSection';
import {ROW_BADGE_SIZE} from '../Settings/styles';
import {AppEmblem} from './AppEmblem';
import {styles} from './styles';

const PRIVACY_TOPICS = [
  {id: 'data', icon: ShieldCheck, tint: 'mint'},
  {id: 'microphone', icon: Mic, tint: 'rose'},
  {id: 'weather', icon: CloudSun, tint: 'amber'},
] as const;

const CREDITS = [
  {
    id: 'figtree',
    name: 'Figtree',
    icon: Type,
    url: 'https://github.com/erikdkennedy/figtree',
  },
  {
    id: 'lucide',
    name: 'Lucide',
    icon: Shapes,
    url: 'https://lucide.dev/license',
  },
  {
    id: 'geoNames',
    name: 'GeoNames',
    icon: MapPin,
    url: 'https://www.geonames.org',
  },
  {
    id: 'openMeteo',
    name: 'Open-Meteo',
    icon: CloudSun,
    url: 'https://open-meteo.com',
  },
] as const;

export function AboutScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();

  function openLink(url: string) {
    Linking.openURL(url).catch(() =>
      dispatch(showToast(t('settings.about.linkFailed', {url}))),
    );
  }

  return (
    <Screen title={t('settings.about.title')}>
      <View style={styles.identity}>
        <AppEmblem />
        <AppText variant="title">{t('common.appName')}</AppText>
        <AppText isSecondary>{t('settings.about.version', {version})}</AppText>
      </View>
      <SettingsSection title={t('settings.about.privacyTitle')}>
        {PRIVACY_TOPICS.map(({id, icon, tint}) => (
          <View key={id} style={styles.topic}>
            <IconBadge icon={icon} tint={tint} size={ROW_BADGE_SIZE} />
            <View style={styles.topicBody}>
              <AppText variant="label">
                {t(`settings.about.privacy.${id}.title`)}
              </AppText>
              <AppText isSecondary style={styles.topicText}>
                {t(`settings.about.privacy.${id}.text`)}
              </AppText>
            </View>
          </View>
        ))}
      </SettingsSection>
      <SettingsSection title={t('settings.about.creditsTitle')}>
        <ControlRow
          label={t('settings.about.sounds')}
          description={t('settings.about.soundsCredit')}
          leading={<IconBadge icon={AudioLines} size={ROW_BADGE_SIZE} />}>
          {null}
        </ControlRow>
        {CREDITS.map(({id, name, icon, url}) => (
          <LinkRow
            key={id}
            label={name}
            description={t(`settings.about.credits.${id}`)}
            leading={<IconBadge icon={icon} size={ROW_BADGE_SIZE} />}
            onPress={() => openLink(url)}
          />
        ))}
      </SettingsSection>
    </Screen>
  );
}
