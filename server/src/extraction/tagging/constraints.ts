import {
  allowAnalyses,
  type AmbiguousWord,
  excludeTag,
  hasTag,
  isAfterBe,
  isLikeliestTag,
  precedesObject,
} from './ambiguousWord';
import type {Tag} from './tags';

/** Narrows the `allowedAnalyses` of words near `trigger`, which is at `index` in `words`. */
export type Constraint = (
  trigger: AmbiguousWord,
  index: number,
  words: AmbiguousWord[],
) => void;

const MAX_SUBJECT_LENGTH = 4;
/** A tag whose score is within this of the word's best is about a fifth as frequent, or more. */
const COMMON_TAG_MARGIN = 1.5;

const QUESTION_WORD = /^(what|why|how|where|when|long|much|often)$/;
const QUESTION_AUXILIARY = /^(does|did|will|would|can|could|should)$/;
const PRESENT_SUBJECT = /^(i|we|you|they)$/;

/** "Could not well", "would not have" and "did not Mark". */
const NON_VERB_TAGS_AFTER_NOT: Tag[] = ['RB', 'HAVE', 'NNP'];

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
  if (isAfterBe(words, index)) {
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

/** "It did not spread" has a verb, however common the word's other tags are. */
const constrainAfterNot: Constraint = (not, index, words) => {
  const auxiliary = words[index - 1];
  const next = words[index + 1];
  if (
    auxiliary &&
    next &&
    not.separator === '' &&
    hasTag(auxiliary, 'MD') &&
    hasTag(next, 'VB') &&
    !NON_VERB_TAGS_AFTER_NOT.some(tag => hasTag(next, tag))
  ) {
    allowAnalyses(next, ({tag}) => tag === 'VERB');
  }
};

/** "To twist and rattle" joins two verbs. */
const constrainCoordination: Constraint = (conjunction, index, words) => {
  const marker = words[index - 2];
  const first = words[index - 1];
  const second = words[index + 1];
  if (
    marker &&
    (marker.key === 'to' || hasTag(marker, 'MD')) &&
    first?.separator === '' &&
    conjunction.separator === '' &&
    second &&
    isLikeliestTag(first, 'VB') &&
    isLikeliestTag(second, 'VB', COMMON_TAG_MARGIN)
  ) {
    excludeTag(second, 'NN');
  }
};

/** "I am sure he left" has an adjective. */
const constrainSure: Constraint = (sure, index, words) => {
  if (isAfterBe(words, index)) {
    excludeTag(sure, 'RB');
  }
};

/** "Half an hour" has no adverb. */
const constrainHalf: Constraint = (half, index, words) => {
  if (precedesObject(words, index)) {
    excludeTag(half, 'RB');
  }
};

/** "They lay the table" has no past of "lie", which takes no object. */
const constrainLay: Constraint = (lay, index, words) => {
  if (
    PRESENT_SUBJECT.test(words[index - 1]?.key ?? '') &&
    precedesObject(words, index)
  ) {
    excludeTag(lay, 'VBD');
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
  ['not', constrainAfterNot],
  ['and', constrainCoordination],
  ['or', constrainCoordination],
  ['half', constrainHalf],
  ['sure', constrainSure],
  ['lay', constrainLay],
  ['overlay', constrainLay],
]);
