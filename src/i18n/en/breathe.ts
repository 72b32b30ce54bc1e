export const breathe = {
  title: 'Breathe',
  technique: '4-7-8',
  phases: {inhale: 'Breathe in', hold: 'Hold', exhale: 'Breathe out'},
  steps: {
    inhale: 'In {{count}}',
    hold: 'Hold {{count}}',
    exhale: 'Out {{count}}',
  },
  stepsLabel:
    'Breathe in for {{inhale}} seconds, hold for {{hold}}, breathe out for {{exhale}}',
  cycles: 'Cycles',
  totalSeconds: '{{seconds}} s',
  totalMinutes: '{{minutes}}\u00A0min {{seconds}}\u00A0s',
  cycleProgress: 'Cycle {{number}} of {{total}}',
  start: 'Start',
  end: 'End session',
  completed_one: '{{count}} cycle completed',
  completed_other: '{{count}} cycles completed',
  doneHint: 'Let your breath settle.',
  again: 'Go again',
  finish: 'Finish',
} as const;
