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

const QUESTION_AUXILIARY = /^(does|did|will|would|can|could|should)$/;

function hasTag(word: AmbiguousWord, tag: Tag): boolean {
  return word.analyses.some(({tagIndex}) => TAGS[tagIndex] === tag);
}

function isLikeliestTag({analyses}: AmbiguousWord, tag: Tag): boolean {
  const maxScore = Math.max(...analyses.map(({score}) => score));
  return analyses.some(
    ({tagIndex, score}) => TAGS[tagIndex] === tag && score === maxScore,
  );
}

function allowAnalyses(
  word: AmbiguousWord,
  isAllowed: (analysis: Analysis) => boolean,
): void {
  if (word.analyses.length > 1) {
    word.allowedAnalyses = word.analyses.filter(isAllowed);
  }
}

function excludeTag(word: AmbiguousWord, tag: Tag): void {
  allowAnalyses(word, ({tagIndex}) => TAGS[tagIndex] !== tag);
}

const constrainDemonstrative: Constraint = (demonstrative, index, words) => {
  const previousKey = words[index - 1]?.key ?? '';
  const next = words[index + 1];
  if (demonstrative.separator !== '' || !next) {
    return;
  }
  // "This works" has no determiner, because a plural would need "these". "By this means" has one.
  if (previousKey !== 'by' && hasTag(next, 'VBZ')) {
    excludeTag(demonstrative, 'DT');
  }
  // "Does this mean" needs a verb.
  if (QUESTION_AUXILIARY.test(previousKey) && isLikeliestTag(next, 'VB')) {
    allowAnalyses(next, ({tag}) => tag === 'VERB');
  }
};

/** "How calm everything is" has an adjective, not a verb with its object. */
const constrainAfterDegreeWord: Constraint = (degreeWord, index, words) => {
  const next = words[index + 1];
  if (
    degreeWord.separator === '' &&
    next?.separator === '' &&
    index + 2 < words.length &&
    isLikeliestTag(next, 'JJ')
  ) {
    allowAnalyses(next, ({tag}) => tag !== 'VERB' && tag !== 'NOUN');
  }
};

/** "The average of" needs a noun. */
const constrainBeforeOf: Constraint = (_of, index, words) => {
  const article = words[index - 2];
  const previous = words[index - 1];
  if (
    article &&
    previous?.separator === '' &&
    previous.analyses.length > 1 &&
    hasTag(article, 'ARTICLE') &&
    hasTag(previous, 'NN')
  ) {
    excludeTag(previous, 'JJ');
  }
};

/** The rules that tag bigrams cannot express, by the key of the word that they start from. */
export const CONSTRAINTS_BY_TRIGGER = new Map([
  ['this', constrainDemonstrative],
  ['that', constrainDemonstrative],
  ['how', constrainAfterDegreeWord],
  ['very', constrainAfterDegreeWord],
  ['too', constrainAfterDegreeWord],
  ['of', constrainBeforeOf],
]);
