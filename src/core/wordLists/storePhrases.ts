import {MAX_USEFULNESS, type PhraseRecord} from '@phrasetrail/corpus';

import {commitPendingDeletions} from '@core/corpus';
import {
  createIdSequence,
  insertSyncedRecords,
  type Transaction,
} from '@core/db';

import type {PhraseContent} from './phraseContents';
import {recordOutcome} from './result';
import {
  findStoredPhrases,
  type StoredPhrase,
  updateMergedFields,
} from './storedPhrases';
import type {MergedFields, PhraseSnapshot, UndoEntry, WordList} from './types';

function createPhrase(
  id: string,
  content: PhraseContent,
  list: WordList,
): PhraseRecord {
  return {
    id,
    state: list.state,
    origin: 'imported',
    isFavorite: false,
    usefulness: list.state === 'saved' ? MAX_USEFULNESS : 0,
    createdAt: list.createdAt,
    updatedAt: list.createdAt,
    ...content,
  };
}

/** A list does not override "known", nor end the study of a word that the learner saved or reviewed. */
function findSkipReason(
  {phrase, lastReviewedAt}: StoredPhrase,
  list: WordList,
) {
  if (list.state === 'saved') {
    return phrase.state === 'known' ? 'alreadyKnown' : null;
  }
  const isStudied = phrase.origin === 'manual' || lastReviewedAt !== null;
  return phrase.state === 'saved' && isStudied ? 'stillLearning' : null;
}

/** The list's definition replaces an extracted one, and never one of the learner's. */
function getMergedFields(
  phrase: PhraseRecord,
  content: PhraseContent,
  {state, createdAt}: WordList,
): MergedFields {
  const isExtracted = phrase.origin === 'auto';
  const [preferred, other] = isExtracted
    ? [content, phrase]
    : [phrase, content];
  return {
    state,
    origin: isExtracted ? 'imported' : phrase.origin,
    reading: phrase.reading ?? content.reading,
    definitionZh: preferred.definitionZh || other.definitionZh,
    definitionEn: preferred.definitionEn || other.definitionEn,
    updatedAt: state === phrase.state ? phrase.updatedAt : createdAt,
  };
}

function createSnapshot({phrase, cardId}: StoredPhrase): PhraseSnapshot {
  const {state, origin, reading, definitionZh, definitionEn, updatedAt} =
    phrase;
  const hasCard = cardId !== null;
  return {
    state,
    origin,
    reading,
    definitionZh,
    definitionEn,
    updatedAt,
    hasCard,
  };
}

/** Stores `contents` with what undoing them needs, and adds their outcomes to `list.result`. */
export async function storePhrases(
  transaction: Transaction,
  list: WordList,
  contents: PhraseContent[],
): Promise<void> {
  await commitPendingDeletions(transaction, ({lemma}) =>
    contents.some(content => content.lemma === lemma),
  );
  const storedPhrases = await findStoredPhrases(transaction, contents);
  const createId = createIdSequence();
  const newPhrases: PhraseRecord[] = [];
  const entries: UndoEntry[] = [];

  for (const content of contents) {
    const {lemma, text} = content;
    const stored = storedPhrases.get(lemma);
    const skipReason = stored && findSkipReason(stored, list);
    recordOutcome(
      list.result,
      skipReason ?? (stored ? 'existing' : 'added'),
      text,
    );
    if (skipReason) {
      continue;
    }
    if (stored) {
      const fields = getMergedFields(stored.phrase, content, list);
      await updateMergedFields(transaction, stored.phrase, fields);
      const snapshot = createSnapshot(stored);
      entries.push({lemma, snapshot, updatedAt: fields.updatedAt});
    } else {
      newPhrases.push(createPhrase(createId(), content, list));
      entries.push({lemma, snapshot: null, updatedAt: list.createdAt});
    }
  }

  await insertSyncedRecords(transaction, 'phrase', newPhrases);
  await transaction.modify(
    'word_list_entries',
    `INSERT INTO word_list_entries (list_id, imported_at, lemma, snapshot, updated_at)
     SELECT ?, ?, value ->> 'lemma', value ->> 'snapshot', value ->> 'updatedAt' FROM json_each(?)`,
    [list.id, list.createdAt, JSON.stringify(entries)],
  );
}
