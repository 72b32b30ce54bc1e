export const home = {
  goodMorning: 'Good morning',
  goodAfternoon: 'Good afternoon',
  goodEvening: 'Good evening',
  goodNight: 'Good night',
  yourMixes: 'Your mixes',
  sounds: 'Sounds',
  tools: 'Tools',
  soundCount_one: '{{count}} sound',
  soundCount_other: '{{count}} sounds',
  blendUpTo: 'Blend up to {{count}}',
  firstMixTitle: 'Make your first mix',
  firstMixHint: 'Blend rain, wind and fire, then save it here.',
} as const;

export const categories = {
  customMixer: {name: 'Custom Mixer'},
  relaxSleep: {
    name: 'Relax & Sleep',
    description: 'Rain, water and wind to drift off to',
  },
  kidsZone: {
    name: 'Kids Zone',
    description: 'Soft, familiar sounds for little sleepers',
  },
  tinnitusRelief: {
    name: 'Tinnitus Relief',
    description: 'Even noise to play at a low volume',
  },
  focusStudy: {
    name: 'Focus & Study',
    description: 'Steady sounds that cover distractions',
  },
  zenMindfulness: {
    name: 'Zen & Mindfulness',
    description: 'Bowls and mantras for meditation',
  },
  travelMode: {
    name: 'Travel Mode',
    description: 'Smooth over cabin and engine noise',
  },
  petCalming: {
    name: 'Pet Calming',
    description: 'Company for pets on loud nights',
  },
} as const;
