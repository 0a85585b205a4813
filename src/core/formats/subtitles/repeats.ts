import {groupSimultaneousCues} from '@phrasetrail/text';

import type {CleanCue, CueLine} from './cleanCue';

const MAX_ROLLING_LINE_COUNT = 4;
const MAX_ROLLING_GAP_MS = 500;
/** In ordinary subtitles, fewer cues continue the previous one, and a repeat is spoken twice. */
const MIN_ROLLING_RATIO = 0.25;
const MIN_ROLLING_COUNT = 2;

function joinLineTexts(lines: CueLine[]): string {
  return lines.map(({text}) => text).join('\n');
}

/** Returns the lines of `cue` without the text that was already on screen in `previous`. */
function findNewLines(cue: CleanCue, previous?: CleanCue): CueLine[] {
  const {lines} = cue;
  if (!previous || cue.startMs - previous.endMs > MAX_ROLLING_GAP_MS) {
    return lines;
  }
  const maxCount = Math.min(previous.lines.length, MAX_ROLLING_LINE_COUNT);
  for (let count = maxCount; count > 0; count--) {
    const shownText = joinLineTexts(previous.lines.slice(-count));
    const text = joinLineTexts(lines.slice(0, count));
    const lastLine = lines[count - 1];
    if (text === shownText) {
      return lines.slice(count);
    }
    if (lastLine && text.startsWith(`${shownText} `)) {
      const addedText = text.slice(shownText.length + 1);
      return [{...lastLine, text: addedText}, ...lines.slice(count)];
    }
  }
  return lines;
}

/** ASS files draw one text on several layers for outlines and shadows. */
function removeDuplicateLayers(cues: CleanCue[]): CleanCue[] {
  return groupSimultaneousCues(cues).flatMap(group => [
    ...new Map(group.map(cue => [joinLineTexts(cue.lines), cue])).values(),
  ]);
}

/** Sorts `allCues`, and removes duplicates and the repeated lines of rolling captions. */
export function removeRepeats(allCues: CleanCue[]): CleanCue[] {
  const cues = removeDuplicateLayers(allCues);
  const unrolledCues = cues.map((cue, index) => ({
    ...cue,
    lines: findNewLines(cue, cues[index - 1]),
  }));
  const rollingCount = unrolledCues.filter(
    ({lines: [line]}, index) => line && line !== cues[index]?.lines[0],
  ).length;
  const isRolling =
    rollingCount >=
    Math.max(MIN_ROLLING_COUNT, cues.length * MIN_ROLLING_RATIO);
  return isRolling ? unrolledCues : cues;
}
