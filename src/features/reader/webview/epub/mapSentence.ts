import {alignText, searchBinary} from '@phrasetrail/text';

import type {PageSentence} from '../../bridge';
import type {MappedSentence, TextRun} from '../document/textMap';

/** A rendered text node, which holds the body text from `start` to `end`. */
export interface TextPiece {
  node: Text;
  start: number;
  end: number;
}

export function mapSentence(
  sentence: PageSentence,
  bodyText: string,
  pieces: TextPiece[],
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
      return pieces
        .slice(
          searchBinary(
            pieces.length,
            index => (pieces[index]?.end ?? 0) > rawStart,
          ),
          searchBinary(
            pieces.length,
            index => (pieces[index]?.start ?? 0) >= rawEnd,
          ),
        )
        .map((piece): TextRun => {
          const start = Math.max(rawStart, piece.start);
          const end = Math.min(rawEnd, piece.end);
          return {
            span: [getTextOffset(start), getTextOffset(end)],
            node: piece.node,
            nodeSpan: [start - piece.start, end - piece.start],
          };
        });
    },
  );
  return {...sentence, runs};
}
