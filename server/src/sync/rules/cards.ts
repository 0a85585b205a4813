import {
  type CardContext,
  type CardRecord,
  mergeCardFields,
} from '@phrasetrail/corpus';

import {enqueueLemmaSearch} from '../../jobs';
import {
  findRecord,
  findRecords,
  insertRecords,
  touchRecord,
  updateRecord,
} from '../../records/repository';
import {replaceWithTombstone} from '../../records/tombstones';
import type {UserScope} from '../../records/userScope';
import {markFieldsEdited} from '../editedFields';
import type {EntityRules, SyncContext} from './types';

/** Merges `card` into the Card that the Phrase `phraseId` has. Returns false if it has none. */
export function mergeIntoExistingCard(
  scope: UserScope,
  card: CardRecord,
  phraseId: string,
): boolean {
  const [target] = findRecords(scope, 'card', {phraseId});
  if (!target) {
    return false;
  }
  for (const log of findRecords(scope, 'reviewLog', {cardId: card.id})) {
    updateRecord(scope, 'reviewLog', log.id, {cardId: target.id});
  }
  replaceWithTombstone(scope, 'card', card.id, {
    cause: 'merged',
    targetId: target.id,
  });
  updateRecord(scope, 'card', target.id, mergeCardFields(target, card));
  // This keeps an undo of the target's own save from deleting the merged save.
  markFieldsEdited(scope, target.id, ['savedDay']);
  return true;
}

/** A phone's copy of a Sentence can carry a translation that the server has since removed. */
function resolveTranslation(
  scope: UserScope,
  stored: CardContext | null,
  incoming: CardContext,
): CardContext {
  const {sentenceId, text} = incoming;
  const sentence = sentenceId
    ? findRecord(scope, 'sentence', sentenceId)
    : null;
  return sentence?.text === text && stored?.text === text
    ? {...incoming, translation: sentence.translation ?? stored.translation}
    : incoming;
}

/** A Phrase with a Card is never a suggestion. */
function saveSuggestion(context: SyncContext, phraseId: string): void {
  if (findRecord(context, 'phrase', phraseId)?.state === 'suggested') {
    updateRecord(context, 'phrase', phraseId, {state: 'saved'});
    enqueueLemmaSearch(context.jobQueue, context.userId, phraseId);
  }
}

export const CARD_RULES: EntityRules<'card'> = {
  parents: {phraseId: 'phrase'},
  insert(context, card) {
    if (!mergeIntoExistingCard(context, card, card.phraseId)) {
      saveSuggestion(context, card.phraseId);
      // The Card moves a suggestion to the stream that devices pull before Cards.
      touchRecord(context, 'phrase', card.phraseId);
      insertRecords(context, 'card', [card]);
    }
  },
  update(scope, card, fields) {
    updateRecord(scope, 'card', card.id, {
      ...fields,
      context:
        fields.context &&
        resolveTranslation(scope, card.context, fields.context),
    });
  },
};
