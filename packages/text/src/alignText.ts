import {normalizeText} from './normalizeText';

export type Span = [start: number, end: number];

/** Both spans have the same length, unless `rawSpan` is one ligature. */
interface AlignedRun {
  textSpan: Span;
  rawSpan: Span;
}

/** Whitespace, or words that normalization leaves unchanged, or one other code unit. */
const RAW_TOKEN =
  /(\s+)|([!-~‘’“”–—…]{1,100}(?: [!-~‘’“”–—…]{1,100}){0,100})|[^]/g;
const COMBINING_MARK = /[\u0300-\u036F]/;

function getSpanLength([start, end]: Span): number {
  return end - start;
}

function isLinearRun({textSpan, rawSpan}: AlignedRun): boolean {
  return getSpanLength(textSpan) === getSpanLength(rawSpan);
}

function appendRun(runs: AlignedRun[], run: AlignedRun): void {
  const lastRun = runs[runs.length - 1];
  if (
    lastRun?.textSpan[1] === run.textSpan[0] &&
    lastRun.rawSpan[1] === run.rawSpan[0] &&
    isLinearRun(lastRun) &&
    isLinearRun(run)
  ) {
    lastRun.textSpan[1] = run.textSpan[1];
    lastRun.rawSpan[1] = run.rawSpan[1];
  } else {
    runs.push(run);
  }
}

/** `nextCharacter` is the first character of the normalized text that has no run yet. */
function getNormalizedLength(
  [token, whitespace, words]: RegExpMatchArray,
  nextCharacter: string,
): number {
  if (words) {
    return words.length;
  }
  if (whitespace) {
    return nextCharacter === ' ' ? 1 : 0;
  }
  if (token === nextCharacter) {
    return 1;
  }
  if (COMBINING_MARK.test(token)) {
    return COMBINING_MARK.test(nextCharacter) ? 1 : 0;
  }
  return normalizeText(token).length;
}

/**
 * Maps `text` to the `ranges` of `rawText` that it was normalized from. A space
 * that stands for a line break between two ranges is in no run.
 */
export function alignText(
  text: string,
  rawText: string,
  ranges: Span[],
): AlignedRun[] {
  const runs: AlignedRun[] = [];
  let textOffset = 0;
  for (const [start, end] of ranges) {
    let rawOffset = start;
    for (const match of rawText.slice(start, end).matchAll(RAW_TOKEN)) {
      const [token, whitespace] = match;
      const length = getNormalizedLength(match, text.charAt(textOffset));
      if (length > 0) {
        if (!whitespace && text[textOffset] === ' ') {
          textOffset++;
        }
        appendRun(runs, {
          textSpan: [textOffset, textOffset + length],
          rawSpan: [rawOffset, rawOffset + token.length],
        });
        textOffset += length;
      }
      rawOffset += token.length;
    }
  }
  return runs;
}
