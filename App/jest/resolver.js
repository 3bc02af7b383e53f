const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveReanimated = require('react-native-reanimated/jest/resolver');

// Metro bundles the bottom sheet's source; in its CommonJS build, a worklet captures whole modules.
const selectEntryPoint = manifest =>
  manifest.name === '@gorhom/bottom-sheet'
    ? { ...manifest, main: manifest['react-native'] }
    : manifest;

// Jest accepts one resolver, and both libraries ship their own.
module.exports = (request, options) =>
  resolveReanimated(request, {
    ...options,
    packageFilter: selectEntryPoint,
    defaultResolver: (innerRequest, innerOptions) =>
      resolveReactNative(innerRequest, {
        ...innerOptions,
        defaultResolver: options.defaultResolver,
      }),
  });
