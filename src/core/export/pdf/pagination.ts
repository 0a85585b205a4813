import type {Cell} from './entryLayout';
import {BODY_BOTTOM} from './geometry';

/** The part of an entry that is in one column, or for a self-test on one page. */
export interface Fragment {
  /** From 1. */
  entryNumber: number;
  headword: string;
  isContinuation: boolean;
  /** The column of the first cell. */
  columnIndex: number;
  top: number;
  cells: Cell[];
}

interface PaginatorOptions {
  getBodyTop(pageIndex: number): number;
  onPage(fragments: Fragment[], pageIndex: number): void;
}

const COLUMN_COUNT = 2;
export const ENTRY_GAP = 13;
/** A taller entry is split, because moving it would leave too much of a column empty. */
const MAX_UNSPLIT_HEIGHT = 220;
const MIN_FRAGMENT_HEIGHT = 64;

function measureHeight(cells: Cell[]): number {
  return Math.max(
    ...cells.map(cell => cell.reduce((sum, line) => sum + line.height, 0)),
  );
}

/** Returns the lines that fit in `maxHeight` and the rest, which is never a single line. */
function splitCell(cell: Cell, maxHeight: number): [Cell, Cell] {
  let height = 0;
  const overflowIndex = cell.findIndex(
    line => (height += line.height) > maxHeight,
  );
  const end =
    overflowIndex < 0 ? cell.length : Math.min(overflowIndex, cell.length - 2);
  return [cell.slice(0, end), cell.slice(end)];
}

/** Flows entries through columns and pages, and calls `onPage` with each page that is complete. */
export function createPaginator({getBodyTop, onPage}: PaginatorOptions) {
  let fragments: Fragment[] = [];
  let entryNumber = 0;
  let pageIndex = 0;
  let columnIndex = 0;
  let top = getBodyTop(0);

  function finishPage(): void {
    onPage(fragments, pageIndex++);
    fragments = [];
  }

  function advanceColumns(count: number): void {
    columnIndex = (columnIndex + count) % COLUMN_COUNT;
    if (columnIndex === 0) {
      finishPage();
    }
    top = getBodyTop(pageIndex);
  }

  function layOutCells(
    headword: string,
    cells: Cell[],
    isContinuation: boolean,
  ): void {
    const parts = cells.map(cell => splitCell(cell, BODY_BOTTOM - top));
    const fittingCells = parts.map(([head]) => head);
    const remainingCells = parts.map(([, tail]) => tail);
    fragments.push({
      entryNumber,
      headword,
      isContinuation,
      columnIndex,
      top,
      cells: fittingCells,
    });
    top += measureHeight(fittingCells) + ENTRY_GAP;
    if (measureHeight(remainingCells) > 0) {
      advanceColumns(cells.length);
      layOutCells(headword, remainingCells, true);
    }
  }

  return {
    finishPage,
    addEntry(headword: string, cells: Cell[]): void {
      const height = measureHeight(cells);
      const requiredHeight =
        height > MAX_UNSPLIT_HEIGHT ? MIN_FRAGMENT_HEIGHT : height;
      if (top + requiredHeight > BODY_BOTTOM) {
        advanceColumns(cells.length);
      }
      entryNumber++;
      layOutCells(headword, cells, false);
    },
  };
}
