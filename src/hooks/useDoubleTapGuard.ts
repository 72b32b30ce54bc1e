import {useEffect, useRef} from 'react';

const GUARD_MS = 700;

/**
 * For a button that appears where the user has just tapped. Returns a wrapper
 * whose handlers ignore presses for a moment after `appearanceKey` changes.
 */
export function useDoubleTapGuard(appearanceKey: unknown) {
  const appearedAtRef = useRef(0);
  useEffect(() => {
    appearedAtRef.current = Date.now();
  }, [appearanceKey]);

  return (onPress: () => void) => () => {
    // The absolute value keeps the button working if the phone's clock is set back.
    if (Math.abs(Date.now() - appearedAtRef.current) >= GUARD_MS) {
      onPress();
    }
  };
}
