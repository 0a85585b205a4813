import {spawn} from 'node:child_process';

import {SAMPLE_RATE} from '@phrasetrail/speech';

/** None of these can name another input, as a playlist or a concat script does. */
const DEMUXERS =
  'aac,aiff,asf,avi,caf,flac,flv,matroska,mov,mp3,mpegts,ogg,wav';
const MAX_LOG_LENGTH = 4000;
const MAX_ALLOCATION_BYTES = 256 * 1024 ** 2;
const BYTES_PER_SAMPLE = Float32Array.BYTES_PER_ELEMENT;

/** A file that another attempt would not decode either. */
export class AudioError extends Error {
  override readonly name = 'AudioError';
  readonly code: 'unreadable' | 'noAudio';

  constructor(code: AudioError['code'], message: string) {
    super(message);
    this.code = code;
  }
}

/** Yields the audio of a local file as mono samples at `SAMPLE_RATE`. */
export async function* decodeAudio(
  path: string,
  signal: AbortSignal,
): AsyncGenerator<Float32Array> {
  const options = [
    ...['-v', 'error'],
    ...['-max_alloc', String(MAX_ALLOCATION_BYTES)],
    ...['-protocol_whitelist', 'file'],
    ...['-format_whitelist', DEMUXERS],
    ...['-i', `file:${path}`],
    // Fills a late start and gaps with silence, so that samples follow the player's clock.
    ...['-af', `aresample=${SAMPLE_RATE}:async=1:first_pts=0`],
    ...['-ac', '1', '-f', 'f32le', 'pipe:1'],
  ];
  const child = spawn('ffmpeg', options, {
    env: {PATH: process.env.PATH},
    stdio: ['ignore', 'pipe', 'pipe'],
    signal,
    killSignal: 'SIGKILL',
  });
  let log = '';
  let failure: Error | undefined;
  child.on('error', error => {
    failure = error;
  });
  child.stderr.on('data', chunk => {
    log = (log + chunk).slice(-MAX_LOG_LENGTH);
  });
  const exit = new Promise(resolve => child.on('close', resolve));
  try {
    let remainder = Buffer.alloc(0);
    for await (const chunk of child.stdout) {
      signal.throwIfAborted();
      const bytes = Buffer.concat([remainder, chunk]);
      const samples = new Float32Array(
        Math.floor(bytes.length / BYTES_PER_SAMPLE),
      );
      remainder = bytes.subarray(bytes.copy(new Uint8Array(samples.buffer)));
      yield samples;
    }
    const exitCode = await exit;
    if (failure) {
      throw failure;
    }
    if (exitCode !== 0) {
      throw new AudioError(
        log.includes('does not contain any stream') ? 'noAudio' : 'unreadable',
        `ffmpeg exited with code ${exitCode}: ${log}`,
      );
    }
  } finally {
    child.kill('SIGKILL');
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
