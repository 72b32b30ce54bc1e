export type CryEvent = {
  type: 'started' | 'continued' | 'ended';
  /** Time from the start of the episode to the last crying heard. */
  durationSec: number;
};

/** An interval of the audio stream, in seconds from its first sample. */
export type TimeRange = {startSec: number; endSec: number};

export type EpisodeTracker = {
  /**
   * Advances to `timeSec`. `crying` is the interval that satisfies the
   * detection rule at that time, or null when the rule is not satisfied.
   */
  advanceTo(timeSec: number, crying: TimeRange | null): CryEvent | null;
};

const EPISODE_TIMEOUT_SEC = 20;
const CONTINUED_INTERVAL_SEC = 1;

/** Merges detections less than EPISODE_TIMEOUT_SEC apart into one episode. */
export function createEpisodeTracker(): EpisodeTracker {
  let episode: TimeRange | null = null;
  let lastEventTimeSec = 0;

  function createEvent(type: CryEvent['type'], range: TimeRange): CryEvent {
    return {type, durationSec: range.endSec - range.startSec};
  }

  function handleCrying(timeSec: number, crying: TimeRange): CryEvent | null {
    if (episode === null) {
      episode = {...crying};
      lastEventTimeSec = timeSec;
      return createEvent('started', episode);
    }
    episode.endSec = crying.endSec;
    if (timeSec - lastEventTimeSec < CONTINUED_INTERVAL_SEC) {
      return null;
    }
    lastEventTimeSec = timeSec;
    return createEvent('continued', episode);
  }

  function handleNoCrying(timeSec: number): CryEvent | null {
    if (episode === null || timeSec - episode.endSec < EPISODE_TIMEOUT_SEC) {
      return null;
    }
    const event = createEvent('ended', episode);
    episode = null;
    return event;
  }

  return {
    advanceTo(timeSec, crying) {
      // The rule stays satisfied for a few seconds after the last crying.
      const isNewCrying =
        crying !== null && (episode === null || crying.endSec > episode.endSec);
      return isNewCrying
        ? handleCrying(timeSec, crying)
        : handleNoCrying(timeSec);
    },
  };
}
