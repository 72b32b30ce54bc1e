module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  // Jest runs CommonJS, in which `import()` needs an experimental Node flag.
  env: {test: {plugins: ['@babel/plugin-transform-dynamic-import']}},
};
