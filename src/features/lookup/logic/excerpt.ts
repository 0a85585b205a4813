import type {Span} from '@phrasetrail/corpus';

import {truncateStart} from '@core/corpus';

import type {LookupTarget} from './candidates';
import {type Mark, splitByMarks} from './textChunks';

/** The share of the excerpt that precedes the tapped word when both ends are cut. */
const PREFIX_RATIO = 0.4;

/**
 * Splits `text` at `selectedSpans`. It omits as much of the start as puts
 * `span` within the first `maxLength` characters; the caller clips the end.
 */
export function splitExcerpt(
  {text, span: [wordStart]}: Pick<LookupTarget, 'text' | 'span'>,
  selectedSpans: Span[],
  maxLength: number,
): {text: string; isSelected: boolean}[] {
  const suffix = text.slice(wordStart);
  const prefix = truncateStart(
    text.slice(0, wordStart),
    Math.max(maxLength - suffix.length, Math.ceil(maxLength * PREFIX_RATIO)),
  );
  const excerpt = (prefix + suffix).replaceAll('\n', ' ');
  const offset = prefix.length - wordStart;
  const marks = selectedSpans.map(([start, end]): Mark => ({
    kind: 'selection',
    span: [start + offset, end + offset],
  }));
  return splitByMarks([0, excerpt.length], marks).map(({span, mark}) => ({
    text: excerpt.slice(...span),
    isSelected: mark !== undefined,
  }));
}
