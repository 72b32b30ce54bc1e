import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../components/ui/AppText';
import {GAP} from '../../theme/metrics';
import {styles} from './styles';
import {CONTROLS_TIMEOUT_MS} from './useControlsVisibility';

/** Says how to reach the controls, for the first seconds after the Clock opens. */
export function ControlsHint({isHidden}: {isHidden: boolean}) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const [hasExpired, setHasExpired] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(
      () => setHasExpired(true),
      CONTROLS_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, []);

  if (hasExpired || isHidden) {
    return null;
  }
  return (
    <View aria-hidden style={[styles.hint, {bottom: insets.bottom + GAP}]}>
      <AppText variant="caption" isSecondary>
        {t('clock.hint')}
      </AppText>
    </View>
  );
}
