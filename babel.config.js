const INLINE_ENVIRONMENT_PLUGIN = 'transform-inline-environment-variables';

function createReleaseCheckPlugin() {
  require('./buildEnvironment').validateReleaseEnvironment(process.env);
  return { name: 'release-check' };
}

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  overrides: [
    {
      test: filename => filename === require.resolve('./index.js'),
      env: {
        development: { plugins: [INLINE_ENVIRONMENT_PLUGIN] },
        production: { plugins: [createReleaseCheckPlugin, INLINE_ENVIRONMENT_PLUGIN] },
      },
    },
  ],
};
