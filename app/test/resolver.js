const reactNative = require('@react-native/jest-preset/jest/resolver');
const reanimated = require('react-native-reanimated/jest/resolver');

// Jest takes one resolver, and both libraries need theirs.
module.exports = (request, options) =>
  reanimated(request, {
    ...options,
    defaultResolver: (path, amended) =>
      reactNative(path, { ...amended, defaultResolver: options.defaultResolver }),
  });
