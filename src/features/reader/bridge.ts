/** The messages between the app and the page in its WebView. Both sides validate them. */
import * as z from 'zod/mini';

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
  marks: z.array(
    z.object({
      state: z.enum(['suggested', 'saved', 'highlight']),
      spans: z.array(spanSchema),
    }),
  ),
});

const appearanceSchema = z.object({
  fontSize: z.number(),
  lineHeight: z.number(),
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

const locationSchema = z.object({
  sectionIndex: indexSchema,
  pageIndex: indexSchema,
  pageCount: indexSchema,
  /** A position on the page. A new layout does not change it. */
  position: positionSchema,
});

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
  /** Adds a requested Section, or replaces its marks. */
  defineMessage('setSection', {
    sectionIndex: indexSchema,
    sentences: z.array(sentenceSchema),
  }),
  defineMessage('removeSection', {sectionIndex: indexSchema}),
  defineMessage('showPosition', {
    sectionIndex: indexSchema,
    position: positionSchema,
    isMove: z.boolean(),
  }),
  defineMessage('setLookupMark', {mark: z.nullable(lookupMarkSchema)}),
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
  defineMessage('selectionChanged', {selection: z.nullable(selectionSchema)}),
]);

export type TextPosition = z.infer<typeof positionSchema>;
export type PageSentence = z.infer<typeof sentenceSchema>;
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
