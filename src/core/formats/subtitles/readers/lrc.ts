import {
  detectLanguage,
  groupSimultaneousCues,
  normalizeText,
} from '@phrasetrail/text';
import {Lrc} from 'lrc-kit';

import {assertTextSize} from '../../limits';
import {estimateDurationMs, type RawCue} from './cue';

type Line = Pick<RawCue, 'startMs' | 'text'>;

export const LRC_LINE = /^[ \t]*\[\d{1,3}:\d{1,2}(?:[.:]\d{1,3})?\]/;

/** A line lasts until the next one, but no longer than singing it can take. */
const MAX_DURATION_FACTOR = 3;
const MAX_TRANSLATION_LEAD_MS = 100;
/** With fewer capitalized lines, a lowercase start does not mean that a sentence continues. */
const MIN_CAPITALIZED_RATIO = 0.2;
const LOWERCASE_START = /^(?:<[\d:.]+> ?)?[a-z]/m;
const CLAUSE_END = /[,;](?:$| ?\|)/m;
const TAG_BOUNDARY = /\]\s*\[/;

function isChinese(line: Line | undefined): boolean {
  return detectLanguage(line?.text ?? '') === 'chinese';
}

/** Some editors stamp a translation with the end of its line, which is the start of the next. */
function moveTrailingTranslations(lines: Line[]): Line[] {
  const trailingCount = lines.filter((line, index) => {
    const leadMs = (lines[index + 1] ?? line).startMs - line.startMs;
    return Math.abs(leadMs) <= MAX_TRANSLATION_LEAD_MS && isChinese(line);
  }).length;
  if (!isChinese(lines.at(-1)) || trailingCount < lines.length / 3) {
    return lines;
  }
  return lines.map((line, index) => {
    const previous = lines[index - 1];
    return previous && isChinese(line) && !isChinese(previous)
      ? {...line, startMs: previous.startMs}
      : line;
  });
}

/** A line is repeated for each of its adjacent time tags. */
function estimateExpandedLength(content: string): number {
  return content
    .split('\n')
    .reduce(
      (sum, line) => sum + line.length * line.split(TAG_BOUNDARY).length,
      0,
    );
}

export function readLrcCues(content: string): RawCue[] {
  assertTextSize(estimateExpandedLength(content));
  const {info, lyrics} = Lrc.parse(content, {enhanced: false});
  // A positive offset shows the lines earlier.
  const offsetMs = Number(info.offset) || 0;
  const lines = lyrics
    .map(({timestamp, content: text}) => ({
      startMs: Math.max(Math.round(timestamp * 1000 - offsetMs), 0),
      text: normalizeText(text),
    }))
    .filter(({startMs}) => Number.isSafeInteger(startMs));
  const groups = groupSimultaneousCues([
    ...moveTrailingTranslations(lines.filter(({text}) => text !== '')),
    // An empty line marks the end of the one before it.
    ...lines.filter(({text}) => text === ''),
  ]);
  const texts = groups.map(group => group.map(line => line.text).join('\n'));
  const usesCapitals =
    texts.filter(text => /[A-Z]/.test(text)).length >=
    texts.length * MIN_CAPITALIZED_RATIO;
  return groups.map(([{startMs}], index) => {
    const text = texts[index] ?? '';
    const isContinuation =
      (usesCapitals && LOWERCASE_START.test(text)) ||
      CLAUSE_END.test(texts[index - 1] ?? '');
    const endMs = Math.min(
      groups[index + 1]?.[0].startMs ?? Infinity,
      startMs +
        estimateDurationMs(text.replace(/[^ -~]/g, '')) * MAX_DURATION_FACTOR,
    );
    return {startMs, endMs, text, startsSentence: !isContinuation};
  });
}
