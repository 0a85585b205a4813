import {getOutput, getScalar, SAMPLE_RATE, type SpeechModel} from './model';

export const FRAME_LENGTH = 512;
export const FRAME_MS = (FRAME_LENGTH * 1000) / SAMPLE_RATE;

/** Silero reads each frame after this many samples of the previous one. */
const CONTEXT_LENGTH = 64;
const STATE_SIZE = 128;
const SPEECH_START_PROBABILITY = 0.5;
const SPEECH_END_PROBABILITY = 0.35;

export interface Frame {
  samples: Float32Array;
  /** The position in the media. */
  startMs: number;
  isSpeech: boolean;
}

export function countFrames(durationMs: number): number {
  return Math.round(durationMs / FRAME_MS);
}

/** Divides a stream of samples that begins at `startMs` into classified frames. */
export function createVoiceDetector(
  {Tensor, voiceDetector}: SpeechModel,
  startMs: number,
) {
  const sampleRate = new Tensor(
    'int64',
    BigInt64Array.of(BigInt(SAMPLE_RATE)),
    [],
  );
  let state = new Tensor('float32', new Float32Array(2 * STATE_SIZE), [
    2,
    1,
    STATE_SIZE,
  ]);
  const input = new Float32Array(CONTEXT_LENGTH + FRAME_LENGTH);
  let inputLength = CONTEXT_LENGTH;
  let positionMs = startMs;
  let isSpeech = false;

  async function classifyInput(): Promise<Frame> {
    const outputs = await voiceDetector.run({
      input: new Tensor('float32', input.slice(), [1, input.length]),
      state,
      sr: sampleRate,
    });
    state = getOutput(outputs, 'stateN');
    isSpeech =
      getScalar(outputs, 'output') >=
      (isSpeech ? SPEECH_END_PROBABILITY : SPEECH_START_PROBABILITY);
    return {
      samples: input.slice(CONTEXT_LENGTH),
      startMs: positionMs,
      isSpeech,
    };
  }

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
        frames.push(await classifyInput());
        input.copyWithin(0, FRAME_LENGTH);
        inputLength = CONTEXT_LENGTH;
        positionMs += FRAME_MS;
      }
    }
    return frames;
  }

  return {detectFrames, getPositionMs: () => positionMs};
}
