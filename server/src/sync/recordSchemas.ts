import {
  CARD_MODES,
  CONVERSION_ERROR_CODES,
  createLemmaKey,
  type EntityName,
  MAX_AUDIO_PATH_LENGTH,
  MAX_COVER_BYTES,
  MAX_DEFINITION_LENGTH,
  MAX_FEED_DESCRIPTION_LENGTH,
  MAX_FILE_BYTES,
  MAX_FOLDER_NAME_LENGTH,
  MAX_SECTIONS_PER_SOURCE,
  MAX_SEEN_RANGE_COUNT,
  MAX_SENTENCE_LENGTH,
  MAX_SENTENCES_PER_SOURCE,
  MAX_SNIPPET_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_URI_LENGTH,
  MAX_USEFULNESS,
  PHRASE_KINDS,
  PHRASE_ORIGINS,
  PHRASE_STATES,
  type RecordsByEntity,
  SORT_MODES,
  SOURCE_STATUSES,
  SOURCE_TYPES,
} from '@phrasetrail/corpus';
import {z} from 'zod';

/** The context of a snippet includes the whole of its first and last Sentence. */
const MAX_CONTEXT_LENGTH = MAX_SNIPPET_LENGTH + 2 * MAX_SENTENCE_LENGTH;
const MAX_SPAN_COUNT = 50;
const MAX_ERROR_CODE_LENGTH = 60;
const MAX_FILE_NAME_LENGTH = 255;
/** `createLemmaKey` can lengthen a snippet: it turns an ellipsis into three periods. */
const MAX_LEMMA_KEY_LENGTH = 3 * MAX_SNIPPET_LENGTH;

export const idSchema = z.uuid();
const timeSchema = z.int();
const countSchema = z.int().nonnegative();
const sentenceIndexSchema = countSchema.max(MAX_SENTENCES_PER_SOURCE - 1);
const titleSchema = z.string().max(MAX_TITLE_LENGTH);
const sentenceTextSchema = z.string().max(MAX_SENTENCE_LENGTH);
const contextTextSchema = z.string().max(MAX_CONTEXT_LENGTH);
const definitionSchema = z.string().max(MAX_DEFINITION_LENGTH);
const spanSchema = z.tuple([countSchema, countSchema]);
const spansSchema = z.array(spanSchema).max(MAX_SPAN_COUNT);

const folderSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(MAX_FOLDER_NAME_LENGTH),
  sortMode: z.enum(SORT_MODES),
  createdAt: timeSchema,
});

const feedSchema = z.object({
  id: idSchema,
  url: z.string().max(MAX_URI_LENGTH),
  urlKey: z.string().max(MAX_URI_LENGTH),
  title: titleSchema,
  author: titleSchema.nullable(),
  description: z.string().max(MAX_FEED_DESCRIPTION_LENGTH),
  artworkUrl: z.string().max(MAX_URI_LENGTH).nullable(),
  createdAt: timeSchema,
});

export const sectionSchema = z
  .object({
    title: titleSchema.nullable(),
    firstSentenceIndex: countSchema.max(MAX_SENTENCES_PER_SOURCE),
    spineIndex: countSchema.optional(),
    textOffset: countSchema.optional(),
    depth: countSchema.optional(),
  })
  .meta({id: 'Section'});

const positionSchema = z.object({
  sentenceIndex: sentenceIndexSchema,
  charOffset: countSchema,
  page: countSchema.min(1).optional(),
  timeMs: countSchema.optional(),
  progress: z.number().min(0).max(1),
  movedAt: timeSchema,
});

const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);

export function createFileSchema(maxBytes: number) {
  return z.object({
    name: z.string().max(MAX_FILE_NAME_LENGTH),
    size: countSchema.max(maxBytes),
    sha256: sha256Schema,
    originalSha256: sha256Schema.optional(),
  });
}

const mediaLinkSchema = z.object({
  url: z
    .string()
    .max(MAX_URI_LENGTH)
    .regex(/^https?:\/\//),
  isHls: z.boolean(),
});

const conversionSchema = z.union([
  z.object({state: z.literal('requested')}),
  z.object({state: z.literal('running'), progress: z.number().min(0).max(1)}),
  z.object({
    state: z.literal('failed'),
    errorCode: z.enum(CONVERSION_ERROR_CODES),
  }),
]);

const sourceSchema = z.object({
  id: idSchema,
  folderId: idSchema.nullable(),
  type: z.enum(SOURCE_TYPES),
  title: titleSchema,
  status: z.enum(SOURCE_STATUSES),
  errorCode: z.string().max(MAX_ERROR_CODE_LENGTH).nullable(),
  sentenceCount: countSchema.max(MAX_SENTENCES_PER_SOURCE),
  wordCount: countSchema,
  sections: z.array(sectionSchema).max(MAX_SECTIONS_PER_SOURCE),
  position: positionSchema.nullable(),
  createdAt: timeSchema,
  lastOpenedAt: timeSchema.nullable(),
  author: titleSchema.nullable(),
  uri: z.string().max(MAX_URI_LENGTH).nullable(),
  pageCount: countSchema.nullable(),
  durationSec: countSchema.nullable(),
  subtitleOffsetMs: z.int(),
  isTranscriptOutdated: z.boolean(),
  mediaLink: mediaLinkSchema.nullable(),
  conversion: conversionSchema.nullable(),
  file: createFileSchema(MAX_FILE_BYTES).nullable(),
  cover: createFileSchema(MAX_COVER_BYTES).nullable(),
  isFileUploaded: z.boolean(),
  isCoverUploaded: z.boolean(),
});

const locatorSchema = z.object({
  spineIndex: countSchema,
  ranges: z.array(spanSchema).max(MAX_SENTENCE_LENGTH),
});

export const sentenceSchema = z.object({
  id: idSchema,
  sourceId: idSchema,
  sentenceIndex: sentenceIndexSchema,
  paragraphIndex: countSchema,
  isHeading: z.boolean(),
  text: sentenceTextSchema,
  translation: sentenceTextSchema.nullable(),
  startMs: countSchema.nullable(),
  endMs: countSchema.nullable(),
  audioPath: z.string().max(MAX_AUDIO_PATH_LENGTH).nullable(),
  page: countSchema.nullable(),
  locator: locatorSchema.nullable(),
});

const phraseSchema = z.object({
  id: idSchema,
  text: z.string().min(1).max(MAX_SNIPPET_LENGTH),
  lemma: z.string().overwrite(createLemmaKey).min(1).max(MAX_LEMMA_KEY_LENGTH),
  kind: z.enum(PHRASE_KINDS),
  reading: definitionSchema.nullable(),
  definitionZh: definitionSchema,
  definitionEn: definitionSchema,
  state: z.enum(PHRASE_STATES),
  origin: z.enum(PHRASE_ORIGINS),
  isFavorite: z.boolean(),
  usefulness: countSchema.max(MAX_USEFULNESS),
  createdAt: timeSchema,
  updatedAt: timeSchema,
});

const occurrenceSchema = z.object({
  id: idSchema,
  phraseId: idSchema,
  sentenceId: idSchema,
  sourceId: idSchema,
  charStart: countSchema,
  spans: spansSchema,
  meaningZh: definitionSchema.nullable(),
  meaningEn: definitionSchema.nullable(),
});

const cardContextSchema = z.object({
  sourceId: idSchema.nullable(),
  sourceTitle: titleSchema.nullable(),
  sentenceId: idSchema.nullable(),
  sentenceIndex: sentenceIndexSchema.nullable(),
  previousText: sentenceTextSchema.nullable(),
  text: contextTextSchema,
  nextText: sentenceTextSchema.nullable(),
  translation: contextTextSchema.nullable(),
  spans: spansSchema,
  meaningZh: definitionSchema.nullable(),
  meaningEn: definitionSchema.nullable(),
});

const cardSchema = z.object({
  id: idSchema,
  phraseId: idSchema,
  mode: z.enum(CARD_MODES),
  context: cardContextSchema.nullable(),
  isSuspended: z.boolean(),
  isImported: z.boolean().default(false),
  savedDay: z.int().nullable().default(null),
  prioritizedAt: timeSchema.nullable(),
  createdAt: timeSchema,
});

const reviewLogSchema = z.object({
  id: idSchema,
  cardId: idSchema,
  grade: z.union([z.literal(1), z.literal(2), z.literal(3), z.literal(4)]),
  reviewedAt: timeSchema,
  studyDay: z.int(),
  durationMs: countSchema,
});

const activitySchema = z.object({
  id: idSchema,
  sourceId: idSchema,
  studyDay: z.int(),
  readingMs: countSchema,
  listeningMs: countSchema,
  seenRanges: z.array(spanSchema).max(MAX_SEEN_RANGE_COUNT),
});

export const RECORD_SCHEMAS = {
  folder: folderSchema.meta({id: 'Folder'}),
  feed: feedSchema.meta({id: 'Feed'}),
  source: sourceSchema.meta({id: 'Source'}),
  phrase: phraseSchema.meta({id: 'Phrase'}),
  card: cardSchema.meta({id: 'Card'}),
  reviewLog: reviewLogSchema.meta({id: 'ReviewLog'}),
  archivedReviewLog: reviewLogSchema.meta({id: 'ArchivedReviewLog'}),
  activity: activitySchema.meta({id: 'Activity'}),
  sentence: sentenceSchema.meta({id: 'Sentence'}),
  occurrence: occurrenceSchema.meta({id: 'Occurrence'}),
} satisfies {[Entity in EntityName]: z.ZodType<RecordsByEntity[Entity]>};
