import {z} from 'zod';
import {MINUTE_MS} from './time';

export const FOCUS_PHASES = ['focus', 'shortBreak', 'longBreak'] as const;

export const FOCUS_RANGES = {
  focusMin: {min: 1, max: 120},
  shortBreakMin: {min: 1, max: 30},
  longBreakMin: {min: 1, max: 60},
  cyclesBeforeLong: {min: 2, max: 8},
};

const createRangeSchema = ({min, max}: {min: number; max: number}) =>
  z.int().min(min).max(max);

export const focusSettingsSchema = z.object({
  focusMin: createRangeSchema(FOCUS_RANGES.focusMin),
  shortBreakMin: createRangeSchema(FOCUS_RANGES.shortBreakMin),
  longBreakMin: createRangeSchema(FOCUS_RANGES.longBreakMin),
  cyclesBeforeLong: createRangeSchema(FOCUS_RANGES.cyclesBeforeLong),
});

const focusStepSchema = z.object({
  phase: z.enum(FOCUS_PHASES),
  /** The number of focus phases that have ended in this set. */
  cycleIndex: z.int().min(0).max(FOCUS_RANGES.cyclesBeforeLong.max),
  /** Fixed when the phase begins, so a settings change affects only later phases. */
  durationMs: z.int().positive(),
});

export const focusRunSchema = z.discriminatedUnion('status', [
  focusStepSchema.extend({status: z.literal('running'), endsAt: z.int()}),
  focusStepSchema.extend({
    status: z.literal('paused'),
    remainingMs: z.int().positive(),
  }),
]);

export type FocusPhase = (typeof FOCUS_PHASES)[number];
export type FocusSettings = z.infer<typeof focusSettingsSchema>;
/** One phase of a set, which runs from the first focus phase to the end of the long break. */
export type FocusStep = z.infer<typeof focusStepSchema>;
export type FocusRun = z.infer<typeof focusRunSchema>;
export type RunningFocusRun = Extract<FocusRun, {status: 'running'}>;

export const DEFAULT_FOCUS_SETTINGS: FocusSettings = {
  focusMin: 25,
  shortBreakMin: 5,
  longBreakMin: 15,
  cyclesBeforeLong: 4,
};

function createStep(
  phase: FocusPhase,
  cycleIndex: number,
  settings: FocusSettings,
): FocusStep {
  return {phase, cycleIndex, durationMs: settings[`${phase}Min`] * MINUTE_MS};
}

export function getFirstStep(settings: FocusSettings): FocusStep {
  return createStep('focus', 0, settings);
}

/** Returns null after the long break. */
export function getNextStep(
  {phase, cycleIndex}: FocusStep,
  settings: FocusSettings,
): FocusStep | null {
  if (phase === 'longBreak') {
    return null;
  }
  if (phase === 'shortBreak') {
    return createStep('focus', cycleIndex, settings);
  }
  // `cycleIndex` can exceed a `cyclesBeforeLong` that was lowered during the set.
  const isLastCycle = cycleIndex + 1 >= settings.cyclesBeforeLong;
  return createStep(
    isLastCycle ? 'longBreak' : 'shortBreak',
    cycleIndex + 1,
    settings,
  );
}

/** The number of focus phases that the set of `step` will have had at its end. */
export function getCycleCount(
  {phase, cycleIndex}: FocusStep,
  {cyclesBeforeLong}: FocusSettings,
): number {
  return phase === 'longBreak'
    ? cycleIndex
    : Math.max(cyclesBeforeLong, cycleIndex + 1);
}

export function createRunningRun(
  {phase, cycleIndex, durationMs}: FocusStep,
  endsAt: number,
): RunningFocusRun {
  return {status: 'running', phase, cycleIndex, durationMs, endsAt};
}

export function createPausedRun(
  {phase, cycleIndex, durationMs}: FocusStep,
  remainingMs: number,
): FocusRun {
  return {status: 'paused', phase, cycleIndex, durationMs, remainingMs};
}

/** Lists `run` and every later phase of its set, each with its end timestamp. */
export function listRemainingPhases(
  run: RunningFocusRun,
  settings: FocusSettings,
): RunningFocusRun[] {
  const nextStep = getNextStep(run, settings);
  if (!nextStep) {
    return [run];
  }
  const nextRun = createRunningRun(nextStep, run.endsAt + nextStep.durationMs);
  return [run, ...listRemainingPhases(nextRun, settings)];
}

export function getRemainingMs(run: FocusRun, now: number): number {
  return run.status === 'paused'
    ? run.remainingMs
    : Math.min(run.durationMs, Math.max(0, run.endsAt - now));
}

export function getSetDurationMs(settings: FocusSettings): number {
  const {focusMin, shortBreakMin, longBreakMin, cyclesBeforeLong} = settings;
  const shortBreakCount = cyclesBeforeLong - 1;
  return (
    (cyclesBeforeLong * focusMin +
      shortBreakCount * shortBreakMin +
      longBreakMin) *
    MINUTE_MS
  );
}
