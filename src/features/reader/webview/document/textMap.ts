import type {Span} from '@phrasetrail/corpus';

import type {PageSentence} from '../../bridge';
import {mergeLineRects, type Rect} from './geometry';

/** The characters `span` of a Sentence, which start at `nodeOffset` in `node`. */
interface TextRun {
  span: Span;
  node: Text;
  nodeOffset: number;
}

/** A Sentence in any Document. It has several runs if it crosses inline elements. */
export interface MappedSentence extends Omit<PageSentence, 'marks'> {
  runs: TextRun[];
}

/** All that marks, hit-testing and selection know about a renderer's current page. */
export interface VisiblePage {
  /** The Sentences of the whole Section. */
  sentences: MappedSentence[];
  /** The Sentences that are at least partly on the page. */
  visibleSentences: MappedSentence[];
  /** A positioned element behind the text that moves with it. */
  overlay: HTMLElement;
  bounds: Rect;
}

/** Returns one rectangle for each line of the characters `span` in `sentence`. */
export function getSpanRects(
  sentence: MappedSentence,
  [start, end]: Span,
): Rect[] {
  const rects = sentence.runs.flatMap(({span, node, nodeOffset}) => {
    const startInRun = Math.max(start, span[0]) - span[0];
    const endInRun = Math.min(end, span[1]) - span[0];
    if (startInRun >= endInRun) {
      return [];
    }
    const range = node.ownerDocument.createRange();
    range.setStart(node, nodeOffset + startInRun);
    range.setEnd(node, nodeOffset + endInRun);
    // A range at a line break also has an empty rectangle on the other line.
    return Array.from(range.getClientRects()).filter(rect => rect.width > 0);
  });
  return mergeLineRects(rects);
}
