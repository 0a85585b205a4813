import {type Analysis, type Tag, TAGS} from './tags';

export interface AmbiguousWord {
  key: string;
  analyses: Analysis[];
  /** Those of `analyses` that the adjacent words allow. */
  allowedAnalyses: Analysis[];
  /** The punctuation and digits after the word. */
  separator: string;
}

/** Narrows the `allowedAnalyses` of words near `trigger`, which is at `index` in `words`. */
export type Constraint = (
  trigger: AmbiguousWord,
  index: number,
  words: AmbiguousWord[],
) => void;

const OBJECT_START_TAGS: Tag[] = ['ARTICLE', 'PRP$', 'PRP_OBJECT'];

export function hasTag(word: AmbiguousWord, tag: Tag): boolean {
  return word.analyses.some(({tagIndex}) => TAGS[tagIndex] === tag);
}

export function isLikeliestTag(
  {analyses}: AmbiguousWord,
  tag: Tag,
  margin = 0,
): boolean {
  const maxScore = Math.max(...analyses.map(({score}) => score));
  return analyses.some(
    ({tagIndex, score}) => TAGS[tagIndex] === tag && score >= maxScore - margin,
  );
}

export function isAfterBe(words: AmbiguousWord[], index: number): boolean {
  const verb = words[index - (words[index - 1]?.key === 'not' ? 2 : 1)];
  return !!verb && (hasTag(verb, 'BE') || hasTag(verb, 'PRP_BE'));
}

/** Tells whether a determiner or an object pronoun follows the word at `index`. */
export function precedesObject(words: AmbiguousWord[], index: number): boolean {
  const next = words[index + 1];
  return (
    words[index]?.separator === '' &&
    !!next &&
    OBJECT_START_TAGS.some(tag => hasTag(next, tag))
  );
}

export function allowAnalyses(
  word: AmbiguousWord,
  isAllowed: (analysis: Analysis) => boolean,
): void {
  if (word.analyses.length > 1) {
    word.allowedAnalyses = word.analyses.filter(isAllowed);
  }
}

export function excludeTag(word: AmbiguousWord, tag: Tag): void {
  allowAnalyses(word, ({tagIndex}) => TAGS[tagIndex] !== tag);
}
