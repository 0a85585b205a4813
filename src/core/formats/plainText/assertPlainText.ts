import {ImportError} from '../importError';

const SAMPLE_LENGTH = 50_000;
const OTHER_FORMAT_SIGNATURE =
  /^\s*(%PDF-|\{\\rtf|<!doctype html|<html|<\?xml)/i;
const CONTROL_CHARACTERS = /[^\s -\uFFFF]/g;
/** Replacement characters, and GBK or UTF-8 punctuation decoded as Windows-1252. */
const GARBLED_CHARACTERS = /\uFFFD|[¡£][¡-¿]|â€/g;

/** Real text has a few stray characters, such as a DOS end-of-file mark. */
const MAX_IGNORED_MATCH_COUNT = 5;
const MAX_CONTROL_RATIO = 0.01;
const MAX_GARBLED_RATIO = 0.0002;

function exceedsRatio(text: string, pattern: RegExp, maxRatio: number) {
  const matchCount = text.match(pattern)?.length ?? 0;
  return matchCount > Math.max(MAX_IGNORED_MATCH_COUNT, text.length * maxRatio);
}

/** Throws an `ImportError` if `text` is another format, binary or garbled. */
export function assertPlainText(text: string): void {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const signature = OTHER_FORMAT_SIGNATURE.exec(sample)?.[1];
  if (signature) {
    throw new ImportError(
      'unsupportedFormat',
      `The content starts with "${signature}", so it is not plain text.`,
    );
  }
  if (exceedsRatio(sample, CONTROL_CHARACTERS, MAX_CONTROL_RATIO)) {
    throw new ImportError('notText', 'The content is binary data, not text.');
  }
  if (exceedsRatio(text, GARBLED_CHARACTERS, MAX_GARBLED_RATIO)) {
    throw new ImportError(
      'unknownEncoding',
      'The text has garbled characters. Save the file with the encoding UTF-8.',
    );
  }
}
