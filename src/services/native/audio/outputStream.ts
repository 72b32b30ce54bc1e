import {AudioContext} from 'react-native-audio-api';
import {SOUND_SAMPLE_RATE} from '../../../domain/catalogue';

/** One library context, which owns one output stream of the phone. */
export interface OutputStream {
  readonly context: AudioContext;
  /** In seconds on the app's audio clock, which continues from stream to stream. */
  getCurrentTime(): number;
  convertToContextTime(time: number): number;
  /** Runs `command` after the first successful `resume`, in order of the calls. */
  runAfterStart(command: () => void): void;
  /** Returns a function that removes `handler`. */
  onClose(handler: () => void): () => void;
  resume(): Promise<void>;
  close(): Promise<void>;
}

/** Creates a suspended stream whose clock starts at `startTime`. */
export function createOutputStream(startTime: number): OutputStream {
  const context = new AudioContext({sampleRate: SOUND_SAMPLE_RATE});
  const closeHandlers = new Set<() => void>();
  let pendingCommands: Array<() => void> | null = [];

  return {
    context,
    getCurrentTime: () => startTime + context.currentTime,
    convertToContextTime: time => Math.max(0, time - startTime),
    runAfterStart(command) {
      if (pendingCommands) {
        pendingCommands.push(command);
      } else {
        command();
      }
    },
    onClose(handler) {
      closeHandlers.add(handler);
      return () => closeHandlers.delete(handler);
    },
    async resume() {
      await context.resume();
      pendingCommands?.forEach(command => command());
      pendingCommands = null;
    },
    close() {
      closeHandlers.forEach(handler => handler());
      return context.close();
    },
  };
}
