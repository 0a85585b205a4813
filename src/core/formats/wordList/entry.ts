/** A character class for Chinese characters, Chinese punctuation and full-width punctuation. */
const CHINESE = '[\\u3000-\\u9fff\\uff01-\\uff0f\\uff1a-\\uff1f\\uff3b]';
const PART_OF_SPEECH =
  '(?:n|v[it]?|ad ?[jv]|prep|conj|pron|interj|aux|abbr|phr)';
/** These are also words, so they need their period: "modern art", "vitamin a". */
const AMBIGUOUS_PART_OF_SPEECH = '(?:a|ad|art|int|num|pl|det|modal)';
const LABEL = `(?:${PART_OF_SPEECH} ?(?:[./&:]|${CHINESE})|${AMBIGUOUS_PART_OF_SPEECH}\\.(?![a-z]\\b))`;

const HEADWORD_END = new RegExp(
  [
    `[(<…]?${CHINESE}`,
    `(?:^|[ (]|(?<=\\)))${LABEL}`,
    // A phonetic transcription, whose first bracket can be missing.
    '\\[| /\\S| (?:/ )?[^\\s[/]{0,20}[\\u0250-\\u02af\\u02d0]',
    // The number of a homograph.
    '\\(\\d\\)',
    '[\\t\\n:=|—]| {2}| [-–]+ ',
  ].join('|'),
);
const LEADING_LABEL = new RegExp(`^${LABEL}`);
const LIST_MARKER =
  /^(?:\(?\d+(?:[.,)、，．）]\s*(?!\d)|\s+(?=[^\s\d])))?(?:[*•·★☆△▲]+\s*|-\s+)?/;
const LEADING_READINGS =
  /^(?:(?:[英美]|UK|US)?[:： ]*(?:\[[^\]\u3400-\u9fff]{3,}\]+|\/[^/\u3400-\u9fff]+\/)\s*){1,9}/;
const READING = /[[/]([^[\]/\u3400-\u9fff]+)[\]/]/;
const LEADING_SEPARATORS = /^[\s,;:=|，、：；—–-]+/;
const TRAILING_SEPARATORS = /[\s,;–-]{1,9}$/;
/** One word, followed by what a dictionary prints beside its headword. */
const WORD_WITH_VARIANTS = new RegExp(
  `^(([A-Za-z])[a-z-]*)(?:${[
    // "leeward(s)", "sink (sank, sunk)".
    ' ?\\([a-z, -]+\\)',
    // "harbor/harbour", but not "and/or".
    '(?:/[a-z-]{3,}){1,9}',
    // "harbour, harbor", but not "aye, aye".
    ', ?(?!\\1$)\\2[a-z]+',
    // The number of a homograph, but not "Unit 1".
    ' (?<=^[a-z]+ )[1-5]',
  ].join('|')})$`,
);
const HAN_CHARACTER = /[\u3400-\u9fff]/;
const ENGLISH_TEXT =
  /^(?=.*[a-z])[ -.0-~/\u00a0-\u017f\u0370-\u03ff\u2010-\u217f]+$/i;

export interface Entry {
  word: string;
  reading: string;
  definition: string;
}

export function hasChinese(text: string): boolean {
  return HAN_CHARACTER.test(text);
}

/** Accepts Greek letters and Roman numerals, which scientific terms have, and no IPA. */
export function isEnglish(text: string): boolean {
  return ENGLISH_TEXT.test(text);
}

export function isHeadword(text: string): boolean {
  return isEnglish(text) && !HEADWORD_END.test(text) && !isDetail(text);
}

export function isReading(text: string): boolean {
  return READING.test(text) && !hasChinese(text.replace(/[英美]/g, ''));
}

/** True if `text` begins with a part of speech or a phonetic transcription. */
export function isDetail(text: string): boolean {
  return LEADING_LABEL.test(text) || LEADING_READINGS.test(text);
}

/** Returns the first transcription in `text`, without its brackets. */
export function parseReading(text: string): string {
  return (READING.exec(text)?.[1] ?? text).trim();
}

export function removeListMarker(line: string): string {
  return line.replace(LIST_MARKER, '');
}

/** Splits what follows a headword. */
export function splitDetails(text: string): Omit<Entry, 'word'> {
  const details = text.replace(LEADING_SEPARATORS, '');
  const reading = LEADING_READINGS.exec(details)?.[0] ?? '';
  return {
    reading,
    definition: details.slice(reading.length).replace(LEADING_SEPARATORS, ''),
  };
}

/** Splits "word [reading] definition", in which the last two parts are optional. */
export function splitEntry(text: string): Entry {
  const endIndex = text.search(HEADWORD_END);
  const headword =
    endIndex < 0
      ? text
      : text.slice(0, endIndex).replace(TRAILING_SEPARATORS, '');
  // Lists that were typeset with phonetics can have a stress mark for the apostrophe.
  const word = headword.replace(WORD_WITH_VARIANTS, '$1').replace('ˈ', "'");
  return endIndex < 0
    ? {word, reading: '', definition: ''}
    : {word, ...splitDetails(text.slice(endIndex))};
}
