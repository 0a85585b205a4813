import {alignText, searchBinary} from '@phrasetrail/text';

import type {PageSentence} from '../../bridge';
import type {MappedSentence, TextRun} from '../document/textMap';

/** A rendered text node, which holds the body text from `start` to `end`. */
export interface TextSegment {
  node: Text;
  start: number;
  end: number;
}

export function mapSentence(
  sentence: PageSentence,
  bodyText: string,
  segments: TextSegment[],
): MappedSentence {
  const alignedRuns = alignText(
    sentence.text,
    bodyText,
    sentence.locator?.ranges ?? [],
  );
  const runs = alignedRuns.flatMap(
    ({textSpan, rawSpan: [rawStart, rawEnd]}) => {
      const getTextOffset = (rawOffset: number) =>
        rawOffset === rawEnd
          ? textSpan[1]
          : Math.min(textSpan[0] + rawOffset - rawStart, textSpan[1]);
      return segments
        .slice(
          searchBinary(
            segments.length,
            index => (segments[index]?.end ?? 0) > rawStart,
          ),
          searchBinary(
            segments.length,
            index => (segments[index]?.start ?? 0) >= rawEnd,
          ),
        )
        .map((segment): TextRun => {
          const start = Math.max(rawStart, segment.start);
          const end = Math.min(rawEnd, segment.end);
          return {
            span: [getTextOffset(start), getTextOffset(end)],
            node: segment.node,
            nodeSpan: [start - segment.start, end - segment.start],
          };
        });
    },
  );
  return {...sentence, runs};
}
