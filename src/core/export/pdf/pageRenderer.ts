import type {ExportLabels, PdfColors, PdfFormat} from '../types';
import {type Canvas, createCanvas} from './canvas';
import type {FontSet} from './fontSet';
import {
  BODY_BOTTOM,
  BODY_WIDTH,
  CHECKBOX,
  COLUMN_WIDTH,
  getColumnLeft,
  MARGIN,
  NUMBER_WIDTH,
  PAGE_CENTER,
  PAGE_HEIGHT,
  RULE_WIDTH,
} from './geometry';
import {breakIntoLines, measureWidth, truncateToLine} from './lineBreaking';
import {ENTRY_GAP, type Fragment} from './pagination';
import type {Box, TextStyle} from './shaping';
import {STYLES} from './styles';

export interface PageOptions {
  format: PdfFormat;
  labels: ExportLabels;
  colors: PdfColors;
}

const HEADER_BASELINE = 46;
const FOOTER_BASELINE = PAGE_HEIGHT - 36;
const TITLE_LINE_HEIGHT = 29;
const SUBTITLE_LINE_HEIGHT = 20;
const HEADER_RULE = {gapAbove: 9, gapBelow: 6, width: 1};
/** The distance from an entry's last baseline to the rule below it. */
const ENTRY_RULE_GAP = 9;

export function createPageRenderer(
  fonts: FontSet,
  {format, labels, colors}: PageOptions,
) {
  const isSelfTest = format === 'selfTest';
  const titleLines = breakIntoLines(
    fonts,
    [{text: labels.title, style: STYLES.title}],
    BODY_WIDTH,
  );

  function shapeLine(
    text: string,
    style: TextStyle,
    width = COLUMN_WIDTH,
  ): Box[] {
    return truncateToLine(fonts, {text, style}, width);
  }

  function getHeaderBaseline(pageIndex: number): number {
    return pageIndex === 0
      ? MARGIN + titleLines.length * TITLE_LINE_HEIGHT + SUBTITLE_LINE_HEIGHT
      : HEADER_BASELINE;
  }

  function getBodyTop(pageIndex: number): number {
    return (
      getHeaderBaseline(pageIndex) + HEADER_RULE.gapAbove + HEADER_RULE.gapBelow
    );
  }

  /** The first and last headwords of a page, as a dictionary prints them. */
  function shapeGuideWords(fragments: Fragment[]): Box[] {
    const first = fragments[0]?.headword ?? '';
    const last = fragments.at(-1)?.headword ?? '';
    const parts = first === last ? [first] : [first, ` – ${last}`];
    return parts.flatMap(text =>
      shapeLine(text, STYLES.margin, COLUMN_WIDTH / parts.length),
    );
  }

  function drawMarginLine(
    canvas: Canvas,
    left: Box[],
    right: Box[],
    baseline: number,
  ): void {
    canvas.drawText(left, MARGIN, baseline);
    canvas.drawText(right, MARGIN + BODY_WIDTH - measureWidth(right), baseline);
  }

  function drawHeader(
    canvas: Canvas,
    fragments: Fragment[],
    pageIndex: number,
  ): void {
    const baseline = getHeaderBaseline(pageIndex);
    if (pageIndex === 0) {
      titleLines.forEach((line, index) =>
        canvas.drawText(line, MARGIN, MARGIN + (index + 1) * TITLE_LINE_HEIGHT),
      );
    }
    drawMarginLine(
      canvas,
      pageIndex === 0
        ? shapeLine(labels.subtitle, STYLES.subtitle)
        : shapeLine(labels.title, STYLES.margin),
      isSelfTest
        ? shapeLine(labels.foldHint, STYLES.margin)
        : shapeGuideWords(fragments),
      baseline,
    );
    canvas.fillRectangle(
      [MARGIN, baseline + HEADER_RULE.gapAbove, BODY_WIDTH, HEADER_RULE.width],
      'primary',
    );
  }

  function drawCheckboxes(canvas: Canvas, baseline: number): void {
    const {count, size, pitch} = CHECKBOX;
    for (let index = 0; index < count; index++) {
      const left = MARGIN + COLUMN_WIDTH - size - index * pitch;
      canvas.strokeRectangle([left, baseline - size, size, size], 'text-muted');
    }
  }

  function drawFragment(canvas: Canvas, fragment: Fragment): void {
    const {entryNumber, isContinuation, columnIndex, top, cells} = fragment;
    const number = shapeLine(
      isContinuation ? `(${entryNumber})` : String(entryNumber),
      STYLES.entryNumber,
    );
    cells.forEach((cell, cellIndex) => {
      const left = getColumnLeft(columnIndex + cellIndex);
      let baseline = top;
      cell.forEach((line, lineIndex) => {
        baseline += line.height;
        if (lineIndex === 0) {
          canvas.drawText(number, left, baseline);
        }
        canvas.drawText(line.boxes, left + NUMBER_WIDTH, baseline);
      });
    });
    if (isSelfTest && !isContinuation) {
      drawCheckboxes(canvas, top + (cells[0]?.[0]?.height ?? 0));
    }
  }

  function drawBody(
    canvas: Canvas,
    fragments: Fragment[],
    bodyTop: number,
  ): void {
    if (isSelfTest) {
      canvas.drawDashedLine(
        PAGE_CENTER,
        bodyTop,
        FOOTER_BASELINE,
        'text-muted',
      );
    } else if (fragments.some(fragment => fragment.columnIndex > 0)) {
      canvas.fillRectangle(
        [PAGE_CENTER, bodyTop, RULE_WIDTH, BODY_BOTTOM - bodyTop],
        'divider',
      );
    }
    const ruleLength = isSelfTest ? BODY_WIDTH : COLUMN_WIDTH;
    for (const fragment of fragments) {
      if (fragment.top > bodyTop) {
        const left = getColumnLeft(fragment.columnIndex);
        const top = fragment.top - ENTRY_GAP + ENTRY_RULE_GAP;
        canvas.fillRectangle([left, top, ruleLength, RULE_WIDTH], 'divider');
      }
      drawFragment(canvas, fragment);
    }
  }

  return {
    getBodyTop,
    /** Returns the page's content stream. */
    renderPage(fragments: Fragment[], pageIndex: number): string {
      const canvas = createCanvas(colors);
      drawHeader(canvas, fragments, pageIndex);
      drawBody(canvas, fragments, getBodyTop(pageIndex));
      drawMarginLine(
        canvas,
        shapeLine(labels.brand, STYLES.margin),
        shapeLine(String(pageIndex + 1), STYLES.pageNumber),
        FOOTER_BASELINE,
      );
      return canvas.getContent();
    },
  };
}
