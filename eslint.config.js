const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

// A layer may import only the layers after it. Any layer may import types.
const LAYERS = [
  ['app'],
  ['screens'],
  ['components', 'hooks'],
  ['redux'],
  ['lib'],
  ['utils', 'types'],
];
const TEST_FILES = ['**/*.test.{ts,tsx}'];
const TOOLING_DIRECTORIES = ['dev', 'e2e', 'scripts', 'plugins'];

const SERVER_IMPORT = {
  regex: '^(@|[./]*\\.)/server/(?!openapi\\.json$)',
  message: 'The app reads only server/openapi.json.',
};
const DEV_IMPORT = {
  regex: '^(@|[./]*\\.)/(dev|e2e)/',
  message: 'Only dev/, e2e/ and tests may import dev/.',
};

function restrictImports(...patterns) {
  return { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] };
}

const layerConfigs = LAYERS.slice(1).map((directories, previousIndex) => {
  const higherLayers = LAYERS.slice(0, previousIndex + 1).flat();
  return {
    files: directories.map((directory) => `${directory}/**/*.{ts,tsx}`),
    ignores: TEST_FILES,
    rules: restrictImports(SERVER_IMPORT, DEV_IMPORT, {
      regex: `^(@|[./]*\\.\\.)/(${higherLayers.join('|')})/`,
      allowTypeImports: true,
      message: `${directories.join(' and ')} may import only types from ${higherLayers.join(', ')}.`,
    }),
  };
});

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', '**/generated', 'test-results']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      ...restrictImports(SERVER_IMPORT, DEV_IMPORT),
      // The type check covers these, and they parse every imported package again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  ...layerConfigs,
  {
    files: [...TOOLING_DIRECTORIES.map((directory) => `${directory}/**/*.{ts,tsx}`), ...TEST_FILES],
    rules: restrictImports(SERVER_IMPORT),
  },
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  {
    files: ['**/*.js'],
    languageOptions: {
      globals: {
        __dirname: 'readonly',
        jest: 'readonly',
        beforeEach: 'readonly',
        afterEach: 'readonly',
      },
    },
  },
]);
