import type {CardRecord, DeleteChange} from '@phrasetrail/corpus';

import {listSourceIds} from '../../extraction/repository';
import {findRecord, findRecords} from '../../records/repository';
import {findTombstone, replaceWithTombstone} from '../../records/tombstones';
import type {UserScope} from '../../records/userScope';
import {getEditedFields} from '../editedFields';
import {deleteDescendants, touchWithDescendants} from './phrases';
import type {SyncContext} from './types';

/** Times are compared only for equality, because another device's clock may be behind. */

function isReviewedOrSavedAgain(scope: UserScope, card: CardRecord): boolean {
  return (
    findRecords(scope, 'reviewLog', {cardId: card.id}).length > 0 ||
    getEditedFields(scope, card.id).includes('savedDay')
  );
}

/** Unlike a plain delete, this leaves the lemma free to be suggested. */
function undoPhrase(scope: UserScope, id: string): void {
  const cards = findRecords(scope, 'card', {phraseId: id});
  const phrase = findRecord(scope, 'phrase', id);
  const isEdited =
    phrase &&
    (phrase.origin === 'manual' || phrase.updatedAt !== phrase.createdAt);
  if (isEdited || cards.some(card => isReviewedOrSavedAgain(scope, card))) {
    touchWithDescendants(scope, id);
  } else {
    deleteDescendants(scope, id);
    replaceWithTombstone(scope, 'phrase', id, {cause: 'deleted'});
  }
}

function isEditedSinceImport(scope: UserScope, card: CardRecord): boolean {
  const phrase = findRecord(scope, 'phrase', card.phraseId);
  return phrase !== null && phrase.updatedAt !== card.createdAt;
}

/** Deletes the Card that a list gave to an existing Phrase. */
function undoCard(scope: UserScope, id: string): void {
  const card = findRecord(scope, 'card', id);
  if (
    card &&
    (isReviewedOrSavedAgain(scope, card) || isEditedSinceImport(scope, card))
  ) {
    touchWithDescendants(scope, card.phraseId);
  } else {
    replaceWithTombstone(scope, 'card', id, {cause: 'deleted'});
  }
}

/**
 * Deletes the Phrases or Cards of an undone word list or bulk save. A word that
 * another device has saved, edited, reviewed or marked known is sent back instead.
 */
export function undoImport(
  context: SyncContext,
  {entity, ids}: DeleteChange,
): void {
  const undeletedIds = ids.filter(id => !findTombstone(context, entity, id));
  if (entity === 'card') {
    undeletedIds.forEach(id => undoCard(context, id));
  } else if (entity === 'phrase') {
    undeletedIds.forEach(id => undoPhrase(context, id));
    // Extraction attached these lemmas to the list's Phrases instead of suggesting them.
    for (const sourceId of listSourceIds(context)) {
      context.jobQueue.enqueue(context.userId, 'reextraction', sourceId);
    }
  }
}
