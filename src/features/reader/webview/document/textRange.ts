import type {Span} from '@phrasetrail/corpus';

import type {PageSelection, TextPosition} from '../../bridge';
import {comparePositions} from '../../comparePositions';
import type {MappedSentence} from './textMap';

/** The half-open range from `start` to `end` in the Sentences of one Section. */
export interface TextRange {
  start: TextPosition;
  end: TextPosition;
}

interface RangePart {
  sentence: MappedSentence;
  span: Span;
}

interface Expansion {
  unit: NonNullable<PageSelection['expansionUnit']>;
  range: TextRange;
}

export function areRangesEqual(a: TextRange, b: TextRange): boolean {
  return (
    comparePositions(a.start, b.start) === 0 &&
    comparePositions(a.end, b.end) === 0
  );
}

export function createRange({sentence, span}: RangePart): TextRange {
  const {sentenceIndex} = sentence;
  return {
    start: {sentenceIndex, charOffset: span[0]},
    end: {sentenceIndex, charOffset: span[1]},
  };
}

/** Returns the smallest range that contains `a` and `b`. */
export function joinRanges(a: TextRange, b: TextRange): TextRange {
  return {
    start: comparePositions(a.start, b.start) < 0 ? a.start : b.start,
    end: comparePositions(a.end, b.end) > 0 ? a.end : b.end,
  };
}

/** Lists the span of each Sentence in `range`, without surrounding white space. */
export function listRangeParts(
  sentences: MappedSentence[],
  {start, end}: TextRange,
): RangePart[] {
  return sentences.flatMap((sentence): RangePart[] => {
    const {sentenceIndex: index, text} = sentence;
    if (index < start.sentenceIndex || index > end.sentenceIndex) {
      return [];
    }
    const offset = index === start.sentenceIndex ? start.charOffset : 0;
    const partText = text
      .slice(offset, index === end.sentenceIndex ? end.charOffset : undefined)
      .trim();
    const charStart = text.indexOf(partText, offset);
    return partText
      ? [{sentence, span: [charStart, charStart + partText.length]}]
      : [];
  });
}

/** Returns the whole Sentences of `range`, or else their paragraphs, if that is more text. */
export function findExpansion(
  sentences: MappedSentence[],
  range: TextRange,
): Expansion | null {
  const selected = listRangeParts(sentences, range).map(part => part.sentence);
  const paragraphIndexes = new Set(selected.map(item => item.paragraphIndex));
  const sentencesByUnit = {
    sentence: selected,
    paragraph: sentences.filter(item =>
      paragraphIndexes.has(item.paragraphIndex),
    ),
  };
  for (const unit of ['sentence', 'paragraph'] as const) {
    const expandedRange = sentencesByUnit[unit]
      .map(sentence => createRange({sentence, span: [0, sentence.text.length]}))
      .reduce(joinRanges, range);
    if (!areRangesEqual(expandedRange, range)) {
      return {unit, range: expandedRange};
    }
  }
  return null;
}
