import {createLemmaKey} from '@phrasetrail/corpus';

import {readGlossLines} from '../files';
import {createEmptyRow, type EcdictRow} from './ecdict';

/** Replaces the dictionaries' senses with those of data/glosses.tsv. */
export function applyRevisions(rows: Map<string, EcdictRow>): void {
  for (const line of readGlossLines()) {
    const [word = '', translation = '', definitionEn] = line.split('\t');
    const lemma = createLemmaKey(word);
    const row = rows.get(lemma) ?? createEmptyRow(word);
    rows.set(lemma, {...row, word, translation, revision: {definitionEn}});
  }
}
