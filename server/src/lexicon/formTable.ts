import type {Database} from '../database/database';
import {
  createFormRecord,
  type FormLexicon,
} from '../extraction/tagging/formRecord';
import type {Analysis} from '../extraction/tagging/tags';
import {readExtractionTable} from './extractionTables';
import {loadKeyFilter} from './keyFilter';
import {openPackedTable} from './packedTable';
import type {FormTable, LexiconReader} from './types';

/** The `FormRecord` of a key that is no possessive. */
export type FormRow = [
  forms: string[],
  formIds: number[],
  baseForms: string[],
  contentLemmas: string[],
  defaultLemmaIndex: number,
  analysisListIndex: number,
  isProperName: 0 | 1,
  hyphenatedIdiom: string | null,
];

export function loadFormTable(
  database: Database,
  reader: LexiconReader,
): FormTable {
  const findRow = openPackedTable<FormRow>(
    readExtractionTable(database, 'forms'),
  );
  const analysisLists: Analysis[][] = JSON.parse(
    readExtractionTable(database, 'analysisLists'),
  );
  // Most lemmas that are guessed for an unknown word do not exist, and need no query.
  const mayHaveKey = loadKeyFilter(database);
  const lexicon: FormLexicon = {
    findEntry: lemma => (mayHaveKey(lemma) ? reader.findEntry(lemma) : null),
    findBaseForms: form => (mayHaveKey(form) ? reader.findBaseForms(form) : []),
    findWordId: loadWordIdFinder(database),
  };

  return {
    // The copy has the same kinds of arrays as a stored record. Each new kind makes V8 recompile their readers.
    computeFormRecord: key =>
      JSON.parse(JSON.stringify(createFormRecord(lexicon, key))),
    findFormRecord(key) {
      const row = findRow(key);
      return (
        row && {
          bareKey: key,
          forms: row[0],
          formIds: row[1],
          baseForms: row[2],
          contentLemmas: row[3],
          defaultLemma: row[0][row[4]] ?? key,
          analyses: analysisLists[row[5]] ?? [],
          isProperName: row[6] === 1,
          hyphenatedIdiom: row[7],
        }
      );
    },
  };
}

export function loadWordIdFinder(
  database: Database,
): FormLexicon['findWordId'] {
  const words: string[] = JSON.parse(
    readExtractionTable(database, 'indexedWords'),
  );
  const idsByWord = new Map(words.map((word, id) => [word, id]));
  return word => idsByWord.get(word) ?? null;
}
