import {MAX_TITLE_LENGTH, type Span} from '@phrasetrail/corpus';
import {alignText, type Block, normalizeText} from '@phrasetrail/text';

import type {MarkupDocument, MarkupElement} from '../elements';
import {createBlockCollector, type RawBlock} from './blockCollector';
import {type Boundary, getBoundary, isSkipped} from './layout';
import type {DisplayRules} from './styleSheets';

interface BlockOptions {
  spineIndex: number;
  displayRules: DisplayRules;
  yieldIfDue(): Promise<void>;
}

interface OpenElement {
  element: MarkupElement;
  boundary: Boundary;
  kind: Block['kind'];
}

const BLANK_LINE = /\n[ \t]*\n/g;

function getBlockKind(
  {name}: MarkupElement,
  parent?: OpenElement,
): Block['kind'] {
  if (/^h[1-6]$/.test(name)) {
    return name <= 'h3' ? 'heading' : 'subheading';
  }
  return parent?.kind ?? 'paragraph';
}

async function collectRawBlocks(
  document: MarkupDocument,
  {displayRules, yieldIfDue}: BlockOptions,
): Promise<RawBlock[]> {
  const collector = createBlockCollector(document.text);
  const stack: OpenElement[] = [];
  let offset = 0;

  function addTextUntil(end: number) {
    const parent = stack[stack.length - 1];
    const start = offset;
    if (parent?.element.name === 'pre') {
      for (const {index} of document.text
        .slice(start, end)
        .matchAll(BLANK_LINE)) {
        collector.addText([offset, start + index], parent.kind);
        collector.addBoundary('block');
        offset = start + index;
      }
    }
    collector.addText([offset, end], parent?.kind ?? 'paragraph');
    offset = end;
  }

  function closeElementsBefore(index: number) {
    let open = stack[stack.length - 1];
    while (open && open.element.endIndex <= index) {
      addTextUntil(open.element.end);
      collector.addBoundary(open.boundary);
      stack.pop();
      open = stack[stack.length - 1];
    }
  }

  let element = document.elements[0];
  while (element) {
    closeElementsBefore(element.index);
    addTextUntil(element.start);
    let nextIndex = element.index + 1;
    if (isSkipped(document, element, displayRules)) {
      offset = element.end;
      nextIndex = element.endIndex;
    } else if (element.name === 'br') {
      collector.addLineBreak();
    } else {
      const boundary = getBoundary(document, element, displayRules);
      collector.addBoundary(boundary);
      stack.push({
        element,
        boundary,
        kind: getBlockKind(element, stack[stack.length - 1]),
      });
    }
    element = document.elements[nextIndex];
    await yieldIfDue();
  }
  closeElementsBefore(document.elements.length);
  return collector.blocks;
}

/** Returns the parts of `ranges` that the characters [start, end) of a block come from. */
function clipRanges(
  ranges: Span[],
  runs: ReturnType<typeof alignText>,
  [start, end]: Span,
): Span[] {
  const spanRuns = runs.filter(
    ({textSpan}) => textSpan[1] > start && textSpan[0] < end,
  );
  const firstRun = spanRuns[0];
  const lastRun = spanRuns.at(-1);
  if (!firstRun || !lastRun) {
    return [];
  }
  const rawStart =
    firstRun.rawSpan[0] + Math.max(start - firstRun.textSpan[0], 0);
  const rawEnd = lastRun.rawSpan[1] - Math.max(lastRun.textSpan[1] - end, 0);
  return ranges
    .filter(range => range[1] > rawStart && range[0] < rawEnd)
    .map(range => [Math.max(range[0], rawStart), Math.min(range[1], rawEnd)]);
}

/** Returns the visible text of a content document as blocks that can locate their sentences. */
export async function readBlocks(
  document: MarkupDocument,
  options: BlockOptions,
): Promise<Block[]> {
  const {spineIndex, yieldIfDue} = options;
  const blocks: Block[] = [];
  for (const {kind, text: rawText, ranges} of await collectRawBlocks(
    document,
    options,
  )) {
    const text = normalizeText(rawText);
    if (text !== '') {
      const runs = alignText(text, document.text, ranges);
      blocks.push({
        // An unclosed heading contains the text after it.
        kind: text.length > MAX_TITLE_LENGTH ? 'paragraph' : kind,
        text,
        getLocator: span => ({
          spineIndex,
          ranges: clipRanges(ranges, runs, span),
        }),
      });
    }
    await yieldIfDue();
  }
  return blocks;
}
