import {readFile} from 'node:fs/promises';
import {join} from 'node:path';

import {MAX_FILE_BYTES} from '@phrasetrail/corpus';

import {flushAndHashFile} from '../files/flushAndHashFile';
import type {JobControls} from '../jobs/types';
import {ConversionError} from './conversionError';
import {runOnMatroska} from './ffmpeg';
import {probeMatroska, type Track} from './probe';
import {selectTracks} from './selectTracks';

/** The limit of a subtitle file on the phone. A longer track is left out. */
const MAX_SUBTITLE_BYTES = 10 * 1024 ** 2;
/** ffmpeg logs this for a truncated file, and still exits with code 0. */
const TRUNCATION_MESSAGE = 'File ended prematurely';
const PROGRESS_LINE = /^out_time_us=(.*)$/;

export type ConvertedMedia = Awaited<ReturnType<typeof convertMatroska>>;

function getVideoOptions({index, codec_name}: Track): string[] {
  // AVPlayer rejects ffmpeg's default tag, hev1.
  const tagOptions = codec_name === 'hevc' ? ['-tag:v', 'hvc1'] : [];
  return ['-map', `0:${index}`, '-c:v', 'copy', ...tagOptions];
}

/** AAC is the only codec that every phone of the account plays in MP4. */
function getAudioOptions({index, codec_name}: Track): string[] {
  const codecOptions =
    codec_name === 'aac' ? ['copy'] : ['aac', '-ac', '2', '-b:a', '160k'];
  return ['-map', `0:${index}`, '-c:a', ...codecOptions];
}

function getSubtitleOptions(
  {index, codec_name}: Track,
  path: string,
): string[] {
  // ASS stays as it is, because its styles tell dialogue from signs.
  const format = ['ass', 'ssa'].includes(codec_name) ? 'ass' : 'srt';
  return [
    ...['-map', `0:${index}`, '-c:s', format],
    ...['-fs', String(MAX_SUBTITLE_BYTES), '-f', format, `file:${path}`],
  ];
}

/** Writes an MP4 to `outputDirectory` without re-encoding the video, and extracts the subtitles in the same pass. */
export async function convertMatroska(
  {inputPath, outputDirectory}: {inputPath: string; outputDirectory: string},
  {signal, reportProgress}: JobControls,
) {
  const {tracks, durationSec} = await probeMatroska(inputPath, signal);
  const {video, audio, subtitles} = selectTracks(tracks);
  const path = join(outputDirectory, 'media');
  const getSubtitlePath = ({index}: Track) =>
    join(outputDirectory, `track-${index}`);

  const log = await runOnMatroska('ffmpeg', {
    inputPath,
    options: [
      ...['-nostdin', '-progress', 'pipe:1'],
      ...(video ? getVideoOptions(video) : []),
      ...(audio ? getAudioOptions(audio) : []),
      ...['-map_chapters', '-1', '-movflags', '+faststart'],
      ...['-fs', String(MAX_FILE_BYTES), '-f', 'mp4', `file:${path}`],
      ...subtitles.flatMap(track =>
        getSubtitleOptions(track, getSubtitlePath(track)),
      ),
    ],
    signal,
    onOutputLine(line) {
      const microseconds = PROGRESS_LINE.exec(line)?.[1];
      if (microseconds !== undefined) {
        // The time can be negative or N/A, and a file can have no duration.
        const seconds = Math.max(Number(microseconds) || 0, 0) / 1e6;
        reportProgress(Math.min(seconds / (durationSec ?? Infinity), 1));
      }
    },
  });
  if (log.includes(TRUNCATION_MESSAGE)) {
    throw new ConversionError('damaged', log);
  }

  const {size, sha256} = await flushAndHashFile(path);
  if (size >= MAX_FILE_BYTES) {
    throw new ConversionError(
      'tooLarge',
      `The output reaches the limit of ${MAX_FILE_BYTES} bytes`,
    );
  }
  const subtitleFiles = await Promise.all(
    subtitles.map(track => readFile(getSubtitlePath(track))),
  );
  return {
    path,
    size,
    sha256,
    extension: video ? 'mp4' : 'm4a',
    durationSec: durationSec && Math.floor(durationSec),
    subtitleTexts: subtitleFiles
      .filter(({length}) => length < MAX_SUBTITLE_BYTES)
      .map(String),
  };
}
