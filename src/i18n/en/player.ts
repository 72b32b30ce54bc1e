export const player = {
  play: 'Play',
  pause: 'Pause',
  playSound: 'Play {{name}}, {{status}}',
  loop: 'Loop',
  loopPlaying: 'Loop · Playing',
  open: 'Open player, {{title}}, {{status}}',
  openMixer: 'Open Mixer',
  masterVolume: 'Volume',
  paused: 'Paused',

  stopped: 'Stopped',
  noTimer: 'No timer',
  withTimer: {
    playing: 'Stops in {{countdown}}',
    fading: 'Fading out · {{countdown}}',
    paused: 'Paused · {{countdown}} left',
  },
  mixReplaced: 'Unsaved mix replaced',
  loadFailed: '{{name}} couldn’t be played. Please try again.',
  startFailed: 'Sound can’t start right now. Is a call in progress?',
  soundsMissing_one: 'A sound in this mix is no longer available',
  soundsMissing_other: '{{count}} sounds in this mix are no longer available',
} as const;

export const mixer = {
  title: 'Mixer',
  addToMix: '+ Mix',
  inMix: 'In mix',
  inMixLabel: 'In mix: remove {{name}}',
  addSoundLabel: 'Add {{name}} to mix',
  removeSoundLabel: 'Remove {{name}} from mix',
  volumeLabel: '{{name}} volume',
  addSound: 'Add a sound',
  emptyHint: 'Blend up to {{count}}',
  full: 'Mix holds up to {{count}} sounds',
  timer: 'Timer',
  timerLabel: 'Timer, {{countdown}} left',
  saved: 'Saved “{{name}}”',
} as const;

export const mixes = {
  saveTitle: 'Save mix',
  nameLabel: 'Mix name',
  namePlaceholder: 'Rain night',
  nameEmpty: 'Give your mix a name.',
  nameTaken: 'You already have a mix with this name.',
  replaceTitle: 'Replace “{{name}}”?',
  replaceMessage:
    'The saved mix will take the sounds and volumes that are in the Mixer now.',
  replace: 'Replace',
  play: 'Play {{name}}',
  options: 'Options for {{name}}',
  rename: 'Rename',
  renameTitle: 'Rename mix',
  deleteTitle: 'Delete “{{name}}”?',
  deleteMessage: 'This can’t be undone.',
  deleteSoothingMessage:
    'The baby monitor uses this mix. Deleting it stops the monitor until you choose another.',
} as const;

export const timer = {
  title: 'Sleep timer',
  off: 'Off',
  custom: 'Custom',
  offHint: 'Plays until you stop it',
  stopsAt: 'Fades out and stops at {{time}}',
  waitingHint: 'Counts down while sound plays',
  customLabel: 'Minutes',
  customPlaceholder: '{{min}} to {{max}}',
  customError: 'Enter a whole number from {{min}} to {{max}}.',
  set: 'Set timer',
} as const;
