import {
  createCryDetector,
  DETECTOR_SAMPLE_RATE,
  type CryEvent,
} from '../../src/domain/cry/cryDetector';
import type {Sensitivity} from '../../src/domain/cry/sensitivity';

/** `timeSec` is the end of the block that produced the event. */
export type TimedCryEvent = CryEvent & {timeSec: number};

const BLOCK_LENGTH = DETECTOR_SAMPLE_RATE / 20;

/** Streams `samples` through a new detector in 50 ms blocks. */
export function detectCry(
  samples: Float32Array,
  sensitivity: Sensitivity,
): TimedCryEvent[] {
  const detector = createCryDetector(sensitivity);
  const events: TimedCryEvent[] = [];
  for (let offset = 0; offset < samples.length; offset += BLOCK_LENGTH) {
    const block = samples.subarray(offset, offset + BLOCK_LENGTH);
    const timeSec = (offset + block.length) / DETECTOR_SAMPLE_RATE;
    for (const event of detector.processBlock(block)) {
      events.push({...event, timeSec});
    }
  }
  return events;
}
