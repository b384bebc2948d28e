module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    '@babel/plugin-transform-export-namespace-from',
    './scripts/inlineBuildSettings.js',
    'react-native-worklets/plugin',
  ],
};
