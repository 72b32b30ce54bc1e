export const SENSITIVITIES = ['low', 'medium', 'high'] as const;

export type Sensitivity = (typeof SENSITIVITIES)[number];

/** RMS level that a 1 s window must exceed to count as crying. */
export const LEVEL_THRESHOLDS_DBFS: Record<Sensitivity, number> = {
  low: -25,
  medium: -32,
  high: -40,
};
