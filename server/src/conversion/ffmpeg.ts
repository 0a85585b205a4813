import {spawn} from 'node:child_process';
import {createInterface} from 'node:readline';

import {ConversionError} from './conversionError';

const MAX_LOG_LENGTH = 4000;

interface Invocation {
  inputPath: string;
  /** The arguments that follow the input. */
  options: string[];
  signal: AbortSignal;
  onOutputLine(line: string): void;
}

/**
 * Runs `program` on one Matroska file and resolves with the end of its error log.
 * The fixed demuxer keeps a playlist or a concat script from naming other inputs.
 */
export async function runOnMatroska(
  program: 'ffmpeg' | 'ffprobe',
  {inputPath, options, signal, onOutputLine}: Invocation,
): Promise<string> {
  const inputOptions = [
    ...['-v', 'error'],
    ...['-protocol_whitelist', 'file'],
    ...['-f', 'matroska'],
    ...['-i', `file:${inputPath}`],
  ];
  const child = spawn(program, [...inputOptions, ...options], {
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
  createInterface(child.stdout).on('line', onOutputLine);
  const exitCode = await new Promise(resolve => child.on('close', resolve));
  if (failure) {
    throw failure;
  }
  if (exitCode !== 0) {
    throw new ConversionError(
      program === 'ffprobe' ? 'damaged' : 'unknown',
      `${program} exited with code ${exitCode}: ${log}`,
    );
  }
  return log;
}
