import {useNavigation} from '@react-navigation/native';
import Target from 'lucide-react-native/icons/target';
import {useTranslation} from 'react-i18next';
import {getRemainingMs} from '../../domain/focusCycle';
import {formatCountdown, SECOND_MS} from '../../domain/time';
import {useNow} from '../../hooks/useNow';
import {useAppSelector} from '../../hooks/useStore';
import {ToolTile} from './ToolTile';

const PHASE_TINTS = {
  focus: 'coral',
  shortBreak: 'mint',
  longBreak: 'blue',
} as const;

export function FocusTile() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const run = useAppSelector(state => state.focus.run);
  const now = useNow(SECOND_MS, run?.status === 'running' ? run.endsAt : null);

  function getStatus() {
    if (!run) {
      return undefined;
    }
    if (run.status === 'paused') {
      return t('focus.paused');
    }
    const countdown = formatCountdown(getRemainingMs(run, now));
    return run.phase === 'focus'
      ? countdown
      : t('focus.tileBreak', {countdown});
  }

  return (
    <ToolTile
      name={t('focus.title')}
      icon={Target}
      tint={PHASE_TINTS[run?.phase ?? 'focus']}
      status={getStatus()}
      onPress={() => navigation.navigate('Focus')}
    />
  );
}
