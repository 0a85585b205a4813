import type {Span} from '@phrasetrail/corpus';
import {tokenize} from '@phrasetrail/text';

/** A line break, a Chinese character, or text up to and including a space, a hyphen or a dash. */
const CHUNK =
  /\n|[\u3000-\u9fff]|[^\s\u3000-\u9fff\-\u2010-\u2015]*(?:[-\u2010-\u2015]+[”’"]*)?[^\S\n]*/g;

/** A run of text inside which a line does not break. */
export interface TextChunk {
  span: Span;
  /** The token that a tap looks up, and the offset of this chunk's part of it. */
  word: {span: Span; offset: number} | null;
}

export type MarkKind = 'selection' | 'highlight' | 'underline';

export interface Mark {
  kind: MarkKind;
  span: Span;
}

export interface ChunkSegment {
  span: Span;
  mark: Mark | undefined;
}

function splitSpan([start, end]: Span, offsets: number[]): Span[] {
  const innerOffsets = offsets.filter(offset => start < offset && offset < end);
  const starts = [start, ...new Set(innerOffsets)].sort((a, b) => a - b);
  return starts.map((offset, index) => [offset, starts[index + 1] ?? end]);
}

/** Splits `text` into chunks that cover it, each with at most one word. */
export function splitIntoChunks(text: string): TextChunk[] {
  const tokens = tokenize(text);
  const chunks: TextChunk[] = [];
  let tokenIndex = 0;
  for (const {0: run, index} of text.matchAll(CHUNK)) {
    const runEnd = index + run.length;
    // A run such as "and/or" has several words.
    for (let start = index; start < runEnd;) {
      const token = tokens[tokenIndex];
      const end = Math.min(runEnd, tokens[tokenIndex + 1]?.start ?? runEnd);
      const hasWord = token !== undefined && token.start < end;
      chunks.push({
        span: [start, end],
        word: hasWord
          ? {
              span: [token.start, token.end],
              offset: Math.max(start, token.start),
            }
          : null,
      });
      if (hasWord && token.end <= end) {
        tokenIndex++;
      }
      start = end;
    }
  }
  return chunks;
}

/** Splits `chunkSpan` at the boundaries of `marks`. Where marks overlap, the first wins. */
export function splitByMarks(chunkSpan: Span, marks: Mark[]): ChunkSegment[] {
  const offsets = marks.flatMap(mark => mark.span);
  return splitSpan(chunkSpan, offsets).map(span => ({
    span,
    mark: marks.find(
      ({span: [start, end]}) => start <= span[0] && span[0] < end,
    ),
  }));
}
