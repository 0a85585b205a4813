import {execFileSync, spawn} from 'node:child_process';

const MAX_LOG_LENGTH = 4000;
const READ_TIMEOUT_MICROSECONDS = 30_000_000;
const MAX_RECONNECT_DELAY_SECONDS = 10;

interface Invocation {
  /** A local path, or an HTTP URL. Neither may come from a client. */
  inputPath: string;
  /** Must restrict the demuxer, because a playlist or a concat script names other inputs. */
  inputOptions: string[];
  /** The arguments that follow the input. */
  options: string[];
  signal: AbortSignal;
}

export function assertFfmpegInstalled(): void {
  for (const program of ['ffmpeg', 'ffprobe']) {
    execFileSync(program, ['-version']);
  }
}

export function isHttpUrl(inputPath: string): boolean {
  return /^https?:\/\//.test(inputPath);
}

/** Opens `inputPath` with only the protocols that it needs. */
function getProtocolOptions(inputPath: string): string[] {
  if (!isHttpUrl(inputPath)) {
    return ['-protocol_whitelist', 'file', '-i', `file:${inputPath}`];
  }
  return [
    ...(inputPath.startsWith('https:')
      ? ['-protocol_whitelist', 'https,tls,tcp', '-tls_verify', '1']
      : ['-protocol_whitelist', 'http,tcp']),
    ...['-rw_timeout', String(READ_TIMEOUT_MICROSECONDS)],
    // A server drops a connection that is idle while the recognizer catches up.
    ...['-reconnect', '1'],
    ...['-reconnect_delay_max', String(MAX_RECONNECT_DELAY_SECONDS)],
    ...['-i', inputPath],
  ];
}

/** Starts `program` on one file. */
export function startFfmpeg(
  program: 'ffmpeg' | 'ffprobe',
  {inputPath, inputOptions, options, signal}: Invocation,
) {
  const allOptions = [
    ...['-v', 'error'],
    ...inputOptions,
    ...getProtocolOptions(inputPath),
    ...options,
  ];
  const child = spawn(program, allOptions, {
    // The server's secrets stay out of a process that parses uploads.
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
  const exit = new Promise<number | null>(resolve =>
    child.on('close', resolve),
  );

  return {
    output: child.stdout,
    kill: () => child.kill('SIGKILL'),
    /** Rejects if the program did not start or was aborted. `log` is the end of its error log. */
    async waitForExit() {
      const exitCode = await exit;
      if (failure) {
        throw failure;
      }
      return {exitCode, log};
    },
  };
}
