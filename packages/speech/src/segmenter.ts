import {countFrames, type Frame} from './voiceDetector';

/** A longer segment gives the model more context, and delays its sentences. */
const MAX_SEGMENT_MS = 12_000;
/** The silence that is kept on each side of speech. The model reads a longer pause as a full stop. */
const PADDING_MS = 288;
/** A pause of this length ends an utterance. */
const FINAL_PAUSE_MS = 2500;

export interface Segment {
  frames: Frame[];
  /** False if the utterance continues after the last frame, possibly within a word. */
  isFinal: boolean;
}

/** Collects speech frames into segments, with each pause shortened. */
export function createSegmenter() {
  const paddingLength = countFrames(PADDING_MS);
  let frames: Frame[] = [];
  let leadingFrames: Frame[] = [];
  // A run that continues from a checkpoint starts within an utterance.
  let pauseLength = 0;

  return {
    /** Returns a segment if `frame` completes one. Its frames stay until `consumeFrames`. */
    addFrame(frame: Frame): Segment | null {
      pauseLength = frame.isSpeech ? 0 : pauseLength + 1;
      if (pauseLength <= paddingLength) {
        frames.push(...leadingFrames.splice(0), frame);
      } else {
        leadingFrames = [...leadingFrames, frame].slice(-paddingLength);
      }
      const isFinal = pauseLength === countFrames(FINAL_PAUSE_MS);
      return isFinal || frames.length >= countFrames(MAX_SEGMENT_MS)
        ? {frames, isFinal}
        : null;
    },
    consumeFrames(frameCount: number): void {
      frames = frames.slice(frameCount);
    },
    getFinalSegment: (): Segment => ({frames, isFinal: true}),
    /** The position of the first frame that a later segment may contain. */
    getStartMs: () => (frames[0] ?? leadingFrames[0])?.startMs,
  };
}
