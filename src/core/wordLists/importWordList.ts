import {type ExplanationLanguage, splitIntoBatches} from '@phrasetrail/corpus';

import {createTimeSlicer} from '@core/async';
import {createId, createIdSequence, type Database} from '@core/db';
import {ImportError, type ParsedWordList} from '@core/formats';
import type {DictionaryProvider} from '@core/lexicon';

import {createMissingCards} from './createMissingCards';
import {createPhraseContents, mergeRepeatedEntries} from './phraseContents';
import {
  insertWordList,
  setWordListResult,
  WORDS_PER_TRANSACTION,
} from './repository';
import {recordOutcome} from './result';
import {storePhrases} from './storePhrases';
import type {WordList, WordListState} from './types';
import {undoWordList} from './undoWordList';

interface ImportRequest extends ParsedWordList {
  name: string;
  state: WordListState;
  explanationLanguage: ExplanationLanguage;
  now: number;
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

/** Resolves with the list's id. After an abort or an error, it undoes what it has stored. */
export async function importWordList(
  database: Database,
  lexicon: Pick<DictionaryProvider, 'findEntries'>,
  request: ImportRequest,
): Promise<string> {
  const {name, state, words, skippedRows, explanationLanguage, now} = request;
  if (words.length === 0) {
    throw new ImportError('noEnglish', 'The word column has no English word.');
  }
  const list: WordList = {
    id: createId(),
    name,
    state,
    createdAt: now,
    result: {},
  };
  for (const {reason, text} of skippedRows) {
    recordOutcome(list.result, reason, text);
  }
  const entries = mergeRepeatedEntries(words, list.result);
  // In lemma order, a transaction writes few pages of the lemma indexes.
  const sortedEntries = [...entries].sort((left, right) =>
    left.lemma < right.lemma ? -1 : 1,
  );
  const cardEntries = state === 'saved' ? entries : [];
  const createCardId = createIdSequence();
  const yieldIfDue = createTimeSlicer(request.signal);
  let storedCount = 0;

  function finishBatch(rowCount: number): Promise<void> {
    storedCount += rowCount;
    request.onProgress?.(storedCount / (entries.length + cardEntries.length));
    return yieldIfDue();
  }

  await insertWordList(database, list);
  try {
    for (const batch of splitIntoBatches(
      sortedEntries,
      WORDS_PER_TRANSACTION,
    )) {
      const contents = await createPhraseContents(
        batch,
        lexicon,
        explanationLanguage,
      );
      await database.write(transaction =>
        storePhrases(transaction, list, contents),
      );
      await finishBatch(batch.length);
    }
    for (const batch of splitIntoBatches(cardEntries, WORDS_PER_TRANSACTION)) {
      await database.write(transaction =>
        createMissingCards(transaction, batch, createCardId, now),
      );
      await finishBatch(batch.length);
    }
    await setWordListResult(database, list.id, list.result);
  } catch (error) {
    await undoWordList(database, list.id);
    throw error;
  }
  return list.id;
}
