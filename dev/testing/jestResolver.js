const resolveForReactNative = require('react-native/jest/resolver');

/** Resolves react-native-worklets to its JavaScript implementation, which needs no native module. */
module.exports = function resolveModule(request, options) {
  const isWorklets = `${options.basedir} ${request}`.includes('react-native-worklets');
  const extensions = options.extensions?.filter((extension) => !extension.includes('native'));
  return resolveForReactNative(request, isWorklets ? { ...options, extensions } : options);
};
