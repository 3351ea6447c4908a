const { version: runtimeVersion } = require('@babel/runtime/package.json');

module.exports = {
  presets: [
    // Without the version, Babel copies its newer helpers into every module that uses them.
    [
      'module:@react-native/babel-preset',
      { enableBabelRuntime: runtimeVersion },
    ],
  ],
  plugins: ['react-native-worklets/plugin'],
  env: {
    // Jest runs CommonJS modules, which have no import().
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
