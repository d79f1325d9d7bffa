/** @type {import('knip').KnipConfig} */
module.exports = {
  entry: [
    // The preview is a second Expo project.
    'dev/index.tsx',
    'dev/*.config.js',
    // These are loaded by path: by the screenshot runner, @bacons/apple-targets and esbuild.
    'scripts/screenshots/scenes/*.ts',
    'targets/*/expo-target.config.js',
    'widgets/ios/script-entry.ts',
  ],
  // A type in an exported signature is part of the module's interface.
  ignoreExportsUsedInFile: { interface: true, type: true },
  // A system package provides jsc.
  ignoreBinaries: ['jsc'],
  // Jest provides its own transformer, and NativeWind its own runtime.
  ignoreDependencies: ['babel-jest', 'react-native-css-interop'],
};
