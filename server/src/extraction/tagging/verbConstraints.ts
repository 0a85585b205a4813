import {
  allowAnalyses,
  type Constraint,
  excludeTag,
  hasTag,
  isAfterBe,
  isLikeliestTag,
  precedesObject,
} from './ambiguousWord';
import type {Tag} from './tags';

const MAX_SUBJECT_LENGTH = 4;
/** A tag whose score is within this of the word's best is about a fifth as frequent, or more. */
const COMMON_TAG_MARGIN = 1.5;

const QUESTION_WORD = /^(what|why|how|where|when|long|much|often)$/;
const QUESTION_AUXILIARY = /^(does|did|will|would|can|could|should)$/;
const PRESENT_SUBJECT = /^(i|we|you|they)$/;

/** "Could not well", "would not have" and "did not Mark". */
const NON_VERB_TAGS_AFTER_NOT: Tag[] = ['RB', 'HAVE', 'NNP'];

export const constrainDemonstrative: Constraint = (
  demonstrative,
  index,
  words,
) => {
  const previousKey = words[index - 1]?.key ?? '';
  const next = words[index + 1];
  if (demonstrative.separator !== '' || !next) {
    return;
  }
  // "This works" has no determiner, because a plural would need "these". "By this means" has one.
  if (previousKey !== 'by' && hasTag(next, 'VBZ')) {
    excludeTag(demonstrative, 'DT');
  }
  // "A topic that matters" has a relative clause.
  if (
    demonstrative.key === 'that' &&
    hasTag(next, 'VBZ') &&
    (next.separator !== '' || precedesObject(words, index + 1))
  ) {
    allowAnalyses(next, ({tag}) => tag === 'VERB');
  }
  // "Does this mean" needs a verb.
  if (QUESTION_AUXILIARY.test(previousKey) && isLikeliestTag(next, 'VB')) {
    allowAnalyses(next, ({tag}) => tag === 'VERB');
  }
};

/** "The storm left thousands homeless" has a verb, because an adjective would precede the noun. */
export const constrainLeft: Constraint = (left, index, words) => {
  const previous = words[index - 1];
  if (
    previous?.separator === '' &&
    !hasTag(previous, 'JJ') &&
    (isLikeliestTag(previous, 'NN') || isLikeliestTag(previous, 'NNS'))
  ) {
    allowAnalyses(left, ({tag}) => tag === 'VERB');
  }
};

/** "It's not like we knew" and "so like we knew" have no verb "like", and "I don't quite like it" has one. */
export const constrainLike: Constraint = (like, index, words) => {
  const auxiliary = words[index - 2];
  const previous = words[index - 1];
  if (
    previous?.separator !== '' ||
    previous.key === 'so' ||
    isAfterBe(words, index)
  ) {
    excludeTag(like, 'VB');
  } else if (
    auxiliary?.key.endsWith("n't") &&
    hasTag(auxiliary, 'MD') &&
    isLikeliestTag(previous, 'RB')
  ) {
    excludeTag(like, 'IN');
  }
};

/** "How long does the trip take" needs a verb after the subject. */
export const constrainQuestion: Constraint = (_auxiliary, index, words) => {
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
export const constrainAfterNot: Constraint = (not, index, words) => {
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
export const constrainCoordination: Constraint = (
  conjunction,
  index,
  words,
) => {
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

/** "They lay the table" has no past of "lie", which takes no object. */
export const constrainLay: Constraint = (lay, index, words) => {
  if (
    PRESENT_SUBJECT.test(words[index - 1]?.key ?? '') &&
    precedesObject(words, index)
  ) {
    excludeTag(lay, 'VBD');
  }
};
