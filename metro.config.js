const path = require('node:path');

const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withSentryConfig} = require('@sentry/react-native/metro');

/** Metro neither watches these directories nor resolves modules in them. */
const BLOCKED_DIRECTORIES = [
  'android',
  'bench',
  'coverage',
  'e2e',
  'ios',
  'screenshots',
  'server',
  'test-results',
  'vendor',
];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}`);
}

function resolveRequest(context, moduleName, platform) {
  // Only the `browser` export of jschardet is free of Node's built-in modules.
  const resolutionContext =
    moduleName === 'jschardet'
      ? {...context, unstable_conditionNames: ['browser']}
      : context;
  return context.resolveRequest(resolutionContext, moduleName, platform);
}

const defaultConfig = getDefaultConfig(__dirname);

const config = mergeConfig(defaultConfig, {
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      ...BLOCKED_DIRECTORIES.map(createDirectoryPattern),
    ],
    resolveRequest,
  },
});

// Gives the bundle and its source map the same debug id.
module.exports = withSentryConfig(config, {
  includeWebReplay: false,
  includeWebFeedback: false,
  enableSourceContextInDevelopment: false,
  optionsFile: false,
});
