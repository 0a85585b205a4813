const TEST_FILES = ['**/__tests__/**', 'e2e/**'];

const restrictions = {
  development: {
    group: ['@dev/*', '**/dev/**'],
    message: 'Production code must not import from dev/.',
  },
  server: {
    group: ['**/server/**'],
    message: 'Only e2e/ and bench/ import both the app and the server.',
  },
  native: {
    group: ['**/native/**', '!@*/native/**'],
    message: 'Only index.js imports src/native. Use the Platform interfaces.',
  },
  app: {group: ['@app/*'], message: 'Imports go app → features → ui → core.'},
  features: {
    group: ['@features/*'],
    message: 'Imports go app → features → ui → core.',
  },
  featureInternals: {
    group: ['@features/*/*'],
    message: 'Import a feature through its index.ts.',
  },
  ui: {group: ['@ui/*'], message: 'Imports go app → features → ui → core.'},
  core: {group: ['@core/*'], message: 'The server must not import the app.'},
  react: {
    group: ['react', 'react-*', '@react-*/*', '@tanstack/react-query'],
    message: 'This module also runs on Node, without React Native.',
  },
};

const ICON_INDEX = {
  name: 'lucide-react-native',
  message:
    'The index bundles every icon. Import lucide-react-native/icons/NAME.',
};

function restrictImports(files, restrictionNames) {
  const patterns = restrictionNames.map(name => restrictions[name]);
  return {
    files,
    excludedFiles: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', {patterns, paths: [ICON_INDEX]}],
    },
  };
}

const APP_LAYER = ['development', 'server', 'native', 'featureInternals'];
const UI_LAYER = [...APP_LAYER, 'app', 'features'];
const CORE_LAYER = [...UI_LAYER, 'ui'];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:react-native-a11y/basic'],
  plugins: ['import', 'simple-import-sort'],
  ignorePatterns: ['*.generated.ts', 'server/dist', 'coverage', 'test-results'],
  env: {es2022: true},
  rules: {
    curly: 'error',
    // `void` marks a promise that is intentionally not awaited.
    'no-void': ['error', {allowAsStatement: true}],
    'import/no-duplicates': 'error',
    'react-native/no-color-literals': 'error',
    // A hint is for the few controls whose label does not describe the result.
    'react-native-a11y/has-accessibility-hint': 'off',
    'simple-import-sort/imports': [
      'error',
      {
        groups: [
          ['^\\u0000'],
          ['^node:'],
          ['^@?\\w'],
          ['^@app/', '^@features/', '^@ui/', '^@core/', '^@dev/'],
          ['^\\.'],
        ],
      },
    ],
  },
  overrides: [
    {files: ['*.mts'], parser: '@typescript-eslint/parser'},
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: TEST_FILES,
      rules: {
        '@typescript-eslint/consistent-type-imports': [
          'error',
          {fixStyle: 'inline-type-imports'},
        ],
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: ['src/**'],
      excludedFiles: [...TEST_FILES, 'src/ui/theme/tailwindConfig.ts'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector:
              'Literal[value=/#[0-9a-f]{6}\\b|^#[0-9a-f]{3}$|rgba?\\(/i]',
            message: 'Define colors in src/ui/theme/tailwindConfig.ts.',
          },
        ],
      },
    },
    {
      files: ['server/**', 'e2e/**', 'bench/**', 'scripts/**', 'dev/**'],
      env: {node: true},
    },
    // The binary format's decompression and decryption work on bits.
    {files: ['server/src/dictionaries/mdict/**'], rules: {'no-bitwise': 'off'}},
    // A Bloom filter is an array of bits.
    {
      files: ['server/src/embeddings/keyFilter.ts'],
      rules: {'no-bitwise': 'off'},
    },
    // A browser prompt stands in for each provider's sheet.
    {files: ['dev/preview/platform/signIn.tsx'], rules: {'no-alert': 'off'}},
    restrictImports(['dev/**'], ['server']),
    restrictImports(['src/native/**'], ['development', 'server', 'features']),
    restrictImports(['src/app/**'], APP_LAYER),
    restrictImports(['src/features/**'], [...APP_LAYER, 'app']),
    restrictImports(['src/ui/**'], UI_LAYER),
    restrictImports(['src/core/**'], [...CORE_LAYER, 'react']),
    restrictImports(
      ['src/core/{i18n,navigation,platform,query,services}/**'],
      CORE_LAYER,
    ),
    restrictImports(['server/src/**'], ['development', 'core']),
  ],
};
