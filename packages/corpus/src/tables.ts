import type {EntityName, RecordsByEntity} from './records';

export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

type FieldEncoding = 'scalar' | 'boolean' | 'json';

export interface Column {
  field: string;
  name: string;
  encoding: FieldEncoding;
}

export interface Table<Name extends string = string> {
  name: Name;
  columns: Column[];
}

type FieldEncodings<Entity extends EntityName> = Record<
  keyof RecordsByEntity[Entity],
  FieldEncoding
>;

function defineTable<Name extends string>(
  name: Name,
  encodings: Record<string, FieldEncoding>,
): Table<Name> {
  const columns = Object.entries(encodings).map(([field, encoding]) => ({
    field,
    name: field.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`),
    encoding,
  }));
  return {name, columns};
}

const REVIEW_LOG_FIELDS = {
  id: 'scalar',
  cardId: 'scalar',
  grade: 'scalar',
  reviewedAt: 'scalar',
  studyDay: 'scalar',
  durationMs: 'scalar',
} satisfies FieldEncodings<'reviewLog'>;

/** The SQLite table and columns of each entity, the same on both sides. Parents come first. */
export const TABLES = {
  folder: defineTable('folders', {
    id: 'scalar',
    name: 'scalar',
    sortMode: 'scalar',
    createdAt: 'scalar',
  } satisfies FieldEncodings<'folder'>),
  feed: defineTable('feeds', {
    id: 'scalar',
    url: 'scalar',
    urlKey: 'scalar',
    title: 'scalar',
    author: 'scalar',
    description: 'scalar',
    artworkUrl: 'scalar',
    createdAt: 'scalar',
  } satisfies FieldEncodings<'feed'>),
  source: defineTable('sources', {
    id: 'scalar',
    folderId: 'scalar',
    type: 'scalar',
    title: 'scalar',
    status: 'scalar',
    errorCode: 'scalar',
    sentenceCount: 'scalar',
    wordCount: 'scalar',
    sections: 'json',
    position: 'json',
    createdAt: 'scalar',
    lastOpenedAt: 'scalar',
    author: 'scalar',
    uri: 'scalar',
    pageCount: 'scalar',
    durationSec: 'scalar',
    subtitleOffsetMs: 'scalar',
    isTranscriptOutdated: 'boolean',
    mediaLink: 'json',
    conversion: 'json',
    file: 'json',
    cover: 'json',
    isFileUploaded: 'boolean',
    isCoverUploaded: 'boolean',
  } satisfies FieldEncodings<'source'>),
  phrase: defineTable('phrases', {
    id: 'scalar',
    text: 'scalar',
    lemma: 'scalar',
    kind: 'scalar',
    reading: 'scalar',
    definitionZh: 'scalar',
    definitionEn: 'scalar',
    state: 'scalar',
    origin: 'scalar',
    isFavorite: 'boolean',
    usefulness: 'scalar',
    createdAt: 'scalar',
    updatedAt: 'scalar',
  } satisfies FieldEncodings<'phrase'>),
  card: defineTable('cards', {
    id: 'scalar',
    phraseId: 'scalar',
    mode: 'scalar',
    context: 'json',
    isSuspended: 'boolean',
    isImported: 'boolean',
    savedDay: 'scalar',
    prioritizedAt: 'scalar',
    createdAt: 'scalar',
  } satisfies FieldEncodings<'card'>),
  reviewLog: defineTable('review_logs', REVIEW_LOG_FIELDS),
  archivedReviewLog: defineTable('archived_review_logs', REVIEW_LOG_FIELDS),
  activity: defineTable('activities', {
    id: 'scalar',
    sourceId: 'scalar',
    studyDay: 'scalar',
    readingMs: 'scalar',
    listeningMs: 'scalar',
    seenRanges: 'json',
  } satisfies FieldEncodings<'activity'>),
  sentence: defineTable('sentences', {
    id: 'scalar',
    sourceId: 'scalar',
    sentenceIndex: 'scalar',
    paragraphIndex: 'scalar',
    isHeading: 'boolean',
    text: 'scalar',
    translation: 'scalar',
    startMs: 'scalar',
    endMs: 'scalar',
    audioPath: 'scalar',
    page: 'scalar',
    locator: 'json',
  } satisfies FieldEncodings<'sentence'>),
  occurrence: defineTable('occurrences', {
    id: 'scalar',
    phraseId: 'scalar',
    sentenceId: 'scalar',
    sourceId: 'scalar',
    charStart: 'scalar',
    spans: 'json',
    meaningZh: 'scalar',
    meaningEn: 'scalar',
  } satisfies FieldEncodings<'occurrence'>),
} satisfies Record<EntityName, Table>;

export const ENTITY_NAMES = Object.keys(TABLES) as EntityName[];

/** Returns the columns of `entity` for which `fields` has a value. */
export function getPresentColumns(
  entity: EntityName,
  fields: object,
): Column[] {
  return TABLES[entity].columns.filter(
    column => Reflect.get(fields, column.field) !== undefined,
  );
}

/** Returns the SQL parameter for each of `columns`, read from `fields`. */
export function encodeFields(columns: Column[], fields: object): SqlValue[] {
  return columns.map(({field, encoding}) => {
    const value: unknown = Reflect.get(fields, field);
    if (value === null || encoding === 'scalar') {
      return value as SqlValue;
    }
    return encoding === 'boolean' ? Number(value) : JSON.stringify(value);
  });
}

/** Converts a row to its record. Columns that do not sync are ignored. */
export function decodeRow<Entity extends EntityName>(
  entity: Entity,
  row: SqlRow,
): RecordsByEntity[Entity] {
  const record: Record<string, unknown> = {};
  for (const {field, name, encoding} of TABLES[entity].columns) {
    const value = row[name] ?? null;
    if (value === null || encoding === 'scalar') {
      record[field] = value;
    } else {
      record[field] =
        encoding === 'boolean' ? value === 1 : JSON.parse(String(value));
    }
  }
  return record as unknown as RecordsByEntity[Entity];
}
