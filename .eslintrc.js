/** Each layer of src/ may import only the layers that follow it. */
const LAYERS = [
  'screens',
  'components',
  'hooks',
  'redux',
  'audio',
  'services',
  'domain',
];

const NATIVE_ONLY_LIBRARIES = [
  '@react-native-async-storage/*',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@sayem314/*',
  'react-native-audio-api',
  'react-native-fs',
  'react-native-geolocation-service',
  'react-native-haptic-feedback',
  'react-native-localize',
  'react-native-notify-kit',
  'react-native-permissions',
  'react-native-share',
  'react-native-view-shot',
];

const TOOLING_PATTERN = {
  group: ['**/dev/**', '**/test/**'],
  message: 'The app must build with dev/ and test/ deleted.',
};

const NATIVE_PATTERN = {
  group: ['**/native/**', '!@react-navigation/*', ...NATIVE_ONLY_LIBRARIES],
  message: 'Use the interface in src/services; index.js supplies the adapter.',
};

function restrictImports(files, patterns) {
  return {
    files,
    excludedFiles: ['*.test.ts', '*.test.tsx'],
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

function createLayerPattern(layer) {
  const higherLayers = LAYERS.slice(0, LAYERS.indexOf(layer));
  return {
    group: higherLayers.map(higherLayer => `../**/${higherLayer}/**`),
    message: `src/${layer} must not import ${higherLayers.join(', ')}.`,
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'android/', 'ios/'],
  rules: {
    'no-console': ['error', {allow: ['warn', 'error']}],
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {files: ['scripts/**', 'e2e/**'], rules: {'no-console': 'off'}},
    restrictImports(['src/**'], [TOOLING_PATTERN, NATIVE_PATTERN]),
    ...LAYERS.slice(1).map(layer =>
      restrictImports(
        [`src/${layer}/**`],
        [TOOLING_PATTERN, NATIVE_PATTERN, createLayerPattern(layer)],
      ),
    ),
    restrictImports(
      ['src/services/native/**'],
      [TOOLING_PATTERN, createLayerPattern('services')],
    ),
  ],
};
