import type {PhraseFields, Span} from '@phrasetrail/corpus';

import {
  type Database,
  type Queryable,
  type Transaction,
  updateSyncedRecord,
} from '@core/db';

import {getSentence, type SentenceOccurrence} from '../reading/sentences';
import {
  type ContextMeaning,
  type PhraseContext,
  resolveContext,
} from './context';
import {findPhraseByLemma, type PhraseDetail} from './details';
import {updateContextMeaning} from './editing';
import {getMissingFields} from './storePhrase';

export interface PhraseInContext {
  phrase: PhraseDetail;
  /** True if an Occurrence or the Card holds the context. */
  isContextStored: boolean;
  meaning: ContextMeaning | null;
}

/** Lists the Occurrences in the Sentence of `context`, with their spans in `context.text`. */
export async function listContextOccurrences(
  queryable: Queryable,
  context: PhraseContext,
): Promise<SentenceOccurrence[]> {
  const {location} = await resolveContext(queryable, context);
  if (!location) {
    return [];
  }
  const sentence = await getSentence(queryable, location.sentence.id);
  const offset = (context.spans[0]?.[0] ?? 0) - (location.spans[0]?.[0] ?? 0);
  const shiftSpan = ([start, end]: Span): Span => [
    start + offset,
    end + offset,
  ];
  return (sentence?.occurrences ?? [])
    .map(occurrence => ({
      ...occurrence,
      spans: occurrence.spans.map(shiftSpan),
    }))
    .filter(({spans}) =>
      spans.every(([start, end]) => start >= 0 && end <= context.text.length),
    );
}

/** Finds the Occurrence that is `context`, and the Card if it holds a copy of it. */
async function findContextRecords(
  queryable: Queryable,
  {id, card}: PhraseDetail,
  context: PhraseContext,
) {
  const {cardContext} = await resolveContext(queryable, context);
  const occurrence = (await listContextOccurrences(queryable, context)).find(
    ({phraseId, spans}) =>
      phraseId === id && spans[0]?.[0] === context.spans[0]?.[0],
  );
  const isCardContext =
    card?.context?.text === cardContext.text &&
    card.context.spans[0]?.[0] === cardContext.spans[0]?.[0];
  return {occurrence, card: isCardContext ? card : null};
}

export async function findPhraseInContext(
  queryable: Queryable,
  lemma: string,
  context: PhraseContext | null,
): Promise<PhraseInContext | null> {
  const phrase = await findPhraseByLemma(queryable, lemma);
  if (!phrase) {
    return null;
  }
  const records =
    context && (await findContextRecords(queryable, phrase, context));
  const storedContext = records?.occurrence ?? records?.card?.context;
  const {meaningZh = null, meaningEn = null} = storedContext ?? {};
  return {
    phrase,
    isContextStored: Boolean(storedContext),
    meaning: meaningZh || meaningEn ? {meaningZh, meaningEn} : null,
  };
}

async function storeMeaning(
  transaction: Transaction,
  phrase: PhraseDetail,
  context: PhraseContext,
  {meaningZh, meaningEn}: ContextMeaning,
): Promise<void> {
  const {occurrence, card} = await findContextRecords(
    transaction,
    phrase,
    context,
  );
  if (occurrence) {
    await updateContextMeaning(transaction, occurrence, {meaningZh, meaningEn});
  } else if (card?.context) {
    await updateSyncedRecord(transaction, 'card', card.id, {
      context: {...card.context, meaningZh, meaningEn},
    });
  }
}

/** Stores `meaning` in the Occurrence and the Card that hold `context`, if any do. */
export function setContextMeaning(
  database: Database,
  lemma: string,
  context: PhraseContext,
  meaning: ContextMeaning,
): Promise<void> {
  return database.write(async transaction => {
    const phrase = await findPhraseByLemma(transaction, lemma);
    if (phrase) {
      await storeMeaning(transaction, phrase, context, meaning);
    }
  });
}

/** Stores those of `fields` and `meaning` that the Phrase with `fields.lemma` still lacks. */
export function fillPhrase(
  database: Database,
  fields: PhraseFields,
  context: PhraseContext | null,
  meaning: ContextMeaning | undefined,
): Promise<void> {
  return database.write(async transaction => {
    const stored = await findPhraseInContext(
      transaction,
      fields.lemma,
      context,
    );
    if (!stored) {
      return;
    }
    const {phrase} = stored;
    const missingFields = getMissingFields(phrase, fields);
    if (Object.keys(missingFields).length > 0) {
      await updateSyncedRecord(transaction, 'phrase', phrase.id, missingFields);
    }
    if (context && meaning && !stored.meaning) {
      await storeMeaning(transaction, phrase, context, meaning);
    }
  });
}
