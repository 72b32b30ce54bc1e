import {useIsFocused} from '@react-navigation/native';
import {useIsSheetOpen} from '../sheets/OpenSheetCount';
import {ToastHost} from '../ui/ToastHost';

/** Shows toasts in the top screen's own colours. A sheet would cover them, so it shows its own. */
export function ScreenToastHost() {
  const isFocused = useIsFocused();
  const isSheetOpen = useIsSheetOpen();
  return isFocused && !isSheetOpen ? <ToastHost /> : null;
}
