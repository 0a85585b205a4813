import type {SentenceRecord} from '@phrasetrail/corpus';

import {findRecord, updateRecord} from '../records/repository';
import type {UserScope} from '../records/userScope';
import {updateCardContexts} from '../sync/rules/sentences';
import {listSentenceRange, markTranslationGenerated} from './repository';
import type {Translator} from './translator';

const MAX_BATCH_SIZE = 8;
const MAX_BATCH_LENGTH = 800;
const CONTEXT_SENTENCE_COUNT = 3;

/** Returns `first` and the untranslated Sentences directly after it that fit in a batch. */
function selectBatch(
  scope: UserScope,
  first: SentenceRecord,
): SentenceRecord[] {
  const {sourceId, sentenceIndex} = first;
  const batch = [first];
  let length = first.text.length;
  for (const sentence of listSentenceRange(scope, sourceId, [
    sentenceIndex + 1,
    sentenceIndex + MAX_BATCH_SIZE,
  ])) {
    length += sentence.text.length;
    if (sentence.translation !== null || length > MAX_BATCH_LENGTH) {
      break;
    }
    batch.push(sentence);
  }
  return batch;
}

/** Stores nothing if `original` has since been edited, translated or deleted. */
function storeTranslation(
  scope: UserScope,
  original: SentenceRecord,
  translation: string,
): void {
  const before = findRecord(scope, 'sentence', original.id);
  if (before?.text === original.text && before.translation === null) {
    const after = {...before, translation};
    updateRecord(scope, 'sentence', before.id, {translation});
    markTranslationGenerated(scope, before.id);
    updateCardContexts(scope, {before, after, precedingText: null});
  }
}

/** Translates one batch that starts at `first`. Resolves with false if translation is unavailable. */
export async function translateSentences(
  scope: UserScope,
  translator: Translator,
  first: SentenceRecord,
): Promise<boolean> {
  if (first.translation !== null) {
    return true;
  }
  const readContext = (startIndex: number) =>
    listSentenceRange(scope, first.sourceId, [
      startIndex,
      startIndex + CONTEXT_SENTENCE_COUNT,
    ])
      .map(({text}) => text)
      .join(' ');
  const batch = selectBatch(scope, first);
  const translations = await translator.translateTexts({
    userId: scope.userId,
    texts: batch.map(({text}) => text),
    precedingText: readContext(first.sentenceIndex - CONTEXT_SENTENCE_COUNT),
    followingText: readContext(first.sentenceIndex + batch.length),
    priority: 'playback',
  });
  if (!translations) {
    return false;
  }
  await scope.database.writeInGroup(() => {
    for (const [index, sentence] of batch.entries()) {
      const translation = translations[index];
      if (translation) {
        storeTranslation(scope, sentence, translation);
      }
    }
  });
  return true;
}
