import {readFileSync} from 'node:fs';

import {build, type BuildOptions, type Plugin} from 'esbuild';
import {preProcessFile} from 'typescript';

const APP_ENTRY_POINTS = [
  './index.js',
  // Metro and Babel add these without an import in the source.
  '@babel/runtime/helpers/interopRequireDefault',
  '@react-native/js-polyfills',
  './node_modules/metro-runtime/src/polyfills/require.js',
];
const PAGE_ENTRY_POINTS = [
  './src/features/dictionaries/webview/main.ts',
  './src/features/reader/webview/main.ts',
  // The prebuilt files of JSZip and localForage contain these.
  'lie',
  'pako',
  'setimmediate',
];
const SOURCE_EXTENSIONS = ['.js', '.jsx', '.json', '.ts', '.tsx'];
const PACKAGE_DIRECTORY = /^(.*\/)?node_modules\/(@[^/]+\/)?[^/]+/;

/** esbuild cannot parse Flow, so each module is reduced to its imports. */
const importsOnlyPlugin: Plugin = {
  name: 'imports-only',
  setup({onLoad, onResolve}) {
    onResolve({filter: /\.generated$/}, () => ({external: true}));
    onLoad({filter: /\.[cm]?[jt]sx?$/}, ({path}) => ({
      contents: preProcessFile(readFileSync(path, 'utf8'), true, true)
        // Inside `try`, an optional dependency that is not installed is no error.
        .importedFiles.map(
          ({fileName}) => `try {require(${JSON.stringify(fileName)})} catch {}`,
        )
        .join('\n'),
    }));
  },
};

function createAppOptions(platform: 'ios' | 'android'): BuildOptions {
  return {
    entryPoints: APP_ENTRY_POINTS,
    mainFields: ['react-native', 'browser', 'main'],
    conditions: ['react-native', 'import'],
    resolveExtensions: SOURCE_EXTENSIONS.flatMap(extension => [
      `.${platform}${extension}`,
      `.native${extension}`,
      extension,
    ]),
  };
}

/** Returns the distinct package directories of `paths`, sorted. */
export function listPackageDirectories(paths: string[]): string[] {
  const directories = paths.flatMap(
    path => PACKAGE_DIRECTORY.exec(path)?.[0] ?? [],
  );
  return [...new Set(directories)].sort();
}

/** Returns the directory of each package that the iOS app, the Android app or a WebView's page imports. */
export async function findBundledPackages(
  projectRoot: string,
): Promise<string[]> {
  const results = await Promise.all(
    [
      createAppOptions('ios'),
      createAppOptions('android'),
      {entryPoints: PAGE_ENTRY_POINTS, conditions: ['import']},
    ].map(options =>
      build({
        ...options,
        absWorkingDir: projectRoot,
        bundle: true,
        write: false,
        outdir: 'build',
        metafile: true,
        logLevel: 'silent',
        loader: {'.png': 'empty', '.json': 'empty'},
        plugins: [importsOnlyPlugin],
      }),
    ),
  );
  return listPackageDirectories(
    results
      .flatMap(({metafile}) => Object.keys(metafile.inputs))
      // A package's `browser` field replaces these with empty modules.
      .filter(path => !path.startsWith('(disabled):')),
  );
}
