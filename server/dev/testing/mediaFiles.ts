import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

type Cue = [startSec: number, endSec: number, text: string];

const H264 = '-c:v libx264 -preset ultrafast -pix_fmt yuv420p -g 5';

function getVideoInput(seconds: number): string {
  return `-f lavfi -i gradients=size=320x180:rate=5:seed=1:c0=teal:c1=gold:duration=${seconds}`;
}

function getAudioInput(seconds: number): string {
  return `-f lavfi -i sine=frequency=220:sample_rate=32000:duration=${seconds}`;
}

/** `options` is split at spaces. `inputFiles` are written to ffmpeg's working directory. */
export function encodeMedia(
  options: string,
  inputFiles: Record<string, string> = {},
): Buffer {
  const directory = mkdtempSync(join(tmpdir(), 'phrasetrail-media-'));
  try {
    for (const [name, content] of Object.entries(inputFiles)) {
      writeFileSync(join(directory, name), content);
    }
    execFileSync('ffmpeg', `-v error ${options} output`.split(/ +/), {
      cwd: directory,
      stdio: 'pipe',
    });
    return readFileSync(join(directory, 'output'));
  } finally {
    rmSync(directory, {recursive: true});
  }
}

export function createVideoFile(name: string, seconds = 2) {
  const inputs = `${getVideoInput(seconds)} ${getAudioInput(seconds)}`;
  return {
    name,
    content: encodeMedia(
      `${inputs} ${H264} -c:a aac -b:a 24k -movflags +faststart -f mp4`,
    ),
  };
}

export function createAudioFile(
  name: string,
  seconds = 2,
  outputOptions = '-b:a 32k -f mp3',
) {
  return {
    name,
    content: encodeMedia(`${getAudioInput(seconds)} ${outputOptions}`),
  };
}

/** FLAC, which decodes to exactly `seconds` and stays small. */
export function encodeSilence(seconds: number): Buffer {
  return encodeMedia(
    `-f lavfi -i anullsrc=r=16000:cl=mono:n=16000 -t ${seconds} -frame_size 16000 -f flac`,
  );
}

function formatSrtTime(seconds: number): string {
  return new Date(seconds * 1000).toISOString().slice(11, 23).replace('.', ',');
}

export function createSubtitleFile(name: string, cues: Cue[]) {
  const blocks = cues.map(
    ([startSec, endSec, text], index) =>
      `${index + 1}\n${formatSrtTime(startSec)} --> ${formatSrtTime(endSec)}\n${text}\n`,
  );
  return {name, content: blocks.join('\n')};
}

interface MatroskaOptions {
  seconds?: number;
  videoOptions?: string;
  audioCodec?: string;
  /** Each track has one cue with `text`. */
  subtitles?: {language: string; text: string; codec?: string}[];
}

export function createMatroskaFile(
  name: string,
  {
    seconds = 2,
    videoOptions = H264,
    audioCodec = 'aac',
    subtitles = [],
  }: MatroskaOptions = {},
) {
  const files = subtitles.map(({text}, index) =>
    createSubtitleFile(`${index}.srt`, [[0.5, 1.5, text]]),
  );
  const options = [
    getVideoInput(seconds),
    getAudioInput(seconds),
    ...files.map(file => `-i ${file.name}`),
    `-map 0 -map 1 ${videoOptions} -c:a ${audioCodec}`,
    ...subtitles.map(
      ({language, codec = 'srt'}, index) =>
        `-map ${index + 2} -c:s:${index} ${codec} -metadata:s:s:${index} language=${language}`,
    ),
    '-f matroska',
  ];
  const inputFiles = Object.fromEntries(
    files.map(file => [file.name, file.content]),
  );
  return {name, content: encodeMedia(options.join(' '), inputFiles)};
}
