import {countHanCharacters} from '../language';
import {countWords} from '../tokenize';
import type {Segment} from './segments';
import type {DocumentOptions} from './types';

export interface TranslatedSegment extends Segment {
  /** One for each of `sentences`. */
  translations?: string[];
}

interface SegmentPair {
  english: Segment;
  chinese: Segment;
}

const HAN_CHARACTERS_PER_WORD = 1.6;
/** Added to both lengths, because the ratio varies most in short sentences. */
const LENGTH_SMOOTHING = 4;
const MAX_LENGTH_RATIO = 2.2;
/** English usually comes first, so the other order must fit clearly better. */
const CHINESE_FIRST_PENALTY = 1.15;

/** Returns 1 for a translation of the expected length, and more for any other. */
function getLengthRatio(wordCount: number, chinese: string): number {
  const expected = wordCount * HAN_CHARACTERS_PER_WORD + LENGTH_SMOOTHING;
  const actual = countHanCharacters(chinese) + LENGTH_SMOOTHING;
  return Math.max(expected / actual, actual / expected);
}

function sumLengthRatios(pairs: SegmentPair[]): number {
  return pairs.reduce(
    (sum, {english, chinese}) =>
      sum + getLengthRatio(english.wordCount, chinese.sentences.join('')),
    0,
  );
}

function createPair(first?: Segment, second?: Segment): SegmentPair | null {
  if (first?.language === 'english' && second?.language === 'chinese') {
    return {english: first, chinese: second};
  }
  if (first?.language === 'chinese' && second?.language === 'english') {
    return {english: second, chinese: first};
  }
  return null;
}

/** Groups `segments` into runs in which English and Chinese alternate. */
function groupAlternatingRuns(segments: Segment[]): Segment[][] {
  const runs: Segment[][] = [];
  segments.forEach((segment, index) => {
    if (createPair(segments[index - 1], segment)) {
      runs[runs.length - 1]?.push(segment);
    } else {
      runs.push([segment]);
    }
  });
  return runs;
}

function pairNeighbors(run: Segment[]): SegmentPair[] {
  return run.flatMap((segment, index) =>
    index % 2 === 0 ? (createPair(segment, run[index + 1]) ?? []) : [],
  );
}

/** In a run of odd length, the lengths decide whether the first or the last is unpaired. */
function pairRun(run: Segment[]): SegmentPair[] {
  const pairs = pairNeighbors(run);
  if (run.length % 2 === 0) {
    return pairs;
  }
  const shiftedPairs = pairNeighbors(run.slice(1));
  const [englishFirst, chineseFirst] =
    run[0]?.language === 'english'
      ? [pairs, shiftedPairs]
      : [shiftedPairs, pairs];
  return sumLengthRatios(chineseFirst) * CHINESE_FIRST_PENALTY <
    sumLengthRatios(englishFirst)
    ? chineseFirst
    : englishFirst;
}

function findPairs(segments: Segment[]): SegmentPair[] {
  const runs = groupAlternatingRuns(segments);
  return runs.flatMap((run, index) => {
    const [first, second] = run;
    if (!first || !second) {
      return [];
    }
    // Where several English paragraphs meet several Chinese ones, the two
    // adjacent paragraphs do not translate each other.
    const isLanguageChange =
      run.length === 2 &&
      first.block !== second.block &&
      runs[index - 1]?.slice(-1)[0]?.language === first.language &&
      runs[index + 1]?.[0]?.language === second.language;
    // A single Chinese line above English text is a title or an instruction.
    const isIntroduction =
      run.length === 2 && first.language === 'chinese' && runs.length > 1;
    return isLanguageChange || isIntroduction ? [] : pairRun(run);
  });
}

/** Returns one translation for each English sentence, or null if they do not align. */
function alignSentences({english, chinese}: SegmentPair, maxLength: number) {
  const translations =
    english.sentences.length === 1
      ? [chinese.sentences.join('')]
      : chinese.sentences;
  const isAligned =
    translations.length === english.sentences.length &&
    translations.every((translation, index) => {
      const wordCount = countWords(english.sentences[index] ?? '');
      return (
        translation.length <= maxLength &&
        getLengthRatio(wordCount, translation) <= MAX_LENGTH_RATIO
      );
    });
  return isAligned ? translations : null;
}

/**
 * Moves each Chinese segment that translates its English neighbor sentence by
 * sentence into that neighbor's `translations`. All other segments stay.
 */
export async function attachTranslations(
  segments: Segment[],
  {maxSentenceLength, yieldIfDue}: DocumentOptions,
): Promise<TranslatedSegment[]> {
  const replacements = new Map<Segment, TranslatedSegment[]>();
  for (const pair of findPairs(segments)) {
    const translations = alignSentences(pair, maxSentenceLength);
    if (translations) {
      replacements.set(pair.english, [{...pair.english, translations}]);
      replacements.set(pair.chinese, []);
    }
    await yieldIfDue();
  }
  return segments.flatMap(segment => replacements.get(segment) ?? segment);
}
