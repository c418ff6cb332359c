const reactNativeResolver = require('@react-native/jest-preset/jest/resolver');
const workletsResolver = require('react-native-worklets/jest/resolver');

/** Their phone builds need the phone's network stack, so tests use the Node builds. */
const NETWORK_PACKAGES = /(^|node_modules\/)(axios|socket\.io-|engine\.io-|ws($|\/)|debug($|\/))/;

module.exports = (request, options) => {
  const isNetwork = NETWORK_PACKAGES.test(request) || NETWORK_PACKAGES.test(options.basedir);
  return workletsResolver(request, {
    ...options,
    ...(isNetwork && { conditions: ['node', 'require', 'default'] }),
    defaultResolver: (path, inner) =>
      reactNativeResolver(path, { ...inner, defaultResolver: options.defaultResolver }),
  });
};
