import type {LucideIcon} from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import Layers from 'lucide-react-native/icons/layers';
import Vibrate from 'lucide-react-native/icons/vibrate';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/layout/Screen';
import {IconBadge} from '../../components/ui/IconBadge';
import {ControlRow, LinkRow} from '../../components/ui/ListRow';
import {Switch} from '../../components/ui/Switch';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import type {ScreenProps} from '../../navigation/routes';
import {updateSettings} from '../../redux/slices/settingsSlice';
import type {TintName} from '../../theme/themes';
import {DefaultTimerRow} from './DefaultTimerRow';
import {DeleteDataButton} from './DeleteDataButton';
import {SettingsSection} from './SettingsSection';
import {ROW_BADGE_SIZE} from './styles';
import {ThemePicker} from './ThemePicker';

interface SwitchRowProps {
  settingName: 'isHapticsEnabled' | 'isMixedWithOthers';
  label: string;
  description: string;
  icon: LucideIcon;
  tint: TintName;
}

function SwitchRow({settingName, icon, tint, ...textProps}: SwitchRowProps) {
  const dispatch = useAppDispatch();
  const isOn = useAppSelector(state => state.settings[settingName]);
  return (
    <ControlRow
      {...textProps}
      leading={<IconBadge icon={icon} tint={tint} size={ROW_BADGE_SIZE} />}>
      <Switch
        label={textProps.label}
        isOn={isOn}
        onChange={value => dispatch(updateSettings({[settingName]: value}))}
      />
    </ControlRow>
  );
}

export function SettingsScreen({navigation}: ScreenProps<'Settings'>) {
  const {t} = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <SettingsSection title={t('settings.theme')}>
        <ThemePicker />
      </SettingsSection>
      <SettingsSection title={t('settings.playback')}>
        <DefaultTimerRow />
        <SwitchRow
          settingName="isMixedWithOthers"
          label={t('settings.mixWithOthers')}
          description={t('settings.mixWithOthersHint')}
          icon={Layers}
          tint="lilac"
        />
        <SwitchRow
          settingName="isHapticsEnabled"
          label={t('settings.haptics')}
          description={t('settings.hapticsHint')}
          icon={Vibrate}
          tint="mint"
        />
      </SettingsSection>
      <SettingsSection title={t('common.appName')}>
        <LinkRow
          label={t('settings.about.title')}
          description={t('settings.about.summary')}
          leading={<IconBadge icon={Info} tint="amber" size={ROW_BADGE_SIZE} />}
          onPress={() => navigation.navigate('About')}
        />
      </SettingsSection>
      <DeleteDataButton />
    </Screen>
  );
}
