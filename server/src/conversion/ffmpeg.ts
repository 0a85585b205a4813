import {createInterface} from 'node:readline';

import {startFfmpeg} from '../startFfmpeg';
import {ConversionError} from './conversionError';

interface Invocation {
  inputPath: string;
  /** The arguments that follow the input. */
  options: string[];
  signal: AbortSignal;
  onOutputLine(line: string): void;
}

/** Runs `program` on one Matroska file and resolves with the end of its error log. */
export async function runOnMatroska(
  program: 'ffmpeg' | 'ffprobe',
  {onOutputLine, ...invocation}: Invocation,
): Promise<string> {
  const inputOptions = ['-f', 'matroska'];
  const child = startFfmpeg(program, {...invocation, inputOptions});
  let listenerError: unknown;
  createInterface(child.output).on('line', line => {
    try {
      onOutputLine(line);
    } catch (error) {
      // An exception in an event listener would end the process.
      listenerError ??= error;
      child.kill();
    }
  });
  const {exitCode, log} = await child.waitForExit();
  if (listenerError) {
    throw listenerError;
  }
  if (exitCode !== 0) {
    throw new ConversionError(
      program === 'ffprobe' ? 'damaged' : 'unknown',
      `${program} exited with code ${exitCode}: ${log}`,
    );
  }
  return log;
}
