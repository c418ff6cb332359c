const SCRIPTS = '\\.[jt]sx?$';

/** Packages that are published as ES modules or as React Native source. */
const TRANSFORMED = [
  '@?react-native',
  '@?expo',
  'nativewind',
  'standard-navigation',
  '@noble',
  '@shopify/flash-list',
  'nanoevents',
  'linkify-it',
  'uc.micro',
];

function project(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = preset.transform[SCRIPTS];
  const babel = [transformer, { ...babelOptions, plugins: ['dynamic-import-node'] }];
  return {
    ...preset,
    displayName: platform,
    testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
    modulePathIgnorePatterns: ['<rootDir>/(dist|.cache)/'],
    testEnvironment: '<rootDir>/test/support/environment.mjs',
    resolver: '<rootDir>/test/support/resolver.js',
    setupFiles: [...preset.setupFiles, '<rootDir>/test/support/setUpPhone.ts'],
    transform: { ...preset.transform, [SCRIPTS]: babel, '\\.mjs$': babel },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    // The router's test helper turns fake timers on, but the server runs on real time.
    // `hrtime` is left to be faked, because a list that spares everything is read as sparing nothing.
    fakeTimers: {
      doNotFake: [
        'Date',
        'nextTick',
        'performance',
        'queueMicrotask',
        'requestAnimationFrame',
        'cancelAnimationFrame',
        'requestIdleCallback',
        'cancelIdleCallback',
        'setImmediate',
        'clearImmediate',
        'setInterval',
        'clearInterval',
        'setTimeout',
        'clearTimeout',
      ],
    },
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/support/empty.js',
      '^@/(.*)$': '<rootDir>/$1',
      ...preset.moduleNameMapper,
    },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  // The first test of a run also waits for the whole app to be compiled.
  testTimeout: 180_000,
  maxWorkers: '100%',
};
