import type {Span} from '@phrasetrail/corpus';
import {tokenize} from '@phrasetrail/text';

import type {TappedWord} from '../../bridge';
import {
  filterRectsInside,
  getDistances,
  type Point,
  type Rect,
} from './geometry';
import {getSpanRects, type MappedSentence, type VisiblePage} from './textMap';

/** Makes any box on the pointer's line nearer than the boxes on other lines. */
const VERTICAL_DISTANCE_WEIGHT = 1000;

/** A span of a Sentence on one line. */
export interface TextBox {
  sentence: MappedSentence;
  span: Span;
  rect: Rect;
}

function listWordSpans(text: string): Span[] {
  return tokenize(text).map(({start, end}) => [start, end]);
}

/** Lists the steps of a selection: words, numbers and each other visible character. */
export function listSelectableSpans(text: string): Span[] {
  const wordEnds = new Map(listWordSpans(text));
  const pattern = /\d+|\S/gu;
  const spans: Span[] = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    pattern.lastIndex = wordEnds.get(match.index) ?? pattern.lastIndex;
    spans.push([match.index, pattern.lastIndex]);
  }
  return spans;
}

/**
 * Measures the spans on `page`. Unlike `caretRangeFromPoint`, the boxes tell a
 * word from the margin beside it.
 */
export function measureTextBoxes(
  page: VisiblePage,
  listSpans: (text: string) => Span[],
): TextBox[] {
  return page.visibleSentences.flatMap(sentence =>
    listSpans(sentence.text).flatMap(span =>
      filterRectsInside(page.bounds, getSpanRects(sentence, span)).map(
        rect => ({sentence, span, rect}),
      ),
    ),
  );
}

export function findNearestBox(
  boxes: TextBox[],
  point: Point,
  maxDistance = Infinity,
): TextBox | null {
  let nearestBox: TextBox | null = null;
  let minScore = Infinity;
  for (const box of boxes) {
    const {x, y} = getDistances(box.rect, point);
    const score = y * VERTICAL_DISTANCE_WEIGHT + x;
    if (Math.max(x, y) <= maxDistance && score < minScore) {
      nearestBox = box;
      minScore = score;
    }
  }
  return nearestBox;
}

export function findWordAt(
  page: VisiblePage,
  point: Point,
  maxDistance: number,
): TappedWord | null {
  const wordBoxes = measureTextBoxes(page, listWordSpans);
  const wordBox = findNearestBox(wordBoxes, point, maxDistance);
  if (!wordBox) {
    return null;
  }
  const {sentence, span} = wordBox;
  const [start, end] = span;
  const characterBoxes = measureTextBoxes(
    {...page, visibleSentences: [sentence]},
    () =>
      Array.from({length: end - start}, (_, index) => [
        start + index,
        start + index + 1,
      ]),
  );
  const offset = findNearestBox(characterBoxes, point)?.span[0] ?? start;
  return {sentenceId: sentence.id, text: sentence.text, span, offset};
}
