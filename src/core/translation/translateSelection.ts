import {MAX_SNIPPET_LENGTH} from '@phrasetrail/corpus';

import type {ApiClient} from '@core/api';
import {findSentence} from '@core/corpus';
import type {Queryable} from '@core/db';

import type {SentencePart} from './glosses';
import {
  getUnavailableCause,
  TRANSLATION_TIMEOUT_MS,
  type UnavailableCause,
} from './requests';

export interface TextSelection {
  text: string;
  parts: SentencePart[];
}

type SelectionTranslation =
  | {status: 'stored' | 'generated'; translation: string}
  | {status: UnavailableCause | 'disabled' | 'tooLong'; translation: null};

/** Resolves with null unless `parts` are whole Sentences that all have a translation. */
async function findStoredTranslation(
  queryable: Queryable,
  parts: SentencePart[],
): Promise<string | null> {
  const translations: string[] = [];
  for (const {sentenceId, text, span} of parts) {
    const sentence = await findSentence(queryable, sentenceId);
    if (!sentence?.translation || text.slice(...span) !== sentence.text) {
      return null;
    }
    translations.push(sentence.translation);
  }
  return translations.join('');
}

export async function translateSelection(
  queryable: Queryable,
  api: Pick<ApiClient, 'request'>,
  {text, parts}: TextSelection,
): Promise<SelectionTranslation> {
  const storedTranslation = await findStoredTranslation(queryable, parts);
  if (storedTranslation) {
    return {status: 'stored', translation: storedTranslation};
  }
  if (text.length > MAX_SNIPPET_LENGTH) {
    return {status: 'tooLong', translation: null};
  }
  const [first, last] = [parts[0], parts.at(-1)];
  try {
    const {translation, isEnabled} = await api.request('post', '/translate', {
      body: {
        text,
        precedingText: first?.text.slice(0, first.span[0]) ?? '',
        followingText: last?.text.slice(last.span[1]) ?? '',
      },
      timeoutMs: TRANSLATION_TIMEOUT_MS,
    });
    return translation === null
      ? {status: isEnabled ? 'unavailable' : 'disabled', translation}
      : {status: 'generated', translation};
  } catch (error) {
    return {status: getUnavailableCause(error), translation: null};
  }
}
