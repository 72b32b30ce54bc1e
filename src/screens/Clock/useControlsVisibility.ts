import {useCallback, useEffect, useState} from 'react';
import {SECOND_MS} from '../../domain/time';

export const CONTROLS_TIMEOUT_MS = 5 * SECOND_MS;

/** Shows the controls until 5 s after their last use. The timeout waits while `isHeld`. */
export function useControlsVisibility(isHeld: boolean) {
  // Zero while hidden. Each increment restarts the timeout.
  const [interactionCount, setInteractionCount] = useState(0);

  useEffect(() => {
    if (interactionCount === 0 || isHeld) {
      return;
    }
    const timeoutId = setTimeout(
      () => setInteractionCount(0),
      CONTROLS_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [interactionCount, isHeld]);

  const showControls = useCallback(
    () => setInteractionCount(count => count + 1),
    [],
  );
  return {areControlsVisible: interactionCount > 0, showControls};
}
