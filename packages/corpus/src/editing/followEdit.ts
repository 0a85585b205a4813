import {MAX_SENTENCE_LENGTH, MAX_SNIPPET_LENGTH} from '../limits';
import type {CardContext, OccurrenceRecord, SentenceRecord} from '../records';
import {mapSpans} from './mapSpans';

/** The phone applies these rules at once, and the server applies them to what the phone did not have. */

export interface SentenceEdit {
  before: SentenceRecord;
  after: SentenceRecord;
  /** The text of the preceding Sentence, which locates the edited one inside a snippet. */
  precedingText: string | null;
}

export interface OccurrenceChanges {
  /** Those whose words changed. Delete them first. */
  removed: OccurrenceRecord[];
  /** With new offsets, in an order in which no update collides with another's `charStart`. */
  kept: OccurrenceRecord[];
}

export function mapOccurrences(
  occurrences: {occurrence: OccurrenceRecord; isSnippet: boolean}[],
  oldText: string,
  newText: string,
): OccurrenceChanges {
  const removed: OccurrenceRecord[] = [];
  const movedLeft: OccurrenceRecord[] = [];
  const movedRight: OccurrenceRecord[] = [];
  for (const {occurrence, isSnippet} of occurrences) {
    const spans = mapSpans(occurrence.spans, oldText, newText, isSnippet);
    if (spans?.[0]) {
      const [charStart] = spans[0];
      const group = charStart < occurrence.charStart ? movedLeft : movedRight;
      group.push({...occurrence, charStart, spans});
    } else {
      removed.push(occurrence);
    }
  }
  movedLeft.sort((a, b) => a.charStart - b.charStart);
  movedRight.sort((a, b) => b.charStart - a.charStart);
  return {removed, kept: [...movedLeft, ...movedRight]};
}

/** A snippet's text is one or more whole Sentences, each after one separator. */
function editSnippetText(
  {text, sentenceId, sentenceIndex}: CardContext,
  {before, after, precedingText}: SentenceEdit,
): string {
  let offset = 0;
  if (sentenceId !== before.id) {
    const isLater = before.sentenceIndex > (sentenceIndex ?? Infinity);
    if (!isLater || !precedingText || !text.includes(precedingText)) {
      return text;
    }
    offset = text.indexOf(precedingText) + precedingText.length + 1;
  }
  const newText =
    text.slice(0, offset) +
    after.text +
    text.slice(offset + before.text.length);
  return text.startsWith(before.text, offset) &&
    newText.length <= MAX_SNIPPET_LENGTH + MAX_SENTENCE_LENGTH
    ? newText
    : text;
}

/**
 * Returns the copy that a Card of the same Source has after `edit`, or null if
 * it is unaffected. A Card whose own words changed keeps the text that has them.
 */
export function mapCardContext(
  context: CardContext,
  edit: SentenceEdit,
  isSnippet: boolean,
): CardContext | null {
  const {before, after, precedingText} = edit;
  const isOwnSentence = context.sentenceId === before.id;
  const distance = before.sentenceIndex - (context.sentenceIndex ?? NaN);
  const isFollowing = isSnippet
    ? distance > 0 && context.text.endsWith(precedingText ?? '')
    : distance === 1;
  const ownText = isOwnSentence ? after.text : context.text;
  const text = isSnippet ? editSnippetText(context, edit) : ownText;
  const spans =
    text !== context.text &&
    mapSpans(context.spans, context.text, text, isSnippet);

  const result = spans
    ? {...context, text, spans, translation: null}
    : {...context};
  if (isOwnSentence && result.text === after.text) {
    result.translation = after.translation;
  }
  if (distance === -1 && context.previousText === before.text) {
    result.previousText = after.text;
  }
  if (isFollowing && context.nextText === before.text) {
    result.nextText = after.text;
  }
  const fields = ['text', 'translation', 'previousText', 'nextText'] as const;
  return fields.some(field => result[field] !== context[field]) ? result : null;
}
