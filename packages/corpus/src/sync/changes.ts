import type {EntityName, RecordFields, RecordsByEntity} from '../records';

/** For a record that exists, `insert` has no effect and `upsert` overwrites its fields. */
export interface RecordsChange<
  Entity extends EntityName = EntityName,
  Operation = 'insert' | 'upsert',
> {
  operation: Operation;
  entity: Entity;
  records: RecordsByEntity[Entity][];
}

export interface UpdateChange<Entity extends EntityName = EntityName> {
  operation: 'update';
  entity: Entity;
  id: string;
  fields: RecordFields<Entity>;
}

export interface DeleteChange {
  operation: 'delete';
  entity: EntityName;
  ids: string[];
  /** Undoes the Phrases or Cards of a word list or a bulk save. The server keeps those that another device has used. */
  isUndo?: boolean;
}

/** A write that a phone sends. It holds at most `BATCH_SIZE` records or ids. */
export type Change =
  | {
      [Entity in EntityName]:
        | RecordsChange<Entity, 'insert'>
        | RecordsChange<Entity, 'upsert'>
        | UpdateChange<Entity>;
    }[EntityName]
  | DeleteChange;

export interface MergeChange {
  operation: 'merge';
  entity: 'phrase';
  id: string;
  targetId: string;
}

/** The server's current state of some records. */
export type PulledChange =
  | {[Entity in EntityName]: RecordsChange<Entity, 'upsert'>}[EntityName]
  | MergeChange
  | DeleteChange;

export function getRecordIds(change: Change | PulledChange): string[] {
  switch (change.operation) {
    case 'update':
    case 'merge':
      return [change.id];
    case 'delete':
      return change.ids;
    default:
      return change.records.map(record => record.id);
  }
}

/** Groups consecutive changes into transactions of about `rowCount` rows. */
export function groupIntoTransactions<Item extends Change | PulledChange>(
  changes: readonly Item[],
  rowCount: number,
  canStartGroup: (change: Item) => boolean = () => true,
): Item[][] {
  const groups: Item[][] = [];
  let group: Item[] = [];
  let groupRowCount = 0;
  for (const change of changes) {
    if (
      groups.length === 0 ||
      (groupRowCount >= rowCount && canStartGroup(change))
    ) {
      group = [];
      groupRowCount = 0;
      groups.push(group);
    }
    group.push(change);
    groupRowCount += getRecordIds(change).length;
  }
  return groups;
}
