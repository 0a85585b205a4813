import {
  createPhraseFields,
  type DictionaryEntry,
  type ExplanationLanguage,
} from '@phrasetrail/corpus';

import {selectDefinition} from '@core/corpus';
import type {LookupSource} from '@core/lexicon';

import type {Entry} from './useEntry';

export interface PlainDefinition {
  text: string;
  source: Exclude<LookupSource, 'imported'> | 'saved';
}

/** An imported definition is left to its article, and the built-in one takes its place. */
export function getPlainDefinition(
  {phrase, match, fields}: Entry,
  language: ExplanationLanguage,
): PlainDefinition {
  const getText = (entry: DictionaryEntry | undefined) =>
    entry ? selectDefinition(createPhraseFields(entry), language) : '';
  const text = selectDefinition(fields, language);
  const coreText = getText(match?.coreEntry);
  if (match && [getText(match.entry), coreText].includes(text)) {
    return match.source === 'imported'
      ? {text: coreText, source: 'core'}
      : {text, source: match.source};
  }
  return {text, source: phrase?.origin === 'auto' ? 'core' : 'saved'};
}
