export const settings = {
  title: 'Settings',
  theme: 'Theme',
  themes: {night: 'Night', day: 'Day', system: 'Match phone'},
  playback: 'Sound and touch',
  defaultTimer: 'Default timer',
  defaultTimerHint:
    'The sleep timer that starts when you begin listening. You can change it in the player.',
  mixWithOthers: 'Play alongside other apps',
  mixWithOthersHint:
    'Lock-screen controls and pausing for calls may not work while this is turned on.',
  haptics: 'Haptics',
  hapticsHint: 'Gentle pulses in Breathe',
  deleteData: 'Delete all my data',
  deleteTitle: 'Delete all your data?',
  deleteMessage:
    'This removes your mixes, alarms, postcards, baby monitor log and settings from this phone. Sounds, the focus timer and the baby monitor stop, and no alarm will ring. This can’t be undone.',
  deleteConfirm: 'Delete all',
  deleting: 'Deleting…',
  deleted: 'All your data has been deleted',
  deleteFailed:
    'Some of your data couldn’t be deleted and is still on this phone.',
  about: {
    title: 'About',
    summary: 'Privacy and credits',
    version: 'Version {{version}}',
    privacyTitle: 'Privacy',
    privacy: {
      data: {
        title: 'No data is collected',
        text: 'Moonlull has no account, ads or tracking. Your mixes, alarms and postcards stay on this phone.',
      },
      microphone: {
        title: 'Nothing is recorded',
        text: 'The baby monitor listens on this phone only. What it hears is never stored or sent.',
      },
      weather: {
        title: 'Weather is the one exception',
        text: 'With weather on in the Clock, your coordinates, rounded to 2 decimals (about 1 km), go to Open-Meteo. Its logs may keep them for 90 days.',
      },
    },
    creditsTitle: 'Credits',
    sounds: 'Sounds',
    soundsCredit: 'Every sound is Moonlull’s own',
    credits: {
      figtree: 'Typeface · SIL Open Font License',
      lucide: 'Icons · ISC License',
      geoNames: 'Place names · CC BY 4.0',
      openMeteo: 'Weather data · CC BY 4.0',
    },
    linkFailed: '{{url}} couldn’t be opened.',
  },
} as const;
