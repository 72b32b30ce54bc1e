import {useIsFocused} from '@react-navigation/native';
import {useAppSelector} from './useStore';

/** True while the calling screen is on top and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  return useAppSelector(state => isFocused && state.app.isInForeground);
}
