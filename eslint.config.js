const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** Forbids each directory of the app to import from the listed ones. */
function restrictImports(forbiddenByDirectory) {
  return Object.entries(forbiddenByDirectory).map(([target, forbidden]) => ({
    target: `./mobile/${target}`,
    from: [...forbidden, 'dev', 'tests'].map((directory) => `./mobile/${directory}`),
  }));
}

const IMPORT_ZONES = restrictImports({
  api: ['components', 'context', 'hooks', 'navigation', 'screens', 'services', 'stores'],
  utils: ['components', 'context', 'hooks', 'navigation', 'screens', 'services', 'stores'],
  stores: ['components', 'context', 'hooks', 'navigation', 'screens', 'services'],
  hooks: ['components', 'navigation', 'screens'],
  components: ['navigation', 'screens'],
  context: ['navigation', 'screens'],
  services: ['navigation', 'screens'],
  screens: ['navigation'],
  navigation: [],
  'App.js': [],
  'index.js': [],
});

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/test-results/', 'server/', 'mobile/api/schema.d.ts']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
      // An HTML rule: React Native renders an apostrophe in text as it is.
      'react/no-unescaped-entities': 'off',
    },
  },
  { files: ['**/*.config.js', 'scripts/**', 'e2e/**'], languageOptions: { globals: globals.node } },
  {
    files: ['mobile/tests/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
]);
