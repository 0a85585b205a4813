import {
  type ContextMeaning,
  type DictionaryEntry,
  MAX_LEMMA_LENGTH,
  MAX_SNIPPET_LENGTH,
  type SenseGroup,
} from '@phrasetrail/corpus';

import {
  type ApiClient,
  ApiError,
  NetworkError,
  SignInRequiredError,
} from '@core/api';

import type {LookupContext, LookupHit, UnavailableStatus} from './types';

/** The learner is waiting, so a stalled connection fails early. */
const TIMEOUT_MS = 6000;
/** For requests that the learner does not wait for. It is the server's maximum. */
export const MODEL_WAIT_MS = 20_000;

function ignoreNotFound(error: unknown): null {
  if (error instanceof ApiError && error.code === 'word_not_found') {
    return null;
  }
  throw error;
}

/** Rethrows `error` unless it is a failed request. */
export function getUnavailableStatus(error: unknown): UnavailableStatus {
  if (error instanceof SignInRequiredError) {
    return 'needsSignIn';
  }
  if (error instanceof NetworkError || error instanceof ApiError) {
    return 'needsConnection';
  }
  throw error;
}

function createSenseGroups(gloss: string | null): SenseGroup[] {
  return gloss ? [{partOfSpeech: null, glosses: [gloss]}] : [];
}

/** Each function resolves with an empty list if the server does not know the text. */
export function createServerLookup(
  api: Pick<ApiClient, 'request'>,
  signal?: AbortSignal,
) {
  function fetchExplanation(
    {sentence, span: [start, end]}: LookupContext,
    lemma: string,
    maxWaitMs: number,
  ) {
    return api
      .request('post', '/explain', {
        body: {
          text: sentence.slice(start, Math.min(end, start + MAX_LEMMA_LENGTH)),
          context: sentence.slice(0, MAX_SNIPPET_LENGTH),
          offset: start,
          lemma,
          maxWaitMs,
          // `senses` has both languages whatever the value.
          lang: 'zh',
        },
        timeoutMs: TIMEOUT_MS + maxWaitMs,
        signal,
      })
      .catch(ignoreNotFound);
  }

  return {
    async fetchMeanings(
      context: LookupContext,
      lemma: string,
    ): Promise<ContextMeaning[]> {
      return (await fetchExplanation(context, lemma, 0))?.senses ?? [];
    },
    async fetchEntries(word: string): Promise<DictionaryEntry[]> {
      const result = await api
        .request('get', '/lexicon/{word}', {
          params: {word},
          timeoutMs: TIMEOUT_MS,
          signal,
        })
        .catch(ignoreNotFound);
      return result?.entries ?? [];
    },
    /** The server waits up to `maxWaitMs` for its language model. */
    async fetchExplainedEntries(
      form: string,
      context: LookupContext,
      maxWaitMs: number,
    ): Promise<LookupHit[]> {
      const explanation = await fetchExplanation(context, form, maxWaitMs);
      const {origin, senses = []} = explanation ?? {};
      const definitions =
        origin === 'model' ? senses.slice(-1) : senses.slice(0, 1);
      return definitions.map(({meaningZh, meaningEn}) => ({
        source: origin === 'model' ? 'model' : 'explanation',
        entry: {
          lemma: form,
          headword: form,
          kind: form.includes(' ') ? 'expression' : 'word',
          reading: null,
          sensesZh: createSenseGroups(meaningZh),
          sensesEn: createSenseGroups(meaningEn),
        },
      }));
    },
  };
}
