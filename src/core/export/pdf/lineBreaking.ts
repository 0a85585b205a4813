import {LineBreaker} from 'linebreak';

import {type FontSet, isChineseFont} from './fontSet';
import {type Box, shapeRuns, type TextRun} from './shaping';

/** In em. With a wider gap between characters, PDF viewers copy a space. */
const MAX_JUSTIFICATION = 0.098;
/** An opening slash and the stress marks. They count as letters, so that no IPA word is split. */
const IPA_SYMBOLS = /(?<=^|\s)\/(?=\S)|[ˈˌ]/g;

/** The boxes between two line break opportunities. */
interface Segment {
  boxes: Box[];
  isBreakRequired: boolean;
}

export function measureWidth(boxes: Box[]): number {
  return boxes.reduce((width, box) => width + box.advance, 0);
}

function trimEnd(boxes: Box[]): Box[] {
  let end = boxes.length;
  while (boxes[end - 1]?.cluster.text === ' ') {
    end--;
  }
  return boxes.slice(0, end);
}

/** Applies Unicode's line breaking algorithm, which has the rules for Chinese punctuation. */
function splitAtBreaks(fonts: FontSet, runs: TextRun[]): Segment[] {
  const boxes = shapeRuns(fonts, runs);
  const text = runs
    .map(run => run.text)
    .join('')
    .replace(IPA_SYMBOLS, 'a');
  const breaker = new LineBreaker(text);
  const segments: Segment[] = [];
  let end = 0;
  for (let next = breaker.nextBreak(); next; next = breaker.nextBreak()) {
    const start = end;
    while ((boxes[end]?.offset ?? Infinity) < next.position) {
      end++;
    }
    segments.push({
      boxes: boxes.slice(start, end),
      isBreakRequired: next.required,
    });
  }
  return segments;
}

/** Spreads the Chinese characters of a wrapped line, so that it ends at `maxWidth`. */
function justifyLine(line: Box[], maxWidth: number): Box[] {
  const boxes = line
    .slice(0, -1)
    .filter(box => isChineseFont(box.cluster.font));
  const gap = (maxWidth - measureWidth(line)) / boxes.length;
  if (boxes.every(box => gap <= box.style.size * MAX_JUSTIFICATION)) {
    boxes.forEach(box => (box.advance += gap));
  }
  return line;
}

/** Breaks `runs` into lines of at most `maxWidth`, and omits empty lines. */
export function breakIntoLines(
  fonts: FontSet,
  runs: TextRun[],
  maxWidth: number,
): Box[][] {
  const lines: Box[][] = [];
  let line: Box[] = [];
  let lineWidth = 0;

  function finishLine(boxes: Box[]): void {
    if (boxes.length > 0) {
      lines.push(boxes);
    }
    line = [];
    lineWidth = 0;
  }

  function appendBoxes(boxes: Box[]): void {
    const visibleWidth = measureWidth(trimEnd(boxes));
    if (visibleWidth > maxWidth && boxes.length > 1) {
      boxes.forEach(box => appendBoxes([box]));
      return;
    }
    if (lineWidth + visibleWidth > maxWidth) {
      finishLine(justifyLine(trimEnd(line), maxWidth));
    }
    line.push(...boxes);
    lineWidth += measureWidth(boxes);
  }

  for (const {boxes, isBreakRequired} of splitAtBreaks(fonts, runs)) {
    appendBoxes(boxes);
    if (isBreakRequired) {
      finishLine(trimEnd(line));
    }
  }
  finishLine(trimEnd(line));
  return lines;
}

/** Sets `run` on one line, which ends in an ellipsis if it would exceed `maxWidth`. */
export function truncateToLine(
  fonts: FontSet,
  run: TextRun,
  maxWidth: number,
): Box[] {
  const boxes = shapeRuns(fonts, [run]);
  if (measureWidth(boxes) <= maxWidth) {
    return boxes;
  }
  const ellipsis = shapeRuns(fonts, [{...run, text: '…'}]);
  let width = measureWidth(ellipsis);
  const end = boxes.findIndex(box => (width += box.advance) > maxWidth);
  return [...trimEnd(boxes.slice(0, end)), ...ellipsis];
}
