import type {PdfColors} from '../types';
import {formatShift, UNITS_PER_EM} from './embeddedFont';
import {isChineseFont} from './fontSet';
import {PAGE_HEIGHT} from './geometry';
import {measureWidth} from './lineBreaking';
import type {Box} from './shaping';

type ColorName = keyof PdfColors;
type Rectangle = [x: number, y: number, width: number, height: number];
export type Canvas = ReturnType<typeof createCanvas>;

/** The extent of a highlight, in em. */
const HIGHLIGHT = {ascent: 0.88, height: 1.18, padding: 0.08};
const STROKE_WIDTH = 0.5;
/** In em. The Chinese font has one weight, so a stroke makes a heading bold. */
const BOLD_STROKE_WIDTH = 0.035;

function formatNumbers(...values: number[]): string {
  return values.map(value => Math.round(value * 100) / 100).join(' ');
}

function formatRectangle([x, y, width, height]: Rectangle): string {
  return `${formatNumbers(x, PAGE_HEIGHT - y - height, width, height)} re`;
}

/** Groups consecutive boxes that have the same font and style. */
function groupBoxes(boxes: Box[]): [Box, ...Box[]][] {
  const groups: [Box, ...Box[]][] = [];
  let group: [Box, ...Box[]] | undefined;
  for (const box of boxes) {
    if (
      group?.[0].style === box.style &&
      group[0].cluster.font === box.cluster.font
    ) {
      group.push(box);
    } else {
      group = [box];
      groups.push(group);
    }
  }
  return groups;
}

function formatBox({cluster, style, advance}: Box): string {
  return (
    cluster.operands +
    formatShift((advance / style.size) * UNITS_PER_EM - cluster.width)
  );
}

/** Returns the operators that draw `boxes`, which can be in different subsets of their font. */
function formatGlyphs(boxes: Box[], size: number): string {
  let operators = '';
  let resourceName = '';
  for (const box of boxes) {
    if (box.cluster.resourceName !== resourceName) {
      resourceName = box.cluster.resourceName;
      operators += `${operators && '] TJ '}/${resourceName} ${size} Tf [`;
    }
    operators += formatBox(box);
  }
  return `${operators.replaceAll('><', '')}] TJ`;
}

/** Collects the content stream of one page. Coordinates are points from its top left corner. */
export function createCanvas(colors: PdfColors) {
  const operations: string[] = [];

  function formatColor(name: ColorName): string {
    const channels = [1, 3, 5].map(
      start => parseInt(colors[name].slice(start, start + 2), 16) / 255,
    );
    return formatNumbers(...channels);
  }

  function fillRectangle(rectangle: Rectangle, color: ColorName): void {
    operations.push(`${formatColor(color)} rg ${formatRectangle(rectangle)} f`);
  }

  return {
    fillRectangle,
    strokeRectangle(rectangle: Rectangle, color: ColorName): void {
      operations.push(
        `${formatColor(color)} RG ${STROKE_WIDTH} w ${formatRectangle(rectangle)} S`,
      );
    },
    drawDashedLine(
      x: number,
      top: number,
      bottom: number,
      color: ColorName,
    ): void {
      const path = `${formatNumbers(x, PAGE_HEIGHT - top)} m ${formatNumbers(x, PAGE_HEIGHT - bottom)} l`;
      operations.push(
        `q ${formatColor(color)} RG ${STROKE_WIDTH} w [4 3] 0 d ${path} S Q`,
      );
    },
    drawText(boxes: Box[], left: number, baseline: number): void {
      let x = left;
      for (const group of groupBoxes(boxes)) {
        const [{cluster, style}] = group;
        const {size} = style;
        const width = measureWidth(group);
        if (style.isHighlighted) {
          const padding = HIGHLIGHT.padding * size;
          const top = baseline - HIGHLIGHT.ascent * size;
          fillRectangle(
            [x - padding, top, width + 2 * padding, HIGHLIGHT.height * size],
            'yellow-soft',
          );
        }
        const color = formatColor(style.color);
        const stroke =
          style.typeface === 'display' && isChineseFont(cluster.font)
            ? `${color} RG ${formatNumbers(BOLD_STROKE_WIDTH * size)} w 2 Tr`
            : '0 Tr';
        operations.push(
          `BT ${color} rg ${stroke}`,
          `${formatNumbers(x, PAGE_HEIGHT - baseline)} Td ${formatGlyphs(group, size)} ET`,
        );
        x += width;
      }
    },
    getContent: () => operations.join('\n'),
  };
}
