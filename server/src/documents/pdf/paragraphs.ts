import {detectLanguage, hasHyphenatedEnd} from '@phrasetrail/text';

import {
  findMode,
  getExtent,
  hasHeadingSize,
  hasSameFontSize,
  hasSentenceEnd,
  type Row,
  splitAtBoundaries,
} from './textBox';

export interface Line extends Row {
  page: number;
}

/** A paragraph, or the part of one that is in one column. */
export interface Paragraph {
  lines: Line[];
  firstLine: Line;
  lastLine: Line;
  column: Line[];
  isIndented: boolean;
  /** Whether the last line reaches the right margin. */
  isLastLineFull: boolean;
}

const DEFAULT_LINE_SPACING_EM = 1.2;
const MAX_LINE_SPACING_EM = 2.5;
const PARAGRAPH_SPACING_SCALE = 1.25;
const MIN_INDENT_EM = 0.6;
const MAX_INDENT_EM = 5;
const MAX_RAGGED_MARGIN_EM = 4;
const MIN_CELL_GAP_EM = 2;
/** A line without closing punctuation ends a paragraph below this share of the width. */
const MAX_UNPUNCTUATED_WIDTH_RATIO = 0.7;
const BULLET = /^[•◦▪■●○‣⁰¹²³⁴-⁹]/;
/** Ends an entry of a table of contents or an index. */
const PAGE_REFERENCE = /[ –.]\d{1,3}$/;
const LIST_NUMBER = /^(?:\(?(?:\d{1,3}|[A-Da-d])[.)]|\[\d+\]) /;

export function hasLowercaseStart({text}: Line): boolean {
  return /^\p{Ll}/u.test(text) && !LIST_NUMBER.test(text);
}

export function hasListMarker({text}: Line): boolean {
  return BULLET.test(text) || LIST_NUMBER.test(text);
}

export function isTableRow(line: Line): boolean {
  const cells = line.boxes.slice(hasListMarker(line) ? 1 : 0);
  return cells.some(
    (cell, index) =>
      cell.left - (cells[index - 1]?.right ?? Infinity) >
      MIN_CELL_GAP_EM * line.fontSize,
  );
}

function getSpacingEm(previous: Line, next: Line): number {
  return (next.baseline - previous.baseline) / next.fontSize;
}

/** Returns the usual distance between two lines that a sentence runs through. */
function findLineSpacingEm(columns: Line[][]): number {
  const spacings = columns.flatMap(lines =>
    lines.flatMap((line, index) => {
      const previous = lines[index - 1];
      return previous && !hasSentenceEnd(previous) && hasLowercaseStart(line)
        ? Number(getSpacingEm(previous, line).toFixed(1))
        : [];
    }),
  );
  const mode = findMode(spacings.map(spacing => [spacing, 1]));
  return Math.min(mode ?? DEFAULT_LINE_SPACING_EM, MAX_LINE_SPACING_EM);
}

function isIndentedFrom(line: Line, left: number): boolean {
  const indentEm = (line.left - left) / line.fontSize;
  return indentEm > MIN_INDENT_EM && indentEm < MAX_INDENT_EM;
}

/** Whether the first word of `next` would have fitted at the end of `line`. */
function hasForcedBreak(line: Line, next: Line, right: number): boolean {
  const wordLength = /^[^\s\p{sc=Han}]*/u.exec(next.text)?.[0].length ?? 0;
  const characterWidth = (next.right - next.left) / next.text.length;
  return right - line.right > (wordLength + 1) * characterWidth + line.fontSize;
}

/** Splits evenly spaced lines at indents, short lines, list items and table rows. */
function splitByShape(lines: Line[]) {
  const {left, right} = getExtent(lines);
  return splitAtBoundaries(lines, (line, next) => {
    if (
      BULLET.test(next.text) ||
      [line, next].every(({text}) => PAGE_REFERENCE.test(text))
    ) {
      return true;
    }
    if (hasHyphenatedEnd(line.text)) {
      return false;
    }
    if (hasLowercaseStart(next)) {
      return isTableRow(line) && isTableRow(next);
    }
    if (hasSentenceEnd(line)) {
      return (
        hasForcedBreak(line, next, right) ||
        hasListMarker(next) ||
        (isIndentedFrom(next, line.left) && !hasListMarker(line))
      );
    }
    const widthRatio = (line.right - left) / (right - left);
    return (
      isTableRow(line) ||
      (hasListMarker(line) && hasListMarker(next)) ||
      (hasForcedBreak(line, next, right) &&
        (widthRatio < MAX_UNPUNCTUATED_WIDTH_RATIO ||
          detectLanguage(line.text) !== detectLanguage(next.text)))
    );
  });
}

export function splitIntoParagraphs(
  columns: Line[][],
  bodyFontSize: number,
): Paragraph[] {
  const maxSpacingEm = findLineSpacingEm(columns) * PARAGRAPH_SPACING_SCALE;

  function isSetApart(line: Line, next: Line): boolean {
    const isSameSentence = !hasSentenceEnd(line) && hasLowercaseStart(next);
    return (
      !hasSameFontSize(line, next) ||
      getSpacingEm(line, next) >
        (isSameSentence ? MAX_LINE_SPACING_EM : maxSpacingEm)
    );
  }

  return columns.flatMap(column => {
    const columnExtent = getExtent(column);
    return splitAtBoundaries(column, isSetApart)
      .flatMap(lines =>
        hasHeadingSize(lines[0], bodyFontSize) && !lines.some(hasSentenceEnd)
          ? [lines]
          : splitByShape(lines),
      )
      .map(lines => {
        const [firstLine] = lines;
        const lastLine = lines.at(-1) ?? firstLine;
        const {left, right} =
          lines.length > 1 ? getExtent(lines) : columnExtent;
        return {
          lines,
          firstLine,
          lastLine,
          column,
          isIndented: isIndentedFrom(firstLine, left),
          isLastLineFull:
            right - lastLine.right < MAX_RAGGED_MARGIN_EM * lastLine.fontSize,
        };
      });
  });
}
