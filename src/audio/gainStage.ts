import type {AudioContext, AudioNode} from '../services/audioOutput';

export interface RampPoint {
  /** Seconds from now. */
  delaySec: number;
  gain: number;
}

export interface GainStage {
  readonly node: AudioNode;
  /** Replaces all scheduled changes with linear ramps from the current gain through `points`. */
  scheduleRamps(points: RampPoint[]): void;
}

interface Breakpoint {
  time: number;
  gain: number;
}

function interpolateGain(breakpoints: Breakpoint[], time: number): number {
  const nextIndex = breakpoints.findIndex(breakpoint => breakpoint.time > time);
  if (nextIndex === -1) {
    return breakpoints[breakpoints.length - 1].gain;
  }
  const previous = breakpoints[nextIndex - 1];
  const next = breakpoints[nextIndex];
  const progress = (time - previous.time) / (next.time - previous.time);
  return previous.gain + (next.gain - previous.gain) * progress;
}

/**
 * Creates a gain node connected to `destination`. The stage tracks its own
 * envelope, because `gain.value` is stale while the node is not rendering.
 */
export function createGainStage(
  context: AudioContext,
  destination: AudioNode,
  initialGain: number,
): GainStage {
  const node = context.createGain();
  node.gain.value = initialGain;
  node.connect(destination);
  let breakpoints: Breakpoint[] = [{time: 0, gain: initialGain}];

  return {
    node,
    scheduleRamps(points) {
      const now = context.currentTime;
      const currentGain = interpolateGain(breakpoints, now);
      const targets = points.map(({delaySec, gain}) => ({
        time: now + delaySec,
        gain,
      }));
      breakpoints = [{time: now, gain: currentGain}, ...targets];

      // A ramp starts at the previous event, so one is needed at the current time.
      node.gain.cancelAndHoldAtTime(now);
      node.gain.setValueAtTime(currentGain, now);
      for (const {time, gain} of targets) {
        node.gain.linearRampToValueAtTime(gain, time);
      }
    },
  };
}
