import type {Span} from '@phrasetrail/corpus';

import type {ParsedSentence} from '../../parsedDocument';
import {assertBookLimit, MAX_CLIP_OVERLAP_COUNT} from '../limits';
import {findSentenceIndex, getBodySpan} from '../locators';
import type {Clip, LocatedClip} from './overlays';

interface Overlap {
  sentence: ParsedSentence;
  characterCount: number;
}

/** Tells whether `nextClip` continues the narration of the same text. */
function isContinuation(clip: LocatedClip, nextClip: LocatedClip | undefined) {
  return (
    nextClip?.spineIndex === clip.spineIndex &&
    nextClip.audioPath === clip.audioPath &&
    nextClip.startMs > clip.startMs &&
    nextClip.span[0] === clip.span[0] &&
    nextClip.span[1] === clip.span[1]
  );
}

/** Returns about how many characters of `sentence` are inside the body text's [start, end). */
function countOverlap(
  {locator, text}: ParsedSentence,
  [start, end]: Span,
): number {
  let insideLength = 0;
  let totalLength = 0;
  for (const range of locator?.ranges ?? []) {
    insideLength += Math.max(
      Math.min(range[1], end) - Math.max(range[0], start),
      0,
    );
    totalLength += range[1] - range[0];
  }
  return (text.length * insideLength) / totalLength;
}

function findOverlaps(
  sentences: ParsedSentence[],
  {spineIndex, span}: LocatedClip,
): Overlap[] {
  const overlaps: Overlap[] = [];
  let index = findSentenceIndex(sentences, spineIndex, span[0]);
  let sentence = sentences[index];
  while (
    sentence?.locator?.spineIndex === spineIndex &&
    getBodySpan(sentence)[0] < span[1]
  ) {
    const characterCount = countOverlap(sentence, span);
    if (characterCount > 0) {
      overlaps.push({sentence, characterCount});
    }
    sentence = sentences[++index];
  }
  return overlaps;
}

/** A Sentence has one audio file, so a clip in a second file is left out. */
function extendAudio(sentence: ParsedSentence, clip: Clip): void {
  if (sentence.startMs === null) {
    Object.assign(sentence, clip);
  } else if (
    sentence.audioPath === clip.audioPath &&
    clip.startMs >= sentence.startMs
  ) {
    sentence.endMs = clip.endMs;
  }
}

/** Divides `clip` among the Sentences in proportion to their characters in it. */
function divideClip(
  {audioPath, startMs, endMs}: Clip,
  overlaps: Overlap[],
): void {
  if (endMs === null) {
    overlaps
      .slice(0, 1)
      .forEach(({sentence}) =>
        extendAudio(sentence, {audioPath, startMs, endMs}),
      );
    return;
  }
  const totalCount = overlaps.reduce(
    (sum, {characterCount}) => sum + characterCount,
    0,
  );
  const getTimeMs = (count: number) =>
    Math.round(startMs + ((endMs - startMs) * count) / totalCount);
  let spokenCount = 0;
  for (const {sentence, characterCount} of overlaps) {
    extendAudio(sentence, {
      audioPath,
      startMs: getTimeMs(spokenCount),
      endMs: getTimeMs(spokenCount + characterCount),
    });
    spokenCount += characterCount;
  }
}

/** Sets the audio fields of the `sentences` that are spoken in `clips`. */
export async function assignClips(
  sentences: ParsedSentence[],
  clips: LocatedClip[],
  yieldIfDue: () => Promise<void>,
): Promise<void> {
  let startMs: number | undefined;
  let overlapCount = 0;
  for (const [index, clip] of clips.entries()) {
    startMs ??= clip.startMs;
    if (!isContinuation(clip, clips[index + 1])) {
      const overlaps = findOverlaps(sentences, clip);
      overlapCount += overlaps.length;
      assertBookLimit(
        'The clip overlap count',
        overlapCount,
        MAX_CLIP_OVERLAP_COUNT,
      );
      divideClip({...clip, startMs}, overlaps);
      startMs = undefined;
    }
    await yieldIfDue();
  }
}
