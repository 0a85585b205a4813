import {execFileSync} from 'node:child_process';

/** Writes `text` to `path` as speech, in the format of its extension. `text` has no apostrophes. */
export function synthesizeSpeech(
  text: string,
  path: string,
  outputOptions: string[] = [],
): string {
  execFileSync('ffmpeg', [
    ...['-v', 'error', '-y'],
    ...['-f', 'lavfi', '-i', `flite=voice=rms:text='${text}'`],
    ...outputOptions,
    path,
  ]);
  return path;
}
