import type {Database} from '../database/database';
import type {Analysis} from '../extraction/tagging/tags';
import {readExtractionTable} from './extractionTables';
import {openPackedTable} from './packedTable';
import type {FormTable} from './types';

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

export function loadFormTable(database: Database): FormTable {
  const findRow = openPackedTable<FormRow>(
    readExtractionTable(database, 'forms'),
  );
  const analysisLists: Analysis[][] = JSON.parse(
    readExtractionTable(database, 'analysisLists'),
  );

  return {
    findWordId: loadWordIdFinder(database),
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

export function loadWordIdFinder(database: Database): FormTable['findWordId'] {
  const words: string[] = JSON.parse(
    readExtractionTable(database, 'indexedWords'),
  );
  const idsByWord = new Map(words.map((word, id) => [word, id]));
  return word => idsByWord.get(word) ?? null;
}
