import {hasHyphenatedEnd} from '@phrasetrail/text';

import {isChapterHeading} from './headingPatterns';
import {isListItem, type Line} from './lines';

/** The layout of a hard-wrapped text, in columns. */
interface Wrapping {
  width: number;
  /** The indent of a paragraph's second and later lines. */
  indent: number;
  /** Whether a blank line follows every line. */
  isDoubleSpaced: boolean;
}

const MAX_SAMPLE_COUNT = 2000;
/** Narrower text is taken for a list or verse. */
const MIN_WIDTH = 30;
const MIN_CHINESE_LINE_LENGTH = 25;
/** A line of this length that stops inside a sentence is wrapped in any layout. */
const LONG_LINE_LENGTH = 60;
const MIN_PARAGRAPH_INDENT = 2;

/** Fractions of the width. Text copied from proportional type varies this much. */
const MIN_CONTINUED_FILL = 0.65;
const MIN_FULL_FILL = 0.85;
const MAX_FULL_FILL = 1.25;
/** In wrapped prose, at least this fraction of full lines stops inside a sentence. */
const MIN_CONTINUED_RATIO = 0.3;

const SENTENCE_END = /[.!?:…。！？：]["'”’)_」）]*$/;
const QUOTATION_END = /["”’']$/;
const QUOTATION_START = /^["“‘']/;
const SPEAKER_LABEL = /^[A-Z][A-Za-z]*(?: [A-Z\d][A-Za-z]*)?[:：]/;

function getPercentile(values: number[], fraction: number): number {
  const sortedValues = [...values].sort((a, b) => a - b);
  return sortedValues[Math.floor(values.length * fraction)] ?? 0;
}

/** Returns the length that `line` would have with the first word of `nextLine`. */
function getExtendedLength(line: Line, nextLine: Line): number {
  const spaceIndex = nextLine.text.indexOf(' ');
  const wordLength = spaceIndex < 0 ? nextLine.text.length : spaceIndex;
  return line.text.length + 1 + wordLength;
}

function sampleLineBreaks(lines: Line[]) {
  const step = Math.ceil(lines.length / MAX_SAMPLE_COUNT);
  const lineBreaks: {line: Line; nextLine: Line}[] = [];
  for (let index = 0; index < lines.length; index += step) {
    const line = lines[index];
    const nextLine = lines[index + 1];
    if (line && nextLine) {
      lineBreaks.push({line, nextLine});
    }
  }
  return lineBreaks;
}

/** Returns null if the text is not hard-wrapped. */
export function detectWrapping(lines: Line[]): Wrapping | null {
  const lineBreaks = sampleLineBreaks(lines);
  const continued = lineBreaks.filter(
    ({nextLine}) => nextLine.continuesSentence,
  );
  const width = getPercentile(
    continued.map(({line}) => line.text.length),
    0.9,
  );
  const full = lineBreaks.filter(
    ({line, nextLine}) =>
      (nextLine.continuesSentence || nextLine.precedingBlankCount === 0) &&
      getExtendedLength(line, nextLine) >= width * MIN_FULL_FILL,
  );
  const wrappedCount = full.filter(
    ({nextLine}) => nextLine.continuesSentence,
  ).length;
  const isWrapped =
    width >= MIN_WIDTH &&
    // Where the writer uses no capitals, a lowercase line start means nothing.
    lineBreaks.some(({line}) => /[A-Z]/.test(line.text)) &&
    wrappedCount > continued.length / 2 &&
    wrappedCount >= full.length * MIN_CONTINUED_RATIO;
  const indents = continued.map(({nextLine}) => nextLine.indent);
  const blankCounts = continued.map(
    ({nextLine}) => nextLine.precedingBlankCount,
  );
  return isWrapped
    ? {
        width,
        indent: getPercentile(indents, 0.5),
        isDoubleSpaced:
          continued.length > lineBreaks.length * MIN_CONTINUED_RATIO &&
          getPercentile(blankCounts, 0.25) === 1,
      }
    : null;
}

function hasSentenceEnd(line: Line): boolean {
  return SENTENCE_END.test(line.text.slice(-4));
}

function hasParagraphStart(line: Line, nextLine: Line, wrapping: Wrapping) {
  return (
    hasSentenceEnd(line) &&
    (nextLine.indent >= wrapping.indent + MIN_PARAGRAPH_INDENT ||
      line.text.length > wrapping.width * MAX_FULL_FILL ||
      SPEAKER_LABEL.test(nextLine.text) ||
      isChapterHeading(nextLine.text) ||
      (QUOTATION_END.test(line.text.slice(-1)) &&
        QUOTATION_START.test(nextLine.text)))
  );
}

function isWrappedEnglish(
  line: Line,
  nextLine: Line,
  wrapping: Wrapping | null,
) {
  const fill = wrapping
    ? getExtendedLength(line, nextLine) / wrapping.width
    : 0;
  if (nextLine.continuesSentence) {
    return (
      hasHyphenatedEnd(line.text) ||
      line.text.length >= LONG_LINE_LENGTH ||
      fill >= MIN_CONTINUED_FILL
    );
  }
  return (
    wrapping !== null &&
    fill >= MIN_FULL_FILL &&
    !hasParagraphStart(line, nextLine, wrapping)
  );
}

function isWrappedChinese(line: Line, nextLine: Line): boolean {
  return (
    line.text.length >= MIN_CHINESE_LINE_LENGTH &&
    !hasSentenceEnd(line) &&
    // An entry of a glossary starts with its English word.
    !/^[A-Za-z]/.test(nextLine.text)
  );
}

/** Whether the break between two lines comes from wrapping, not from the author. */
export function isWrappedBreak(
  line: Line,
  nextLine: Line,
  wrapping: Wrapping | null,
): boolean {
  const maxBlankCount =
    nextLine.continuesSentence || wrapping?.isDoubleSpaced ? 1 : 0;
  if (
    nextLine.precedingBlankCount > maxBlankCount ||
    line.isChinese !== nextLine.isChinese ||
    isListItem(nextLine.text)
  ) {
    return false;
  }
  return line.isChinese
    ? isWrappedChinese(line, nextLine)
    : isWrappedEnglish(line, nextLine, wrapping);
}
