/** An A4 page with two columns, in points. */

export const PAGE_WIDTH = 595.28;
export const PAGE_HEIGHT = 841.89;
export const PAGE_CENTER = PAGE_WIDTH / 2;
export const MARGIN = 42;
export const BODY_WIDTH = PAGE_WIDTH - 2 * MARGIN;
export const BODY_BOTTOM = PAGE_HEIGHT - 60;
export const RULE_WIDTH = 0.5;

const COLUMN_GAP = 24;
export const COLUMN_WIDTH = (BODY_WIDTH - COLUMN_GAP) / 2;
/** The start of a column holds the entry's number. */
export const NUMBER_WIDTH = 22;
export const TEXT_WIDTH = COLUMN_WIDTH - NUMBER_WIDTH;

export const CHECKBOX = {count: 3, size: 6.5, pitch: 10};

export function getColumnLeft(columnIndex: number): number {
  return MARGIN + columnIndex * (COLUMN_WIDTH + COLUMN_GAP);
}
