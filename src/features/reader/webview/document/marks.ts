import type {Span} from '@phrasetrail/corpus';

import type {LookupMark, PageSentence} from '../../bridge';
import {filterRectsInside} from './geometry';
import {drawLayer} from './layers';
import {getSpanRects, type MappedSentence, type VisiblePage} from './textMap';

const MARK_STATES = ['highlight', 'saved', 'suggested'] as const;
/** The space between looked-up words and the sheet below them, which shows the next line. */
const SHEET_MARGIN = 44;

/** Returns the union of `spans` as ordered, disjoint spans. */
export function mergeSpans(spans: Span[]): Span[] {
  const mergedSpans: Span[] = [];
  for (const [start, end] of [...spans].sort((a, b) => a[0] - b[0])) {
    const previous = mergedSpans[mergedSpans.length - 1];
    if (previous && start <= previous[1]) {
      previous[1] = Math.max(previous[1], end);
    } else {
      mergedSpans.push([start, end]);
    }
  }
  return mergedSpans;
}

/** Draws the marks of `sentences`, which are in the order of `mappedSentences`. */
export function drawMarks(
  overlay: HTMLElement,
  mappedSentences: MappedSentence[],
  sentences: PageSentence[],
): void {
  for (const state of MARK_STATES) {
    const rects = mappedSentences.flatMap((sentence, index) => {
      const spans = (sentences[index]?.marks ?? [])
        .filter(mark => mark.state === state)
        .flatMap(mark => mark.spans);
      return mergeSpans(spans).flatMap(span => getSpanRects(sentence, span));
    });
    drawLayer(overlay, state, rects);
  }
}

export function drawSpokenSentence(
  {sentences, overlay}: VisiblePage,
  sentenceIndex: number | null,
): void {
  const sentence = sentences.find(item => item.sentenceIndex === sentenceIndex);
  const rects = sentence
    ? getSpanRects(sentence, [0, sentence.text.length])
    : [];
  drawLayer(overlay, 'spoken', rects);
}

/** Draws `mark`, and returns how far the page must move up to show it above the sheet. */
export function drawLookupMark(
  {sentences, overlay, bounds}: VisiblePage,
  mark: LookupMark | null,
): number {
  const sentence = sentences.find(({id}) => id === mark?.sentenceId);
  const rects =
    mark && sentence
      ? mark.spans.flatMap(span => getSpanRects(sentence, span))
      : [];
  drawLayer(overlay, 'lookup', rects);

  const visibleRects = filterRectsInside(bounds, rects);
  const first = visibleRects[0];
  const last = visibleRects[visibleRects.length - 1];
  if (!mark || !first || !last) {
    return 0;
  }
  const sheetTop = bounds.bottom - mark.coveredHeight;
  const overlap = last.bottom + SHEET_MARGIN - sheetTop;
  return Math.max(Math.min(overlap, first.top - bounds.top), 0);
}
