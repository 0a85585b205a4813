/** The messages between the app and the page in its WebView. Both sides validate them. */
import * as z from 'zod/mini';

/** The links of a book that can be opened outside the app. */
export const EXTERNAL_URL = /^(https?:\/\/|mailto:)\S+$/i;

const indexSchema = z.int().check(z.nonnegative());
const spanSchema = z.tuple([indexSchema, indexSchema]);

const positionSchema = z.object({
  sentenceIndex: indexSchema,
  charOffset: indexSchema,
});

const sentenceSchema = z.object({
  id: z.string(),
  sentenceIndex: indexSchema,
  paragraphIndex: indexSchema,
  isHeading: z.boolean(),
  text: z.string(),
  translation: z.nullable(z.string()),
  locator: z.nullable(z.object({ranges: z.array(spanSchema)})),
  marks: z.array(
    z.object({
      state: z.enum(['suggested', 'saved', 'highlight']),
      spans: z.array(spanSchema),
    }),
  ),
});

const sectionSchema = z.object({
  sectionIndex: indexSchema,
  firstSentenceIndex: indexSchema,
  sentences: z.array(sentenceSchema),
});

const bookSchema = z.object({
  /** Of the unpacked EPUB. */
  directoryUri: z.string(),
  sections: z.array(
    z.object({
      spineIndex: z.optional(indexSchema),
      textOffset: z.optional(indexSchema),
    }),
  ),
});

const appearanceSchema = z.object({
  fontSize: z.number(),
  lineHeight: z.number(),
  isDark: z.boolean(),
  isMotionReduced: z.boolean(),
  /** Each becomes the CSS property `--color-NAME`. */
  colors: z.record(z.string(), z.string()),
  labels: z.object({previousPage: z.string(), nextPage: z.string()}),
});

const lookupMarkSchema = z.object({
  sentenceId: z.string(),
  spans: z.array(spanSchema),
  /** The height of the page's bottom part that the sheet covers. */
  coveredHeight: z.number(),
});

const targetSchema = z.object({
  sectionIndex: indexSchema,
  /** Null is the Section's first page. */
  position: z.nullable(positionSchema),
  /** The distance from the page with `position`. It is 0 unless the page has no Sentence. */
  pageOffset: z.int(),
});

const locationSchema = z.object({
  ...targetSchema.shape,
  pageIndex: indexSchema,
  pageCount: indexSchema,
  /** A position on the page. A new layout does not change it. */
  position: positionSchema,
  /** The first character on the page, and the first one after it. */
  start: positionSchema,
  end: positionSchema,
});

const popupSchema = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('note'), paragraphs: z.array(z.string())}),
  z.object({
    kind: z.literal('sentences'),
    sentences: z.array(z.object({sentenceId: z.string(), text: z.string()})),
  }),
  z.object({
    kind: z.literal('externalLink'),
    url: z.string().check(z.regex(EXTERNAL_URL)),
  }),
  z.object({
    kind: z.literal('image'),
    /** Relative to the book's directory. */
    path: z.string().check(z.refine(path => !path.split('/').includes('..'))),
    description: z.string(),
  }),
]);

const selectionSchema = z.object({
  /** The selected span of each Sentence. `text` is the whole Sentence. */
  parts: z.array(
    z.object({
      sentenceId: z.string(),
      paragraphIndex: indexSchema,
      text: z.string(),
      span: spanSchema,
    }),
  ),
  /** What `expandSelection` would select. */
  expansionUnit: z.nullable(z.enum(['sentence', 'paragraph'])),
  isDragging: z.boolean(),
  top: z.number(),
  bottom: z.number(),
});

function defineMessage<Type extends string, Shape extends z.core.$ZodShape>(
  type: Type,
  shape: Shape,
) {
  return z.object({type: z.literal(type), ...shape});
}

const commandSchema = z.discriminatedUnion('type', [
  defineMessage('setAppearance', {appearance: appearanceSchema}),
  /** Precedes the first Section of an EPUB. */
  defineMessage('openBook', bookSchema.shape),
  /** Adds a requested Section, or replaces its marks. */
  defineMessage('setSection', sectionSchema.shape),
  defineMessage('removeSection', {sectionIndex: indexSchema}),
  defineMessage('showPosition', {...targetSchema.shape, isMove: z.boolean()}),
  defineMessage('setSpokenSentence', {sentenceIndex: z.nullable(indexSchema)}),
  defineMessage('setLookupMark', {mark: z.nullable(lookupMarkSchema)}),
  /** Requests the popup with the Sentences of the current page. */
  defineMessage('listSentences', {}),
  defineMessage('expandSelection', {}),
  defineMessage('clearSelection', {}),
]);

const eventSchema = z.discriminatedUnion('type', [
  /** Commands that are sent before this event are lost. */
  defineMessage('ready', {}),
  defineMessage('failed', {}),
  /** Lists every Section that the page needs now. */
  defineMessage('sectionsRequested', {sectionIndexes: z.array(indexSchema)}),
  /** `isMove` is false after opening and after a new layout. */
  defineMessage('locationChanged', {
    location: locationSchema,
    isMove: z.boolean(),
  }),
  defineMessage('wordTapped', {
    word: z.object({
      sentenceId: z.string(),
      text: z.string(),
      span: spanSchema,
      /** The tapped character, which selects a part of a hyphenated word. */
      offset: indexSchema,
    }),
  }),
  defineMessage('popupRequested', {popup: popupSchema}),
  /** Precedes the move to a link's target. */
  defineMessage('linkFollowed', {}),
  defineMessage('selectionChanged', {selection: z.nullable(selectionSchema)}),
]);

export type TextPosition = z.infer<typeof positionSchema>;
export type PageSentence = z.infer<typeof sentenceSchema>;
export type PageSection = z.infer<typeof sectionSchema>;
export type BookDescription = z.infer<typeof bookSchema>;
export type BookSection = BookDescription['sections'][number];
export type PageTarget = z.infer<typeof targetSchema>;
export type Popup = z.infer<typeof popupSchema>;
export type Appearance = z.infer<typeof appearanceSchema>;
export type LookupMark = z.infer<typeof lookupMarkSchema>;
export type PageLocation = z.infer<typeof locationSchema>;
export type PageSelection = z.infer<typeof selectionSchema>;
export type PageCommand = z.infer<typeof commandSchema>;
export type PageEvent = z.infer<typeof eventSchema>;
export type TappedWord = Extract<PageEvent, {type: 'wordTapped'}>['word'];

function parseMessage<Message>(
  schema: z.ZodMiniType<Message>,
  data: string,
): Message | null {
  try {
    return schema.parse(JSON.parse(data));
  } catch {
    return null;
  }
}

/** Returns null if `data` is not a valid command. */
export function parseCommand(data: string): PageCommand | null {
  return parseMessage(commandSchema, data);
}

/** Returns null if `data` is not a valid event. */
export function parseEvent(data: string): PageEvent | null {
  return parseMessage(eventSchema, data);
}
