import {HAN_CHARACTERS} from './characters';
import {tokenize} from './tokenize';

/** Tells whether a lowercase word, which may contain hyphens, exists. */
type WordPredicate = (word: string) => boolean;

const HYPHENATED_END = /[^\s-][-\u2010]$/;
const UNSPACED_END = /\S(?:—|--)$/;
const UNSPACED_START = /^(?:—|--)\S/;
const CHINESE_PAIR = new RegExp(
  `^[${HAN_CHARACTERS}\\u3001-\\u301F\\uFF01-\\uFF1F]{2}$`,
);
const COMPOUND_PREFIX =
  /(?:^|-)(?:self|well|half|ill|non|old|good|long|short|high|low|full|(?:twen|thir|for|fif|six|seven|eigh|nine)ty)$/;
const SUFFIX = /^(?:e[dnr]|est|ing|ish|ish\w+|less|ly|ness|sense)$/;
/** Shorter parts are often words by coincidence: "be-" and "at". */
const MIN_COMPOUND_PART_LENGTH = 4;

/** Whether `line` ends inside a word or a compound. */
export function hasHyphenatedEnd(line: string): boolean {
  return HYPHENATED_END.test(line.slice(-2));
}

function isCompound(left: string, right: string, isWord: WordPredicate) {
  if (isWord(`${left}-${right}`)) {
    return true;
  }
  if (isWord(left + right) || SUFFIX.test(right)) {
    return false;
  }
  return (
    COMPOUND_PREFIX.test(left) ||
    /^(?:in|of|to|and|the)-/.test(right) ||
    /-(?:in|of|to|and|the|year)$/.test(left) ||
    [left, right].every(
      part => part.length >= MIN_COMPOUND_PART_LENGTH && isWord(part),
    )
  );
}

function isSplitWord(line: string, nextLine: string, isWord: WordPredicate) {
  const left = tokenize(line).pop();
  const right = tokenize(nextLine)[0];
  if (left?.end !== line.length - 1 || right?.start !== 0) {
    return false;
  }
  const prefix = left.text.toLowerCase();
  const suffix = right.text.toLowerCase();
  return (
    (!/^[A-Z\d]/.test(right.text) || isWord(prefix + suffix)) &&
    !isCompound(prefix, suffix, isWord)
  );
}

function appendSeparator(
  line: string,
  nextLine: string,
  isWord: WordPredicate,
) {
  if (hasHyphenatedEnd(line)) {
    return isSplitWord(line, nextLine, isWord) ? line.slice(0, -1) : line;
  }
  const isUnspaced =
    UNSPACED_END.test(line.slice(-3)) ||
    UNSPACED_START.test(nextLine) ||
    CHINESE_PAIR.test(line.slice(-1) + nextLine.charAt(0));
  return isUnspaced ? line : `${line} `;
}

/**
 * Joins the normalized lines of a wrapped paragraph. A hyphen at the end of a line
 * stays in a compound ("self-taught") and is removed from a split word.
 */
export function joinLines(lines: string[], isWord: WordPredicate): string {
  return lines
    .map((line, index) => {
      const nextLine = lines[index + 1];
      return nextLine ? appendSeparator(line, nextLine, isWord) : line;
    })
    .join('');
}
