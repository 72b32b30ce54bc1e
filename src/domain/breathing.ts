import {SECOND_MS} from './time';

export const BREATH_PHASES = ['inhale', 'hold', 'exhale'] as const;

export type BreathPhase = (typeof BREATH_PHASES)[number];

export const BREATH_PHASE_SEC: Record<BreathPhase, number> = {
  inhale: 4,
  hold: 7,
  exhale: 8,
};

export const MIN_BREATH_CYCLES = 1;
export const MAX_BREATH_CYCLES = 6;
export const DEFAULT_BREATH_CYCLES = 4;

/** When each phase ends, from the start of its cycle. */
export const BREATH_PHASE_END_MS = BREATH_PHASES.map((_, phaseIndex) =>
  BREATH_PHASES.slice(0, phaseIndex + 1).reduce(
    (totalMs, phase) => totalMs + BREATH_PHASE_SEC[phase] * SECOND_MS,
    0,
  ),
);

export const BREATH_CYCLE_MS = Math.max(...BREATH_PHASE_END_MS);

export interface BreathStep {
  phase: BreathPhase;
  completedCycles: number;
  /** When the phase ends, from the start of the session. */
  endOffsetMs: number;
}

/** `stepIndex` counts phases from the start of the session. */
export function getBreathStep(stepIndex: number): BreathStep {
  const phaseIndex = stepIndex % BREATH_PHASES.length;
  const completedCycles = Math.floor(stepIndex / BREATH_PHASES.length);
  return {
    phase: BREATH_PHASES[phaseIndex],
    completedCycles,
    endOffsetMs:
      completedCycles * BREATH_CYCLE_MS + BREATH_PHASE_END_MS[phaseIndex],
  };
}
