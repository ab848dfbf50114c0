const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const SCRIPT_PATTERN = '\\.[jt]sx?$';
const PLATFORM_TESTS = '<rootDir>/test/{acceptance,native}/*.test.{ts,tsx}';

/** Packages that ship untranspiled source or ES modules, by name prefix. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
  'uuid',
  '@gorhom',
  '@notifee',
  '@rnmapbox',
  'supercluster',
  'kdbush',
];

function createProject(displayName, preset, testMatch) {
  const [transformer, { caller }] = preset.transform[SCRIPT_PATTERN];
  const { watchPlugins: _watchPlugins, ...projectOptions } = preset;
  return {
    ...projectOptions,
    displayName,
    testMatch,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    resolver: 'react-native-worklets/jest/resolver',
    // Tests run the same React Compiler output as the release bundle.
    transform: {
      ...preset.transform,
      [SCRIPT_PATTERN]: [transformer, { caller: { ...caller, supportsReactCompiler: true } }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  // Every file loads the whole app. This restarts a worker that has grown, also when there is only one.
  workerIdleMemoryLimit: '1GB',
  projects: [
    createProject('unit', iosPreset, [
      '<rootDir>/src/**/*.test.{ts,tsx}',
      '<rootDir>/test/config/*.test.ts',
    ]),
    createProject('ios', iosPreset, [PLATFORM_TESTS]),
    createProject('android', androidPreset, [PLATFORM_TESTS]),
  ],
};
