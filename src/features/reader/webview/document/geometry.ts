/** Coordinates are relative to the viewport of the Document that holds the text. */

export interface Point {
  x: number;
  y: number;
}

export interface Rect {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Returns the distance along each axis, which is 0 inside `rect`. */
export function getDistances(rect: Rect, {x, y}: Point): Point {
  return {
    x: Math.max(rect.left - x, x - rect.right, 0),
    y: Math.max(rect.top - y, y - rect.bottom, 0),
  };
}

export function getCenterY(rect: Rect): number {
  return (rect.top + rect.bottom) / 2;
}

export function filterRectsInside(bounds: Rect, rects: Rect[]): Rect[] {
  return rects.filter(({left}) => bounds.left <= left && left < bounds.right);
}

function isContinuation(previous: Rect, next: Rect): boolean {
  const distances = getDistances(previous, {x: next.left, y: getCenterY(next)});
  const maxSpaceWidth = (previous.bottom - previous.top) / 3;
  return distances.y === 0 && distances.x <= maxSpaceWidth;
}

/** Joins consecutive `rects` of one line that at most a space separates. */
export function mergeLineRects(rects: Rect[]): Rect[] {
  const lines: Rect[] = [];
  for (const rect of rects) {
    const {left, top, right, bottom} = rect;
    const line = lines[lines.length - 1];
    if (line && isContinuation(line, rect)) {
      line.right = Math.max(line.right, right);
    } else {
      lines.push({left, top, right, bottom});
    }
  }
  return lines;
}
