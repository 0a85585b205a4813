import {
  type CardContext,
  decodeRow,
  MAX_USEFULNESS,
  type PhraseFields,
  type PhraseRecord,
  type RecordFields,
} from '@phrasetrail/corpus';

import {
  createId,
  insertSyncedRecords,
  type Transaction,
  updateSyncedRecord,
} from '@core/db';
import {getLocalTime, getStudyDay} from '@core/scheduler';

import {findCardOfPhrase} from '../review/cards';
import type {ResolvedContext} from './context';
import {copyFirstOccurrence} from './copyFirstOccurrence';
import {setPendingDeletion} from './deletion';
import {updateContextMeaning} from './editing';

export type PhraseContent = Pick<
  PhraseRecord,
  'text' | 'lemma' | 'kind' | 'reading' | 'definitionZh' | 'definitionEn'
>;

/** Returns the dictionary fields that `content` has and `phrase` lacks. */
export function getMissingFields(
  phrase: PhraseRecord,
  content: PhraseFields,
): RecordFields<'phrase'> {
  const fields: RecordFields<'phrase'> = {};
  for (const field of ['reading', 'definitionZh', 'definitionEn'] as const) {
    if (!phrase[field] && content[field]) {
      fields[field] = content[field];
    }
  }
  return fields;
}

/** Returns the fields that a save changes. It fills empty fields and overwrites no edit. */
function getSaveChanges(
  phrase: PhraseRecord,
  content: PhraseContent,
): RecordFields<'phrase'> {
  const fields = getMissingFields(phrase, content);
  if (phrase.state !== 'saved') {
    fields.state = 'saved';
  }
  if (phrase.origin !== 'manual') {
    fields.origin = 'manual';
  }
  if (phrase.kind === 'snippet' && content.kind !== 'snippet') {
    fields.kind = content.kind;
  }
  return fields;
}

async function upsertPhrase(
  transaction: Transaction,
  content: PhraseContent,
  now: number,
): Promise<PhraseRecord> {
  const row = await transaction.selectOne(
    "SELECT * FROM phrases WHERE lemma = ? ORDER BY state = 'saved' DESC LIMIT 1",
    [content.lemma],
  );
  if (!row) {
    const phrase: PhraseRecord = {
      ...content,
      id: createId(),
      state: 'saved',
      origin: 'manual',
      isFavorite: false,
      usefulness: MAX_USEFULNESS,
      createdAt: now,
      updatedAt: now,
    };
    await insertSyncedRecords(transaction, 'phrase', [phrase]);
    return phrase;
  }
  const phrase = decodeRow('phrase', row);
  if (row.is_pending_deletion === 1) {
    await setPendingDeletion(transaction, phrase.id, false);
  }
  const fields = getSaveChanges(phrase, content);
  if (Object.keys(fields).length > 0) {
    fields.updatedAt = now;
    await updateSyncedRecord(transaction, 'phrase', phrase.id, fields);
  }
  return {...phrase, ...fields};
}

async function attachOccurrence(
  transaction: Transaction,
  phraseId: string,
  {cardContext: {meaningZh, meaningEn}, location}: ResolvedContext,
): Promise<void> {
  if (!location) {
    return;
  }
  const {sentence, spans} = location;
  const charStart = spans[0]?.[0] ?? 0;
  const row = await transaction.selectOne(
    'SELECT * FROM occurrences WHERE sentence_id = ? AND phrase_id = ? AND char_start = ?',
    [sentence.id, phraseId, charStart],
  );
  if (row) {
    const occurrence = decodeRow('occurrence', row);
    const hasMeaning = meaningZh !== null || meaningEn !== null;
    const meaning = hasMeaning ? {meaningZh, meaningEn} : occurrence;
    await updateContextMeaning(transaction, occurrence, meaning);
    return;
  }
  await insertSyncedRecords(transaction, 'occurrence', [
    {
      id: createId(),
      phraseId,
      sentenceId: sentence.id,
      sourceId: sentence.sourceId,
      charStart,
      spans,
      meaningZh,
      meaningEn,
    },
  ]);
}

/** A Card keeps the first context that it gets. */
async function upsertCard(
  transaction: Transaction,
  phrase: PhraseRecord,
  savedContext: CardContext | undefined,
  now: number,
): Promise<void> {
  const card = await findCardOfPhrase(transaction, phrase.id);
  if (card?.context) {
    return;
  }
  const context =
    savedContext ?? (await copyFirstOccurrence(transaction, phrase.id));
  const mode = context && phrase.kind !== 'snippet' ? 'cloze' : 'recall';
  const savedDay = getStudyDay(getLocalTime(now));
  if (!card) {
    await insertSyncedRecords(transaction, 'card', [
      {
        id: createId(),
        phraseId: phrase.id,
        mode,
        context,
        isSuspended: false,
        isImported: false,
        savedDay,
        prioritizedAt: null,
        createdAt: now,
      },
    ]);
  } else if (context || card.isImported) {
    await updateSyncedRecord(transaction, 'card', card.id, {
      mode,
      context,
      ...(card.isImported && {isImported: false, savedDay}),
    });
  }
}

/** Ensures a saved Phrase with this lemma, its Card and the Occurrence, and resolves with its id. */
export async function storePhrase(
  transaction: Transaction,
  content: PhraseContent,
  context: ResolvedContext | null,
  now: number,
): Promise<string> {
  const phrase = await upsertPhrase(transaction, content, now);
  await upsertCard(transaction, phrase, context?.cardContext, now);
  if (context) {
    await attachOccurrence(transaction, phrase.id, context);
  }
  return phrase.id;
}
