import CloudMoon from 'lucide-react-native/icons/cloud-moon';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {GradientBackground} from '../../components/layout/GradientBackground';
import {Button} from '../../components/ui/Button';
import {EmptyState} from '../../components/ui/EmptyState';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {selectIsRinging} from '../../redux/selectors/alarmSelectors';
import {answerAlarm} from '../../redux/thunks/alarmThunks';
import {GAP, GUTTER} from '../../theme/metrics';
import {useTheme} from '../../theme/ThemeContext';

export function ErrorRecoveryScreen({onRecover}: {onRecover(): void}) {
  const {t} = useTranslation();
  const theme = useTheme();
  const dispatch = useAppDispatch();
  const isRinging = useAppSelector(selectIsRinging);
  return (
    <View style={styles.screen}>
      <GradientBackground colors={theme.backgroundGradient} />
      <SafeAreaView style={styles.content}>
        <EmptyState
          icon={CloudMoon}
          tint="blue"
          title={t('errorRecovery.title')}
          message={t('errorRecovery.message')}
        />
        {isRinging && (
          <Button
            label={t('errorRecovery.stopAlarm')}
            variant="secondary"
            onPress={() => dispatch(answerAlarm('stop'))}
          />
        )}
        <Button label={t('errorRecovery.action')} onPress={onRecover} />
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {flex: 1, gap: GAP, padding: GUTTER},
});
