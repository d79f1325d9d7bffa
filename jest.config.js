const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@bacons',
  '@gorhom',
  'standard-navigation',
  'nativewind',
  'supercluster',
  'kdbush',
];

const sharedOptions = {
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/support/empty-module.js',
    // The entry that Metro uses. Worklets in the CommonJS build capture all of react-native.
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
    '^@/(.*)$': '<rootDir>/$1',
  },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};

/** Screens, adapters and widgets run under each phone preset. */
const createPhoneProject = (os) => ({
  ...sharedOptions,
  displayName: os,
  preset: `jest-expo/${os}`,
  testMatch: ['<rootDir>/test/{acceptance,app,components,hooks,platform,widgets}/**/*.test.ts?(x)'],
  // A file named *.ios.test.ts or *.android.test.ts runs under that preset only.
  testPathIgnorePatterns: [`\\.${os === 'ios' ? 'android' : 'ios'}\\.test\\.`],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup-phone-tests.ts'],
});

module.exports = {
  // With a cold cache, a worker's first screen test also transforms every module of the routes.
  testTimeout: 240_000,
  // The default leaves one core idle, which halves the speed on two cores.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      transform: {
        '\\.[jt]sx?$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
      },
      testMatch: ['<rootDir>/test/{constants,dev,lib,plugins,scripts,targets}/**/*.test.ts'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
