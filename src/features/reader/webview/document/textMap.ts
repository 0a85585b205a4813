import type {Span} from '@phrasetrail/corpus';

import type {PageSentence} from '../../bridge';
import {mergeLineRects, type Rect} from './geometry';

/** The characters `span` of a Sentence, which are the characters `nodeSpan` of `node`. The lengths differ for a ligature or collapsed white space. */
export interface TextRun {
  span: Span;
  node: Text;
  nodeSpan: Span;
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
  const rects = sentence.runs.flatMap(({span, node, nodeSpan}) => {
    const startInRun = Math.max(start, span[0]) - span[0];
    const endInRun = Math.min(end, span[1]) - span[0];
    if (startInRun >= endInRun) {
      return [];
    }
    const range = node.ownerDocument.createRange();
    range.setStart(node, Math.min(nodeSpan[0] + startInRun, nodeSpan[1] - 1));
    range.setEnd(
      node,
      end >= span[1]
        ? nodeSpan[1]
        : Math.min(nodeSpan[0] + endInRun, nodeSpan[1]),
    );
    // A range at a line break also has an empty rectangle on the other line.
    return Array.from(range.getClientRects()).filter(rect => rect.width > 0);
  });
  return mergeLineRects(rects);
}
