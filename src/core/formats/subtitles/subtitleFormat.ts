import {getExtension} from '../fileName';
import {ImportError} from '../importError';
import {ASS_SIGNATURE, readAssCues} from './readers/ass';
import type {RawCue} from './readers/cue';
import {LRC_LINE, readLrcCues} from './readers/lrc';
import {JSON_SIGNATURE, readJsonCues} from './readers/podcastJson';
import {readSrtCues, TIMING_LINE} from './readers/srt';

const READERS = {
  srt: readSrtCues,
  vtt: readSrtCues,
  ass: readAssCues,
  lrc: readLrcCues,
  json: readJsonCues,
};
const EXTENSIONS = [...Object.keys(READERS), 'ssa', 'webvtt'];
const SAMPLE_LENGTH = 20_000;
/** Prose that quotes a few cues has a lower ratio of timed lines. */
const MIN_TIMED_LINE_RATIO = 0.1;

function normalizeLineEnds(text: string): string {
  return text.replaceAll('\uFEFF', '').replace(/\r{1,2}\n|\r/g, '\n');
}

export function hasSubtitleExtension(fileName: string): boolean {
  return EXTENSIONS.includes(getExtension(fileName));
}

export function detectSubtitleFormat(
  text: string,
): keyof typeof READERS | null {
  const sample = normalizeLineEnds(text.slice(0, SAMPLE_LENGTH));
  const lines = sample.split('\n').filter(line => line.trim() !== '');
  const hasTimedLines = (pattern: RegExp) =>
    lines.filter(line => pattern.test(line)).length >
    lines.length * MIN_TIMED_LINE_RATIO;
  if (sample.trimStart().startsWith('WEBVTT')) {
    return 'vtt';
  }
  if (JSON_SIGNATURE.test(sample)) {
    return 'json';
  }
  if (ASS_SIGNATURE.test(sample)) {
    return 'ass';
  }
  if (hasTimedLines(TIMING_LINE)) {
    return 'srt';
  }
  return hasTimedLines(LRC_LINE) ? 'lrc' : null;
}

export function readCues(text: string): RawCue[] {
  const format = detectSubtitleFormat(text);
  if (!format) {
    throw new ImportError(
      text.trim() === '' ? 'empty' : 'notSubtitles',
      'The content has no SRT, WebVTT, ASS, LRC or JSON transcript cues.',
    );
  }
  return READERS[format](normalizeLineEnds(text));
}
