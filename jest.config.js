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
  setupFilesAfterEnv: ['<rootDir>/test/support/setup-phone-tests.ts'],
});

module.exports = {
  testTimeout: 60_000,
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
