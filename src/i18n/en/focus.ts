export const focus = {
  title: 'Focus',
  phases: {focus: 'Focus', shortBreak: 'Short break', longBreak: 'Long break'},
  captions: {
    focus: 'Session {{number}} of {{total}}',
    shortBreak: '{{completed}} of {{total}} done',
    longBreak: 'All {{total}} done',
  },
  paused: 'Paused',
  setComplete: 'Set complete',
  tileBreak: 'Break {{countdown}}',
  start: 'Start',
  resume: 'Resume',
  pause: 'Pause',
  skip: 'Skip',
  reset: 'Reset',
  sound: 'Background sound',
  soundPaused: 'Sound paused',
  noSound: 'None',
  soundHint: 'Plays while you focus, and rests during breaks.',
  restoreSound: 'Turn {{name}} back on',
  soothingMixPlaying:
    'Your baby’s soothing mix is playing, so the focus sound stays off.',
  settingsTitle: 'Focus settings',
  cyclesBeforeLong: 'Sessions',
  cyclesBeforeLongHint: 'Before a long break',
  setDuration: 'A full set takes {{duration}}.',
  appliesNext: 'New lengths apply from the next session or break.',
  warnings: {
    notifications:
      'Notifications are off, so you won’t get a tone or an alert when time is up.',
    exactAlarms:
      'Alerts may arrive late. Allow Moonlull to set alarms and reminders.',
  },
  scheduleFailed: 'Focus alerts couldn’t be scheduled. The timer still runs.',
  notifications: {
    focus: {
      title: 'Time to focus',
      body: 'Session {{number}} of {{total}} · {{duration}}',
    },
    shortBreak: {
      title: 'Time for a short break',
      body: '{{completed}} of {{total}} sessions done. Rest for {{duration}}.',
    },
    longBreak: {
      title: 'Time for a long break',
      body: 'All {{total}} sessions done. Rest for {{duration}}.',
    },
    setCompleteBody: 'Your long break is over. Well done.',
  },
} as const;
