import {getFloats, SAMPLE_RATE, type SpeechModel} from './model';

export const FRAME_LENGTH = 512;
export const FRAME_MS = (FRAME_LENGTH * 1000) / SAMPLE_RATE;

/** Silero reads each frame after this many samples of the previous one. */
const CONTEXT_LENGTH = 64;
const INPUT_LENGTH = CONTEXT_LENGTH + FRAME_LENGTH;
const STATE_SIZE = 128;
const ADAPTED_START_PROBABILITY = 0.3;
const FRESH_START_PROBABILITY = 0.6;
const END_PROBABILITY = 0.2;
const RESET_PAUSE_MS = 320;

export interface Frame {
  samples: Float32Array;
  /** The position in the media. */
  startMs: number;
  speechProbability: number;
  isSpeech: boolean;
}

export function countFrames(durationMs: number): number {
  return Math.round(durationMs / FRAME_MS);
}

/**
 * Runs Silero on a batch of two states. The adapted one hears quiet words, but after
 * a clear voice it misses a duller one. The fresh one starts over at each pause.
 */
function createClassifier({Tensor, voiceDetector}: SpeechModel) {
  const sampleRate = BigInt64Array.of(BigInt(SAMPLE_RATE));
  // The layout is [hidden, cell][adapted, fresh][STATE_SIZE].
  const state = new Float32Array(4 * STATE_SIZE);
  const batch = new Float32Array(2 * INPUT_LENGTH);
  const inputs = {
    input: new Tensor('float32', batch, [2, INPUT_LENGTH]),
    state: new Tensor('float32', state, [2, 2, STATE_SIZE]),
    sr: new Tensor('int64', sampleRate, []),
  };
  let pauseLength = Infinity;

  return async function classifyInput(input: Float32Array) {
    batch.set(input);
    batch.set(input, INPUT_LENGTH);
    const outputs = await voiceDetector.run(inputs);
    state.set(getFloats(outputs, 'stateN'));
    const [adapted = 0, fresh = 0] = getFloats(outputs, 'output');
    const speechProbability = Math.max(adapted, fresh);
    const isSpeech =
      pauseLength === 0
        ? speechProbability >= END_PROBABILITY
        : adapted >= ADAPTED_START_PROBABILITY ||
          fresh >= FRESH_START_PROBABILITY;
    pauseLength = isSpeech ? 0 : pauseLength + 1;
    if (pauseLength === countFrames(RESET_PAUSE_MS)) {
      state.fill(0, STATE_SIZE, 2 * STATE_SIZE).fill(0, 3 * STATE_SIZE);
    }
    return {speechProbability, isSpeech};
  };
}

/** Divides a stream of samples that begins at `startMs` into classified frames. */
export function createVoiceDetector(model: SpeechModel, startMs: number) {
  const classifyInput = createClassifier(model);
  const input = new Float32Array(INPUT_LENGTH);
  let inputLength = CONTEXT_LENGTH;
  let positionMs = startMs;

  /** Returns the frames that `samples` complete. */
  async function detectFrames(samples: Float32Array): Promise<Frame[]> {
    const frames: Frame[] = [];
    for (let offset = 0; offset < samples.length;) {
      const part = samples.subarray(
        offset,
        offset + input.length - inputLength,
      );
      input.set(part, inputLength);
      inputLength += part.length;
      offset += part.length;
      if (inputLength === input.length) {
        frames.push({
          samples: input.slice(CONTEXT_LENGTH),
          startMs: positionMs,
          ...(await classifyInput(input)),
        });
        input.copyWithin(0, FRAME_LENGTH);
        inputLength = CONTEXT_LENGTH;
        positionMs += FRAME_MS;
      }
    }
    return frames;
  }

  return {detectFrames, getPositionMs: () => positionMs};
}
