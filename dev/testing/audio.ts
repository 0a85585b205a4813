const SAMPLE_RATE = 8000;
const TONE_HZ = 220;
const FORMAT_TAGS = {pcm: 1, float: 3};

export const WAV_HEADER_SIZE = 44;

/** Returns mono `samples` as a WAV file. */
export function encodeWav(
  samples: Uint8Array | Float32Array,
  sampleRate: number,
): Buffer {
  const sampleSize = samples.BYTES_PER_ELEMENT;
  const header = Buffer.alloc(WAV_HEADER_SIZE);
  header.write('RIFF', 0);
  header.writeUInt32LE(WAV_HEADER_SIZE - 8 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk
  header.writeUInt16LE(FORMAT_TAGS[sampleSize === 1 ? 'pcm' : 'float'], 20);
  header.writeUInt16LE(1, 22); // Channels
  header.writeUInt32LE(sampleRate, 24);
  header.writeUInt32LE(sampleRate * sampleSize, 28); // Bytes per second
  header.writeUInt16LE(sampleSize, 32); // Bytes per frame
  header.writeUInt16LE(8 * sampleSize, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
}

/** Returns a quiet tone as a mono, 8-bit PCM WAV file. */
export function createWav(durationMs: number): Buffer {
  const samples = new Uint8Array(Math.round((durationMs * SAMPLE_RATE) / 1000));
  for (let index = 0; index < samples.length; index++) {
    const phase = (2 * Math.PI * TONE_HZ * index) / SAMPLE_RATE;
    samples[index] = 128 + Math.round(8 * Math.sin(phase));
  }
  return encodeWav(samples, SAMPLE_RATE);
}
