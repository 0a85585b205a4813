import {listLookupForms, type Span} from '@phrasetrail/corpus';
import {tokenize} from '@phrasetrail/text';

import {
  findOccurrencesAt,
  type PhraseContext,
  type SentenceOccurrence,
} from '@core/corpus';
import type {LookupMatch} from '@core/lexicon';

export interface LookupTarget {
  /** One sentence, several, or typed words. */
  text: string;
  /** The tapped token or the selection in `text`. */
  span: Span;
  /** The tapped position in `text`, which selects a part of a hyphenated token. */
  offset?: number;
  /** The stored Sentence that `text` is, begins with or is adjacent to. */
  sentenceId?: string | null;
}

/** One of the entries that the sheet offers for a target. */
export interface Candidate {
  lemma: string;
  /** Its words in the target's text. */
  spans: Span[];
  /** `text` is the target's own form, for which no dictionary has answered. */
  origin: 'occurrence' | 'dictionary' | 'text';
  match?: LookupMatch;
}

function enclosesSpan(spans: Span[], [start, end]: Span): boolean {
  const offsets = spans.flat();
  return Math.min(...offsets) <= start && end <= Math.max(...offsets);
}

/** Lists the Occurrences that cover the target, longest first, and then the dictionaries' matches. */
export function listCandidates(
  {text, span, offset}: LookupTarget,
  occurrences: SentenceOccurrence[],
  matches: LookupMatch[],
): Candidate[] {
  const form = listLookupForms(text.slice(...span)).wholeForms.at(-1);
  if (!form) {
    return [];
  }
  const formSpan: Span = [span[0] + form.span[0], span[0] + form.span[1]];
  const isSingleToken = !form.form.includes(' ');
  const candidates = findOccurrencesAt(occurrences, offset ?? formSpan[0])
    .filter(({spans}) => isSingleToken || enclosesSpan(spans, formSpan))
    .map(({phrase: {lemma}, spans}): Candidate => ({
      lemma,
      spans,
      origin: 'occurrence',
      match: matches.find(({entry}) => entry.lemma === lemma),
    }));
  const hasOwnOccurrence = candidates.some(({spans}) =>
    spans.every(wordSpan => enclosesSpan([formSpan], wordSpan)),
  );
  for (const match of matches) {
    const {lemma} = match.entry;
    candidates.push({lemma, spans: [match.span], origin: 'dictionary', match});
  }
  if (matches.length === 0 && !hasOwnOccurrence) {
    candidates.push({lemma: form.form, spans: [formSpan], origin: 'text'});
  }
  const lemmas = candidates.map(({lemma}) => lemma);
  return candidates.filter(({lemma}, index) => lemmas.indexOf(lemma) === index);
}

/** Returns the context of `spans`, or null if the target is typed words. */
export function createContext(
  {text, span, sentenceId}: LookupTarget,
  spans: Span[],
): PhraseContext | null {
  const hasSentence =
    Boolean(sentenceId) ||
    tokenize(text).some(({start, end}) => end <= span[0] || start >= span[1]);
  return hasSentence ? {text, spans, sentenceId} : null;
}
