const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

// Firestore's phone build needs XMLHttpRequest, which Jest lacks. Auth keeps its phone build and persistence.
const NODE_BUILD_PACKAGES = /^(firebase\/|@firebase\/(?!auth))/;

module.exports = (request, options) =>
  resolveWorklets(request, {
    ...options,
    conditions: NODE_BUILD_PACKAGES.test(request) ? ['node', 'require', 'default'] : options.conditions,
    defaultResolver: (path, workletOptions) =>
      resolveReactNative(path, { ...workletOptions, defaultResolver: options.defaultResolver }),
  });
