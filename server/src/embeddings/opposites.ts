import type {Database} from '../database/database';

export const ANTONYM_SCHEMA = `CREATE TABLE antonyms (
  lemma TEXT, antonym TEXT, is_direct INTEGER, PRIMARY KEY (lemma, antonym)
) WITHOUT ROWID;`;

/** "in" is left to WordNet, because of words such as "invaluable". */
const NEGATIVE_PREFIX = /^(?:un|dis|non-?)/;

function findAntonymRow(database: Database, lemma: string, antonym: string) {
  return database.selectOne<{is_direct: number}>(
    'SELECT is_direct FROM antonyms WHERE lemma = ? AND antonym = ?',
    [lemma, antonym],
  );
}

export function areDirectAntonyms(
  database: Database,
  left: string,
  right: string,
): boolean {
  return findAntonymRow(database, left, right)?.is_direct === 1;
}

function isNegationOf(negated: string, word: string): boolean {
  return (
    negated.replace(NEGATIVE_PREFIX, '') === word ||
    negated.replace(/less$/, 'ful') === word ||
    (negated === 'out' && word === 'in')
  );
}

/**
 * Whether the lemmas are in opposite synsets, or differ only by a negative affix
 * or by one pair of antonyms. Synonyms can too: "fill in" and "fill out".
 */
export function hasContrast(
  database: Database,
  left: string,
  right: string,
): boolean {
  if (findAntonymRow(database, left, right)) {
    return true;
  }
  const leftWords = left.split(' ');
  const rightWords = right.split(' ');
  const leftPart = leftWords
    .filter(word => !rightWords.includes(word))
    .join(' ');
  const rightPart = rightWords
    .filter(word => !leftWords.includes(word))
    .join(' ');
  return (
    leftPart !== '' &&
    rightPart !== '' &&
    (isNegationOf(leftPart, rightPart) ||
      isNegationOf(rightPart, leftPart) ||
      areDirectAntonyms(database, leftPart, rightPart))
  );
}
