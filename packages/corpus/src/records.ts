/**
 * The records that sync between the phone and the server. Timestamps are Unix
 * milliseconds, offsets count UTF-16 code units and ids are UUIDv7.
 */

import type {
  FeedRecord,
  FolderRecord,
  SentenceRecord,
  SourceRecord,
} from './libraryRecords';
import type {
  ActivityRecord,
  CardRecord,
  OccurrenceRecord,
  PhraseRecord,
  ReviewLogRecord,
} from './studyRecords';

export * from './libraryRecords';
export * from './studyRecords';

export interface RecordsByEntity {
  folder: FolderRecord;
  feed: FeedRecord;
  source: SourceRecord;
  phrase: PhraseRecord;
  card: CardRecord;
  reviewLog: ReviewLogRecord;
  /** The copy, under the same id, of a ReviewLog whose Card is deleted. It keeps the grade in Stats. */
  archivedReviewLog: ReviewLogRecord;
  activity: ActivityRecord;
  sentence: SentenceRecord;
  occurrence: OccurrenceRecord;
}

export type EntityName = keyof RecordsByEntity;

export type RecordFields<Entity extends EntityName> = Partial<
  Omit<RecordsByEntity[Entity], 'id'>
>;
