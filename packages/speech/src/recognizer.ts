import type {SpeechModel} from './model';
import {recognizeSegment} from './recognizeSegment';
import {createSegmenter, type Segment} from './segmenter';
import {extractSentences, type JoinCues, type TimedText} from './sentences';
import {createVoiceDetector} from './voiceDetector';

/** The state from which a later run continues. It can be stored as JSON. */
export interface Checkpoint {
  /** The position from which that run needs the audio. */
  positionMs: number;
  /** The words before `positionMs` that are not yet in a sentence. */
  pendingWords: TimedText[];
  /** The tokens that are already known to follow `positionMs`. */
  prefixTokenIds: number[];
}

interface RecognizerOptions {
  model: SpeechModel;
  joinCues: JoinCues;
  checkpoint?: Checkpoint;
}

interface Recognizer {
  /**
   * Takes the next mono samples at `SAMPLE_RATE`. Returns the sentences that became
   * final, and the checkpoint that follows them. Calls must not overlap.
   */
  push(
    samples: Float32Array,
  ): Promise<{sentences: TimedText[]; checkpoint: Checkpoint}>;
  /** Ends the audio and returns the remaining sentences. */
  finish(): Promise<TimedText[]>;
}

export function createRecognizer({
  model,
  joinCues,
  checkpoint = {positionMs: 0, pendingWords: [], prefixTokenIds: []},
}: RecognizerOptions): Recognizer {
  const voiceDetector = createVoiceDetector(model, checkpoint.positionMs);
  const segmenter = createSegmenter();
  let {pendingWords, prefixTokenIds} = checkpoint;

  async function processSegment(segment: Segment): Promise<TimedText[]> {
    const result = await recognizeSegment(model, segment, prefixTokenIds);
    segmenter.consumeFrames(result.frameCount);
    prefixTokenIds = result.prefixTokenIds;
    const words = [...pendingWords, ...result.words];
    const extracted = await extractSentences(words, segment.isFinal, joinCues);
    pendingWords = extracted.pendingWords;
    return extracted.sentences;
  }

  return {
    async push(samples) {
      const sentences: TimedText[] = [];
      for (const frame of await voiceDetector.detectFrames(samples)) {
        const segment = segmenter.addFrame(frame);
        if (segment) {
          sentences.push(...(await processSegment(segment)));
        }
      }
      const positionMs =
        segmenter.getStartMs() ?? voiceDetector.getPositionMs();
      return {
        sentences,
        checkpoint: {positionMs, pendingWords, prefixTokenIds},
      };
    },
    finish: () => processSegment(segmenter.getFinalSegment()),
  };
}
