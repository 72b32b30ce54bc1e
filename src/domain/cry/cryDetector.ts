import {PitchDetector} from 'pitchy';
import {createEpisodeTracker, type CryEvent} from './episodeTracker';
import {computeMeanSquare, convertToDbfs, MIN_LEVEL_DBFS} from './level';
import {LEVEL_THRESHOLDS_DBFS, type Sensitivity} from './sensitivity';

export type {CryEvent};

export const DETECTOR_SAMPLE_RATE = 16000;

export type CryDetector = {
  processBlock(samples: Float32Array): CryEvent[];
  getLevelDbfs(): number;
};

const PITCH_FRAME_LENGTH = 512;

export function createCryDetector(sensitivity: Sensitivity): CryDetector {
  const pitchDetector = PitchDetector.forFloat32Array(PITCH_FRAME_LENGTH);
  const episodeTracker = createEpisodeTracker();
  const window = new Float32Array(DETECTOR_SAMPLE_RATE);
  let sampleCount = 0;
  let timeSec = 0;
  let levelDbfs = MIN_LEVEL_DBFS;
  let positiveEndTimesSec: number[] = [];

  function hasCryPitch(): boolean {
    return [0, 4000, 8000, 12000].some(offset => {
      const [pitchHz, clarity] = pitchDetector.findPitch(
        window.subarray(offset, offset + PITCH_FRAME_LENGTH),
        DETECTOR_SAMPLE_RATE,
      );
      return clarity > 0.8 && pitchHz >= 250 && pitchHz <= 700;
    });
  }

  function processWindow(): CryEvent | null {
    timeSec += 1;
    levelDbfs = convertToDbfs(computeMeanSquare(window));
    positiveEndTimesSec = positiveEndTimesSec.filter(end => timeSec - end < 5);
    if (levelDbfs <= LEVEL_THRESHOLDS_DBFS[sensitivity] || !hasCryPitch()) {
      return episodeTracker.advanceTo(timeSec, null);
    }
    positiveEndTimesSec.push(timeSec);
    return episodeTracker.advanceTo(
      timeSec,
      positiveEndTimesSec.length >= 3
        ? {startSec: positiveEndTimesSec[0] - 1, endSec: timeSec}
        : null,
    );
  }

  return {
    processBlock(samples) {
      const events: CryEvent[] = [];
      for (const sample of samples) {
        window[sampleCount++] = sample;
        if (sampleCount === window.length) {
          sampleCount = 0;
          const event = processWindow();
          if (event) {
            events.push(event);
          }
        }
      }
      return events;
    },
    getLevelDbfs: () => levelDbfs,
  };
}
