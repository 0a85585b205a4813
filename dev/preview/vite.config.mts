import {join} from 'node:path';

import {defineConfig} from 'vite';

import {createPdfjsPlugin} from './pdf/pdfjsPlugin.mts';
import {createPublicUrlProxyPlugin} from './publicUrls/proxyPlugin.mts';
import {
  APP_SOURCE,
  createWorkletsPlugin,
  LIBRARY_SOURCE,
} from './workletsPlugin.mts';

const PROJECT_DIRECTORY = join(import.meta.dirname, '../..');
const SOURCE_EXTENSIONS = ['.mjs', '.js', '.ts', '.jsx', '.tsx'];
// Libraries ship their browser implementations as `.web` files.
const EXTENSIONS = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];
// React Native libraries publish JSX in .js files.
const MODULE_TYPES = {'.js': 'jsx'} as const;

export default defineConfig(({mode}) => {
  const define = {
    global: 'globalThis',
    __DEV__: String(mode === 'development'),
  };

  return {
    root: import.meta.dirname,
    appType: 'mpa',
    clearScreen: false,
    define,
    plugins: [
      createWorkletsPlugin([APP_SOURCE, LIBRARY_SOURCE]),
      createPdfjsPlugin(),
      createPublicUrlProxyPlugin(),
    ],
    resolve: {
      extensions: EXTENSIONS,
      alias: [
        {find: /^react-native$/, replacement: 'react-native-web'},
        {
          find: /^@(app|features|ui|core)\//,
          replacement: `${PROJECT_DIRECTORY}/src/$1/`,
        },
      ],
    },
    optimizeDeps: {
      // Each locates its .wasm file relative to its own module.
      exclude: ['@sqlite.org/sqlite-wasm', 'onnxruntime-web'],
      // Only a worker imports it, and its late discovery would reload the page.
      include: ['mediabunny'],
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        plugins: [createWorkletsPlugin([LIBRARY_SOURCE])],
        resolve: {extensions: EXTENSIONS},
        transform: {define},
      },
    },
    worker: {format: 'es', rolldownOptions: {checks: {bundlerTimings: false}}},
    // Only tests use the build, so it favors build time and readable stack traces.
    build: {
      target: 'esnext',
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        checks: {moduleLevelDirective: false, bundlerTimings: false},
      },
    },
    // `vite preview` inherits these options.
    server: {
      host: '127.0.0.1',
      strictPort: true,
      headers: {'Service-Worker-Allowed': '/'},
      proxy: {
        '/api/': {
          target: process.env.SERVER_URL ?? 'http://127.0.0.1:3000',
          rewrite: path => path.slice('/api'.length),
        },
      },
    },
  };
});
