import {buildEpub} from '../testing/epub';
import {buildSrt, type CueSeed} from '../testing/subtitles';
import {type Drawing, renderBitmap, SUPERSAMPLING_FACTOR} from './drawing';
import {encodeFile, hasFfmpegFilter, runFfmpeg} from './ffmpeg';
import {LIGHTHOUSE, MOUNTAINS} from './material/drawings';
import {EPISODE, type Line, type Recording, VIDEO} from './material/recordings';
import {STORY} from './material/story';

export interface SourceContent {
  file: {name: string; content: string | Uint8Array};
  /** SRT. */
  subtitles?: string;
}

const PCM_OPTIONS = '-f s16le -ar 16000 -ac 1';
const PCM_BYTES_PER_MS = 32;
const PAUSE_MS = 400;
const SILENCE_MS_PER_CHARACTER = 70;

function createSilence(durationMs: number): Buffer {
  return Buffer.alloc(durationMs * PCM_BYTES_PER_MS);
}

/** Resolves with the PCM of each line, which is silent if ffmpeg was built without flite. */
async function synthesizeLines(lines: Line[]): Promise<Buffer[]> {
  if (!(await hasFfmpegFilter('flite'))) {
    return lines.map(([, text]) =>
      createSilence(text.length * SILENCE_MS_PER_CHARACTER),
    );
  }
  const inputs = lines.map(
    ([voice], index) =>
      `-f lavfi -i flite=voice=${voice}:textfile=${index}.txt`,
  );
  return runFfmpeg(
    inputs.join(' '),
    lines.map((_, index) => `-map ${index} ${PCM_OPTIONS}`),
    Object.fromEntries(lines.map(([, text], index) => [`${index}.txt`, text])),
  );
}

async function synthesizeRecording({lines}: Recording) {
  const clips = await synthesizeLines(lines);
  const cues: CueSeed[] = [];
  let startMs = 0;
  for (const [index, [, text, translation]] of lines.entries()) {
    const endMs = startMs + (clips[index]?.length ?? 0) / PCM_BYTES_PER_MS;
    cues.push([startMs, endMs, `${text}\n${translation}`]);
    startMs = endMs + PAUSE_MS;
  }
  const pause = createSilence(PAUSE_MS);
  return {
    audio: Buffer.concat(clips.flatMap(clip => [clip, pause])),
    subtitles: buildSrt(cues),
  };
}

function encodePng(drawing: Drawing): Promise<Buffer> {
  return encodeFile(
    '-i drawing.ppm',
    `-vf scale=iw/${SUPERSAMPLING_FACTOR}:-1 -c:v png -f image2pipe`,
    {'drawing.ppm': renderBitmap(drawing)},
  );
}

export async function createBook(): Promise<SourceContent> {
  const chapters = STORY.chapters.map(({title, text}) => ({
    title,
    body: `<h2>${title}</h2>${text.replace(/.+/g, '<p>$&</p>')}`,
  }));
  const cover = await encodePng(LIGHTHOUSE);
  const content = buildEpub({...STORY, chapters, cover});
  return {file: {name: 'story.epub', content}};
}

export async function createEpisode(): Promise<SourceContent> {
  const {audio, subtitles} = await synthesizeRecording(EPISODE);
  const content = await encodeFile(
    `${PCM_OPTIONS} -i audio`,
    '-b:a 48k -f mp3',
    {audio},
  );
  return {file: {name: 'episode.mp3', content}, subtitles};
}

export async function createVideo(): Promise<SourceContent> {
  const [{audio, subtitles}, picture] = await Promise.all([
    synthesizeRecording(VIDEO),
    encodePng(MOUNTAINS),
  ]);
  const durationSec = audio.length / PCM_BYTES_PER_MS / 1000;
  const outputOptions = [
    `-t ${durationSec}`,
    // Pans by one pixel a frame.
    '-vf loop=-1:1,crop=640:360:n:0',
    '-c:v libx264 -preset veryfast -crf 20 -pix_fmt yuv420p -g 16',
    '-c:a aac -b:a 48k -movflags +faststart -f mp4',
  ];
  const content = await encodeFile(
    `-framerate 4 -i picture.png ${PCM_OPTIONS} -i audio`,
    outputOptions.join(' '),
    {audio, 'picture.png': picture},
  );
  return {file: {name: 'video.mp4', content}, subtitles};
}
