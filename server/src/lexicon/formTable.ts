import type {Database} from '../database/database';
import {
  createFormRecord,
  type FormLexicon,
} from '../extraction/tagging/formRecord';
import type {Analysis} from '../extraction/tagging/tags';
import {preventInlining} from '../preventInlining';
import {readExtractionTable} from './extractionTables';
import {loadKeyFilter} from './keyFilter';
import {openPackedList, openPackedTable} from './packedTable';
import type {FormRecord, FormTable, LexiconReader} from './types';

/**
 * The `FormRecord` of a key that is no possessive. The usual value of a list is
 * stored as null, so that it needs no array of its own.
 */
export type FormRow = [
  forms: string[],
  /** Null if it is empty. */
  formIds: number[] | null,
  /** Null if it is empty. */
  baseForms: string[] | null,
  /** Null if it equals `baseForms`, or `forms` if there are none. */
  contentLemmas: string[] | null,
  defaultLemmaIndex: number,
  analysisListIndex: number,
  isProperName: 0 | 1,
  hyphenatedIdiom: string | null,
];

const EMPTY_LIST: never[] = [];

export function loadFormTable(
  database: Database,
  reader: LexiconReader,
): FormTable {
  const findRow = openPackedTable<FormRow>(
    readExtractionTable(database, 'forms'),
  );
  const analyses: Analysis[] = JSON.parse(
    readExtractionTable(database, 'analyses'),
  );
  const getAnalyses = openPackedList(
    readExtractionTable(database, 'analysisLists'),
    // Not `map`: once optimized, it returns another kind of array, which makes V8 recompile the tagger.
    (indexes: number[]) =>
      Array.from(indexes, index => analyses[index] as Analysis),
  );

  const findFormRecord = preventInlining((key: string): FormRecord | null => {
    const row = findRow(key);
    return (
      row && {
        bareKey: row[0][0] ?? key,
        forms: row[0],
        formIds: row[1] ?? EMPTY_LIST,
        baseForms: row[2] ?? EMPTY_LIST,
        contentLemmas: row[3] ?? row[2] ?? row[0],
        defaultLemma: row[0][row[4]] ?? key,
        analyses: getAnalyses(row[5]),
        isProperName: row[6] === 1,
        hyphenatedIdiom: row[7],
      }
    );
  });

  // Most lemmas that are guessed for an unknown word do not exist, and need no query.
  const mayHaveKey = loadKeyFilter(database);
  const lexicon: FormLexicon = {
    findEntry: lemma => (mayHaveKey(lemma) ? reader.findEntry(lemma) : null),
    findBaseForms: form => (mayHaveKey(form) ? reader.findBaseForms(form) : []),
    findWordSenses: reader.findWordSenses,
    findWordId: loadWordIdFinder(database),
    findFormRecord,
  };

  return {
    findFormRecord,
    computeFormRecord: key => createFormRecord(lexicon, key),
  };
}

export function loadWordIdFinder(
  database: Database,
): FormLexicon['findWordId'] {
  const findRow = openPackedTable<[id: number]>(
    readExtractionTable(database, 'indexedWords'),
  );
  return word => findRow(word)?.[0] ?? null;
}
