const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const SHIPPED_DIRECTORIES = [
  'app',
  'components',
  'hooks',
  'lib',
  'constants',
  'platform',
  'widgets',
];
const listPaths = (directories) => directories.map((directory) => `./${directory}`);
const forbidImports = (targets, sources) => ({
  target: listPaths(targets),
  from: listPaths(sources),
});

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            forbidImports([...SHIPPED_DIRECTORIES, 'index.ts'], ['dev', 'test', 'scripts']),
            forbidImports(
              ['app', 'components', 'hooks', 'lib', 'constants', 'widgets', 'dev'],
              ['platform'],
            ),
            forbidImports(['components', 'hooks', 'lib', 'constants', 'platform'], ['app']),
            forbidImports(['hooks', 'lib', 'constants', 'platform'], ['components']),
            forbidImports(['lib', 'constants', 'platform'], ['hooks']),
            forbidImports(['lib', 'constants'], ['widgets']),
            forbidImports(['constants'], ['lib']),
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['lib/**', 'constants/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@expo|@react-native|zustand$)',
              message:
                'lib/ and constants/ are plain TypeScript. Use an interface from lib/services.ts.',
            },
          ],
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['test/**'],
    languageOptions: { globals: globals.jest },
    // jest.mock factories cannot use import declarations.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
