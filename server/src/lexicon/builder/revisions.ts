import {createLemmaKey} from '@phrasetrail/corpus';

import {readExpressions} from '../../extraction/expressionData';
import {readGlossLines} from '../files';
import {createEmptyRow, type EcdictRow} from './ecdict';
import type {SourceSense, SourceSynset, WordNet} from './wordNet';

/** Gives the first sense of an expression the weight of a common WordNet sense. */
const FIRST_SENSE_TAG_COUNT = 1;

/** Replaces the dictionaries' senses with those of data/glosses.tsv and data/expressions. */
export function applyRevisions(
  rows: Map<string, EcdictRow>,
  wordNet: WordNet,
): void {
  function reviseRow(word: string, fields: Partial<EcdictRow>): void {
    const lemma = createLemmaKey(word);
    const row = rows.get(lemma) ?? createEmptyRow(word);
    rows.set(lemma, {...row, word, ...fields});
  }

  for (const line of readGlossLines()) {
    const [word = '', translation = '', definitionEn] = line.split('\t');
    reviseRow(word, {translation, revision: {definitionEn}});
  }

  for (const {lemma, kind, senses: glosses} of readExpressions()) {
    const partOfSpeech = kind === 'phrasalVerb' ? 'v' : null;
    const senses = glosses.map(({zh, en}, index): SourceSense => {
      const synset: SourceSynset = {
        // WordNet's ids are positive.
        id: -wordNet.synsets.size,
        partOfSpeech,
        words: [lemma],
        lemmas: [lemma],
        definition: en,
        examples: '',
        broaderIds: [],
        relatedIds: [],
      };
      wordNet.synsets.set(synset.id, synset);
      const tagCount = index === 0 ? FIRST_SENSE_TAG_COUNT : 0;
      return {
        synset,
        word: lemma,
        senseNumber: index + 1,
        tagCount,
        meaningZh: zh,
      };
    });
    const label = partOfSpeech ? `${partOfSpeech}. ` : '';
    reviseRow(lemma, {
      translation: label + glosses.map(({zh}) => zh).join(';'),
      revision: {kind, senses},
    });
  }
}
