const BULLETS = '•‣⁃◦▪●';
/** An optional bullet, a number or a letter, and ".", ")" or ".)". */
const ORDERED_MARKER = `(?:[${BULLETS}]\\s?)?\\(?(\\d{1,3}|[A-Za-z])(\\.\\)|[.)])(?=\\s)`;

const FIRST_MARKER = new RegExp(`^\\s*${ORDERED_MARKER}`);
const LATER_MARKER = new RegExp(`\\s${ORDERED_MARKER}`, 'g');
const BULLET = new RegExp(`[${BULLETS}]`, 'g');
/** After these, a number or a letter belongs to the sentence: "see page 2." */
const REFERENCE_PREFIX =
  /(?:[,&]|\b(?:and|or|to|of|at|is|page|chapter|step|number|figure|table))$/i;
const REFERENCE_PREFIX_LENGTH = 10;

function getNextLabel(label: string): string {
  return /\d/.test(label)
    ? String(Number(label) + 1)
    : String.fromCharCode(label.charCodeAt(0) + 1);
}

/** Returns the offsets at which the items of a list on one line start. */
export function findListItemStarts(paragraph: string): number[] {
  const firstMarker = FIRST_MARKER.exec(paragraph);
  if (!firstMarker) {
    // `matchAll` copies its pattern, and few paragraphs have a bullet.
    return paragraph.search(BULLET) < 0
      ? []
      : Array.from(paragraph.matchAll(BULLET), match => match.index);
  }

  const [, firstLabel = '', delimiter] = firstMarker;
  const starts: number[] = [];
  let expectedLabel = getNextLabel(firstLabel);
  for (const match of paragraph.matchAll(LATER_MARKER)) {
    const prefixStart = Math.max(0, match.index - REFERENCE_PREFIX_LENGTH);
    if (
      match[1] === expectedLabel &&
      match[2] === delimiter &&
      !REFERENCE_PREFIX.test(paragraph.slice(prefixStart, match.index))
    ) {
      starts.push(match.index);
      expectedLabel = getNextLabel(expectedLabel);
    }
  }
  return starts;
}
