import {
  MAX_DEFINITION_LENGTH,
  MAX_LEMMA_LENGTH,
  type PhraseKind,
} from '@phrasetrail/corpus';

import {type Database, type Transaction, updateSyncedRecord} from '@core/db';

import {requireFound} from '../corpusError';
import {findCardOfPhrase, getNextEventTime} from '../review/cards';
import {type PhraseContext, resolveContext} from './context';
import {type PhraseContent, storePhrase} from './storePhrase';
import {parseLemma} from './validation';

/** A stored Phrase is a valid input, which saves it from a list. */
export interface PhraseInput {
  lemma: string;
  /** Defaults to `word`, or to `expression` if the lemma has several words. */
  kind?: PhraseKind;
  reading?: string | null;
  definitionZh?: string;
  definitionEn?: string;
  /** Without it, the Card copies the Phrase's first Occurrence, if there is one. */
  context?: PhraseContext | null;
}

function getSurfaceForm({text, spans}: PhraseContext): string {
  const words = spans.map(span => text.slice(...span));
  return words.join(' ').slice(0, MAX_LEMMA_LENGTH);
}

export function createPhraseContent(input: PhraseInput): PhraseContent {
  const {context, reading = null, definitionZh = '', definitionEn = ''} = input;
  const lemma = parseLemma(input.lemma, input.kind ?? 'word');
  return {
    lemma,
    text: (context && getSurfaceForm(context)) || lemma,
    kind: input.kind ?? (lemma.includes(' ') ? 'expression' : 'word'),
    reading,
    // A dictionary entry is not the learner's text, so a long one is truncated, not refused.
    definitionZh: definitionZh.slice(0, MAX_DEFINITION_LENGTH),
    definitionEn: definitionEn.slice(0, MAX_DEFINITION_LENGTH),
  };
}

async function storeInput(
  transaction: Transaction,
  input: PhraseInput,
  now: number,
): Promise<string> {
  const content = createPhraseContent(input);
  const resolvedContext = input.context
    ? await resolveContext(transaction, input.context)
    : null;
  return storePhrase(transaction, content, resolvedContext, now);
}

/** Saves a Phrase, deduplicated by lemma, with its one Card, and resolves with its id. */
export function savePhrase(
  database: Database,
  input: PhraseInput,
  now: number,
): Promise<string> {
  return database.write(transaction => storeInput(transaction, input, now));
}

/** Saves all of `inputs` or none. Their new Cards enter the queue in this order. */
export function savePhrases(
  database: Database,
  inputs: PhraseInput[],
  now: number,
): Promise<void> {
  return database.write(async transaction => {
    for (const input of inputs) {
      await storeInput(transaction, input, now);
    }
  });
}

/** Saves like `savePhrase`, and puts the Card first in today's queue. */
export function addToReviewNow(
  database: Database,
  input: PhraseInput,
  now: number,
): Promise<string> {
  return database.write(async transaction => {
    const phraseId = await storeInput(transaction, input, now);
    const card = requireFound(
      await findCardOfPhrase(transaction, phraseId),
      phraseId,
    );
    await updateSyncedRecord(transaction, 'card', card.id, {
      prioritizedAt: getNextEventTime(card, now),
      isSuspended: false,
    });
    return phraseId;
  });
}
