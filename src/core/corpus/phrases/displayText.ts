import {
  type ExplanationLanguage,
  getMeaningText,
  type PhraseFields,
  type PhraseRecord,
} from '@phrasetrail/corpus';

import type {ContextMeaning} from './context';

type Definitions = Pick<PhraseFields, 'definitionZh' | 'definitionEn'>;

/** Returns the definition in `language`, or else in the other language. It can be empty. */
export function selectDefinition(
  {definitionZh, definitionEn}: Definitions,
  language: ExplanationLanguage,
): string {
  return language === 'zh'
    ? definitionZh || definitionEn
    : definitionEn || definitionZh;
}

/** Returns the meaning in context in `language`, or else in the other language. */
export function selectMeaning(
  meaning: ContextMeaning,
  language: ExplanationLanguage,
): string | null {
  return (
    getMeaningText(meaning, language) || meaning.meaningZh || meaning.meaningEn
  );
}

/** A snippet's lemma is only its key: it has lost the case and line breaks of the text. */
export function getDisplayText({kind, text, lemma}: PhraseRecord): string {
  return kind === 'snippet' ? text : lemma;
}
