import {json} from 'node:stream/consumers';

import {SAMPLE_RATE} from '@phrasetrail/speech';
import {z} from 'zod';

import {startFfmpeg} from '../startFfmpeg';

const DEMUXERS =
  'aac,aiff,asf,avi,caf,flac,flv,matroska,mov,mp3,mpegts,ogg,wav';
const MAX_ALLOCATION_BYTES = 256 * 1024 ** 2;
const BYTES_PER_SAMPLE = Float32Array.BYTES_PER_ELEMENT;

const startSchema = z.object({start_time: z.coerce.number().catch(0)});
const reportSchema = z.object({
  streams: z.array(startSchema),
  format: startSchema,
});

/** A file that another attempt would not decode either. */
export class AudioError extends Error {
  override readonly name = 'AudioError';
  readonly code: 'unreadable' | 'noAudio';

  constructor(code: AudioError['code'], message: string) {
    super(message);
    this.code = code;
  }
}

async function* readOutput(
  program: 'ffmpeg' | 'ffprobe',
  inputPath: string,
  options: string[],
  signal: AbortSignal,
): AsyncGenerator<Buffer> {
  const inputOptions = [
    ...['-max_alloc', String(MAX_ALLOCATION_BYTES)],
    ...['-format_whitelist', DEMUXERS],
  ];
  const child = startFfmpeg(program, {
    inputPath,
    inputOptions,
    options,
    signal,
  });
  try {
    yield* child.output;
    const {exitCode, log} = await child.waitForExit();
    if (exitCode !== 0) {
      throw new AudioError(
        log.includes('does not contain any stream') ? 'noAudio' : 'unreadable',
        `${program} exited with code ${exitCode}: ${log}`,
      );
    }
  } finally {
    child.kill();
  }
}

/**
 * A video's audio can start late. ffmpeg's `first_pts` would pad it, but it pads
 * again wherever the sample rate changes, as after an inserted advertisement.
 */
async function* generateLeadingSilence(path: string, signal: AbortSignal) {
  const options = [
    ...['-select_streams', 'a'],
    ...['-show_entries', 'format=start_time:stream=start_time'],
    ...['-of', 'json'],
  ];
  const {streams, format} = reportSchema.parse(
    await json(readOutput('ffprobe', path, options, signal)),
  );
  const delaySec = (streams[0] ?? format).start_time - format.start_time;
  const sampleCount = Math.round(delaySec * SAMPLE_RATE);
  for (let offset = 0; offset < sampleCount; offset += SAMPLE_RATE) {
    signal.throwIfAborted();
    yield new Float32Array(Math.min(SAMPLE_RATE, sampleCount - offset));
  }
}

/** Yields the audio of a file as mono samples at `SAMPLE_RATE`, from position 0. */
export async function* decodeAudio(
  path: string,
  signal: AbortSignal,
): AsyncGenerator<Float32Array> {
  const options = [
    // Fills gaps with silence, so that samples follow the player's clock.
    ...['-af', `aresample=${SAMPLE_RATE}:async=1`],
    ...['-ac', '1', '-f', 'f32le', 'pipe:1'],
  ];
  yield* generateLeadingSilence(path, signal);
  let remainder = Buffer.alloc(0);
  for await (const chunk of readOutput('ffmpeg', path, options, signal)) {
    signal.throwIfAborted();
    const bytes = Buffer.concat([remainder, chunk]);
    const samples = new Float32Array(
      Math.floor(bytes.length / BYTES_PER_SAMPLE),
    );
    bytes.copy(new Uint8Array(samples.buffer));
    remainder = bytes.subarray(samples.byteLength);
    yield samples;
  }
}

/** Returns the decoded duration in ms. Decoding stops once it exceeds `maxDurationMs`. */
export async function measureAudioDuration(
  path: string,
  maxDurationMs: number,
  signal: AbortSignal,
): Promise<number> {
  let durationMs = 0;
  for await (const samples of decodeAudio(path, signal)) {
    durationMs += (samples.length * 1000) / SAMPLE_RATE;
    if (durationMs > maxDurationMs) {
      break;
    }
  }
  return Math.ceil(durationMs);
}
