import {type ExplanationLanguage, splitIntoBatches} from '@phrasetrail/corpus';

import {createTimeSlicer} from '@core/async';
import {BULK_INSERT_ROW_COUNT, createId, type Database} from '@core/db';
import {ImportError, type ParsedWordList} from '@core/formats';
import type {DictionaryProvider} from '@core/lexicon';

import {createPhraseContents, mergeRepeatedEntries} from './phraseContents';
import {insertWordList, setWordListResult} from './repository';
import {recordOutcome} from './result';
import {storeBatch} from './storeBatch';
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
  const batches = splitIntoBatches(entries, BULK_INSERT_ROW_COUNT);
  const yieldIfDue = createTimeSlicer(request.signal);

  await insertWordList(database, list);
  try {
    for (const [index, batch] of batches.entries()) {
      const contents = await createPhraseContents(
        batch,
        lexicon,
        explanationLanguage,
      );
      await database.write(transaction =>
        storeBatch(transaction, list, contents),
      );
      request.onProgress?.((index + 1) / batches.length);
      await yieldIfDue();
    }
    await setWordListResult(database, list.id, list.result);
  } catch (error) {
    await undoWordList(database, list.id);
    throw error;
  }
  return list.id;
}
