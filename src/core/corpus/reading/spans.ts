import type {Span} from '@phrasetrail/corpus';

export interface TextSegment {
  text: string;
  /** The offset of `text` in the whole string. */
  charStart: number;
  /** True inside a span: a blank on the front of a cloze Card, and a highlight elsewhere. */
  isMarked: boolean;
}

/** Splits `text` at the boundaries of `spans`, which are ordered and disjoint. */
export function splitIntoSegments(
  text: string,
  spans: readonly Span[],
): TextSegment[] {
  const boundaries = [0, ...spans.flat()];
  return boundaries
    .map((charStart, index) => ({
      text: text.slice(charStart, boundaries[index + 1]),
      charStart,
      isMarked: index % 2 === 1,
    }))
    .filter(segment => segment.text !== '');
}

function sumSpanLengths(spans: readonly Span[]): number {
  return spans.reduce((sum, [start, end]) => sum + end - start, 0);
}

/** Returns the `occurrences` with a span that contains `charOffset`, longest first. */
export function findOccurrencesAt<Occurrence extends {spans: Span[]}>(
  occurrences: readonly Occurrence[],
  charOffset: number,
): Occurrence[] {
  return occurrences
    .filter(({spans}) =>
      spans.some(([start, end]) => start <= charOffset && charOffset < end),
    )
    .sort((a, b) => sumSpanLengths(b.spans) - sumSpanLengths(a.spans));
}
