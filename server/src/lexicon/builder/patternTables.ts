import type {Database} from '../../database/database';
import {createLexiconReader} from '../openLexicon';
import type {LexiconEntry, LexiconReader, PatternRecord} from '../types';
import {
  canBeExpression,
  findDictionaryPattern,
  getReadableLemma,
} from './dictionaryPatterns';
import {insertEntry} from './lexiconTables';
import {listVariants} from './patternVariants';

export const PRIORITIES = {dataFile: 4, wordNet: 2, ecdict: 0};
const VARIANT_PRIORITY_PENALTY = 1;

/** Inserts `record` and its variants. */
export function insertPattern(
  database: Database,
  lemma: string,
  record: Omit<PatternRecord, 'lemma'>,
): void {
  for (const [index, source] of listVariants(record.source).entries()) {
    database.modify('INSERT INTO patterns VALUES (?, ?, ?, ?, ?, ?)', [
      lemma,
      source,
      record.senseIndex,
      record.priority - (index > 0 ? VARIANT_PRIORITY_PENALTY : 0),
      record.cues,
      record.literalCues,
    ]);
  }
}

/** ECDICT's "give way to" and "catch one's eye" would displace the matches of the data files. */
function isInDataFiles(
  lexicon: LexiconReader,
  lemma: string,
  isInWordNet: boolean,
): boolean {
  const shortLemma = lemma.replace(
    / (to|of|with|for|in|on|at|about|from)$/,
    '',
  );
  const variants = [
    shortLemma,
    shortLemma.replace("one's ", "someone's "),
    shortLemma.replace("someone's ", "one's "),
    lemma.replace(/^(be|a|an|the) /, ''),
    lemma.replace(/ (someone|something) /, ' '),
  ];
  return [lemma, ...(isInWordNet ? [] : variants)].some(
    variant => lexicon.findEntry(variant)?.level,
  );
}

/** Copies an entry such as "give sb. a lift" to its readable `lemma`, unless that exists. */
function insertReadableEntry(
  database: Database,
  entry: LexiconEntry,
  lemma: string,
): void {
  if (!database.selectOne('SELECT 1 FROM entries WHERE lemma = ?', [lemma])) {
    insertEntry(
      database,
      {...entry, lemma, headword: lemma, reading: null, isProperName: false},
      false,
    );
  }
}

/** Adds a pattern for each entry of WordNet and ECDICT that is an expression outside the data files. */
export function insertDictionaryPatterns(database: Database): void {
  const lexicon = createLexiconReader(database);
  // A proverb is marked as a name because of its first capital.
  const rows = database
    .selectAll<{lemma: string; is_in_wordnet: number}>(
      `SELECT lemma, is_in_wordnet FROM entries
       WHERE kind != 'word' AND is_technical = 0
         AND (is_proper_name = 0 OR (lemma GLOB '* * * *' AND headword NOT GLOB '?*[A-Z]*'))`,
    )
    .filter(row => canBeExpression(row.lemma, row.is_in_wordnet === 1));
  const insertedLemmas = new Set<string>();
  for (const row of rows) {
    const entry = lexicon.findEntry(row.lemma);
    const lemma = getReadableLemma(row.lemma, row.is_in_wordnet === 1);
    const source = entry && findDictionaryPattern(lexicon, {...entry, lemma});
    if (
      source &&
      !insertedLemmas.has(lemma) &&
      !isInDataFiles(lexicon, lemma, entry.isInWordNet)
    ) {
      insertedLemmas.add(lemma);
      insertReadableEntry(database, entry, lemma);
      insertPattern(database, lemma, {
        source,
        senseIndex: null,
        priority: entry.isInWordNet ? PRIORITIES.wordNet : PRIORITIES.ecdict,
        cues: '',
        literalCues: '',
      });
    }
  }
}
