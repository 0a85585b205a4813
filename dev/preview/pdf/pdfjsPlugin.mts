import {readFile} from 'node:fs/promises';
import {join} from 'node:path';

import type {Plugin, PreviewServer, ViteDevServer} from 'vite';

const PACKAGE_DIRECTORY = join(
  import.meta.dirname,
  '../../../node_modules/pdfjs-dist',
);
const ASSET_PATH = /^\/(legacy\/build|cmaps|standard_fonts|wasm)\/\w[\w.-]*$/;

function addMiddleware({middlewares}: ViteDevServer | PreviewServer): void {
  middlewares.use('/pdfjs', ({url = ''}, response, next) => {
    if (!ASSET_PATH.test(url)) {
      return next();
    }
    if (url.endsWith('js')) {
      response.setHeader('Content-Type', 'text/javascript');
    }
    readFile(join(PACKAGE_DIRECTORY, url)).then(
      content => response.end(content),
      next,
    );
  });
}

/** Serves pdf.js with its fonts and decoders under /pdfjs, which keeps them out of the build. */
export function createPdfjsPlugin(): Plugin {
  return {
    name: 'pdfjs',
    configureServer: addMiddleware,
    configurePreviewServer: addMiddleware,
  };
}
