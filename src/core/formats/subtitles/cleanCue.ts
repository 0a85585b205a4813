import {normalizeText, type TimedText} from '@phrasetrail/text';
import {DomUtils, parseDocument} from 'htmlparser2';

import {
  estimateDurationMs,
  parseTimestamp,
  type RawCue,
  TIMESTAMP,
} from './readers/cue';

export interface CueLine {
  /** Normalized, and not empty. */
  text: string;
  speaker: string | undefined;
  startsSentence: boolean;
  endsSentence: boolean;
  /** The parts of `text`, if the line has inline timestamps. */
  words?: TimedText[];
}

export interface CleanCue {
  startMs: number;
  endMs: number;
  lines: CueLine[];
}

const LINE_BREAK = /\\N|\\n|<br ?\/?>|(?=<v[ .])/g;
const VOICE_TAG = /<v(?:\.[^\s<>]*)? ([^<>]+)>/;
const INLINE_TIMESTAMP = new RegExp(`<(${TIMESTAMP})>`);
/** Only known tags, so that "x < y and y > z" stays. */
const MARKUP = new RegExp(
  `<rt>[^<]*|</?(?:[biuscvp]|em|strong|font|span|lang|ruby|rt)(?:[ .][^<>]*)?>|<${TIMESTAMP}>|\\{(?:\\\\[^{}]*|/?[biu])\\}`,
  'gi',
);
const ENTITY = /&#?\w{1,10};/g;
const MUSIC_NOTES = /[♩-♬]/g;
/** As in "MAN (on phone):". */
const LABEL_QUALIFIER =
  /^((?:- ?)?[A-Z][\w.]{0,20}(?: [A-Z\d]\w{0,20})?) ?[([][\w .,']{1,40}[)\]]:/gm;
const PARENTHESIZED_TEXT = /\([A-Za-z ,\n]{1,60}\)/g;
/** Square brackets, but not the index in "items[0]". */
const BRACKETED_TEXT = /\B\[[^[\]]*\]:?|【[^【】]*】/g;
/** Other parentheses can hold speech. */
const DESCRIPTION =
  /^(- ?)?(?:\([A-Za-z][A-Za-z ,.'’-]{2,60}\):?(?= ?$| [^a-z])|（[^（）]*）$)|\((?:[a-z]+ ){0,3}(?:laugh|chuckl|sigh|applau|music|cough|gasp|groan|cheer|inaudible|crosstalk|clears throat)[a-z ]{0,20}\)|\([A-Z]+(?:S|ING|TER|AUSE)\)/g;
const SPACED_PUNCTUATION = /([a-z]{2}) ([,.!?])(?= |$)/g;
const LETTER_OR_DIGIT = /[\p{L}\d]/u;
const CREDIT = new RegExp(
  [
    '^\\W{0,9}(?:(?:sub(?:title)?[sd]?|caption(?:s|ed|ing)|(?:re)?sync(?:ed|hronized)?|ripped|transcri(?:pt|bed))(?:,? (?:and |& )?(?:correct|edit|sync|provid|sponsor)\\w*)? by\\b|(?:translator|transcriber):)',
    '^(?:https?://|www\\.)\\S*[^\\s.]$',
    'opensubtitles|addic7ed|amara\\.org',
    '字幕[组組]|倾情制作|仅供(?:学习|交流)',
    '^\\S{0,6}(?:字幕|翻[译譯]|校[对對]|时间轴|時間軸|压制|后期|总监|特效|听译|特别感谢|[作编][词曲]|制作人) ?[：:]',
  ].join('|'),
  'i',
);

function decodeEntity(entity: string): string {
  return DomUtils.textContent(parseDocument(entity));
}

function removeMarkup(text: string): string {
  return normalizeText(
    text
      .replace(MARKUP, '')
      .replace(ENTITY, decodeEntity)
      .replaceAll('\\h', ' '),
  );
}

function readTimedWords(line: string, cue: RawCue): TimedText[] {
  const parts = line.split(INLINE_TIMESTAMP);
  const words: TimedText[] = [];
  let {startMs} = cue;
  for (let index = 0; index < parts.length; index += 2) {
    const text = removeMarkup(parts[index] ?? '');
    const timestamp = parts[index + 1];
    const nextMs = timestamp ? parseTimestamp(timestamp) : cue.endMs;
    if (text !== '') {
      // A word has only a start, so what exceeds its usual duration is a pause.
      const endMs = Math.min(nextMs, startMs + estimateDurationMs(text));
      words.push({text, startMs, endMs});
    }
    startMs = Math.max(startMs, nextMs);
  }
  return words;
}

function cleanLine(line: string, cue: RawCue): CueLine {
  const plainText = removeMarkup(line);
  const text = plainText
    .replace(MUSIC_NOTES, '')
    .trim()
    .replace(DESCRIPTION, '$1');
  return {
    text: normalizeText(text).replace(SPACED_PUNCTUATION, '$1$2'),
    speaker: VOICE_TAG.exec(line)?.[1],
    startsSentence: cue.startsSentence || plainText.search(MUSIC_NOTES) === 0,
    endsSentence: plainText.slice(-1).search(MUSIC_NOTES) === 0,
    words: INLINE_TIMESTAMP.test(line) ? readTimedWords(line, cue) : undefined,
  };
}

/** Removes markup and sound descriptions. A cue of credits loses all of its lines. */
export function cleanCue(cue: RawCue): CleanCue {
  const {startMs, endMs, text} = cue;
  let {speaker} = cue;
  const lines = text
    .replace(LINE_BREAK, '\n')
    .replace(LABEL_QUALIFIER, '$1:')
    .replace(PARENTHESIZED_TEXT, match => match.replaceAll('\n', ' '))
    .replace(BRACKETED_TEXT, '')
    .split('\n')
    .map(rawLine => {
      const line = cleanLine(rawLine, cue);
      speaker = line.speaker ?? speaker;
      return {...line, speaker};
    })
    .filter(line => LETTER_OR_DIGIT.test(line.text));
  return {
    startMs,
    endMs: endMs > startMs ? endMs : startMs + estimateDurationMs(text),
    lines: lines.some(line => CREDIT.test(line.text)) ? [] : lines,
  };
}
