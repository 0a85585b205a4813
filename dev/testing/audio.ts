const SAMPLE_RATE = 8000;
const TONE_HZ = 220;
const HEADER_SIZE = 44;

/** Returns a quiet tone as a mono, 8-bit PCM WAV file. */
export function createWav(durationMs: number): Buffer {
  const sampleCount = Math.round((durationMs * SAMPLE_RATE) / 1000);
  const file = Buffer.alloc(HEADER_SIZE + sampleCount);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Size of the format chunk
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // Channels
  file.writeUInt32LE(SAMPLE_RATE, 24);
  file.writeUInt32LE(SAMPLE_RATE, 28); // Bytes per second
  file.writeUInt16LE(1, 32); // Bytes per frame
  file.writeUInt16LE(8, 34); // Bits per sample
  file.write('data', 36);
  file.writeUInt32LE(sampleCount, 40);
  for (let index = 0; index < sampleCount; index++) {
    const phase = (2 * Math.PI * TONE_HZ * index) / SAMPLE_RATE;
    file[HEADER_SIZE + index] = 128 + Math.round(8 * Math.sin(phase));
  }
  return file;
}
