import type {Span} from '@phrasetrail/corpus';
import type {Block} from '@phrasetrail/text';

import {BOUNDARIES, type Boundary} from './layout';

/** A block before normalization. `text` is its `ranges`, with a space for each line break. */
export interface RawBlock {
  kind: Block['kind'];
  text: string;
  ranges: Span[];
}

/** Bounds the text that is normalized and aligned without yielding. */
const MAX_BLOCK_LENGTH = 8000;
/** How far past that length a block is searched for a sentence's or a word's end. */
const MAX_SEARCH_LENGTH = 2000;
const SPLIT_PATTERNS = [
  /[a-z]{4}[.!?]["”’]?\s(?=\s*["“‘]?[A-Z])|。/,
  /\s/,
  /[^\uD800-\uDBFF]/,
];
const UNFINISHED_END = /[a-z,;]$/;
/** Excludes list labels such as "a)" and "ii.". */
const LOWERCASE_START = /^(?!(?:[a-z]|[ivx]+)[.)])[a-z]/;
/** Shorter paragraphs without final punctuation are list items, not wrapped lines. */
const MIN_WRAPPED_LINE_LENGTH = 40;

function findSplitOffset(text: string, minOffset: number, end: number): number {
  const searchText = text.slice(
    minOffset,
    Math.min(minOffset + MAX_SEARCH_LENGTH, end),
  );
  for (const pattern of SPLIT_PATTERNS) {
    const match = pattern.exec(searchText);
    if (match) {
      return minOffset + match.index + match[0].length;
    }
  }
  return end;
}

/** Joins ranges of `bodyText` into blocks, as the boundaries between them direct. */
export function createBlockCollector(bodyText: string) {
  const blocks: RawBlock[] = [];
  let pendingBoundary: Boundary = 'block';
  let lastCharacter = '';
  let isAfterLineBreak = false;

  const getBlockLength = () => blocks[blocks.length - 1]?.text.length ?? 0;

  function addBoundary(boundary: Boundary): void {
    if (BOUNDARIES.indexOf(boundary) > BOUNDARIES.indexOf(pendingBoundary)) {
      pendingBoundary = boundary;
    }
  }

  function isBlockStart(visibleText: string): boolean {
    if (pendingBoundary !== 'paragraph') {
      return pendingBoundary === 'block';
    }
    const isContinuation =
      UNFINISHED_END.test(lastCharacter) &&
      LOWERCASE_START.test(visibleText) &&
      getBlockLength() >= MIN_WRAPPED_LINE_LENGTH;
    return !isContinuation;
  }

  function appendRange([start, end]: Span, kind: RawBlock['kind']): void {
    const text = bodyText.slice(start, end);
    const visibleText = text.trim();
    if (visibleText === '' && pendingBoundary !== 'none') {
      return;
    }
    let block = blocks[blocks.length - 1];
    if (!block || isBlockStart(visibleText)) {
      block = {kind, text: '', ranges: []};
      blocks.push(block);
    }
    block.text += pendingBoundary === 'none' ? text : ` ${text}`;
    const lastRange = block.ranges[block.ranges.length - 1];
    if (pendingBoundary === 'none' && lastRange?.[1] === start) {
      lastRange[1] = end;
    } else {
      block.ranges.push([start, end]);
    }
    pendingBoundary = 'none';
    isAfterLineBreak = false;
    lastCharacter = visibleText.slice(-1) || lastCharacter;
  }

  function addText([start, end]: Span, kind: RawBlock['kind']): void {
    let offset = start;
    while (offset < end) {
      const isNewBlock = isBlockStart(
        bodyText
          .slice(offset, Math.min(offset + MAX_SEARCH_LENGTH, end))
          .trim(),
      );
      const blockLength = isNewBlock ? 0 : getBlockLength();
      const minOffset = offset + Math.max(MAX_BLOCK_LENGTH - blockLength, 0);
      const splitOffset =
        minOffset < end ? findSplitOffset(bodyText, minOffset, end) : end;
      appendRange([offset, splitOffset], kind);
      if (minOffset < end) {
        addBoundary('block');
      }
      offset = splitOffset;
    }
  }

  return {
    blocks,
    addBoundary,
    addText,
    /** Two line breaks in a row separate paragraphs. */
    addLineBreak(): void {
      addBoundary(isAfterLineBreak ? 'paragraph' : 'line');
      isAfterLineBreak = true;
    },
  };
}
