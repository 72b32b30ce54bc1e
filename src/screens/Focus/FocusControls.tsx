import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../components/ui/IconButton';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {
  pauseFocus,
  resetFocus,
  skipFocusPhase,
} from '../../redux/slices/focusSlice';
import {startFocus} from '../../redux/thunks/focusThunks';
import {styles} from './styles';

const PRIMARY_SIZE = 84;
const SECONDARY_SIZE = 56;

const PRIMARY_BUTTONS = {
  ready: {icon: Play, labelKey: 'focus.start'},
  running: {icon: Pause, labelKey: 'focus.pause'},
  paused: {icon: Play, labelKey: 'focus.resume'},
} as const;

export function FocusControls() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(({focus}) => focus.run?.status ?? 'ready');
  const {icon, labelKey} = PRIMARY_BUTTONS[status];
  return (
    <View style={styles.controls}>
      <IconButton
        icon={RotateCcw}
        label={t('focus.reset')}
        size={SECONDARY_SIZE}
        disabled={status === 'ready'}
        onPress={() => dispatch(resetFocus())}
      />
      <IconButton
        variant="primary"
        icon={icon}
        label={t(labelKey)}
        size={PRIMARY_SIZE}
        onPress={() =>
          status === 'running' ? dispatch(pauseFocus()) : dispatch(startFocus())
        }
      />
      <IconButton
        icon={SkipForward}
        label={t('focus.skip')}
        size={SECONDARY_SIZE}
        disabled={status === 'ready'}
        onPress={() => dispatch(skipFocusPhase())}
      />
    </View>
  );
}
