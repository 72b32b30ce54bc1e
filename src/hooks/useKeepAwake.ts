import {useEffect} from 'react';
import {useIsScreenVisible} from './useIsScreenVisible';
import {useServices} from './useServices';

// One screen can acquire before the previous one releases.
let holderCount = 0;

/** Keeps the display on while `isEnabled` and the calling screen is visible. */
export function useKeepAwake(isEnabled = true) {
  const {display} = useServices();
  const isHolding = useIsScreenVisible() && isEnabled;

  useEffect(() => {
    if (!isHolding) {
      return;
    }
    holderCount += 1;
    display.setKeepAwake(true);
    return () => {
      holderCount -= 1;
      display.setKeepAwake(holderCount > 0);
    };
  }, [display, isHolding]);
}
