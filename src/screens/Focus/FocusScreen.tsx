import {clamp} from 'lodash-es';
import Settings2 from 'lucide-react-native/icons/settings-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {Screen} from '../../components/layout/Screen';
import {IconButton} from '../../components/ui/IconButton';
import {useAppSelector} from '../../hooks/useStore';
import {selectFocusPhase} from '../../redux/selectors/focusSelectors';
import {ThemeContext} from '../../theme/ThemeContext';
import {AlertsNotice} from './AlertsNotice';
import {FocusControls} from './FocusControls';
import {FocusDial} from './FocusDial';
import {FocusSettingsSheet} from './FocusSettingsSheet';
import {FocusSoundCard} from './FocusSoundCard';
import {FocusSoundSheet} from './FocusSoundSheet';
import {PhaseBackground} from './PhaseBackground';
import {PHASE_THEMES} from './phaseThemes';
import {styles} from './styles';

/** The height that everything but the dial needs. */
const RESERVED_HEIGHT = {portrait: 340, landscape: 140};

export function FocusScreen() {
  const {t} = useTranslation();
  const {width, height} = useWindowDimensions();
  const phase = useAppSelector(selectFocusPhase);
  const [openSheet, setOpenSheet] = useState<'settings' | 'sound' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const orientation = width > height ? 'landscape' : 'portrait';
  const dialSize = clamp(
    Math.min(height - RESERVED_HEIGHT[orientation], width * 0.74),
    200,
    orientation === 'landscape' ? 260 : 340,
  );

  const settingsButton = (
    <IconButton
      icon={Settings2}
      label={t('focus.settingsTitle')}
      onPress={() => setOpenSheet('settings')}
    />
  );

  return (
    <ThemeContext value={PHASE_THEMES[phase]}>
      <Screen
        title={t('focus.title')}
        headerAction={settingsButton}
        background={<PhaseBackground phase={phase} />}>
        <View style={[styles.layout, styles[orientation]]}>
          <FocusDial size={dialSize} />
          <View
            style={[
              styles.panel,
              orientation === 'landscape' && styles.sidePanel,
              {gap: clamp(height * 0.1 - 40, 16, 40)},
            ]}>
            <FocusControls />
            <View style={styles.cards}>
              <AlertsNotice />
              <FocusSoundCard onPress={() => setOpenSheet('sound')} />
            </View>
          </View>
        </View>

        {openSheet === 'settings' && (
          <FocusSettingsSheet onClose={closeSheet} />
        )}
        {openSheet === 'sound' && <FocusSoundSheet onClose={closeSheet} />}
      </Screen>
    </ThemeContext>
  );
}
