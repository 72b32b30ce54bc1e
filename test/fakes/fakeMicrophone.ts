import type {
  Microphone,
  MicrophoneOptions,
} from '../../src/services/microphone';
import {nativeTimers, type NativeTimeoutId} from './nativeTimers';

const BLOCK_MS = 500;
/** About -70 dBFS. */
const ROOM_AMPLITUDE = 0.0003;

/** Delivers a quiet room in real time, or the samples queued with `queueSamples`. */
export class FakeMicrophone implements Microphone {
  /** Null while stopped. */
  options: MicrophoneOptions | null = null;
  /** `stalled` delivers nothing and `muted` delivers zeros, as when another app has the microphone. */
  condition: 'working' | 'stalled' | 'muted' | 'unavailable' = 'working';

  private queuedSamples: Float32Array = new Float32Array(0);
  private roomBlock = new Float32Array(0);
  private timeoutId: NativeTimeoutId;

  async start(options: MicrophoneOptions) {
    await this.stop();
    if (this.condition === 'unavailable') {
      throw new Error('The microphone is unavailable');
    }
    this.options = options;
    this.roomBlock = Float32Array.from(
      {length: (options.sampleRate * BLOCK_MS) / 1000},
      (_, index) => ROOM_AMPLITUDE * Math.sin(index * index),
    );
    this.scheduleBlock();
  }

  async stop() {
    nativeTimers.clearTimeout(this.timeoutId);
    this.options = null;
  }

  queueSamples(samples: Float32Array) {
    this.queuedSamples = samples;
  }

  private takeBlock(): Float32Array {
    const {length} = this.roomBlock;
    if (this.queuedSamples.length < length) {
      return this.roomBlock;
    }
    const block = this.queuedSamples.subarray(0, length);
    this.queuedSamples = this.queuedSamples.subarray(length);
    return block;
  }

  private scheduleBlock() {
    this.timeoutId = nativeTimers.setTimeout(() => {
      this.scheduleBlock();
      const block = this.takeBlock();
      if (this.condition === 'working') {
        this.options?.onSamples(block);
      } else if (this.condition === 'muted') {
        this.options?.onSamples(new Float32Array(block.length));
      }
    }, BLOCK_MS);
  }
}
