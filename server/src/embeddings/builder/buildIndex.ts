import {dirname, join} from 'node:path';

import type {BuildProgress} from '../../lexicon/builder/buildBase';
import {writeSqliteFile} from '../../lexicon/builder/sqliteFile';
import {LEXICON_FILE_NAME} from '../../lexicon/files';
import {openLexicon} from '../../lexicon/openLexicon';
import type {Lexicon, LexiconEntry} from '../../lexicon/types';
import {centerEmbedding, encodeMeaning} from '../encoder';
import {ENTRY_INDEX_SCHEMA, writeEntryIndex} from '../entryIndex';
import {getWordsDirectory, INDEX_FILE_NAME, WORDS_FILE_NAME} from '../files';
import {describeEntry, weighEntryGlosses} from '../meanings';
import {openLayerFile} from '../openEmbeddings';
import {
  addVector,
  computeMean,
  createVector,
  normalizeVector,
} from '../vectors';
import {
  createVectorFinder,
  type FindVector,
  insertVector,
  VECTOR_SCHEMA,
  type WeightedVector,
} from '../vectorTable';

const MAX_FREQUENCY_RANK = 15_000;
const SUGGESTED_EXAM_TAGS = ['cet4', 'cet6', 'ky', 'ielts'];

function isSuggestible(entry: LexiconEntry): boolean {
  const isCommon =
    (entry.frequencyRank ?? Infinity) <= MAX_FREQUENCY_RANK ||
    entry.examTags.some(tag => SUGGESTED_EXAM_TAGS.includes(tag));
  return entry.kind !== 'word' || (isCommon && entry.lemma.length > 2);
}

/** Lists the ranked words, the common phrasal verbs and the entries of data/, whose synset ids are negative. */
function listEntries(lexicon: Lexicon): LexiconEntry[] {
  const database = openLayerFile(
    dirname(lexicon.coreFile.filePath),
    LEXICON_FILE_NAME,
  );
  const rows = database.selectAll<{lemma: string}>(
    `SELECT DISTINCT lemma FROM senses CROSS JOIN entries USING (lemma)
     WHERE is_proper_name = 0 AND senses_zh != '' AND (
       synset_id < 0
       OR (kind = 'phrasalVerb' AND tag_count > 1)
       OR frequency_rank IS NOT NULL
     )`,
  );
  database.close();
  return rows.flatMap(({lemma}) => lexicon.findEntry(lemma) ?? []);
}

/** Gives each Chinese gloss the mean vector of the words that it translates. */
function computeGlossVectors(
  entries: LexiconEntry[],
  findWordVector: FindVector,
) {
  const glossVectors = new Map<string, WeightedVector>();
  for (const entry of entries) {
    const word = findWordVector(entry.lemma);
    if (word) {
      for (const [gloss, weight] of weighEntryGlosses(entry)) {
        const sum = glossVectors.get(gloss) ?? {
          vector: createVector(),
          weight: 1,
        };
        addVector(sum.vector, word.vector, weight);
        glossVectors.set(gloss, sum);
      }
    }
  }
  glossVectors.forEach(({vector}) => normalizeVector(vector));
  return glossVectors;
}

function writeIndex(
  filePath: string,
  lexicon: Lexicon,
  findWordVector: FindVector,
): void {
  const entries = listEntries(lexicon);
  const glossVectors = computeGlossVectors(entries, findWordVector);
  const meanings = entries
    .filter(isSuggestible)
    .flatMap(entry => describeEntry(lexicon, entry));
  const encodedEntries = meanings.flatMap(meaning => {
    const embedding = encodeMeaning(meaning, {
      findWordVector,
      findGlossVector: gloss => glossVectors.get(gloss) ?? null,
    });
    return embedding ?? [];
  });
  const mean = computeMean(encodedEntries.map(({vector}) => vector));
  const indexEntries = encodedEntries.map(entry =>
    centerEmbedding(entry, mean),
  );
  writeSqliteFile(filePath, VECTOR_SCHEMA + ENTRY_INDEX_SCHEMA, database => {
    glossVectors.forEach((vector, gloss) =>
      insertVector(database, gloss, vector),
    );
    writeEntryIndex(database, indexEntries, mean);
  });
}

/** Writes the embeddings of the lexicon under `directory` to `outputDirectory`. */
export function buildIndex(
  directory: string,
  outputDirectory: string,
  onProgress: (progress: BuildProgress) => void,
): void {
  onProgress({step: 'Embedding the entries', fraction: 0.75});
  const lexicon = openLexicon(directory);
  const words = openLayerFile(getWordsDirectory(directory), WORDS_FILE_NAME);
  try {
    writeIndex(
      join(outputDirectory, INDEX_FILE_NAME),
      lexicon,
      createVectorFinder(words),
    );
  } finally {
    words.close();
    lexicon.close();
  }
  onProgress({step: 'Done', fraction: 1});
}
