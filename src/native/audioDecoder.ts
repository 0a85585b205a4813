import {fromBase64} from '@exodus/bytes/base64.js';

import type {AudioDecoder} from '@core/platform';

import {getAbsolutePath} from './paths';
import NativeAudioDecoder from './specs/NativeAudioDecoder';

function decodeSamples(base64: string): Float32Array {
  // The copy starts at offset 0 of its own buffer, as a Float32Array view requires.
  return new Float32Array(fromBase64(base64).slice().buffer);
}

export const audioDecoder: AudioDecoder = {
  async open(path, startMs) {
    const info = await NativeAudioDecoder.openStream(
      getAbsolutePath(path),
      startMs,
    );
    if (!info) {
      return null;
    }
    return {
      durationMs: info.durationMs,
      async read() {
        const chunk = await NativeAudioDecoder.readChunk(info.streamId);
        return chunk
          ? {startMs: chunk.startMs, samples: decodeSamples(chunk.base64)}
          : null;
      },
      close: () => NativeAudioDecoder.closeStream(info.streamId),
    };
  },
};
