const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveReanimated = require('react-native-reanimated/jest/resolver');

// Gesture Handler imports Reanimated's source, so any entry but Metro's would load a second copy.
const selectEntry = (manifest) =>
  manifest.name === 'react-native-reanimated'
    ? { ...manifest, main: manifest['react-native'] }
    : manifest;

module.exports = (request, options) =>
  resolveReanimated(request, {
    ...options,
    packageFilter: selectEntry,
    defaultResolver: (path, innerOptions) =>
      resolveReactNative(path, { ...innerOptions, defaultResolver: options.defaultResolver }),
  });
