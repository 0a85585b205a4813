import {
  createLemmaKey,
  MAX_DEFINITION_LENGTH,
  MAX_LEMMA_LENGTH,
  MAX_SNIPPET_LENGTH,
  type PhraseKind,
} from '@phrasetrail/corpus';

import {requireLength} from '../corpusError';

/** Applies the length limit of `kind` to a Phrase's text or lemma. */
export function parsePhraseText(text: string, kind: PhraseKind): string {
  return kind === 'snippet'
    ? requireLength(text.trim(), [1, MAX_SNIPPET_LENGTH], 'invalidSnippet')
    : requireLength(text.trim(), [1, MAX_LEMMA_LENGTH], 'invalidLemma');
}

export function parseLemma(lemma: string, kind: PhraseKind): string {
  return parsePhraseText(createLemmaKey(lemma), kind);
}

export function parseDefinition(definition: string): string {
  return requireLength(
    definition.trim(),
    [0, MAX_DEFINITION_LENGTH],
    'invalidDefinition',
  );
}
