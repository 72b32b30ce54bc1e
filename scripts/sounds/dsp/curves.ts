import type {Loop} from './loop';
import {toGain, wrapIndex, type Curve} from './signal';

/** Points in ascending order of `x`. */
export type Breakpoints = readonly (readonly [x: number, y: number])[];

/** Linear interpolation that holds the first and last values outside the range. */
export function interpolate(points: Breakpoints, x: number): number {
  const nextIndex = points.findIndex(point => point[0] > x);
  if (nextIndex === 0) {
    return points[0][1];
  }
  if (nextIndex === -1) {
    return points[points.length - 1][1];
  }
  const [startX, startY] = points[nextIndex - 1];
  const [endX, endY] = points[nextIndex];
  return startY + ((endY - startY) * (x - startX)) / (endX - startX);
}

/** Raised cosine: 0 for `progress` <= 0 and 1 for `progress` >= 1. */
export function getFadeGain(progress: number): number {
  return progress >= 1
    ? 1
    : 0.5 - 0.5 * Math.cos(Math.PI * Math.max(0, progress));
}

/** Unity gain between a fade-in and a fade-out that ends at `durationSeconds`. */
export function createGate(
  durationSeconds: number,
  attackSeconds: number,
  releaseSeconds: number,
): Curve {
  return seconds =>
    getFadeGain(seconds / attackSeconds) *
    getFadeGain((durationSeconds - seconds) / releaseSeconds);
}

/** A smooth random curve within about -1..1 that repeats with the loop. */
export function createDrift(loop: Loop, rateHz: number): Curve {
  const knotCount = Math.max(3, Math.round(loop.seconds * rateHz));
  const knots = Array.from({length: knotCount}, () =>
    loop.random.drawUniform([-1, 1]),
  );
  const phase = loop.random.drawUniform();
  return seconds => {
    const position = (seconds / loop.seconds) * knotCount + phase;
    const index = wrapIndex(Math.floor(position), knotCount);
    const t = position - Math.floor(position);
    const a = knots[(index + knotCount - 1) % knotCount];
    const b = knots[index];
    const c = knots[(index + 1) % knotCount];
    const d = knots[(index + 2) % knotCount];
    // Catmull-Rom spline from knot b to knot c.
    const cubic = 3 * (b - c) + d - a;
    const quadratic = 2 * a - 5 * b + 4 * c - d;
    return b + 0.5 * t * (c - a + t * (quadratic + t * cubic));
  };
}

/** A gain that drifts within about ±`depthDb`. */
export function createGainDrift(
  loop: Loop,
  rateHz: number,
  depthDb: number,
): Curve {
  const getDrift = createDrift(loop, rateHz);
  return seconds => toGain(depthDb * getDrift(seconds));
}
