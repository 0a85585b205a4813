import {findForbiddenSources} from '../bundleSources';

const PROJECT_ROOT = '/home/dev/server/phrasetrail';

test.each([
  'dev/preview/main.tsx',
  'server/src/app.ts',
  'node_modules/react-native-web/dist/index.js',
  'node_modules/library/node_modules/react-native-web/dist/index.js',
])('forbids %s', path => {
  expect(
    findForbiddenSources([`${PROJECT_ROOT}/${path}`], PROJECT_ROOT),
  ).toEqual([path]);
});

test.each([
  'src/app/App.tsx',
  'node_modules/react-native-webview/index.js',
  'node_modules/library/dev/index.js',
])('allows %s', path => {
  expect(
    findForbiddenSources([`${PROJECT_ROOT}/${path}`], PROJECT_ROOT),
  ).toEqual([]);
});
