import {parseTimestamp, type RawCue, TIMESTAMP} from './cue';

export const TIMING_LINE = new RegExp(
  `^[ \\t]*(-?${TIMESTAMP})[^\\S\\n]*--?>[^\\S\\n]*(${TIMESTAMP}).*`,
  'm',
);
const METADATA_BLOCK = /\n[ \t]*\n(?:NOTE|STYLE|REGION|WEBVTT)\s/;
/** A cue number with an unreadable timing line, or with none at the end of a truncated file. */
const DAMAGED_HEADER = /\n\n\d+(?:\n-?\d+:.*|\n?$)/g;
const CUE_NUMBER = /^\d+$/;

/** `body` is everything between two timing lines, so it ends with the next cue's identifier, if any. */
function removeIdentifier(body: string): string {
  const lines = body.trimEnd().split('\n');
  const isNumber = CUE_NUMBER.test(lines.at(-1)?.trim() ?? '');
  const isAfterBlankLine = lines.length > 2 && lines.at(-2)?.trim() === '';
  const isAboveTimingLine = body.split('\n').length === lines.length + 1;
  const isIdentifier = isNumber
    ? isAfterBlankLine || isAboveTimingLine
    : isAfterBlankLine && isAboveTimingLine;
  return isIdentifier ? lines.slice(0, -1).join('\n') : body;
}

/** Reads SRT and WebVTT. Timing lines delimit the cues, because real files omit and add blank lines. */
export function readSrtCues(content: string): RawCue[] {
  const parts = content.split(TIMING_LINE);
  const cues: RawCue[] = [];
  for (let index = 1; index < parts.length; index += 3) {
    const [start = '', end = '', body = ''] = parts.slice(index, index + 3);
    const isLast = index + 3 >= parts.length;
    const [text = ''] = (isLast ? body : removeIdentifier(body)).split(
      METADATA_BLOCK,
    );
    cues.push({
      startMs: start.startsWith('-') ? 0 : parseTimestamp(start),
      endMs: parseTimestamp(end),
      text: text.trim().replace(DAMAGED_HEADER, ''),
    });
  }
  return cues;
}
