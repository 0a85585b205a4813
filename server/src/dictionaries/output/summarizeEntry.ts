import {truncateText} from '@phrasetrail/text';

import type {EntryText} from './entryText';

const MAX_SENSE_LENGTH = 300;
const MAX_READING_LENGTH = 80;
const MAX_SCANNED_LENGTH = 3000;
/** A transcription further down belongs to a derived word. */
const READING_LINE_COUNT = 3;

const IPA_SYMBOL = 'æðŋθ\\u0250-\\u02ff\\u04d9';
const IPA_TEXT = `[a-z${IPA_SYMBOL}\\u0300-\\u036f'.:,;() -]{0,60}`;
/** Brackets also hold labels such as [countable], so there a phonetic symbol is required. */
const TRANSCRIPTION = new RegExp(
  `(?<![\\w/])/(?![ /])${IPA_TEXT}/(?![a-z]{5})|` +
    `[/[](?! )${IPA_TEXT}[${IPA_SYMBOL}]${IPA_TEXT}[/\\]]|` +
    "\\[[a-z]{0,30}[':][a-z:]{0,30}\\]",
  'g',
);
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

function splitLines(text: string): string[] {
  return text
    .slice(0, MAX_SCANNED_LENGTH)
    .split('\n')
    .map(line => line.trim())
    .filter(line => line !== '');
}

/** Returns the first transcription in `text`, without its slashes or brackets. */
function normalizeReading(text: string): string | null {
  const reading = (/[/[]([^/[\]]+)[/\]]/.exec(text)?.[1] ?? text).trim();
  return reading && reading.length <= MAX_READING_LENGTH ? reading : null;
}

/** Returns the plain-text reading and sense that cards and exports show. */
export function summarizeEntry(headword: string, text: EntryText) {
  let reading = splitLines(text.reading)[0];

  function removeTranscriptions(line: string): string {
    const remainder = line.replace(TRANSCRIPTION, transcription => {
      reading ||= transcription;
      return ' ';
    });
    if (remainder === line) {
      return line;
    }
    const hasHeadword = remainder.startsWith(`${headword} `);
    const sense = remainder.slice(hasHeadword ? headword.length : 0);
    return LETTER_OR_DIGIT.test(sense) ? sense.trim() : '';
  }

  const bodyLines = splitLines(text.body)
    .map((line, index) =>
      index < READING_LINE_COUNT ? removeTranscriptions(line) : line,
    )
    .filter(line => line !== '' && line !== headword);
  const definitionLines = splitLines(text.definition);
  const lines = definitionLines.length > 0 ? definitionLines : bodyLines;
  const sense = lines.join('\n').replace(/[^\S\n]{2,}/g, ' ');
  return {
    reading: normalizeReading(reading ?? ''),
    sense: truncateText(sense, MAX_SENSE_LENGTH),
  };
}
