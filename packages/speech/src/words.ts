import {alignTokens} from './alignTokens';
import type {Decoding} from './decodeTokens';
import {countFrames, type Frame, FRAME_LENGTH} from './voiceDetector';

/** The stride of Moonshine's encoder. */
const SAMPLES_PER_STEP = 384;
/** Attention reaches a word this long before it is spoken. */
const ATTENTION_LEAD_MS = 32;
const MIN_PAUSE_MS = 96;
/** The first and last word between two pauses extend to a pause that is this near. */
const MAX_EXTENSION_MS = 500;

/** The half-open range [start, end) of a segment's frames. */
interface FrameRange {
  start: number;
  end: number;
}

export interface SegmentWord extends FrameRange {
  text: string;
  tokenIds: number[];
}

/** Returns the stretches of speech between pauses. */
function findSpeechRanges(frames: Frame[]): FrameRange[] {
  const ranges: FrameRange[] = [];
  frames.forEach(({isSpeech}, index) => {
    const previous = ranges[ranges.length - 1];
    if (!isSpeech) {
      return;
    }
    if (previous && index - previous.end < countFrames(MIN_PAUSE_MS)) {
      previous.end = index + 1;
    } else {
      // The detector reports speech about one frame late.
      ranges.push({start: Math.max(0, index - 1), end: index + 1});
    }
  });
  return ranges.length > 0 ? ranges : [{start: 0, end: frames.length}];
}

function groupTokens({tokenIds, attention}: Decoding, vocabulary: string[]) {
  const toFrame = (step: number) =>
    Math.round((step * SAMPLES_PER_STEP) / FRAME_LENGTH) +
    countFrames(ATTENTION_LEAD_MS);
  const spans = alignTokens(attention);
  const words: SegmentWord[] = [];
  tokenIds.forEach((tokenId, index) => {
    const text = vocabulary[tokenId] ?? '';
    const {start = 0, end = 0} = spans[index] ?? {};
    const word = words[words.length - 1];
    if (word && !text.startsWith(' ')) {
      word.text += text;
      word.tokenIds.push(tokenId);
      word.end = toFrame(end);
    } else {
      words.push({
        text: text.trim(),
        tokenIds: [tokenId],
        start: toFrame(start),
        end: toFrame(end),
      });
    }
  });
  return words.filter(({text}) => text !== '');
}

/** Returns the range that overlaps `word` most, or else the nearest. */
function findRange(word: FrameRange, ranges: FrameRange[]) {
  const overlaps = ranges.map(
    ({start, end}) => Math.min(end, word.end) - Math.max(start, word.start),
  );
  return ranges[overlaps.indexOf(Math.max(...overlaps))];
}

function fitWords(words: SegmentWord[], range: FrameRange): SegmentWord[] {
  const maxExtension = countFrames(MAX_EXTENSION_MS);
  return words.map((word, index) => {
    const isAtStart = index === 0 && word.start - range.start <= maxExtension;
    const isAtEnd =
      index === words.length - 1 && range.end - word.end <= maxExtension;
    const start = isAtStart
      ? range.start
      : Math.min(Math.max(word.start, range.start), range.end - 1);
    const end = isAtEnd
      ? range.end
      : Math.min(Math.max(word.end, start + 1), range.end);
    return {...word, start, end};
  });
}

/**
 * Returns the words of `decoding`, each with at least one frame. Attention locates
 * a word, and the pauses, which are more exact, limit it.
 */
export function locateWords(
  decoding: Decoding,
  frames: Frame[],
  vocabulary: string[],
): SegmentWord[] {
  const words = groupTokens(decoding, vocabulary);
  const ranges = findSpeechRanges(frames);
  return ranges.flatMap(range =>
    fitWords(
      words.filter(word => findRange(word, ranges) === range),
      range,
    ),
  );
}
