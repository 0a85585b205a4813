import {copyFileSync} from 'node:fs';
import {join} from 'node:path';

import Sqlite from 'better-sqlite3';

import {createDatabase} from '../../database/database';
import {readExpressions} from '../../extraction/expressionData';
import {LEXICON_FILE_NAME} from '../files';
import type {BuildProgress} from './buildBase';
import {writeCoreLexicon} from './coreLexicon';
import {insertExpressions} from './expressions';

/** Writes the base with data/expressions, the phone's core subset and its manifest to `outputDirectory`. */
export function buildLexicon(
  baseDirectory: string,
  outputDirectory: string,
  onProgress: (progress: BuildProgress) => void,
): void {
  onProgress({step: 'Adding expressions', fraction: 0.93});
  const filePath = join(outputDirectory, LEXICON_FILE_NAME);
  copyFileSync(join(baseDirectory, LEXICON_FILE_NAME), filePath);
  const database = createDatabase(new Sqlite(filePath));
  try {
    database.write(() => insertExpressions(database, readExpressions()));
    onProgress({step: 'Writing the core lexicon', fraction: 0.95});
    writeCoreLexicon(outputDirectory, database);
  } finally {
    database.close();
  }
  onProgress({step: 'Done', fraction: 1});
}
