import {basename} from 'node:path';

import {SAMPLE_RATE} from '@phrasetrail/speech';

import type {AudioDecoder, FileStore, InferenceEngine} from '@core/platform';

import {encodeWav, WAV_HEADER_SIZE} from './audio';
import {
  createFakeSpeechRuntime,
  type SpeechScript,
  synthesizeFakeSpeech,
} from './fakeSpeech';

const BYTES_PER_SECOND = SAMPLE_RATE * Float32Array.BYTES_PER_ELEMENT;

/** Returns `script` as a WAV file of mono 32-bit floats. */
export function createFakeSpeechWav(script: SpeechScript): Buffer {
  return encodeWav(synthesizeFakeSpeech(script), SAMPLE_RATE);
}

/** Reads the files of `createFakeSpeechWav`. Like a codec, it starts before the requested position. */
export function createFakeAudioDecoder(files: FileStore): AudioDecoder {
  return {
    async open(path, startMs) {
      const dataBytes = Number(await files.getSize(path)) - WAV_HEADER_SIZE;
      let second = Math.floor(startMs / 1000);
      return {
        durationMs: (dataBytes / BYTES_PER_SECOND) * 1000,
        async read() {
          const bytes = await files.readBytes(path, {
            offset: WAV_HEADER_SIZE + second * BYTES_PER_SECOND,
            length: BYTES_PER_SECOND,
          });
          const samples = new Float32Array(new Uint8Array(bytes).buffer);
          return samples.length > 0
            ? {startMs: second++ * 1000, samples}
            : null;
        },
        close: async () => {},
      };
    },
  };
}

export function createFakeInferenceEngine(
  script: SpeechScript,
): InferenceEngine {
  const {Tensor, createSession} = createFakeSpeechRuntime(script);
  return {Tensor, createSession: path => createSession(basename(path))};
}
