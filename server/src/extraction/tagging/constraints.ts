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

const MAX_SUBJECT_LENGTH = 4;

const QUESTION_WORD = /^(what|why|how|where|when|long|much|often)$/;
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

/** "The storm left thousands homeless" has a verb, because an adjective would precede the noun. */
const constrainLeft: Constraint = (left, index, words) => {
  const previous = words[index - 1];
  if (
    previous?.separator === '' &&
    !hasTag(previous, 'JJ') &&
    (isLikeliestTag(previous, 'NN') || isLikeliestTag(previous, 'NNS'))
  ) {
    allowAnalyses(left, ({tag}) => tag === 'VERB');
  }
};

/** "It's not like we knew" has no second verb. */
const constrainLike: Constraint = (like, index, words) => {
  const verb = words[index - (words[index - 1]?.key === 'not' ? 2 : 1)];
  if (verb && (hasTag(verb, 'BE') || hasTag(verb, 'PRP_BE'))) {
    excludeTag(like, 'VB');
  }
};

/** "How long does the trip take" needs a verb after the subject. */
const constrainQuestion: Constraint = (_auxiliary, index, words) => {
  if (index > 0 && !QUESTION_WORD.test(words[index - 1]?.key ?? '')) {
    return;
  }
  const verb = words
    .slice(index + 2, index + 2 + MAX_SUBJECT_LENGTH)
    .find(word => word.separator !== '' || isLikeliestTag(word, 'VB'));
  const subject = words[index + 1];
  const followsDeterminer =
    subject &&
    verb === words[index + 2] &&
    (hasTag(subject, 'ARTICLE') || hasTag(subject, 'PRP$'));
  if (verb && !followsDeterminer && isLikeliestTag(verb, 'VB')) {
    allowAnalyses(verb, ({tag}) => tag === 'VERB');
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
  ['left', constrainLeft],
  ['like', constrainLike],
  ['does', constrainQuestion],
  ['did', constrainQuestion],
]);
