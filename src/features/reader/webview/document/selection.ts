import type {PageSelection} from '../../bridge';
import {
  filterRectsInside,
  getCenterY,
  getDistances,
  mergeLineRects,
  type Point,
  type Rect,
} from './geometry';
import {
  findNearestBox,
  listSelectableSpans,
  measureTextBoxes,
  type TextBox,
} from './hitTesting';
import {clearLayer, drawLayer} from './layers';
import {getSpanRects, type VisiblePage} from './textMap';
import {
  areRangesEqual,
  createRange,
  findExpansion,
  joinRanges,
  listRangeParts,
  type TextRange,
} from './textRange';

/** How far from a word or a handle a press still hits it. */
const HIT_RADIUS = 24;

interface DrawnSelection {
  range: TextRange;
  page: VisiblePage;
  handles: Record<keyof TextRange, Rect>;
}

interface Drag {
  /** The part of the selection that does not move. */
  anchor: TextRange;
  boxes: TextBox[];
  /** From the pointer to the line of the handle that it holds. */
  offsetY: number;
}

/** A selection by words that the page draws itself, so that it is the same on iOS and Android. */
export function createSelection(
  getPage: () => VisiblePage | null,
  onChange: (selection: PageSelection | null) => void,
) {
  let current: DrawnSelection | null = null;
  let drag: Drag | null = null;

  function clearSelection(): void {
    if (current) {
      clearLayer(current.page.overlay, 'selection');
      clearLayer(current.page.overlay, 'handles');
      current = null;
      drag = null;
      onChange(null);
    }
  }

  /** Clears the selection instead if no part of `range` is on the page. */
  function selectRange(range: TextRange): void {
    const page = getPage();
    if (!page) {
      return clearSelection();
    }
    const parts = listRangeParts(page.sentences, range);
    const rects = mergeLineRects(
      parts.flatMap(({sentence, span}) => getSpanRects(sentence, span)),
    );
    const visibleRects = filterRectsInside(page.bounds, rects);
    const [first, last] = [rects[0], rects[rects.length - 1]];
    if (!first || !last || visibleRects.length === 0) {
      return clearSelection();
    }
    const handles = {
      start: {...first, right: first.left},
      end: {...last, left: last.right},
    };
    current = {range, page, handles};
    drawLayer(page.overlay, 'selection', rects);
    drawLayer(page.overlay, 'handles', [handles.start, handles.end]);
    onChange({
      parts: parts.map(({sentence: {id, paragraphIndex, text}, span}) => ({
        sentenceId: id,
        paragraphIndex,
        text,
        span,
      })),
      expansionUnit: findExpansion(page.sentences, range)?.unit ?? null,
      isDragging: drag !== null,
      top: Math.min(...visibleRects.map(rect => rect.top)),
      bottom: Math.max(...visibleRects.map(rect => rect.bottom)),
    });
  }

  function redrawSelection(): void {
    if (current) {
      selectRange(current.range);
    }
  }

  return {
    clear: clearSelection,
    redraw: redrawSelection,
    isActive: () => current !== null,

    /** Selects the word at `point` and starts a drag. Returns false if there is none. */
    startWordDrag(point: Point): boolean {
      const page = getPage();
      const boxes = page ? measureTextBoxes(page, listSelectableSpans) : [];
      const box = findNearestBox(boxes, point, HIT_RADIUS);
      if (box) {
        drag = {anchor: createRange(box), boxes, offsetY: 0};
        selectRange(drag.anchor);
      }
      return box !== null;
    },

    /** Starts to drag the handle at `point`. Returns false if there is none. */
    startHandleDrag(point: Point): boolean {
      // The stored handles may have been measured during a page turn.
      redrawSelection();
      if (!current) {
        return false;
      }
      const {range, page, handles} = current;
      function getHandleDistance(side: keyof TextRange): number {
        const {x, y} = getDistances(handles[side], point);
        return Math.hypot(x, y);
      }
      const side =
        getHandleDistance('start') < getHandleDistance('end') ? 'start' : 'end';
      if (getHandleDistance(side) > HIT_RADIUS) {
        return false;
      }
      const fixedPosition = side === 'start' ? range.end : range.start;
      drag = {
        anchor: {start: fixedPosition, end: fixedPosition},
        boxes: measureTextBoxes(page, listSelectableSpans),
        offsetY: getCenterY(handles[side]) - point.y,
      };
      return true;
    },

    moveDrag({x, y}: Point): void {
      const box = drag && findNearestBox(drag.boxes, {x, y: y + drag.offsetY});
      if (current && drag && box) {
        const range = joinRanges(drag.anchor, createRange(box));
        if (!areRangesEqual(range, current.range)) {
          selectRange(range);
        }
      }
    },

    endDrag(): void {
      drag = null;
      redrawSelection();
    },

    expand(): void {
      const expansion =
        current && findExpansion(current.page.sentences, current.range);
      if (expansion) {
        selectRange(expansion.range);
      }
    },
  };
}
