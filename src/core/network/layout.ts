import {measureNode} from './nodeSize';

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the offset of a node's midpoint from that of the center node. */
export interface NodeFrame extends Size {
  label: string;
  x: number;
  y: number;
}

/** Its size is symmetric around the center node, and contains every frame. */
export interface Layout extends Size {
  /** The center node, then the neighbors in the order of their labels. */
  frames: NodeFrame[];
  /** The zoom that fits the viewport, or `MIN_SCALE` if that would be illegible. */
  scale: number;
}

const MARGIN = 8;
const COLUMN_GAP = 14;
const MIN_ROW_GAP = 6;
const MAX_ROW_GAP = 44;
const MAX_RING_WIDTH = 520;
const MAX_NODE_WIDTH = 260;
const MIN_SCALE = 0.75;

/** Splits the frames of one half into rows of two, the row beside the center first. */
function splitIntoRows(frames: NodeFrame[]): NodeFrame[][] {
  return frames.flatMap((_, index) =>
    index % 2 === 0 ? [frames.slice(index, index + 2)] : [],
  );
}

function getRowHeight(row: NodeFrame[]): number {
  return Math.max(...row.map(({height}) => height));
}

/** `spread` is 1 for a pair at the edges of `ringWidth`, and 0 for one that meets in the middle. */
function positionPair(
  pair: NodeFrame[],
  ringWidth: number,
  spread: number,
): void {
  for (const [index, frame] of pair.entries()) {
    const minOffset = (frame.width + COLUMN_GAP) / 2;
    const freeWidth = Math.max((ringWidth - frame.width) / 2 - minOffset, 0);
    frame.x = (index === 0 ? -1 : 1) * (minOffset + spread * freeWidth);
  }
}

/**
 * Arranges the neighbors on an ellipse, the first ones closest to the center.
 * Each row has its own vertical range and at most one node per side, so no two
 * frames can overlap.
 */
export function computeLayout(
  centerLabel: string,
  neighborLabels: string[],
  viewport: Size,
  fontScale: number,
): Layout {
  const ringWidth = Math.min(viewport.width, MAX_RING_WIDTH) - 2 * MARGIN;
  const limits = {maxWidth: MAX_NODE_WIDTH, fontScale};
  const center = {
    label: centerLabel,
    x: 0,
    y: 0,
    ...measureNode(centerLabel, 'center', {
      ...limits,
      wrapWidth: MAX_NODE_WIDTH,
    }),
  };
  const wrapWidth = ringWidth / 2 - COLUMN_GAP;
  const neighbors = neighborLabels.map(label => ({
    label,
    x: 0,
    y: 0,
    ...measureNode(label, 'neighbor', {...limits, wrapWidth}),
  }));

  for (const [halfIndex, direction] of [-1, 1].entries()) {
    const rows = splitIntoRows(
      neighbors.filter((_, index) => index % 2 === halfIndex),
    );
    const rowsHeight = rows.reduce((sum, row) => sum + getRowHeight(row), 0);
    const freeHeight =
      (viewport.height - center.height) / 2 - MARGIN - rowsHeight;
    const rowGap = Math.min(
      Math.max(freeHeight / rows.length, MIN_ROW_GAP),
      MAX_ROW_GAP,
    );
    let rowStart = center.height / 2 + rowGap;
    for (const [rowIndex, row] of rows.entries()) {
      for (const frame of row) {
        frame.y = direction * (rowStart + getRowHeight(row) / 2);
      }
      if (row.length === 2) {
        const angle = ((rowIndex + 0.75) / rows.length) * (Math.PI / 2);
        positionPair(row, ringWidth, Math.cos(angle));
      }
      rowStart += getRowHeight(row) + rowGap;
    }
  }

  const frames = [center, ...neighbors];
  const width =
    2 *
    (Math.max(...frames.map(frame => Math.abs(frame.x) + frame.width / 2)) +
      MARGIN);
  const height =
    2 *
    (Math.max(...frames.map(frame => Math.abs(frame.y) + frame.height / 2)) +
      MARGIN);
  const fitScale = Math.min(
    viewport.width / width,
    viewport.height / height,
    1,
  );
  return {frames, width, height, scale: Math.max(fitScale, MIN_SCALE)};
}
