import {truncateText} from '../limitLength';
import {groupSimultaneousCues, sequenceCues} from './sequenceCues';
import type {TimedText, TimeRange} from './types';

interface Overlap {
  sentenceIndex: number;
  durationMs: number;
}

/** A cue translates a sentence if they share one of these fractions of their duration. */
const MIN_CUE_FRACTION = 0.25;
const MIN_SENTENCE_FRACTION = 0.5;

const DIALOGUE_DASH = /(?:^| )[-–—](?![-—\d]) ?/g;
const SENTENCE_SEPARATOR = /(?<=[。！？!?])(?![。！？!?”」])/;
const CLAUSE_SEPARATOR =
  /(?<=[。！？!?，；])(?![。！？!?”」])|(?<=[^ -~] )(?=[^ -~])/;

function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Returns one part of `text` for each duration. Text with too few clauses is repeated. */
function divideText(text: string, durations: number[]): string[] {
  if (durations.length <= 1) {
    return [text];
  }
  const clauses = [DIALOGUE_DASH, SENTENCE_SEPARATOR, CLAUSE_SEPARATOR]
    .map(separator => text.split(separator).filter(part => part.trim() !== ''))
    .find(parts => parts.length >= durations.length);
  if (!clauses) {
    return durations.map(() => text);
  }
  const charactersPerMs = text.length / sumValues(durations);
  let clauseIndex = 0;
  return durations.map((durationMs, index) => {
    const laterCount = durations.length - index - 1;
    const targetLength =
      laterCount === 0 ? Infinity : durationMs * charactersPerMs;
    let part = '';
    do {
      part += clauses[clauseIndex++];
    } while (
      clauseIndex < clauses.length - laterCount &&
      part.length + (clauses[clauseIndex]?.length ?? 0) / 2 < targetLength
    );
    return part;
  });
}

function findOverlaps(
  cue: TimeRange,
  sentences: readonly TimeRange[],
  firstIndex: number,
): Overlap[] {
  const overlaps: Overlap[] = [];
  for (let sentenceIndex = firstIndex; ; sentenceIndex++) {
    const sentence = sentences[sentenceIndex];
    if (!sentence || sentence.startMs >= cue.endMs) {
      return overlaps;
    }
    const durationMs =
      Math.min(cue.endMs, sentence.endMs) -
      Math.max(cue.startMs, sentence.startMs);
    const minDurationMs = Math.min(
      (cue.endMs - cue.startMs) * MIN_CUE_FRACTION,
      (sentence.endMs - sentence.startMs) * MIN_SENTENCE_FRACTION,
    );
    if (durationMs > minDurationMs) {
      overlaps.push({sentenceIndex, durationMs});
    }
  }
}

function mergeSimultaneousCues(cues: readonly TimedText[]): TimedText[] {
  return groupSimultaneousCues(cues).map(group => ({
    ...group[0],
    text: group.map(({text}) => text).join(' '),
  }));
}

/** Returns the translation of each of the chronological `sentences`, from the Chinese `cues` shown with it. */
export function alignTranslations(
  sentences: readonly TimeRange[],
  cues: readonly TimedText[],
  maxLength: number,
): (string | null)[] {
  const partsBySentence = sentences.map((): string[] => []);
  let firstIndex = 0;
  for (const cue of sequenceCues(mergeSimultaneousCues(cues))) {
    while ((sentences[firstIndex]?.endMs ?? Infinity) <= cue.startMs) {
      firstIndex++;
    }
    const overlaps = findOverlaps(cue, sentences, firstIndex);
    const parts = divideText(
      cue.text,
      overlaps.map(({durationMs}) => durationMs),
    );
    overlaps.forEach(({sentenceIndex}, index) =>
      partsBySentence[sentenceIndex]?.push(parts[index]?.trim() ?? ''),
    );
  }
  return partsBySentence.map(parts => {
    const text = parts
      .join(' ')
      .replace(DIALOGUE_DASH, ' ')
      .replace(/([，。！？；：、]) /g, '$1');
    return truncateText(text.trim(), maxLength) || null;
  });
}
