import {truncateText} from '@phrasetrail/text';

import type {EntryText} from './entryText';

const MAX_SENSE_LENGTH = 300;
const MAX_READING_LENGTH = 80;
const MAX_SCANNED_LENGTH = 3000;
/** The syllable dots, stress marks, stars and spaces that a heading adds to its headword. */
const MAX_HEADING_MARK_COUNT = 40;
/** A transcription further down belongs to a derived word. */
const READING_LINE_COUNT = 3;

const IPA_SYMBOL = 'æðŋθ\\u0250-\\u02ff\\u04d9';
const IPA_TEXT = `[a-z${IPA_SYMBOL}\\u0300-\\u036f'.:,;() -]{0,60}`;
const ACCENT_LABEL = '(?<!\\S)([英美]|UK|US|BrE|N?AmE)[:：]? ?';
const TRANSCRIPTION_FORMS = [
  `(?<![\\w/])/(?![ /])${IPA_TEXT}/(?![a-z]{5}|s(?:b|th)\\b)`,
  // Brackets also hold labels such as [countable], so they need a phonetic symbol or mark.
  `\\[(?! )${IPA_TEXT}[${IPA_SYMBOL}]${IPA_TEXT}\\]`,
  "\\[[a-z]{0,30}[':][a-z:]{0,30}\\]",
];
const TRANSCRIPTION = new RegExp(
  `(${ACCENT_LABEL})?(${TRANSCRIPTION_FORMS.join('|')})`,
  'g',
);
const TRIMMED_LINE = /\S(.*\S)?/g;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

function splitLines(text: string): string[] {
  return text.slice(0, MAX_SCANNED_LENGTH).match(TRIMMED_LINE) ?? [];
}

/** Returns the first transcription in `text`, without its slashes or brackets. */
function normalizeReading(text: string): string | null {
  const reading = (/[/[]([^/[\]]+)[/\]]/.exec(text)?.[1] ?? text).trim();
  // ECDICT and its relatives write the schwa with a Cyrillic letter.
  return reading && reading.length <= MAX_READING_LENGTH
    ? reading.replaceAll('\u04d9', 'ə')
    : null;
}

function findReading({reading, body}: EntryText): string {
  return (
    splitLines(reading)[0] ??
    splitLines(body)
      .slice(0, READING_LINE_COUNT)
      .join('\n')
      .match(TRANSCRIPTION)?.[0] ??
    ''
  );
}

/** Makes a heading such as "An·chor¹" comparable to its headword. */
function extractLetters(text: string): string {
  return text.replace(/[\P{L}ˈˌ]/gu, '').toLowerCase();
}

function isHeading(text: string, headword: string): boolean {
  return (
    text.length <= headword.length + MAX_HEADING_MARK_COUNT &&
    extractLetters(text) === extractLetters(headword)
  );
}

function removeTranscriptions(line: string, headword: string): string {
  const index = line.search(TRANSCRIPTION);
  if (index < 0) {
    return line;
  }
  const hasHeading = isHeading(line.slice(0, index), headword);
  const sense = line.slice(hasHeading ? index : 0).replace(TRANSCRIPTION, ' ');
  return LETTER_OR_DIGIT.test(sense) ? sense.trim() : '';
}

function listSenseLines(headword: string, text: EntryText): string[] {
  const definitionLines = splitLines(text.definition);
  if (definitionLines.length > 0) {
    return definitionLines;
  }
  const lines = splitLines(text.body)
    .map((line, index) =>
      index < READING_LINE_COUNT ? removeTranscriptions(line, headword) : line,
    )
    .filter(line => line !== '');
  const [firstLine = '', ...otherLines] = lines;
  return otherLines.length > 0 && isHeading(firstLine, headword)
    ? otherLines
    : lines;
}

/** Returns the plain-text reading and sense that cards and exports show. */
export function summarizeEntry(headword: string, text: EntryText) {
  const sense = listSenseLines(headword, text).join('\n');
  return {
    reading: normalizeReading(findReading(text)),
    sense: truncateText(sense.replace(/[^\S\n]{2,}/g, ' '), MAX_SENSE_LENGTH),
  };
}
