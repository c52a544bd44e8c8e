function createReleaseCheckPlugin(api) {
  if (api.env('production')) {
    require('./buildEnvironment').validateReleaseEnvironment(process.env);
  }
  return { name: 'release-check' };
}

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  overrides: [
    {
      test: filename => filename === require.resolve('./index.js'),
      plugins: [createReleaseCheckPlugin, 'transform-inline-environment-variables'],
    },
  ],
};
