import type {Logger} from 'pino';

import type {Database} from '../database/database';
import {findRecord, updateRecord} from '../records/repository';
import type {UserScope} from '../records/userScope';
import {MINUTE_MS} from '../time';
import {listUntranslatedCardIds} from './repository';
import type {Translator} from './translator';

/** Translates the contexts of Cards in the background. Its work is derived from the rows, so a restart loses none. */
export interface CardTranslator {
  /** Starts a run unless one is active or no Card needs it. */
  startRun(userId: string): void;
  isRunning(userId: string): boolean;
}

interface CardTranslatorDependencies {
  database: Database;
  translator: Translator;
  logger: Logger;
  getTime(): number;
}

const MAX_CARDS_PER_RUN = 50;
const USER_RETRY_DELAY_MS = MINUTE_MS;
/** Longer than the user's delay, so that a Card that always fails does not block the others. */
const CARD_RETRY_DELAY_MS = 10 * MINUTE_MS;

async function translateCard(
  scope: UserScope,
  translator: Translator,
  cardId: string,
): Promise<'done' | 'invalid' | 'unavailable'> {
  const original = findRecord(scope, 'card', cardId)?.context;
  if (!original || original.translation !== null) {
    return 'done';
  }
  const translations = await translator.translateTexts({
    userId: scope.userId,
    texts: [original.text],
    precedingText: original.previousText ?? '',
    followingText: original.nextText ?? '',
    priority: 'background',
  });
  const translation = translations?.[0];
  if (!translation) {
    return translations ? 'invalid' : 'unavailable';
  }
  scope.database.write(() => {
    const context = findRecord(scope, 'card', cardId)?.context;
    if (context?.text === original.text && context.translation === null) {
      updateRecord(scope, 'card', cardId, {context: {...context, translation}});
    }
  });
  return 'done';
}

export function createCardTranslator({
  database,
  translator,
  logger,
  getTime,
}: CardTranslatorDependencies): CardTranslator {
  const runningUserIds = new Set<string>();
  /** By the id of a user or a Card. */
  const retryTimes = new Map<string, number>();
  const isDue = (id: string) => (retryTimes.get(id) ?? 0) <= getTime();

  function delayRetry(id: string, delayMs: number): void {
    for (const dueId of [...retryTimes.keys()].filter(isDue)) {
      retryTimes.delete(dueId);
    }
    retryTimes.set(id, getTime() + delayMs);
  }

  async function translateCards(scope: UserScope, cardIds: string[]) {
    for (const cardId of cardIds) {
      const outcome = await translateCard(scope, translator, cardId);
      if (outcome !== 'done') {
        delayRetry(cardId, CARD_RETRY_DELAY_MS);
      }
      if (outcome === 'unavailable') {
        delayRetry(scope.userId, USER_RETRY_DELAY_MS);
        return;
      }
    }
  }

  return {
    startRun(userId) {
      if (runningUserIds.has(userId) || !isDue(userId)) {
        return;
      }
      const scope = {database, userId};
      const cardIds = listUntranslatedCardIds(scope, MAX_CARDS_PER_RUN).filter(
        isDue,
      );
      if (cardIds.length === 0) {
        return;
      }
      runningUserIds.add(userId);
      translateCards(scope, cardIds)
        .finally(() => runningUserIds.delete(userId))
        .catch((error: unknown) => {
          delayRetry(userId, USER_RETRY_DELAY_MS);
          logger.error({err: error}, 'Card translation failed');
        });
    },
    isRunning: userId => runningUserIds.has(userId),
  };
}
