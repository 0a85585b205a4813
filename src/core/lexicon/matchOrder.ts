import {createLemmaKey} from '@phrasetrail/corpus';

import type {LookupContext, LookupHit, LookupMatch} from './types';

const NOUN_CUE = /\b(?:a|an|the|my|your|his|its|our|their|very)$/;
const VERB_CUE = /\b(?:i|you|he|she|we|they|who|have|has|had|having)$/;

/**
 * Orders the entries of one form. The headword is first in "the saw" and when
 * it is typed; the base form is first in "she saw". Otherwise the order stays.
 */
export function orderHits(
  hits: LookupHit[],
  form: string,
  context: LookupContext | undefined,
): LookupHit[] {
  const headwords = hits.filter(({entry}) => entry.lemma === form);
  const baseForms = hits.filter(({entry}) => entry.lemma !== form);
  const precedingText = createLemmaKey(
    context?.sentence.slice(0, context.span[0]) ?? '',
  );
  // A plural's base form is a noun too, so "the years" tells nothing.
  const hasNounCue = NOUN_CUE.test(precedingText) && !form.endsWith('s');
  if (!context || hasNounCue || form.includes("'")) {
    return [...headwords, ...baseForms];
  }
  return VERB_CUE.test(precedingText) ? [...baseForms, ...headwords] : hits;
}

/**
 * Combines the matches of a hyphenated word with those of its parts. The whole
 * word replaces its parts, unless only the parts are in an imported dictionary.
 * Those precede a built-in respelling, such as "moss green" for "moss-green".
 */
export function combineMatches(
  wholeMatches: LookupMatch[],
  partMatches: LookupMatch[],
): LookupMatch[] {
  const isImported = ({source}: LookupMatch) => source === 'imported';
  if (wholeMatches.length === 0) {
    return partMatches;
  }
  if (wholeMatches.some(isImported)) {
    return wholeMatches;
  }
  const importedParts = partMatches.filter(isImported);
  return wholeMatches.some(({entry}) => entry.lemma.includes('-'))
    ? [...wholeMatches, ...importedParts]
    : [...importedParts, ...wholeMatches];
}
