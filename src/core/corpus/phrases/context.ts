import type {
  CardContext,
  OccurrenceRecord,
  SentenceRecord,
  Span,
} from '@phrasetrail/corpus';
import {splitSentences} from '@phrasetrail/text';

import type {Queryable} from '@core/db';

import {requireFound} from '../corpusError';
import {findSentence, listSentences} from '../reading/sentences';
import {getSource} from '../sources/queries';

export type ContextMeaning = Pick<OccurrenceRecord, 'meaningZh' | 'meaningEn'>;

/** The text in which the learner met a Phrase. A CardContext or a PhraseOccurrence is one. */
export interface PhraseContext extends Partial<ContextMeaning> {
  /** One sentence or several. */
  text: string;
  /** The Phrase's words in `text`. */
  spans: Span[];
  /** The stored Sentence that `text` is, begins with or is adjacent to. It may be deleted. */
  sentenceId?: string | null;
  /** The title for the Card to show if there is no stored Sentence. */
  sourceTitle?: string | null;
}

export interface ResolvedContext {
  cardContext: CardContext;
  /** Null if the text is not a stored Sentence. */
  location: {sentence: SentenceRecord; spans: Span[]} | null;
}

/** How far after `sentenceId` a sentence of a snippet is searched for. */
const MAX_SENTENCE_DISTANCE = 100;

function shiftSpans(spans: Span[], offset: number): Span[] {
  return spans.map(([start, end]) => [start + offset, end + offset]);
}

/** Copies consecutive Sentences, from `first` to `last`, with the Sentence on each side. */
export async function copySentenceContext(
  queryable: Queryable,
  first: SentenceRecord,
  last: SentenceRecord = first,
): Promise<Omit<CardContext, 'text' | 'spans' | keyof ContextMeaning>> {
  const {sourceId, sentenceIndex} = first;
  const source = requireFound(await getSource(queryable, sourceId), sourceId);
  async function findBodyText(index: number): Promise<string | null> {
    const range: [number, number] = [index, index + 1];
    const [sentence] = await listSentences(queryable, sourceId, range);
    return sentence && !sentence.isHeading ? sentence.text : null;
  }
  return {
    sourceId,
    sourceTitle: source.title,
    sentenceId: first.id,
    sentenceIndex,
    previousText: await findBodyText(sentenceIndex - 1),
    nextText: await findBodyText(last.sentenceIndex + 1),
    translation: first.id === last.id ? first.translation : null,
  };
}

/** Cuts `text` down to the sentences that contain `spans`, with the sentence on each side. */
function narrowToSentence({text, spans}: PhraseContext) {
  const spansStart = spans[0]?.[0] ?? 0;
  const spansEnd = spans.at(-1)?.[1] ?? 0;
  const ranges = [...text.matchAll(/.+/g)].flatMap(({0: paragraph, index}) =>
    splitSentences(paragraph).map(({start, end}): Span => [
      index + start,
      index + end,
    ]),
  );
  const previousRange = ranges.filter(([, end]) => end <= spansStart).at(-1);
  const nextRange = ranges.find(([start]) => start >= spansEnd);
  const boundaries = ranges
    .filter(([start, end]) => start < spansEnd && end > spansStart)
    .flat();
  const offset = Math.min(spansStart, ...boundaries);
  return {
    previousText: previousRange ? text.slice(...previousRange) : null,
    text: text.slice(offset, Math.max(spansEnd, ...boundaries)),
    nextText: nextRange ? text.slice(...nextRange) : null,
    spans: shiftSpans(spans, -offset),
  };
}

/**
 * Locates the spans in a text that is `anchor` between its adjacent Sentences.
 * Those may be truncated at their far ends, which rules out splitting the text.
 */
function findLocationInExcerpt(
  {text, spans}: PhraseContext,
  anchor: SentenceRecord,
  candidates: SentenceRecord[],
): ResolvedContext['location'] {
  const anchorOffset = text.indexOf(anchor.text);
  for (const sentence of anchorOffset < 0 ? [] : candidates) {
    const offset = [
      anchorOffset - 1 - sentence.text.length,
      anchorOffset,
      anchorOffset + anchor.text.length + 1,
    ][sentence.sentenceIndex - anchor.sentenceIndex + 1];
    if (
      offset !== undefined &&
      spans.every(
        ([start, end]) =>
          start >= offset &&
          sentence.text.startsWith(text.slice(start, end), start - offset),
      )
    ) {
      return {sentence, spans: shiftSpans(spans, -offset)};
    }
  }
  return null;
}

async function findLocation(
  queryable: Queryable,
  context: PhraseContext,
  anchor: SentenceRecord,
): Promise<ResolvedContext['location']> {
  if (anchor.text === context.text) {
    return {sentence: anchor, spans: context.spans};
  }
  const candidates = await listSentences(queryable, anchor.sourceId, [
    anchor.sentenceIndex - 1,
    anchor.sentenceIndex + MAX_SENTENCE_DISTANCE,
  ]);
  const location = findLocationInExcerpt(context, anchor, candidates);
  if (location) {
    return location;
  }
  const {text, spans} = narrowToSentence(context);
  // A snippet can begin or end inside a Sentence.
  const sentence =
    candidates.find(candidate => candidate.text === text) ??
    [anchor, ...candidates].find(candidate => candidate.text.includes(text));
  if (!sentence) {
    return null;
  }
  return {sentence, spans: shiftSpans(spans, sentence.text.indexOf(text))};
}

/** Finds the stored Sentence of `context`, if there is one, and builds the Card's copy. */
export async function resolveContext(
  queryable: Queryable,
  context: PhraseContext,
): Promise<ResolvedContext> {
  const {sentenceId, meaningZh = null, meaningEn = null} = context;
  const anchor = sentenceId ? await findSentence(queryable, sentenceId) : null;
  const location = anchor && (await findLocation(queryable, context, anchor));
  const copy = location
    ? {
        ...(await copySentenceContext(queryable, location.sentence)),
        text: location.sentence.text,
        spans: location.spans,
      }
    : {
        sourceId: null,
        sourceTitle: context.sourceTitle ?? null,
        sentenceId: null,
        sentenceIndex: null,
        translation: null,
        ...narrowToSentence(context),
      };
  return {cardContext: {...copy, meaningZh, meaningEn}, location};
}
