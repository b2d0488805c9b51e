const reactNative = require('@react-native/jest-preset/jest/resolver');
const worklets = require('react-native-worklets/jest/resolver');

/** Jest takes one resolver, and two libraries each need their own. */
module.exports = (request, options) =>
  reactNative(request, {
    ...options,
    defaultResolver: (path, inner) =>
      worklets(path, { ...inner, defaultResolver: options.defaultResolver }),
  });
