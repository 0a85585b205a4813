import {basename} from 'node:path';

import {SAMPLE_RATE} from '@phrasetrail/speech';

import type {AudioDecoder, FileStore, InferenceEngine} from '@core/platform';

import {
  createFakeSpeechRuntime,
  type SpeechScript,
  synthesizeFakeSpeech,
} from './fakeSpeech';

const HEADER_BYTES = 44;
const BYTES_PER_SECOND = SAMPLE_RATE * Float32Array.BYTES_PER_ELEMENT;
const FLOAT_FORMAT_TAG = 3;

/** Returns `script` as a WAV file of mono 32-bit floats. */
export function createFakeSpeechWav(script: SpeechScript): Buffer {
  const data = Buffer.from(synthesizeFakeSpeech(script).buffer);
  const header = Buffer.alloc(HEADER_BYTES);
  header.write('RIFF', 0);
  header.writeUInt32LE(HEADER_BYTES - 8 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(FLOAT_FORMAT_TAG, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(BYTES_PER_SECOND, 28);
  header.writeUInt16LE(4, 32);
  header.writeUInt16LE(32, 34);
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

/** Reads the files of `createFakeSpeechWav`. Like a codec, it starts before the requested position. */
export function createFakeAudioDecoder(files: FileStore): AudioDecoder {
  return {
    async open(path, startMs) {
      const dataBytes = Number(await files.getSize(path)) - HEADER_BYTES;
      let second = Math.floor(startMs / 1000);
      return {
        durationMs: (dataBytes / BYTES_PER_SECOND) * 1000,
        async read() {
          const bytes = await files.readBytes(path, {
            offset: HEADER_BYTES + second * BYTES_PER_SECOND,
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
