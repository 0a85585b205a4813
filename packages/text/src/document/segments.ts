import {detectLanguage, type Language} from '../language';
import {splitByLength} from '../limitLength';
import {splitSentences} from '../sentences/splitSentences';
import {countWords} from '../tokenize';
import type {Block, DocumentOptions} from './types';

/** Consecutive sentences of one block that are in the same language. */
export interface Segment {
  block: Block;
  language: Language;
  sentences: string[];
  /** The offset in the block's text of each of `sentences`. */
  offsets: number[];
  wordCount: number;
}

/** The most code units that are split into sentences without yielding. */
const MAX_CHUNK_LENGTH = 30_000;

/** Returns null as soon as the sentence count exceeds `maxSentenceCount`. */
export async function splitIntoSegments(
  blocks: Block[],
  {maxSentenceCount, maxSentenceLength, yieldIfDue}: DocumentOptions,
): Promise<Segment[] | null> {
  const segments: Segment[] = [];
  let segment: Segment | undefined;
  let sentenceCount = 0;
  for (const block of blocks) {
    let offset = 0;
    for (const chunk of splitByLength(block.text, MAX_CHUNK_LENGTH)) {
      const ranges =
        block.kind === 'paragraph'
          ? splitSentences(chunk)
          : [{start: 0, end: chunk.length}];
      const sentences = ranges.flatMap(({start, end}) =>
        splitByLength(chunk.slice(start, end), maxSentenceLength),
      );
      sentenceCount += sentences.length;
      if (sentenceCount > maxSentenceCount) {
        return null;
      }
      for (const sentence of sentences) {
        const language = detectLanguage(sentence);
        if (segment?.block !== block || segment.language !== language) {
          segment = {block, language, sentences: [], offsets: [], wordCount: 0};
          segments.push(segment);
        }
        offset = block.text.indexOf(sentence, offset);
        segment.sentences.push(sentence);
        segment.offsets.push(offset);
        offset += sentence.length;
        segment.wordCount += countWords(sentence);
      }
      await yieldIfDue();
    }
  }
  return segments;
}
