import {createHash} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

import {SERVER_DIRECTORY} from '../paths';

/** Raise it with each change to the builder's output or to a data package. */
const BUILDER_VERSION = 1;

const GLOSSES_DIRECTORY = join(SERVER_DIRECTORY, 'data', 'glosses');

export const LEXICON_DIRECTORY = join(SERVER_DIRECTORY, '.data', 'lexicon');
export const BUILD_DIRECTORY_PREFIX = 'lexicon-build-';
export const LEXICON_FILE_NAME = 'lexicon.sqlite';
export const CORE_FILE_NAME = 'core.sqlite';
export const MANIFEST_FILE_NAME = 'core.json';

/** Returns the lines of every file of revised glosses. */
export function readGlossLines(): string[] {
  return readdirSync(GLOSSES_DIRECTORY)
    .filter(fileName => fileName.endsWith('.tsv'))
    .sort()
    .flatMap(fileName =>
      readFileSync(join(GLOSSES_DIRECTORY, fileName), 'utf8').split(/\r?\n/),
    )
    .filter(line => line !== '' && !line.startsWith('#'));
}

/** Returns the subdirectory of `directory` that the current builder and glosses produce. */
export function getBuildDirectory(directory: string): string {
  const glossesHash = createHash('sha256')
    .update(readGlossLines().join('\n'))
    .digest('hex')
    .slice(0, 8);
  return join(
    directory,
    `${BUILD_DIRECTORY_PREFIX}${BUILDER_VERSION}-${glossesHash}`,
  );
}
