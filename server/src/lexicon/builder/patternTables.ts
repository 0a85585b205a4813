import type {Database} from '../../database/database';
import {splitLemma} from '../../extraction/matching/derivePattern';
import {getRequiredElements} from '../../extraction/matching/pattern';
import {parseVariants} from '../../extraction/matching/patternVariants';
import {isContentWord} from '../../extraction/matching/wordClasses';
import {createLexiconReader} from '../openLexicon';
import type {LexiconEntry, LexiconReader, PatternRecord} from '../types';
import {canBeExpression, findDictionaryPattern} from './dictionaryPatterns';
import {insertEntry} from './lexiconTables';

export const PRIORITIES = {dataFile: 2, wordNet: 1, ecdict: 0};

export function insertPattern(
  database: Database,
  lemma: string,
  {source, senseIndex, priority, cues, literalCues}: PatternRecord,
): void {
  database.modify('INSERT INTO patterns VALUES (?, ?, ?, ?, ?, ?)', [
    lemma,
    source,
    senseIndex,
    priority,
    cues,
    literalCues,
  ]);
  for (const pattern of parseVariants(source)) {
    const [first, ...others] = getRequiredElements(pattern);
    const anchor =
      others.findLast(({keys}) => isContentWord(keys[0] ?? '')) ??
      others.at(-1);
    for (const firstWord of first?.keys ?? []) {
      for (const anchorWord of anchor?.keys ?? []) {
        database.modify('REPLACE INTO expression_index VALUES (?, ?, ?)', [
          firstWord,
          anchorWord,
          lemma,
        ]);
      }
    }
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
      {...entry, lemma, headword: lemma, reading: null},
      false,
    );
  }
}

/** Adds a pattern for each entry of WordNet and ECDICT that is an expression outside the data files. */
export function insertDictionaryPatterns(database: Database): void {
  const lexicon = createLexiconReader(database);
  const rows = database
    .selectAll<{lemma: string; is_in_wordnet: number}>(
      `SELECT lemma, is_in_wordnet FROM entries
       WHERE kind != 'word' AND is_proper_name = 0 AND is_technical = 0`,
    )
    .filter(row => canBeExpression(row.lemma, row.is_in_wordnet === 1));
  for (const row of rows) {
    const entry = lexicon.findEntry(row.lemma);
    const source = entry && findDictionaryPattern(lexicon, entry);
    if (!entry || !source) {
      continue;
    }
    const hasAbbreviation = /\b(sb|sth|somebody)\b/.test(entry.lemma);
    const lemma = hasAbbreviation
      ? splitLemma(entry.lemma).join(' ')
      : entry.lemma;
    if (!isInDataFiles(lexicon, lemma, entry.isInWordNet)) {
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
