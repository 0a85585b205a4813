import {
  allowAnalyses,
  type Constraint,
  excludeTag,
  hasTag,
  isAfterBe,
  isLikeliestTag,
  precedesObject,
} from './ambiguousWord';

/** "How calm everything is" has an adjective, not a verb with its object. */
export const constrainAfterDegreeWord: Constraint = (
  degreeWord,
  index,
  words,
) => {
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

/** "Very trying" and "was so absorbed" have adjectives, however common their verbs are. */
export const constrainAfterIntensifier: Constraint = (
  intensifier,
  index,
  words,
) => {
  const next = words[index + 1];
  if (
    intensifier.separator === '' &&
    next &&
    (intensifier.key === 'very' || isAfterBe(words, index)) &&
    hasTag(next, 'JJ') &&
    (hasTag(next, 'VBN') || hasTag(next, 'VBG')) &&
    !precedesObject(words, index + 1)
  ) {
    allowAnalyses(next, ({tag}) => tag === 'ADJ');
  }
};

export const constrainAfterVery: Constraint = (very, index, words) => {
  constrainAfterDegreeWord(very, index, words);
  constrainAfterIntensifier(very, index, words);
};

/** "The average of" needs a noun. */
export const constrainBeforeOf: Constraint = (_of, index, words) => {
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

/** "I am sure he left" has an adjective. */
export const constrainSure: Constraint = (sure, index, words) => {
  if (isAfterBe(words, index)) {
    excludeTag(sure, 'RB');
  }
};

/** "All right" has no noun. */
export const constrainRight: Constraint = (right, index, words) => {
  if (words[index - 1]?.key === 'all') {
    allowAnalyses(right, ({tag}) => tag === 'ADJ');
  }
};

/** "Half an hour" has no adverb. */
export const constrainHalf: Constraint = (half, index, words) => {
  if (precedesObject(words, index)) {
    excludeTag(half, 'RB');
  }
};
