/** Each matches up to the last break of its kind: sentence, clause, word. */
const BREAK_PATTERNS = [
  /^.*(?:[a-z]{5}[.!?] (?=[A-Z])|。)/,
  /^.*(?:[;:] |；)/,
  /^.*(?:, |[，—])/,
  /^.* /,
];
const HIGH_SURROGATE = /[\uD800-\uDBFF]/;

function alignToCodePoint(text: string, offset: number): number {
  return HIGH_SURROGATE.test(text.charAt(offset - 1)) ? offset - 1 : offset;
}

function findBreak(text: string, minOffset: number, maxOffset: number): number {
  const searchText = text.slice(minOffset, maxOffset);
  for (const pattern of BREAK_PATTERNS) {
    const match = pattern.exec(searchText);
    if (match) {
      return minOffset + match[0].length;
    }
  }
  return alignToCodePoint(text, maxOffset);
}

/** Splits normalized `text` into parts of at most `maxLength` code units. */
export function splitByLength(text: string, maxLength: number): string[] {
  const parts: string[] = [];
  let start = 0;
  while (text.length - start > maxLength) {
    const minEnd = start + Math.floor(maxLength / 2);
    const end = findBreak(text, minEnd, start + maxLength);
    parts.push(text.slice(start, end).trim());
    start = end;
  }
  parts.push(text.slice(start).trim());
  return parts;
}

/** Shortens `text` to whole words and an ellipsis, within `maxLength` code units. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) {
    return text;
  }
  const spaceIndex = text.lastIndexOf(' ', maxLength - 1);
  const end =
    spaceIndex > maxLength / 2
      ? spaceIndex
      : alignToCodePoint(text, maxLength - 1);
  return `${text.slice(0, end).replace(/[,;:]$/, '')}…`;
}
