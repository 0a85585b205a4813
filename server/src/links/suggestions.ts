import {createPhraseFields, type DictionaryEntry} from '@phrasetrail/corpus';

import type {ScoredLemma, Term} from '../embeddings/types';
import type {Lexicon} from '../lexicon/types';

export type ScoredTerm = Term & ScoredLemma;

const FAMILY_PREFIX_LENGTH = 5;
/** Ranks "succeed" above "success" for a verb. It does not change the score. */
const PART_OF_SPEECH_PENALTY = 0.06;

function getPartOfSpeech(entry: DictionaryEntry | null) {
  return entry?.sensesEn[0]?.partOfSpeech;
}

/** Equal for "happy" and "happiness", and for "piece of cake" and "a piece of cake". */
export function getFamilyKey(lemma: string): string {
  return lemma.includes(' ')
    ? lemma.replace(/^(?:an?|the|be) /, '')
    : lemma.replace(/y$/, 'i').slice(0, FAMILY_PREFIX_LENGTH);
}

/** Returns the lexicon's entries of `candidates`, the best neighbor of `center` first. */
export function rankSuggestions(
  lexicon: Lexicon,
  center: DictionaryEntry | null,
  candidates: ScoredLemma[],
): ScoredTerm[] {
  const expected = getPartOfSpeech(center);
  return candidates
    .flatMap(({lemma, score}) => {
      const entry = lexicon.findEntry(lemma);
      const actual = getPartOfSpeech(entry);
      const penalty =
        expected && actual && actual !== expected ? PART_OF_SPEECH_PENALTY : 0;
      return entry ? {entry, score, priority: score - penalty} : [];
    })
    .sort((left, right) => right.priority - left.priority)
    .map(({entry, score}) => ({...createPhraseFields(entry), score}));
}
