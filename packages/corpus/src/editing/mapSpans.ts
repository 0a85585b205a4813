import type {Span} from '../records';

interface Token {
  key: string;
  span: Span;
}

const TOKEN = /[A-Za-z\d\u00C0-\u024F]+|[^\s,]/gu;
/** Bounds the time of one comparison. A larger change counts as a rewrite. */
const MAX_TABLE_SIZE = 100_000;

/** Case, commas and the style of apostrophes do not change an expression. */
function listTokens(text: string): Token[] {
  return [...text.matchAll(TOKEN)].map(({0: token, index}) => ({
    key: token.toLowerCase().replace('’', "'"),
    span: [index, index + token.length],
  }));
}

/** Returns for each old token its index in `newTokens`, or -1, by longest common subsequence. */
function matchTokens(oldTokens: Token[], newTokens: Token[]): number[] {
  const matches = oldTokens.map(() => -1);
  const isEqual = (oldIndex: number, newIndex: number) =>
    oldTokens[oldIndex]?.key === newTokens[newIndex]?.key;
  let [start, oldEnd, newEnd] = [0, oldTokens.length, newTokens.length];
  for (; start < Math.min(oldEnd, newEnd) && isEqual(start, start); start++) {
    matches[start] = start;
  }
  while (start < Math.min(oldEnd, newEnd) && isEqual(oldEnd - 1, newEnd - 1)) {
    matches[--oldEnd] = --newEnd;
  }
  const [rowCount, columnCount] = [oldEnd - start, newEnd - start];
  if (rowCount * columnCount > MAX_TABLE_SIZE) {
    return matches;
  }

  const width = columnCount + 1;
  const lengths = new Uint16Array((rowCount + 1) * width);
  const getLength = (row: number, column: number) =>
    lengths[row * width + column] ?? 0;
  for (let row = rowCount - 1; row >= 0; row--) {
    for (let column = columnCount - 1; column >= 0; column--) {
      lengths[row * width + column] = isEqual(start + row, start + column)
        ? getLength(row + 1, column + 1) + 1
        : Math.max(getLength(row + 1, column), getLength(row, column + 1));
    }
  }
  for (let row = 0, column = 0; row < rowCount && column < columnCount;) {
    if (isEqual(start + row, start + column)) {
      matches[start + row++] = start + column++;
    } else if (getLength(row + 1, column) >= getLength(row, column + 1)) {
      row++;
    } else {
      column++;
    }
  }
  return matches;
}

/**
 * Returns the location in `newText` of the words at `spans` of `oldText`, or
 * null if they changed. A snippet's span takes in changed words instead.
 */
export function mapSpans(
  spans: readonly Span[],
  oldText: string,
  newText: string,
  isSnippet: boolean,
): Span[] | null {
  const [oldTokens, newTokens] = [listTokens(oldText), listTokens(newText)];
  const matches = matchTokens(oldTokens, newTokens);

  function mapSpan([start, end]: Span): Span | null {
    const firstIndex = oldTokens.filter(({span}) => span[1] <= start).length;
    const endIndex = oldTokens.filter(({span}) => span[0] < end).length;
    const indexes = matches.slice(firstIndex, endIndex);
    let first = indexes[0] ?? -1;
    let last = indexes[indexes.length - 1] ?? -1;
    const isIntact =
      first >= 0 && indexes.every((index, offset) => index === first + offset);
    if (!isIntact && !isSnippet) {
      return null;
    }
    if (first < 0) {
      first = Math.max(-1, ...matches.slice(0, firstIndex)) + 1;
    }
    if (last < 0) {
      const nextMatch = matches.slice(endIndex).find(index => index >= 0);
      last = (nextMatch ?? newTokens.length) - 1;
    }
    const [firstToken, lastToken] = [newTokens[first], newTokens[last]];
    return firstToken && lastToken && first <= last
      ? [firstToken.span[0], lastToken.span[1]]
      : null;
  }

  const newSpans = oldText === newText ? [...spans] : spans.map(mapSpan);
  return newSpans.every(span => span !== null) ? newSpans : null;
}
