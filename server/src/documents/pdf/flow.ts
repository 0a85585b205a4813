import type {Block} from '@phrasetrail/text';

import {
  hasListMarker,
  hasLowercaseStart,
  isTableRow,
  type Line,
  type Paragraph,
} from './paragraphs';
import {
  findDominantFont,
  hasHeadingSize,
  hasSameFontSize,
  hasSentenceEnd,
} from './textBox';

/** A heading or a whole paragraph, which may cross columns and pages. */
export interface Passage {
  kind: Block['kind'];
  firstLine: Line;
  lines: Line[];
}

type ClassifiedParagraph = Paragraph & Pick<Passage, 'kind'>;

const MAX_HEADING_LENGTH = 160;
const MIN_SUBHEADING_SCALE = 0.95;
/** A figure can fill the whole page between the parts of a paragraph. */
const MAX_PAGE_DISTANCE = 2;
const MAX_LOOKAHEAD = 200;
const CAPTION = /^(?:Figure|Fig\.|Table|Listing) ?\d+(?:\.\d+)?[.:]/i;
const CHAPTER_LABEL =
  /^(?:chapter|part|unit|lesson) (?:\d+|[ivxlc]+)(?:$|[.:] )/i;

function isProse({lines, firstLine, lastLine, isLastLineFull}: Paragraph) {
  return (
    !CAPTION.test(firstLine.text) &&
    !isTableRow(firstLine) &&
    (lines.some(hasSentenceEnd) || lines.length > 2 || isLastLineFull) &&
    !isTableRow(lastLine)
  );
}

function classifyParagraph(
  {lines, firstLine, lastLine}: Paragraph,
  next: Paragraph | undefined,
  bodyFontSize: number,
): Block['kind'] {
  const text = lines.map(line => line.text).join(' ');
  if (
    text.length > MAX_HEADING_LENGTH ||
    !/\p{L}{2}/u.test(text) ||
    CAPTION.test(text) ||
    hasLowercaseStart(firstLine)
  ) {
    return 'paragraph';
  }
  if (
    hasHeadingSize(firstLine, bodyFontSize) ||
    (CHAPTER_LABEL.test(text) && lines.length === 1 && !isTableRow(firstLine))
  ) {
    return 'heading';
  }
  const isSubheading =
    next &&
    isProse(next) &&
    !hasLowercaseStart(next.firstLine) &&
    !hasSentenceEnd(lastLine) &&
    !isTableRow(firstLine) &&
    firstLine.fontSize >= MIN_SUBHEADING_SCALE * bodyFontSize &&
    findDominantFont(lines).fontName !== findDominantFont(next.lines).fontName;
  return isSubheading ? 'subheading' : 'paragraph';
}

function isContinuation(paragraph: Paragraph, next: Paragraph): boolean {
  const isSentenceOpen = !hasSentenceEnd(paragraph.lastLine);
  if (paragraph.column === next.column) {
    return (
      isSentenceOpen &&
      paragraph.isLastLineFull &&
      hasLowercaseStart(next.firstLine)
    );
  }
  return hasLowercaseStart(next.firstLine)
    ? isSentenceOpen || paragraph.isLastLineFull
    : paragraph.isLastLineFull &&
        !next.isIndented &&
        !hasListMarker(next.firstLine) &&
        (isSentenceOpen || paragraph.column.length > 1);
}

/** Returns how many of the following paragraphs may continue `paragraph`. */
function getLookahead(paragraph: Paragraph): number {
  if (CAPTION.test(paragraph.firstLine.text)) {
    return hasSentenceEnd(paragraph.lastLine) ? 0 : 1;
  }
  return isProse(paragraph) ? MAX_LOOKAHEAD : 0;
}

/** Returns the index of a paragraph's next part, past footnotes, figures and tables. */
function findContinuation(
  paragraphs: ClassifiedParagraph[],
  index: number,
  bodyFontSize: number,
): number | null {
  const paragraph = paragraphs[index];
  if (paragraph?.kind !== 'paragraph') {
    return null;
  }
  const {lastLine} = paragraph;
  const start = index + 1;
  const candidates = paragraphs.slice(start, start + getLookahead(paragraph));
  // Past a large label or other body text, only the rest of a sentence is evidence.
  let isInterrupted = false;
  for (const [offset, next] of candidates.entries()) {
    const {firstLine} = next;
    if (firstLine.page > lastLine.page + MAX_PAGE_DISTANCE) {
      break;
    }
    if (next.kind !== 'paragraph') {
      isInterrupted = true;
    } else if (isProse(next) && hasSameFontSize(lastLine, firstLine)) {
      const isPossible =
        !isInterrupted ||
        (hasLowercaseStart(firstLine) && next.lines.some(hasSentenceEnd));
      return isPossible && isContinuation(paragraph, next)
        ? start + offset
        : null;
    } else if (isProse(next) && firstLine.fontSize >= bodyFontSize) {
      isInterrupted = true;
    }
  }
  return null;
}

/** Joins the parts of each paragraph. Whatever interrupts a paragraph follows it. */
export function createPassages(
  paragraphs: Paragraph[],
  bodyFontSize: number,
): Passage[] {
  const classified = paragraphs.map((paragraph, index) => ({
    ...paragraph,
    kind: classifyParagraph(paragraph, paragraphs[index + 1], bodyFontSize),
  }));
  const passages: Passage[] = [];
  const passagesByContinuation = new Map<number, Passage>();
  for (const [index, {kind, firstLine, lines}] of classified.entries()) {
    let passage = passagesByContinuation.get(index);
    if (!passage) {
      passage = {kind, firstLine, lines: []};
      passages.push(passage);
    }
    passage.lines.push(...lines);
    const continuationIndex = findContinuation(classified, index, bodyFontSize);
    if (continuationIndex !== null) {
      passagesByContinuation.set(continuationIndex, passage);
    }
  }
  return passages;
}
