import type {
  OccurrenceRecord,
  PhraseRecord,
  RecordFields,
} from '@phrasetrail/corpus';

import {
  type Database,
  findRecord,
  renameSyncedPhrase,
  type Transaction,
  updateSyncedRecord,
} from '@core/db';

import {requireFound} from '../corpusError';
import {findCardOfPhrase, refreshSchedules} from '../review/cards';
import type {ContextMeaning} from './context';
import {commitPendingDeletions} from './deletion';
import {getPhrase} from './details';
import {isContextOf} from './occurrences';
import {parseDefinition, parseLemma, parsePhraseText} from './validation';

/** For a snippet, `lemma` is its new text. */
export type PhraseEdit = Partial<
  Pick<PhraseRecord, 'lemma' | 'definitionZh' | 'definitionEn'>
>;

/** A Phrase that the learner has changed is `manual`, so that it outlives its Sources and its word list. */
function getOriginChange({origin}: PhraseRecord): RecordFields<'phrase'> {
  return origin === 'manual' ? {} : {origin: 'manual'};
}

/** Returns the fields other than the lemma that `edit` changes. */
function getEditChanges(
  phrase: PhraseRecord,
  edit: PhraseEdit,
): RecordFields<'phrase'> {
  const fields: RecordFields<'phrase'> = {};
  for (const field of ['definitionZh', 'definitionEn'] as const) {
    const definition = edit[field];
    if (definition !== undefined && definition !== phrase[field]) {
      fields[field] = parseDefinition(definition);
    }
  }
  if (phrase.kind === 'snippet' && edit.lemma && edit.lemma !== phrase.text) {
    fields.text = parsePhraseText(edit.lemma, phrase.kind);
  }
  return fields;
}

async function renamePhrase(
  transaction: Transaction,
  phraseId: string,
  lemma: string,
): Promise<void> {
  // A merge must not bring back the Occurrences and ReviewLogs of a deleted Phrase.
  await commitPendingDeletions(transaction, phrase => phrase.lemma === lemma);
  await renameSyncedPhrase(transaction, phraseId, lemma);
  const card = await findCardOfPhrase(transaction, phraseId);
  await refreshSchedules(transaction, card ? [card.id] : []);
}

/** If another Phrase has the new lemma, it is merged into this one, which keeps its id. */
export function editPhrase(
  database: Database,
  phraseId: string,
  edit: PhraseEdit,
  now: number,
): Promise<void> {
  return database.write(async transaction => {
    const phrase = requireFound(
      await getPhrase(transaction, phraseId),
      phraseId,
    );
    const fields = getEditChanges(phrase, edit);
    const lemma = parseLemma(edit.lemma ?? phrase.lemma, phrase.kind);
    const isRenamed = lemma !== phrase.lemma;
    if (isRenamed || Object.keys(fields).length > 0) {
      await updateSyncedRecord(transaction, 'phrase', phraseId, {
        ...fields,
        ...(isRenamed && {reading: null}),
        ...getOriginChange(phrase),
        updatedAt: now,
      });
    }
    if (isRenamed) {
      await renamePhrase(transaction, phraseId, lemma);
    }
  });
}

/** Leaves `updatedAt` unchanged, so that the row does not move in a list sorted by it. */
export function setPhraseFavorite(
  database: Database,
  phraseId: string,
  isFavorite: boolean,
): Promise<void> {
  return database.write(async transaction => {
    const phrase = await findRecord(transaction, 'phrase', phraseId);
    await updateSyncedRecord(transaction, 'phrase', phraseId, {
      isFavorite,
      ...getOriginChange(requireFound(phrase, phraseId)),
    });
  });
}

export async function updateContextMeaning(
  transaction: Transaction,
  occurrence: OccurrenceRecord,
  {meaningZh, meaningEn}: ContextMeaning,
): Promise<void> {
  const meaning = {meaningZh, meaningEn};
  const isStale = (stored: ContextMeaning) =>
    stored.meaningZh !== meaningZh || stored.meaningEn !== meaningEn;
  if (isStale(occurrence)) {
    await updateSyncedRecord(transaction, 'occurrence', occurrence.id, meaning);
  }
  const card = await findCardOfPhrase(transaction, occurrence.phraseId);
  if (card && isContextOf(card.context, occurrence) && isStale(card.context)) {
    await updateSyncedRecord(transaction, 'card', card.id, {
      context: {...card.context, ...meaning},
    });
  }
}
