import {readList} from './wordLists';

export const FAMILIAR_WORDS = readList('ranking/familiar.txt');
export const UNFAMILIAR_LEMMAS = readList('ranking/unfamiliar.txt');
export const OPAQUE_WORDS = readList('ranking/opaque.txt');

/** Low enough that no count lifts a guessable entry above a rare word. */
export const GUESSABLE_WEIGHT = 0.1;

const WEIGHTED_LISTS = [
  {lemmas: readList('ranking/guessable.txt'), weight: GUESSABLE_WEIGHT},
  {lemmas: readList('ranking/oftenNames.txt'), weight: 0.3},
  {lemmas: readList('ranking/oftenKnown.txt'), weight: 0.35},
  {lemmas: readList('ranking/specialized.txt'), weight: 0.5},
  {lemmas: readList('ranking/oftenLiteral.txt'), weight: 0.55},
  {lemmas: readList('ranking/dated.txt'), weight: 0.6},
  {lemmas: readList('ranking/textbook.txt'), weight: 0.65},
];

/** Returns the factor of `lemma`'s score: that of the first list that has it, or else 1. */
export function getListWeight(lemma: string): number {
  return WEIGHTED_LISTS.find(({lemmas}) => lemmas.has(lemma))?.weight ?? 1;
}
