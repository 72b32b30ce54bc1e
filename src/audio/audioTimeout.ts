import {SECOND_MS} from '../domain/time';
import type {AudioOutput} from '../services/audioOutput';

/**
 * Calls `callback` after `delayMs` on the audio clock, which unlike setTimeout
 * runs on Android with the screen off. Returns a function that cancels it.
 */
export function setAudioTimeout(
  output: AudioOutput,
  delayMs: number,
  callback: () => void,
): () => void {
  const {context} = output;
  let isPending = true;
  const source = output.createSilentSource(() => {
    source.disconnect();
    if (isPending) {
      isPending = false;
      callback();
    }
  });
  source.connect(context.destination);
  source.start(context.currentTime);
  source.stop(context.currentTime + Math.max(0, delayMs) / SECOND_MS);

  return () => {
    if (isPending) {
      isPending = false;
      // The phone library frees a source only after it has rendered its end.
      source.stop(context.currentTime);
    }
  };
}
