import {MAX_LEMMA_LENGTH} from '@phrasetrail/corpus';
import {tokenize} from '@phrasetrail/text';

import type {LookupTarget} from '@features/lookup';
import {joinSentences, type SnippetSelection} from '@core/corpus';

import type {PageSelection} from '../bridge';

type SelectionParts = PageSelection['parts'];

export function getSelectedText(parts: SelectionParts): string {
  return joinSentences(
    parts.map(part => ({...part, text: part.text.slice(...part.span)})),
  );
}

/** Returns null unless `parts` are English words of one Sentence that could be a Phrase. */
export function getLookupTarget(parts: SelectionParts): LookupTarget | null {
  const text = getSelectedText(parts);
  const isPhrase =
    parts.length === 1 &&
    text.length <= MAX_LEMMA_LENGTH &&
    tokenize(text).length > 0;
  return isPhrase ? (parts[0] ?? null) : null;
}

export function getSnippetSelection(parts: SelectionParts): SnippetSelection {
  const [first, last] = [parts[0], parts.at(-1)];
  if (!first || !last) {
    throw new Error('parts must not be empty');
  }
  return {
    start: {sentenceId: first.sentenceId, charOffset: first.span[0]},
    end: {sentenceId: last.sentenceId, charOffset: last.span[1]},
  };
}
