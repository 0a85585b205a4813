import type {
  Change,
  EntityName,
  RecordFields,
  RecordsByEntity,
} from '@phrasetrail/corpus';

import {findRecord, insertRecords, updateRecord} from '../records/repository';
import {
  deleteTombstone,
  findTombstone,
  isPruned,
  replaceWithTombstone,
  resolveId,
} from '../records/tombstones';
import {getEditedFields, markFieldsEdited} from './editedFields';
import {ENTITY_RULES} from './rules';
import type {SyncContext} from './rules/types';
import {undoImport} from './rules/undoImport';

function getParents(entity: EntityName): [field: string, parent: EntityName][] {
  return Object.entries(ENTITY_RULES[entity].parents ?? {});
}

/** Returns `record` with the current ids of its parents, or null if one of them is gone. */
function resolveParents<Entity extends EntityName>(
  context: SyncContext,
  entity: Entity,
  record: RecordsByEntity[Entity],
): RecordsByEntity[Entity] | null {
  const parentIds: Record<string, string> = {};
  for (const [field, parent] of getParents(entity)) {
    const parentId = resolveId(
      context,
      parent,
      String(Reflect.get(record, field)),
    );
    if (parentId === null) {
      return null;
    }
    parentIds[field] = parentId;
  }
  return {...record, ...parentIds};
}

/** Distinguishes a deleted parent from one that the server never had, such as a refused Source. */
function hasDeletedParent(
  context: SyncContext,
  entity: EntityName,
  record: object,
): boolean {
  return getParents(entity).some(([field, parent]) => {
    const parentId = String(Reflect.get(record, field));
    return (
      findTombstone(context, parent, parentId) &&
      !resolveId(context, parent, parentId)
    );
  });
}

function applyInsert<Entity extends EntityName>(
  context: SyncContext,
  entity: Entity,
  sentRecord: RecordsByEntity[Entity],
): void {
  const {id} = sentRecord;
  if (findTombstone(context, entity, id)) {
    if (!isPruned(context, entity, id)) {
      return;
    }
    deleteTombstone(context, entity, id);
  }

  const {insert, dropInsert} = ENTITY_RULES[entity];
  const record = resolveParents(context, entity, sentRecord);
  if (record && insert) {
    insert(context, record);
  } else if (record) {
    insertRecords(context, entity, [record]);
  } else if (hasDeletedParent(context, entity, sentRecord)) {
    dropInsert?.(context, sentRecord);
    replaceWithTombstone(context, entity, id, {cause: 'deleted'});
  }
}

/** Writes `sentFields`, except for ids and `ignoredFields`. */
function writeFields<Entity extends EntityName>(
  context: SyncContext,
  entity: Entity,
  stored: RecordsByEntity[Entity],
  sentFields: object,
  ignoredFields: string[] = [],
): void {
  const {parents = {}, update} = ENTITY_RULES[entity];
  const omittedFields = ['id', ...Object.keys(parents), ...ignoredFields];
  const fields = Object.fromEntries(
    Object.entries(sentFields).filter(
      ([field]) => !omittedFields.includes(field),
    ),
  ) as RecordFields<Entity>;
  if (update) {
    update(context, stored, fields);
  } else {
    updateRecord(context, entity, stored.id, fields);
  }
}

function applyUpdate<Entity extends EntityName>(
  context: SyncContext,
  entity: Entity,
  sentId: string,
  fields: RecordFields<Entity>,
): void {
  const id = resolveId(context, entity, sentId);
  const stored = id && findRecord(context, entity, id);
  if (stored) {
    writeFields(context, entity, stored, fields);
    markFieldsEdited(context, stored.id, Object.keys(fields));
  } else {
    ENTITY_RULES[entity].dropUpdate?.(context, fields);
  }
}

function applyDelete<Entity extends EntityName>(
  context: SyncContext,
  entity: Entity,
  id: string,
): void {
  // This also drops the delete of a merged id, whose target holds another device's work.
  if (findTombstone(context, entity, id)) {
    ENTITY_RULES[entity].dropDelete?.(context, id);
    return;
  }
  const stored = findRecord(context, entity, id);
  if (stored) {
    ENTITY_RULES[entity].prepareDelete?.(context, stored);
  }
  // An unknown id gets a tombstone too: after a restore, another device may yet send it.
  replaceWithTombstone(context, entity, id, {cause: 'deleted'});
}

export function applyChange(context: SyncContext, change: Change): void {
  const {entity} = change;
  switch (change.operation) {
    case 'update':
      applyUpdate(context, entity, change.id, change.fields);
      break;
    case 'delete':
      if (change.isUndo) {
        undoImport(context, change);
      } else {
        change.ids.forEach(id => applyDelete(context, entity, id));
      }
      break;
    default:
      for (const record of change.records) {
        const stored = findRecord(context, entity, record.id);
        if (!stored) {
          applyInsert(context, entity, record);
        } else if (change.operation === 'upsert') {
          const editedFields = getEditedFields(context, record.id);
          writeFields(context, entity, stored, record, editedFields);
        }
      }
  }
}
