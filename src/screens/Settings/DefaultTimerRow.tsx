import Timer from 'lucide-react-native/icons/timer';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TimerPicker} from '../../components/features/TimerPicker';
import {BottomSheet} from '../../components/sheets/BottomSheet';
import {AppText} from '../../components/ui/AppText';
import {IconBadge} from '../../components/ui/IconBadge';
import {LinkRow} from '../../components/ui/ListRow';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {setDefaultTimer} from '../../redux/slices/playerSlice';
import {ROW_BADGE_SIZE} from './styles';

export function DefaultTimerRow() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const minutes = useAppSelector(state => state.player.defaultTimerMin);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t('settings.defaultTimer');

  function chooseTimer(newMinutes: number | null) {
    setIsSheetOpen(false);
    dispatch(setDefaultTimer(newMinutes));
  }

  return (
    <>
      <LinkRow
        label={label}
        leading={<IconBadge icon={Timer} tint="blue" size={ROW_BADGE_SIZE} />}
        value={
          minutes === null
            ? t('timer.off')
            : t('common.minutes', {count: minutes})
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet title={label} onClose={() => setIsSheetOpen(false)}>
          <AppText isSecondary>{t('settings.defaultTimerHint')}</AppText>
          <TimerPicker label={label} minutes={minutes} onChange={chooseTimer} />
        </BottomSheet>
      )}
    </>
  );
}
