import {spawn} from 'node:child_process';

const MAX_LOG_LENGTH = 4000;

interface Invocation {
  inputPath: string;
  /** Must restrict the demuxer, because a playlist or a concat script names other inputs. */
  inputOptions: string[];
  /** The arguments that follow the input. */
  options: string[];
  signal: AbortSignal;
}

/** Starts `program` on one local file. */
export function startFfmpeg(
  program: 'ffmpeg' | 'ffprobe',
  {inputPath, inputOptions, options, signal}: Invocation,
) {
  const allOptions = [
    ...['-v', 'error'],
    ...['-protocol_whitelist', 'file'],
    ...inputOptions,
    ...['-i', `file:${inputPath}`],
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
