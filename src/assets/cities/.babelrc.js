// Jest runs CommonJS, in which `import()` needs an experimental Node flag.
module.exports = {
  env: {test: {plugins: ['@babel/plugin-transform-dynamic-import']}},
};
