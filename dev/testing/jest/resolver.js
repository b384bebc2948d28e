const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveReanimated = require('react-native-reanimated/jest/resolver');

// Jest takes one resolver, and both packages ship one.
module.exports = (request, options) =>
  resolveReanimated(request, {
    ...options,
    defaultResolver: (path, innerOptions) =>
      resolveReactNative(path, {...innerOptions, defaultResolver: options.defaultResolver}),
  });
