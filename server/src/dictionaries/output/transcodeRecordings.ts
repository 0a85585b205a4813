import {readFileSync, rmSync, writeFileSync} from 'node:fs';

import {startFfmpeg} from '../../startFfmpeg';
import type {ConversionContext} from '../types';
import type {Demuxer} from './mediaTypes';

const MAX_DURATION_SECONDS = 600;

export interface Recording {
  path: string;
  content: Buffer;
  demuxer: Demuxer;
}

interface Task extends Recording {
  inputPath: string;
  outputPath: string;
}

/** Returns the tasks that succeeded. One damaged input fails a run, so a failed run is bisected. */
async function runTasks(tasks: Task[], signal: AbortSignal): Promise<Task[]> {
  const [firstTask, ...otherTasks] = tasks;
  if (!firstTask) {
    return [];
  }
  const otherInputs = otherTasks.flatMap(({demuxer, inputPath}) => [
    ...['-protocol_whitelist', 'file', '-f', demuxer],
    ...['-i', `file:${inputPath}`],
  ]);
  const outputs = tasks.flatMap(({outputPath}, index) => [
    ...['-map', `${index}:a:0`, '-map_metadata', '-1'],
    ...['-t', String(MAX_DURATION_SECONDS), '-ac', '1', '-q:a', '6'],
    ...['-f', 'mp3', `file:${outputPath}`],
  ]);
  const {exitCode} = await startFfmpeg('ffmpeg', {
    inputPath: firstTask.inputPath,
    inputOptions: ['-y', '-filter_threads', '1', '-f', firstTask.demuxer],
    options: [...otherInputs, ...outputs],
    signal,
  }).waitForExit();
  if (exitCode === 0) {
    return tasks;
  }
  if (otherTasks.length === 0) {
    return [];
  }
  const middle = Math.floor(tasks.length / 2);
  return [
    ...(await runTasks(tasks.slice(0, middle), signal)),
    ...(await runTasks(tasks.slice(middle), signal)),
  ];
}

/**
 * Returns `recordings` as MP3, without the damaged ones. They share one ffmpeg
 * process, because starting it takes longer than encoding a spoken word.
 */
export async function transcodeRecordings(
  recordings: Recording[],
  {createTemporaryPath, signal}: ConversionContext,
): Promise<{path: string; content: Buffer}[]> {
  const tasks = recordings.map(recording => ({
    ...recording,
    inputPath: createTemporaryPath(),
    outputPath: createTemporaryPath(),
  }));
  tasks.forEach(({inputPath, content}) => writeFileSync(inputPath, content));
  const results = (await runTasks(tasks, signal)).map(({path, outputPath}) => ({
    path,
    content: readFileSync(outputPath),
  }));
  for (const {inputPath, outputPath} of tasks) {
    rmSync(inputPath);
    rmSync(outputPath, {force: true});
  }
  return results;
}
