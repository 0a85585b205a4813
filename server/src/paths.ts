import {fileURLToPath} from 'node:url';

/** The parent of `src/` and of the bundled `dist/`. */
export const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
