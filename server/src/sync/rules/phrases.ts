import {
  type EntityName,
  mergePhraseFields,
  type PhraseRecord,
  type RecordFields,
  type ReviewLogRecord,
} from '@phrasetrail/corpus';

import {enqueueLemmaSearch} from '../../jobs';
import {findPhraseByLemma, redirectLemmas} from '../../records/lemmas';
import {
  findRecords,
  insertRecords,
  touchRecord,
  updateRecord,
} from '../../records/repository';
import {replaceWithTombstone} from '../../records/tombstones';
import type {UserScope} from '../../records/userScope';
import {markFieldsEdited} from '../editedFields';
import {mergeIntoExistingCard} from './cards';
import {completeImportedPhrase} from './importedPhrases';
import {mergeIntoExistingOccurrence} from './occurrences';
import {archiveReviewLog} from './reviewLogs';
import type {EntityRules, SyncContext} from './types';

function findReviewLogs(scope: UserScope, phraseId: string): ReviewLogRecord[] {
  return findRecords(scope, 'card', {phraseId}).flatMap(card =>
    findRecords(scope, 'reviewLog', {cardId: card.id}),
  );
}

/**
 * An offline device may have merged a Phrase into another, which moves these
 * records there. Renaming or deleting the Phrase therefore names each of them.
 */
function findDescendants(
  scope: UserScope,
  phraseId: string,
): {entity: EntityName; id: string}[] {
  const cards = findRecords(scope, 'card', {phraseId});
  const logs = findReviewLogs(scope, phraseId);
  const occurrences = findRecords(scope, 'occurrence', {phraseId});
  return [
    ...logs.map(({id}) => ({entity: 'reviewLog' as const, id})),
    ...cards.map(({id}) => ({entity: 'card' as const, id})),
    ...occurrences.map(({id}) => ({entity: 'occurrence' as const, id})),
  ];
}

export function touchWithDescendants(scope: UserScope, phraseId: string): void {
  touchRecord(scope, 'phrase', phraseId);
  for (const {entity, id} of findDescendants(scope, phraseId)) {
    touchRecord(scope, entity, id);
  }
}

function mergeInto(
  scope: UserScope,
  duplicate: PhraseRecord,
  targetId: string,
): void {
  const filter = {phraseId: duplicate.id};
  for (const card of findRecords(scope, 'card', filter)) {
    if (!mergeIntoExistingCard(scope, card, targetId)) {
      updateRecord(scope, 'card', card.id, {phraseId: targetId});
    }
  }
  for (const occurrence of findRecords(scope, 'occurrence', filter)) {
    if (!mergeIntoExistingOccurrence(scope, occurrence, targetId)) {
      updateRecord(scope, 'occurrence', occurrence.id, {phraseId: targetId});
    }
  }
  redirectLemmas(scope, duplicate, targetId);
  replaceWithTombstone(scope, 'phrase', duplicate.id, {
    cause: 'merged',
    targetId,
  });
}

/** Frees `lemma` for `phrase`, and returns the fields that it gains from a merge. */
function prepareRename(
  scope: UserScope,
  phrase: PhraseRecord,
  lemma: string,
): RecordFields<'phrase'> {
  const duplicate = findPhraseByLemma(scope, lemma);
  if (duplicate) {
    mergeInto(scope, duplicate, phrase.id);
  }
  redirectLemmas(scope, phrase, phrase.id);
  touchWithDescendants(scope, phrase.id);
  return duplicate ? mergePhraseFields(phrase, duplicate) : {};
}

function hasCard(scope: UserScope, {id}: PhraseRecord): boolean {
  return findRecords(scope, 'card', {phraseId: id}).length > 0;
}

/** A save that keeps `origin` has the same fields. The insert of its Card restores `saved`. */
function isKnownUnmarked(
  phrase: PhraseRecord,
  {state, origin}: RecordFields<'phrase'>,
): boolean {
  return phrase.state === 'known' && state === 'saved' && origin === undefined;
}

function updatePhrase(
  context: SyncContext,
  phrase: PhraseRecord,
  fields: RecordFields<'phrase'>,
): void {
  // The undo of a word list or of a save restores a suggestion, but `undoImport` has kept its Card.
  if (
    fields.state === 'suggested' &&
    fields.origin === 'auto' &&
    phrase.origin !== 'auto' &&
    hasCard(context, phrase)
  ) {
    touchRecord(context, 'phrase', phrase.id);
    return;
  }
  const {lemma = phrase.lemma} = fields;
  const isRenamed = lemma !== phrase.lemma;
  const newFields = {
    ...(isRenamed && prepareRename(context, phrase, lemma)),
    ...fields,
  };
  // A device can undo "known" before it has pulled the Card that another device saved.
  if (newFields.state === 'suggested' && hasCard(context, phrase)) {
    newFields.state = 'saved';
  } else if (isKnownUnmarked(phrase, fields) && !hasCard(context, phrase)) {
    // The device has yet to pull the undo that deleted the Card.
    newFields.state = 'suggested';
  }
  updateRecord(context, 'phrase', phrase.id, newFields);

  const {state = phrase.state, origin} = newFields;
  // The search skips a frequent word for as long as it only comes from a word list.
  const isNewlySaved =
    phrase.state !== 'saved' ||
    (phrase.origin === 'imported' && origin === 'manual');
  if (state === 'saved' && (isRenamed || isNewlySaved)) {
    // A save that arrives through a merge is an edit too.
    markFieldsEdited(context, phrase.id, ['state', 'origin']);
    enqueueLemmaSearch(context.jobQueue, context.userId, phrase.id);
  }
}

export function deleteDescendants(scope: UserScope, phraseId: string): void {
  for (const {entity, id} of findDescendants(scope, phraseId)) {
    replaceWithTombstone(scope, entity, id, {cause: 'deleted'});
  }
}

export const PHRASE_RULES: EntityRules<'phrase'> = {
  insert(context, phrase) {
    const target = findPhraseByLemma(context, phrase.lemma);
    if (target) {
      replaceWithTombstone(context, 'phrase', phrase.id, {
        cause: 'merged',
        targetId: target.id,
      });
      updatePhrase(context, target, mergePhraseFields(target, phrase));
      return;
    }
    insertRecords(context, 'phrase', [
      completeImportedPhrase(context.lexicon, phrase),
    ]);
    if (phrase.state === 'saved') {
      enqueueLemmaSearch(context.jobQueue, context.userId, phrase.id);
    }
  },
  update: updatePhrase,
  dropUpdate(context, {lemma}) {
    // The device has merged this Phrase into one that no longer exists.
    const duplicate = lemma && findPhraseByLemma(context, lemma);
    if (duplicate) {
      touchWithDescendants(context, duplicate.id);
    }
  },
  prepareDelete(context, phrase) {
    redirectLemmas(context, phrase, null);
    for (const log of findReviewLogs(context, phrase.id)) {
      archiveReviewLog(context, log);
    }
    deleteDescendants(context, phrase.id);
  },
};
