export const common = {
  appName: 'Moonlull',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  dismiss: 'Dismiss',
  done: 'Done',
  save: 'Save',
  undo: 'Undo',
  openSettings: 'Open settings',
  decrease: 'Decrease {{label}}',
  increase: 'Increase {{label}}',
  days: '{{count}} d',
  hours: '{{count}} h',
  minutes: '{{count}} min',
  am: 'AM',
  pm: 'PM',
  characterCount: '{{count}}/{{limit}}',
  tooLong: 'Use {{limit}} characters or fewer.',
} as const;

export const moon = {
  summary: '{{phaseName}} · {{percent}}%',
  phases: {
    'New Moon': 'New Moon',
    'Waxing Crescent': 'Waxing Crescent',
    'First Quarter': 'First Quarter',
    'Waxing Gibbous': 'Waxing Gibbous',
    'Full Moon': 'Full Moon',
    'Waning Gibbous': 'Waning Gibbous',
    'Last Quarter': 'Last Quarter',
    'Waning Crescent': 'Waning Crescent',
  },
} as const;

export const storage = {
  unreadable:
    'Your saved data couldn’t be opened. It’s untouched, but new changes won’t be saved. Restart Moonlull to try again.',
  newerVersion:
    'Your data was saved by a newer Moonlull. It’s untouched, but new changes won’t be saved until you update the app.',
  setAside:
    'Some saved items were damaged and have been set aside. Please check your alarms and mixes.',
  writeFailed:
    'Your latest changes aren’t saved yet. Free up some space on your phone.',
  retry: 'Try again',
} as const;

export const errorRecovery = {
  title: 'Something went wrong',
  message: 'Your sounds, alarms and saved mixes are not affected.',
  action: 'Back to Home',
  stopAlarm: 'Stop alarm',
} as const;
