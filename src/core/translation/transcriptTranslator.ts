import type {SentenceRecord} from '@phrasetrail/corpus';

import type {ApiClient} from '@core/api';
import {listSentences} from '@core/corpus';
import type {Queryable} from '@core/db';
import {createTaskLoop, type SyncEngine} from '@core/sync';

import {
  getUnavailableCause,
  TRANSLATION_TIMEOUT_MS,
  type UnavailableCause,
} from './requests';

export type TranscriptTranslationStatus =
  'idle' | 'translating' | 'disabled' | UnavailableCause;

interface TranscriptTranslatorOptions {
  database: Queryable;
  api: Pick<ApiClient, 'request'>;
  syncEngine: Pick<SyncEngine, 'syncNow'>;
  sourceId: string;
  /** Returns the index of the Sentence at the learner's position. */
  getSentenceIndex(): number;
  onStatusChange(status: TranscriptTranslationStatus): void;
}

const LOOKAHEAD_SENTENCE_COUNT = 24;
const LOOKBEHIND_SENTENCE_COUNT = 4;

/**
 * Returns a loop whose run translates the Sentences around the learner's
 * position. It reads the position again before each batch. It sends no more
 * requests once the server reports that it has no language model.
 */
export function createTranscriptTranslator({
  database,
  api,
  syncEngine,
  sourceId,
  getSentenceIndex,
  onStatusChange,
}: TranscriptTranslatorOptions) {
  /** By Sentence id. A text without a valid translation starts only one batch. */
  const attemptedTexts = new Map<string, string>();
  let hasFailed = false;
  let isDisabled = false;

  async function findNextSentence(): Promise<SentenceRecord | undefined> {
    const index = getSentenceIndex();
    const sentences = await listSentences(database, sourceId, [
      index - LOOKBEHIND_SENTENCE_COUNT,
      index + LOOKAHEAD_SENTENCE_COUNT,
    ]);
    const candidates = sentences.filter(
      ({id, text, translation}) =>
        translation === null && attemptedTexts.get(id) !== text,
    );
    const next = candidates.find(({sentenceIndex}) => sentenceIndex >= index);
    return next ?? candidates[0];
  }

  async function translateBatches(
    signal: AbortSignal,
  ): Promise<TranscriptTranslationStatus> {
    let sentence = await findNextSentence();
    if (!sentence) {
      return 'idle';
    }
    // A retry keeps the status of the failure, so that its message does not flicker.
    if (!hasFailed) {
      onStatusChange('translating');
    }
    // The server must have the Sentences and the learner's edits first.
    await syncEngine.syncNow();
    while (sentence) {
      const {isAvailable, isEnabled} = await api.request(
        'post',
        '/translate/sentences',
        {
          body: {firstSentenceId: sentence.id},
          timeoutMs: TRANSLATION_TIMEOUT_MS,
          signal,
        },
      );
      if (!isAvailable) {
        return isEnabled ? 'unavailable' : 'disabled';
      }
      onStatusChange('translating');
      attemptedTexts.set(sentence.id, sentence.text);
      await syncEngine.syncNow();
      sentence = await findNextSentence();
    }
    return 'idle';
  }

  return createTaskLoop(async signal => {
    if (isDisabled) {
      return;
    }
    const status = await translateBatches(signal).catch(getUnavailableCause);
    onStatusChange(status);
    isDisabled = status === 'disabled';
    hasFailed = status !== 'idle' && !isDisabled;
    if (hasFailed) {
      // The loop retries a rejected run with backoff.
      throw new Error(`Translation ended with status ${status}`);
    }
  });
}
