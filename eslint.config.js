const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

// A layer may import only from its own row and the rows below it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks', 'theme'],
  ['actions'],
  ['store'],
  ['storage'],
  ['services'],
  ['lib'],
  ['domain'],
].map((names) => names.map((name) => `./src/${name}`));

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  expoConfig,
  prettierConfig,
  {
    rules: {
      'id-length': ['error', { exceptions: ['x', 'y', 'z', '_'], properties: 'never' }],
      curly: ['error', 'multi-line'],
      'max-params': ['error', 3],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/**/*.js', 'App.js', 'index.js'],
    ignores: ['**/*.test.js'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './src/components/ui', from: './src/components', except: ['./ui'] },
            { target: ['./src', './App.js', './index.js'], from: './dev' },
          ],
        },
      ],
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Import per function, such as date-fns/addDays.' },
        { name: '@expo/vector-icons', message: 'Use Icon from components/ui.' },
      ],
    },
  },
  {
    files: ['**/*.test.js', 'dev/testing/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['**/*.config.js', '{bench,e2e,plugins,scripts}/**', 'dev/webhookServer/**'],
    languageOptions: { globals: globals.node },
  },
]);
