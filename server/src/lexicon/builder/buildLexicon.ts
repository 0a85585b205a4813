import {copyFileSync} from 'node:fs';
import {join} from 'node:path';

import Sqlite from 'better-sqlite3';

import {createDatabase} from '../../database/database';
import {LEXICON_FILE_NAME, readAnnotationFiles, readDataFiles} from '../files';
import {insertKeyFilter} from '../keyFilter';
import type {BuildProgress} from './buildBase';
import {insertComplements} from './complements';
import {writeCoreLexicon} from './coreLexicon';
import {parseDataEntries} from './dataEntries';
import {insertFormRecords} from './formRecords';
import {insertDataEntries} from './insertDataEntries';
import {BUILD_SCHEMA} from './lexiconTables';
import {insertDictionaryPatterns} from './patternTables';
import {insertRuleRows} from './ruleRows';
import {annotateSenses} from './senseAnnotations';
import {readWordNet} from './wordNet';

const UPDATE_TAG_COUNTS = `
  UPDATE entries SET tag_counts = totals.tag_counts
  FROM (
    SELECT lemma, json_group_object(part_of_speech, total) AS tag_counts
    FROM (
      SELECT lemma, part_of_speech, sum(tag_count) AS total
      FROM senses JOIN synsets ON synsets.id = synset_id
      WHERE tag_count > 0 GROUP BY lemma, part_of_speech
    ) GROUP BY lemma
  ) AS totals
  WHERE entries.lemma = totals.lemma`;

/** Writes the base with data/lexicon, the phone's core subset and its manifest to `outputDirectory`. */
export function buildLexicon(
  baseDirectory: string,
  outputDirectory: string,
  onProgress: (progress: BuildProgress) => void,
): void {
  onProgress({step: 'Adding expressions', fraction: 0.85});
  const filePath = join(outputDirectory, LEXICON_FILE_NAME);
  copyFileSync(join(baseDirectory, LEXICON_FILE_NAME), filePath);
  const database = createDatabase(new Sqlite(filePath).exec(BUILD_SCHEMA));
  try {
    database.write(() => {
      const entries = parseDataEntries(readDataFiles());
      const wordNet = readWordNet();
      insertComplements(database, wordNet);
      annotateSenses(database, readAnnotationFiles(), wordNet);
      insertDataEntries(database, entries, wordNet);
      database.modify(UPDATE_TAG_COUNTS);
      insertDictionaryPatterns(database);
      insertRuleRows(database);
      insertFormRecords(database);
      insertKeyFilter(database);
    });
    onProgress({step: 'Writing the core lexicon', fraction: 0.95});
    writeCoreLexicon(outputDirectory, database);
  } finally {
    database.close();
  }
  onProgress({step: 'Done', fraction: 1});
}
