const MAX_HEADING_LENGTH = 100;
const MAX_HEADLINE_WORD_COUNT = 14;

const DIVISION =
  'chapter|part|book|volume|act|canto|stave|letter|lesson|unit|section|passage|episode';
const NUMBER_WORD =
  'one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|[a-z]+teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty(?:-[a-z]+)?|(?:the )?(?:first|second|third|(?:four|fif|six|seven|eigh|nin|ten)th|last)';
const DIVISION_LABEL = new RegExp(
  `^(${DIVISION}) ?(\\d+|\\b(?:[ivxlc]+|[a-d](?! \\w)|${NUMBER_WORD}))\\b`,
  'i',
);
const CHINESE_LABEL =
  /^第([\d〇零一二三四五六七八九十百千]+)([章回课課卷篇])(?![^\s:：])/;
/** What may follow a label: nothing, or a title that is not a sentence's rest. */
const LABEL_SUFFIX =
  /^(?:[.:]?$| ?[.:：\-–—]+ ?[^a-z]| [^a-z(].*[^.,;]$| [^a-z]+$)/;
const UNNUMBERED_DIVISION =
  /^(?:preface|foreword|prologue|epilogue|afterword|appendix(?: \w)?|(?:table of )?contents)[.:]?$/i;
/** "IV", "IV." or "IV. THE STORM", and the same with an Arabic number. */
const NUMERAL_HEADING = /^(?:[IVXL]+|\d{1,3})(?:\.|\. [A-Z][^a-z]{3,})?$/;

const HEADLINE_START = /^["'“‘《【]?[A-ZÀ-Þ\d\u4E00-\u9FFF]/;
const CLAUSE_END = /[.,;:\-–—…。，；：、！？]["'”’)\]]*$/;
const QUOTATION = /(?:^["'“‘].*|[!?])["'”’]$/;
const LOWERCASE_CONTENT_WORD =
  / (?!(?:an?|and|as|at|but|by|for|from|in|into|of|on|or|the|to|with) )[a-z]/;

interface ChapterLabel {
  division: string;
  number: string;
}

/** Parses a heading such as "Chapter 2" or "BOOK THE FIRST: Sowing". */
export function parseChapterLabel(text: string): ChapterLabel | null {
  if (text.length > MAX_HEADING_LENGTH) {
    return null;
  }
  const [, chineseNumber, chineseDivision] = CHINESE_LABEL.exec(text) ?? [];
  if (chineseNumber && chineseDivision) {
    return {division: chineseDivision, number: chineseNumber};
  }
  const [label = '', division, number] = DIVISION_LABEL.exec(text) ?? [];
  return division && number && LABEL_SUFFIX.test(text.slice(label.length))
    ? {division: division.toLowerCase(), number: number.toLowerCase()}
    : null;
}

export function isChapterHeading(text: string): boolean {
  return parseChapterLabel(text) !== null || UNNUMBERED_DIVISION.test(text);
}

export function isNumeralHeading(text: string): boolean {
  return text.length <= MAX_HEADING_LENGTH && NUMERAL_HEADING.test(text);
}

export function isTitleCase(text: string): boolean {
  return !LOWERCASE_CONTENT_WORD.test(text);
}

/** Whether `text` is short, capitalized and not punctuated as a sentence. */
export function isHeadline(text: string): boolean {
  if (
    text.length > MAX_HEADING_LENGTH ||
    !HEADLINE_START.test(text) ||
    CLAUSE_END.test(text.slice(-4)) ||
    QUOTATION.test(text)
  ) {
    return false;
  }
  const wordCount = text.split(' ').length;
  return /[!?]$/.test(text)
    ? wordCount > 2 && isTitleCase(text)
    : wordCount <= MAX_HEADLINE_WORD_COUNT;
}
