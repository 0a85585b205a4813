import {execFile} from 'node:child_process';
import {mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';

const runCommand = promisify(execFile);

export async function hasFfmpegFilter(name: string): Promise<boolean> {
  const {stdout} = await runCommand('ffmpeg', ['-filters']);
  return stdout.includes(` ${name} `);
}

type InputFiles = Record<string, string | Uint8Array>;

/** Resolves with one file for each of `outputOptions`. Options are split at spaces, and can name `inputFiles`. */
export async function runFfmpeg(
  inputOptions: string,
  outputOptions: string[],
  inputFiles: InputFiles,
): Promise<Buffer[]> {
  const directory = await mkdtemp(join(tmpdir(), 'phrasetrail-demo-'));
  try {
    for (const [name, content] of Object.entries(inputFiles)) {
      await writeFile(join(directory, name), content);
    }
    const outputs = outputOptions.map(
      (options, index) => `${options} output${index}`,
    );
    const commandLine = `-v error ${inputOptions} ${outputs.join(' ')}`;
    await runCommand('ffmpeg', commandLine.split(' '), {cwd: directory});
    return await Promise.all(
      outputs.map((_, index) => readFile(join(directory, `output${index}`))),
    );
  } finally {
    await rm(directory, {recursive: true});
  }
}

export async function encodeFile(
  inputOptions: string,
  outputOptions: string,
  inputFiles: InputFiles,
): Promise<Buffer> {
  return Buffer.concat(
    await runFfmpeg(inputOptions, [outputOptions], inputFiles),
  );
}
