import {HAN_CHARACTERS, LATIN_LETTERS} from '../characters';
import {
  ABBREVIATIONS,
  CONNECTIVE_ABBREVIATIONS,
  NUMBER_ABBREVIATIONS,
  REPORTING_VERBS,
  SENTENCE_STARTERS,
  TITLES,
} from './wordLists';

/** Punctuation that may end a sentence, with a bounded context on each side. */
interface BoundaryCandidate {
  /** The text from the start of the current sentence. */
  opening: string;
  /** The end of the current sentence, up to `terminator`. */
  before: string;
  terminator: string;
  /** Closing quotation marks and brackets after `terminator`. */
  closers: string;
  /** The dash and the spaces that precede `after`. */
  separator: string;
  after: string;
}

const CHINESE_TERMINATOR = /[。！？]/;
const CHINESE_START = new RegExp(`^[“‘「《（(]?[${HAN_CHARACTERS}]`);
const LOWERCASE_START = /^[([]?[a-zß-öø-ÿ](?![A-Z])/;
const CONTINUATION_START = /^(?:[,;:，；：、)\]]|[.!?](?!\w))/;
const UPPERCASE_START = /^["'“‘([]*[A-ZÀ-ÖØ-Þ]/;
const CONJUNCTION_START = /^(?:and|but|for|n?or) /;
const PRONOUN_I_START = /^I\b/;
const FIRST_WORD = new RegExp(`^["'“‘([]*([${LATIN_LETTERS}]+)(['’]t)?(.?)`);
/** Most words match, and skip `WORD_PREFIX`, which backtracks. */
const PLAIN_WORD = /^[A-Za-z]+$/;
const WORD_PREFIX = /^.*["“‘([\-–—/,;:]|^'/;
const LIST_LABEL =
  /^(?:Chapter|Figure|Step|Table|[^\w\s])?\s?(?:\d{1,3}(?:\.\d+)*|[A-Za-z]|[IVX]+)$/;
const INITIALS = /^(?:[A-Za-z]|(?:[A-Za-z]{1,2}\.)+[A-Za-z]|[BM]\.Sc)$/;
const INTRODUCTORY_PHRASE =
  /^(?:At|After|Around|Before|By|From|In|On|Since|Until)(?:\s\S+){1,3}$/;
const CAPITALIZED_SUBJECT = /^(?:[A-Z][A-Za-z.]*\s){1,3}([a-z]+)/;

function getLastWord(text: string): string {
  const word = text.slice(text.lastIndexOf(' ') + 1);
  return PLAIN_WORD.test(word) ? word : word.replace(WORD_PREFIX, '');
}

/** Whether the first word of `text` is capitalized without being a name. */
function hasSentenceStarter(text: string): boolean {
  const [, word = '', negation, nextCharacter] = FIRST_WORD.exec(text) ?? [];
  if (negation) {
    return UPPERCASE_START.test(word);
  }
  return nextCharacter === '.'
    ? TITLES.has(word)
    : SENTENCE_STARTERS.has(word) && !/[-@/\d]/.test(nextCharacter ?? '');
}

/** Matches the text after the quotation in `"Why?" Tom asked.` */
function hasReportingClause(text: string): boolean {
  const verb = CAPITALIZED_SUBJECT.exec(text)?.[1] ?? '';
  return REPORTING_VERBS.has(verb) && !/^(?:He|She|They|We|Then)\s/.test(text);
}

function isInsideParentheses({before, closers, after}: BoundaryCandidate) {
  // `includes` is faster than `lastIndexOf`, and few sentences have a parenthesis.
  if (!before.includes('(')) {
    return false;
  }
  // A parenthesis at index 0 encloses whole sentences, which are split.
  const openingIndex = before.lastIndexOf('(');
  return (
    openingIndex > 0 &&
    !(before + closers).includes(')', openingIndex) &&
    /^[^(]*\)/.test(after)
  );
}

function precedesContinuation({separator, after}: BoundaryCandidate): boolean {
  return (
    CONTINUATION_START.test(after) ||
    (separator !== ' ' &&
      separator.trim() !== '' &&
      LOWERCASE_START.test(after))
  );
}

function followsListLabel({before, terminator}: BoundaryCandidate): boolean {
  return (
    terminator === '.' && (LIST_LABEL.test(before) || before.endsWith(': 1'))
  );
}

function isAbbreviation(
  word: string,
  lowercaseWord: string,
  before: string,
): boolean {
  if (word === 'I') {
    // An initial follows a name or a title; the pronoun follows other words.
    return UPPERCASE_START.test(getLastWord(before.slice(0, -2)));
  }
  return (
    ABBREVIATIONS.has(word) ||
    ABBREVIATIONS.has(lowercaseWord) ||
    INITIALS.test(word)
  );
}

function isPeriodBoundary({before, after}: BoundaryCandidate): boolean {
  const word = getLastWord(before);
  const lowercaseWord = word.toLowerCase();
  if (
    TITLES.has(word) ||
    CONNECTIVE_ABBREVIATIONS.has(lowercaseWord) ||
    (NUMBER_ABBREVIATIONS.has(lowercaseWord) &&
      /^(?:[#(]?\d|[IVX]{2,}\b)/.test(after))
  ) {
    return false;
  }
  if (isAbbreviation(word, lowercaseWord, before)) {
    return CHINESE_START.test(after)
      ? CHINESE_TERMINATOR.test(after)
      : hasSentenceStarter(after) && !INTRODUCTORY_PHRASE.test(before);
  }
  return true;
}

/** Accepts "It rained.We left", but no address, file name or number. */
function isMissingSpace({before, closers, after}: BoundaryCandidate): boolean {
  const word = before.slice(before.lastIndexOf(' ') + 1);
  if (closers !== '' || !/^[A-Za-z'’,]*[a-z]$/.test(word)) {
    return false;
  }
  return (
    hasSentenceStarter(after) ||
    (LOWERCASE_START.test(word) && /^[A-Z][a-z]+[ ,'’]/.test(after))
  );
}

function lacksSpace(candidate: BoundaryCandidate): boolean {
  return (
    candidate.separator === '' &&
    !CHINESE_TERMINATOR.test(candidate.terminator) &&
    !CHINESE_START.test(candidate.after) &&
    !isMissingSpace(candidate)
  );
}

function isBoundaryAfterClosers({
  before,
  terminator,
  after,
}: BoundaryCandidate) {
  // "[...]" and "(!)" are editorial marks inside a sentence.
  const isEditorialMark = before.endsWith('[') || before.endsWith('(');
  return (
    !isEditorialMark &&
    !LOWERCASE_START.test(after) &&
    (terminator === '.' || !hasReportingClause(after))
  );
}

function isQuestionBoundary({after}: BoundaryCandidate): boolean {
  return !CONJUNCTION_START.test(after);
}

/** "Alas! he was gone" is one sentence, unless the writer uses no capitals. */
function isExclamationBoundary({opening, after}: BoundaryCandidate): boolean {
  return !LOWERCASE_START.test(after) || LOWERCASE_START.test(opening);
}

function isOtherBoundary({terminator, after}: BoundaryCandidate): boolean {
  const isEllipsis = /^[.… ]+$/.test(terminator);
  return (
    !isEllipsis || (UPPERCASE_START.test(after) && !PRONOUN_I_START.test(after))
  );
}

// V8 compiles a rule in a table by itself, and not again inside each caller.
const REJECTION_RULES = [
  precedesContinuation,
  followsListLabel,
  isInsideParentheses,
  lacksSpace,
];
const RULES_BY_TERMINATOR = new Map([
  ['.', isPeriodBoundary],
  ['?', isQuestionBoundary],
  ['!', isExclamationBoundary],
]);

export function isSentenceBoundary(candidate: BoundaryCandidate): boolean {
  if (
    candidate.before === '' ||
    REJECTION_RULES.some(rule => rule(candidate))
  ) {
    return false;
  }
  const isBoundary =
    candidate.closers === ''
      ? (RULES_BY_TERMINATOR.get(candidate.terminator) ?? isOtherBoundary)
      : isBoundaryAfterClosers;
  return isBoundary(candidate);
}
