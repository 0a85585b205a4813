import {isSubjectPronoun} from './grammar';
import type {Word} from './sentenceAnalyzer';
import {
  createWordSet,
  DETERMINERS,
  NOMINAL_TAGS,
  OBJECT_PRONOUNS,
  POSSESSIVES,
} from './wordClasses';

/** Words that can end a noun phrase without being nouns: "this one", "each other", "someone else". */
const NOUN_SUBSTITUTES = createWordSet('one other else all');

/** The apostrophe of "the players' nerves" is a separator. */
function isPossessive({key, separator}: Word): boolean {
  return (
    POSSESSIVES.has(key) ||
    key.endsWith("'s") ||
    (key.endsWith('s') && /^['’]$/.test(separator))
  );
}

function isSimpleNounPhrase(words: Word[]): boolean {
  return words.every((word, index) => {
    const previous = words[index - 1];
    const isLast = index === words.length - 1;
    if (isSubjectPronoun(word) || (isLast && DETERMINERS.has(word.key))) {
      return false;
    }
    if (previous && word.key === 'of') {
      return !isLast && !OBJECT_PRONOUNS.has(previous.key);
    }
    if (!previous || ['of', 'all', 'both'].includes(previous.key)) {
      return (
        NOMINAL_TAGS.has(word.tag) ||
        word.key === 'that' ||
        ((word.tag === 'ADJ' || word.key === 'most') && !isLast)
      );
    }
    if (OBJECT_PRONOUNS.has(previous.key)) {
      return word.key === 'all' || word.key === 'both';
    }
    return (
      DETERMINERS.has(previous.key) ||
      NOUN_SUBSTITUTES.has(word.bareKey) ||
      word.key !== word.bareKey ||
      ['NOUN', 'PROPN', 'NUM'].includes(word.tag) ||
      (word.tag === 'ADJ' && !isLast)
    );
  });
}

/** Accepts one noun phrase, or two joined by "and". */
export function isNounPhrase(words: Word[]): boolean {
  const andIndex = words.findIndex(({key}) => key === 'and');
  return andIndex > 0 && andIndex < words.length - 1
    ? isSimpleNounPhrase(words.slice(0, andIndex)) &&
        isSimpleNounPhrase(words.slice(andIndex + 1))
    : isSimpleNounPhrase(words);
}

/** Accepts "my", "Tom's" and "her old friend's". */
export function isPossessorPhrase(words: Word[]): boolean {
  const lastWord = words.at(-1);
  return (
    lastWord !== undefined &&
    isPossessive(lastWord) &&
    (words.length === 1 || isNounPhrase(words))
  );
}
