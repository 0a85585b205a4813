const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@exodus/bytes',
  '@gorhom',
  '@iconify-icons',
  '@sentry',
  '@shopify/flash-list',
  'dom(-serializer|elementtype|handler|utils)',
  'entities',
  'htmlparser2',
  'jschardet',
  'linebreak',
  'lucide-react-native',
  'unicode-trie',
  'uuid',
];

const sharedOptions = {
  roots: [
    '<rootDir>/src',
    '<rootDir>/packages',
    '<rootDir>/dev',
    '<rootDir>/scripts',
  ],
  transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testMatch: ['**/__tests__/**/*.test.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'components',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      transform: {'\\.mjs$': 'babel-jest'},
      setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpComponents.ts'],
      testMatch: ['**/__tests__/**/*.test.tsx'],
    },
  ],
};
