import {createHash, randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdir, readFile, rename, writeFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {join} from 'node:path';

import type {TransformOptions} from '@babel/core';
import type {Plugin} from 'vite';

export const APP_SOURCE = /^(?!.*\/node_modules\/).*\.tsx?$/;
export const LIBRARY_SOURCE =
  /\/node_modules\/(react-native-(reanimated|worklets|gesture-handler)|@gorhom\/bottom-sheet)\/.*\.js$/;
/** The directive, and the calls whose callbacks become worklets without it. */
const WORKLET_SYNTAX =
  /['"]worklet['"]|useAnimated|useDerivedValue|useFrameCallback|with(Timing|Spring|Decay|Repeat|Callback)|OnUI|Gesture\./;

const CACHE_DIRECTORY = join(
  import.meta.dirname,
  '../../node_modules/.cache/preview-worklets',
);

const BABEL_OPTIONS: TransformOptions = {
  babelrc: false,
  configFile: false,
  retainLines: true,
  parserOpts: {plugins: ['jsx']},
  plugins: [
    [
      'react-native-worklets/plugin',
      {disableSourceMaps: true, omitNativeOnlyData: true},
    ],
  ],
};

const {version: workletsVersion} = createRequire(import.meta.url)(
  'react-native-worklets/package.json',
);

function computeCacheKey(code: string, filename: string): string {
  const settings = [workletsVersion, BABEL_OPTIONS, process.env.NODE_ENV];
  return createHash('sha256')
    .update(JSON.stringify([settings, filename, code]))
    .digest('hex');
}

async function compileWorklets(code: string, filename: string) {
  const {transformAsync} = await import('@babel/core');
  const result = await transformAsync(code, {...BABEL_OPTIONS, filename});
  return result?.code ?? code;
}

/**
 * Runs the worklets Babel plugin, without which animations fail silently.
 * Babel is the slowest step of a build, so its output is cached on disk.
 */
export function createWorkletsPlugin(filePatterns: RegExp[]): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {id: filePatterns, code: WORKLET_SYNTAX},
      async handler(code, filename) {
        const cachePath = join(
          CACHE_DIRECTORY,
          computeCacheKey(code, filename),
        );
        if (!existsSync(cachePath)) {
          // The rename keeps a concurrent build from reading a partial file.
          const temporaryPath = `${cachePath}.${randomUUID()}`;
          await mkdir(CACHE_DIRECTORY, {recursive: true});
          await writeFile(temporaryPath, await compileWorklets(code, filename));
          await rename(temporaryPath, cachePath);
        }
        return {code: await readFile(cachePath, 'utf8'), map: null};
      },
    },
  };
}
