/** Text on one baseline. Coordinates are points, and `baseline` grows downward. */
export interface TextBox {
  text: string;
  left: number;
  right: number;
  baseline: number;
  fontSize: number;
  fontName: string;
}

/** The boxes that share a baseline, from left to right, and their union. */
export interface Row extends TextBox {
  boxes: TextBox[];
}

const MAX_BASELINE_SHIFT_EM = 0.5;
const FONT_SIZE_TOLERANCE = 0.07;
const MIN_HEADING_SCALE = 1.15;
const SENTENCE_END = /[.!?:。！？：]["'”’)\]]*$/;

export function hasSentenceEnd({text}: TextBox): boolean {
  return SENTENCE_END.test(text.slice(-5));
}

export function hasSameBaseline(first: TextBox, second: TextBox): boolean {
  return (
    Math.abs(first.baseline - second.baseline) <
    MAX_BASELINE_SHIFT_EM * Math.max(first.fontSize, second.fontSize)
  );
}

export function hasSameFontSize(first: TextBox, second: TextBox): boolean {
  return Math.abs(first.fontSize / second.fontSize - 1) < FONT_SIZE_TOLERANCE;
}

export function hasHeadingSize(box: TextBox, bodyFontSize: number): boolean {
  return box.fontSize >= MIN_HEADING_SCALE * bodyFontSize;
}

/** Returns the value with the greatest total weight. */
export function findMode<Value>(
  weightedValues: [value: Value, weight: number][],
): Value | undefined {
  const totals = new Map<Value, number>();
  let mode: Value | undefined;
  let maxTotal = 0;
  for (const [value, weight] of weightedValues) {
    const total = (totals.get(value) ?? 0) + weight;
    totals.set(value, total);
    if (total > maxTotal) {
      mode = value;
      maxTotal = total;
    }
  }
  return mode;
}

/** Returns the size and the name of the font that most characters have. */
export function findDominantFont(boxes: TextBox[]) {
  return {
    fontSize: findMode(boxes.map(box => [box.fontSize, box.text.length])) ?? 0,
    fontName: findMode(boxes.map(box => [box.fontName, box.text.length])) ?? '',
  };
}

export function getExtent(boxes: TextBox[]) {
  return {
    left: boxes.reduce((min, box) => Math.min(min, box.left), Infinity),
    right: boxes.reduce((max, box) => Math.max(max, box.right), -Infinity),
  };
}

export function mergeBoxes(boxes: TextBox[], text: string): TextBox {
  return {
    text,
    baseline: findMode(boxes.map(box => [box.baseline, box.text.length])) ?? 0,
    ...getExtent(boxes),
    ...findDominantFont(boxes),
  };
}

/** Splits `items` between each two neighbors for which `isBoundary` holds. */
export function splitAtBoundaries<Item>(
  items: Item[],
  isBoundary: (previous: Item, next: Item) => boolean,
): [Item, ...Item[]][] {
  const groups: [Item, ...Item[]][] = [];
  for (const item of items) {
    const group = groups.at(-1);
    const previous = group?.at(-1);
    if (group && previous && !isBoundary(previous, item)) {
      group.push(item);
    } else {
      groups.push([item]);
    }
  }
  return groups;
}

/** Returns the rows from top to bottom. */
export function groupIntoRows(boxes: TextBox[]): Row[] {
  const groups: [TextBox, ...TextBox[]][] = [];
  for (const box of boxes.toSorted((a, b) => a.baseline - b.baseline)) {
    const group = groups.at(-1);
    // A comparison with the previous box would chain the staggered lines of columns.
    if (group && hasSameBaseline(group[0], box)) {
      group.push(box);
    } else {
      groups.push([box]);
    }
  }
  return groups.map(group => {
    group.sort((a, b) => a.left - b.left);
    const text = group.map(box => box.text).join(' ');
    return {...mergeBoxes(group, text), boxes: group};
  });
}
