import {detectLanguage, groupSimultaneousCues} from '@phrasetrail/text';
import {Lrc} from 'lrc-kit';

import {estimateDurationMs, type RawCue} from './cue';

type Line = Pick<RawCue, 'startMs' | 'text'>;

export const LRC_LINE = /^[ \t]*\[\d{1,3}:\d{1,2}(?:[.:]\d{1,3})?\]/;

/** A line lasts until the next one, but no longer than singing it can take. */
const MAX_DURATION_FACTOR = 3;
const MAX_TRANSLATION_LEAD_MS = 100;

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

export function readLrcCues(content: string): RawCue[] {
  const {info, lyrics} = Lrc.parse(content, {enhanced: false});
  // A positive offset shows the lines earlier.
  const offsetMs = Number(info.offset) || 0;
  const lines = lyrics
    .map(({timestamp, content: text}) => ({
      startMs: Math.max(Math.round(timestamp * 1000 - offsetMs), 0),
      text,
    }))
    .filter(({startMs}) => Number.isSafeInteger(startMs));
  const groups = groupSimultaneousCues([
    ...moveTrailingTranslations(lines.filter(({text}) => text !== '')),
    // An empty line marks the end of the one before it.
    ...lines.filter(({text}) => text === ''),
  ]);
  return groups.map((group, index) => {
    const {startMs} = group[0];
    const text = group.map(line => line.text).join('\n');
    const endMs = Math.min(
      groups[index + 1]?.[0].startMs ?? Infinity,
      startMs + estimateDurationMs(text) * MAX_DURATION_FACTOR,
    );
    return {startMs, endMs, text};
  });
}
