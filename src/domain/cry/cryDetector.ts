import {
  createEpisodeTracker,
  type CryEvent,
  type TimeRange,
} from './episodeTracker';
import {createFrameAnalyzer, type Frame} from './frameAnalyzer';
import {findInfantVoice} from './infantVoice';
import {LEVEL_THRESHOLDS_DBFS, type Sensitivity} from './sensitivity';
import {DETECTOR_SAMPLE_RATE, FRAME_LENGTH, FRAMES_PER_SEC} from './timing';
import {
  computeWindowLevelDbfs,
  createWindowRule,
  HISTORY_FRAME_COUNT,
  STEP_FRAME_COUNT,
  WINDOW_FRAME_COUNT,
} from './windowRule';

export {DETECTOR_SAMPLE_RATE, type CryEvent};

export type CryDetector = {
  /**
   * Takes the next mono samples at DETECTOR_SAMPLE_RATE, in a block of any
   * length. The caller may reuse `samples` afterwards.
   */
  processBlock(samples: Float32Array): CryEvent[];
  /** RMS level of the last second: the value that the threshold applies to. */
  getLevelDbfs(): number;
};

/** See docs/cry-detection.md for the method and its measured accuracy. */
export function createCryDetector(sensitivity: Sensitivity): CryDetector {
  const thresholdDbfs = LEVEL_THRESHOLDS_DBFS[sensitivity];
  const frameAnalyzer = createFrameAnalyzer(thresholdDbfs);
  const windowRule = createWindowRule(thresholdDbfs);
  const episodeTracker = createEpisodeTracker();

  const frameSamples = new Float32Array(FRAME_LENGTH);
  let bufferedSampleCount = 0;
  const history: Frame[] = [];
  let totalFrameCount = 0;

  function getWindowFrames(): Frame[] {
    return history.slice(-WINDOW_FRAME_COUNT);
  }

  function findCrying(): TimeRange | null {
    const voice = findInfantVoice(history);
    if (voice === null) {
      return null;
    }
    const discardedFrameCount = totalFrameCount - history.length;
    return {
      startSec: (discardedFrameCount + voice.startIndex) / FRAMES_PER_SEC,
      endSec: (discardedFrameCount + voice.endIndex) / FRAMES_PER_SEC,
    };
  }

  function processFrame(): CryEvent | null {
    history.push(frameAnalyzer.analyzeFrame(frameSamples));
    if (history.length > HISTORY_FRAME_COUNT) {
      history.shift();
    }
    totalFrameCount++;
    if (totalFrameCount % STEP_FRAME_COUNT !== 0) {
      return null;
    }
    const isRuleSatisfied = windowRule.addWindow(getWindowFrames());
    return episodeTracker.advanceTo(
      totalFrameCount / FRAMES_PER_SEC,
      isRuleSatisfied ? findCrying() : null,
    );
  }

  function processBlock(samples: Float32Array): CryEvent[] {
    const events: CryEvent[] = [];
    let offset = 0;
    while (offset < samples.length) {
      const chunk = samples.subarray(
        offset,
        offset + FRAME_LENGTH - bufferedSampleCount,
      );
      frameSamples.set(chunk, bufferedSampleCount);
      offset += chunk.length;
      bufferedSampleCount += chunk.length;
      if (bufferedSampleCount === FRAME_LENGTH) {
        bufferedSampleCount = 0;
        const event = processFrame();
        if (event !== null) {
          events.push(event);
        }
      }
    }
    return events;
  }

  return {
    processBlock,
    getLevelDbfs: () => computeWindowLevelDbfs(getWindowFrames()),
  };
}
