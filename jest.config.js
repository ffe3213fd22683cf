const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/(build|ios|android)/', '<rootDir>/dev/package.json'],
  moduleNameMapper: {
    '^@/assets/(.*)$': '<rootDir>/assets/$1',
    '^@/(.*)$': '<rootDir>/src/$1',
  },
};

const UNTRANSPILED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'pressto',
  'nanoid',
];

const unitProject = {
  ...sharedOptions,
  displayName: 'unit',
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  // The server target keeps modern syntax, which per-sample loops need to run at full speed.
  transform: {
    '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'web', isServer: true } }],
  },
  sandboxInjectedGlobals: ['Math'],
};

const reactNativeProject = {
  ...sharedOptions,
  displayName: 'react-native',
  preset: 'jest-expo',
  testMatch: ['**/*.rn.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver',
  // React Compiler runs as it does in the app, so tests see the same memoization.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform: 'ios', supportsReactCompiler: true } },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper: {
    ...sharedOptions.moduleNameMapper,
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1',
    // The CommonJS build loads every React Native export, including ones that have no mock.
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/reactNative.ts'],
};

module.exports = {
  projects: [unitProject, reactNativeProject],
  globalSetup: '<rootDir>/test/setup/buildEngine.ts',
  // The first test of a file also pays for transforming the modules that it loads lazily.
  testTimeout: 120_000,
};
