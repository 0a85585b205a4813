import {
  countHanCharacters,
  detectLanguage,
  type TimedText,
} from '@phrasetrail/text';

import type {CleanCue, CueLine} from './cleanCue';

const CHINESE = '\\u3000-\\u9FFF\\uFF00-\\uFFEF';
/** Two languages on one line: around a separator, English first, or Chinese first. */
const INLINE_PAIRS = [
  /^([^|｜]+)[|｜]([^|｜]+)$/,
  new RegExp(`^([^${CHINESE}]+?)(?: / | )([“\\d]*[${CHINESE}].*)$`),
  new RegExp(`^([^${CHINESE}]+[.!?])([${CHINESE}].*)$`),
  new RegExp(`^(.*[${CHINESE}][”…!?.]*)(?: / )?([^${CHINESE}]+)$`),
];
/** Below this ratio of cues, a mixed line is one language that quotes the other. */
const MIN_BILINGUAL_RATIO = 0.5;
const MAX_INLINE_LENGTH = 1000;

function hasEnglishLine({lines}: CleanCue): boolean {
  return lines.some(({text}) => detectLanguage(text) === 'english');
}

function splitInlinePair(line: CueLine): CueLine[] {
  if (line.text.length > MAX_INLINE_LENGTH) {
    return [line];
  }
  const texts = INLINE_PAIRS.map(pattern =>
    pattern.exec(line.text)?.slice(1),
  ).find(parts => parts?.some(part => detectLanguage(part) === 'english'));
  return texts?.map(text => ({...line, text: text.trim()})) ?? [line];
}

function splitInlinePairs(cues: CleanCue[]): CleanCue[] {
  const splitCues = cues.map(cue =>
    hasEnglishLine(cue)
      ? cue
      : {...cue, lines: cue.lines.flatMap(splitInlinePair)},
  );
  const splitCount = splitCues.filter(
    ({lines}, index) => lines.length !== cues[index]?.lines.length,
  ).length;
  return splitCount > cues.length * MIN_BILINGUAL_RATIO ? splitCues : cues;
}

function findChineseLines(
  cue: CleanCue,
  translationIndex: number,
  isEnglishShown: boolean,
): CueLine[] {
  const hanLines = cue.lines.filter(({text}) => countHanCharacters(text) > 0);
  if (hanLines.length === 0) {
    return findLatinTranslation(cue, translationIndex);
  }
  // Beside an English line, "用 Google Maps" is the translation.
  return isEnglishShown
    ? hanLines
    : hanLines.filter(({text}) => detectLanguage(text) === 'chinese');
}

/** Returns the index of the Chinese line if most cues are a pair of lines in one order, or else -1. */
function findTranslationIndex(cues: CleanCue[]): number {
  const pairs = cues.filter(({lines}) => lines.length === 2);
  return [0, 1].findIndex(
    index =>
      pairs.filter(
        ({lines}) => countHanCharacters(lines[index]?.text ?? '') > 0,
      ).length >
      cues.length * MIN_BILINGUAL_RATIO,
  );
}

/** Finds a translation without Chinese characters: a formula, or a name that the other line has too. */
function findLatinTranslation({lines}: CleanCue, index: number): CueLine[] {
  const [line, otherLine] = [lines[index], lines[1 - index]];
  if (!line || !otherLine || lines.length > 2) {
    return [];
  }
  const words: string[] = line.text.toLowerCase().match(/[a-z]{2,}/g) ?? [];
  const otherText = otherLine.text.toLowerCase();
  return words.every(word => otherText.includes(word)) ? [line] : [];
}

/** Moves the Chinese of `cues` to a track of its own, wherever a cue has it. */
export function separateLanguages(cues: CleanCue[]) {
  const english: CleanCue[] = [];
  const chinese: TimedText[] = [];
  const translationIndex = findTranslationIndex(cues);
  const splitCues = splitInlinePairs(cues);
  const englishStarts = new Set(
    splitCues.filter(hasEnglishLine).map(cue => cue.startMs),
  );
  for (const cue of splitCues) {
    const {startMs, endMs} = cue;
    const chineseLines = new Set(
      findChineseLines(cue, translationIndex, englishStarts.has(startMs)),
    );
    const lines = cue.lines.filter(line => !chineseLines.has(line));
    chineseLines.forEach(({text}) => chinese.push({startMs, endMs, text}));
    if (lines.length > 0) {
      english.push({startMs, endMs, lines});
    }
  }
  return {english, chinese};
}

/** Finds the Chinese cues that explain an English word while no English is shown. Both tracks are sorted. */
export function findGlosses(
  english: TimedText[],
  chinese: TimedText[],
): TimedText[] {
  let index = 0;
  return chinese.filter(({startMs, endMs, text}) => {
    while ((english[index]?.endMs ?? Infinity) <= startMs) {
      index++;
    }
    const isUnpaired = (english[index]?.startMs ?? Infinity) >= endMs;
    return isUnpaired && /\b[a-z]{3}/.test(text);
  });
}
