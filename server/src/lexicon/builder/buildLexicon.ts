import {join} from 'node:path';

import {LEXICON_FILE_NAME} from '../files';
import type {LexiconEntry} from '../types';
import {isCoreEntry, writeCoreLexicon} from './coreLexicon';
import {readEcdict} from './ecdict';
import {buildEntries, type BuiltEntry} from './entries';
import {collectBaseForms} from './inflections';
import {createKeywordExtractor} from './keywords';
import {
  insertEntry,
  insertInflections,
  insertSenses,
  insertSynsets,
  LEXICON_SCHEMA,
} from './lexiconTables';
import {applyRevisions} from './revisions';
import {writeSqliteFile} from './sqliteFile';
import {readWordNet} from './wordNet';

export interface BuildProgress {
  /** A description of the step that begins. */
  step: string;
  /** The finished share of the build, from 0 to 1. */
  fraction: number;
}

/** Writes the lexicon, the phone's core subset and its manifest to `outputDirectory`. */
export async function buildLexicon(
  outputDirectory: string,
  onProgress: (progress: BuildProgress) => void,
): Promise<void> {
  onProgress({step: 'Reading ECDICT', fraction: 0});
  const rows = await readEcdict();
  onProgress({step: 'Reading WordNet', fraction: 0.1});
  const wordNet = readWordNet();
  applyRevisions(rows, wordNet);
  onProgress({step: 'Collecting inflections', fraction: 0.15});
  const sources = {rows, wordNet, baseForms: collectBaseForms(rows, wordNet)};

  const coreEntries = new Map<string, LexiconEntry>();
  const filePath = join(outputDirectory, LEXICON_FILE_NAME);
  writeSqliteFile(filePath, LEXICON_SCHEMA, database => {
    onProgress({step: 'Writing entries', fraction: 0.2});
    const wordNetEntries = new Map<string, BuiltEntry>();
    for (const built of buildEntries(sources)) {
      insertEntry(database, built.entry);
      if (built.senses.length > 0) {
        wordNetEntries.set(built.entry.lemma, built);
      }
      if (isCoreEntry(built, sources)) {
        coreEntries.set(built.entry.lemma, built.entry);
      }
    }
    insertInflections(database, sources);
    onProgress({step: 'Indexing English senses', fraction: 0.55});
    const extractKeywords = createKeywordExtractor(sources);
    insertSynsets(database, sources, extractKeywords);
    onProgress({step: 'Aligning Chinese senses', fraction: 0.7});
    insertSenses(database, wordNetEntries, sources, extractKeywords);
  });
  onProgress({step: 'Writing the core lexicon', fraction: 0.95});
  writeCoreLexicon(outputDirectory, coreEntries, sources);
  onProgress({step: 'Done', fraction: 1});
}
