import {join} from 'node:path';

import {LEXICON_FILE_NAME} from '../files';
import {isCoreEntry} from './coreLexicon';
import {getFrequencyRank, readEcdict} from './ecdict';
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

/** Writes the lexicon of the dictionaries and data/glosses.tsv to `outputDirectory`. */
export async function buildBase(
  outputDirectory: string,
  onProgress: (progress: BuildProgress) => void,
): Promise<void> {
  onProgress({step: 'Reading ECDICT', fraction: 0});
  const rows = await readEcdict();
  onProgress({step: 'Reading WordNet', fraction: 0.1});
  const wordNet = readWordNet();
  applyRevisions(rows);
  onProgress({step: 'Collecting inflections', fraction: 0.15});
  const sources = {rows, wordNet, baseForms: collectBaseForms(rows, wordNet)};

  const filePath = join(outputDirectory, LEXICON_FILE_NAME);
  writeSqliteFile(filePath, LEXICON_SCHEMA, database => {
    onProgress({step: 'Writing entries', fraction: 0.2});
    const wordNetEntries = new Map<string, BuiltEntry>();
    for (const built of buildEntries(sources)) {
      insertEntry(database, built.entry, isCoreEntry(built, sources));
      if (built.senses.length > 0) {
        wordNetEntries.set(built.entry.lemma, built);
      }
    }
    insertInflections(database, sources);
    onProgress({step: 'Indexing English senses', fraction: 0.55});
    const extractKeywords = createKeywordExtractor({
      findBaseForms: form => sources.baseForms.get(form) ?? [],
      findEntry: lemma => ({
        frequencyRank: getFrequencyRank(rows.get(lemma)),
        isInWordNet: wordNet.sensesByLemma.has(lemma),
      }),
    });
    insertSynsets(database, sources, extractKeywords);
    onProgress({step: 'Aligning Chinese senses', fraction: 0.7});
    insertSenses(database, wordNetEntries, sources, extractKeywords);
  });
}
