import type {
  EntityName,
  RecordFields,
  RecordsByEntity,
} from '@phrasetrail/corpus';

import type {Dependencies} from '../../dependencies';
import type {UserScope} from '../../records/userScope';

export interface SyncContext extends UserScope, Dependencies {
  /** These two lists grow while one request is applied. */
  refusedSourceIds: string[];
  rejectedChangeIds: string[];
  /** Set once a rule stores a Sentence that differs from the device's, which must then pull it. */
  hasAlteredSentences: boolean;
}

/** How the server applies a phone's changes to one entity. Without a rule, it stores them as sent. */
export interface EntityRules<Entity extends EntityName> {
  /** The fields that hold the id of a required parent. An update cannot change them. */
  parents?: {[Field in keyof RecordsByEntity[Entity]]?: EntityName};
  /** Stores a record whose id is new and whose parents exist. */
  insert?(context: SyncContext, record: RecordsByEntity[Entity]): void;
  /** Runs in place of `insert` if a parent is deleted. */
  dropInsert?(context: SyncContext, record: RecordsByEntity[Entity]): void;
  update?(
    context: SyncContext,
    stored: RecordsByEntity[Entity],
    fields: RecordFields<Entity>,
  ): void;
  /** Runs in place of `update` if the record no longer exists. */
  dropUpdate?(context: SyncContext, fields: RecordFields<Entity>): void;
  /** Runs in place of a delete if `id` already has a tombstone. */
  dropDelete?(context: SyncContext, id: string): void;
  /** Runs before `stored` is replaced with a tombstone. */
  prepareDelete?(context: SyncContext, stored: RecordsByEntity[Entity]): void;
}
