import {type Analysis, type Tag, TAGS} from './tags';

export interface AmbiguousWord {
  key: string;
  analyses: Analysis[];
  /** The punctuation and digits after the word. */
  separator: string;
}

const DEGREE_WORD = /^(how|very|too)$/;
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

function excludeTag(word: AmbiguousWord, tag: Tag): Analysis[] {
  return word.analyses.filter(({tagIndex}) => TAGS[tagIndex] !== tag);
}

function isDemonstrative({key}: AmbiguousWord): boolean {
  return key === 'this' || key === 'that';
}

/** Returns the analyses of `word`, at `index` in `words`, that its neighbors allow by rules that tag bigrams cannot express. */
export function constrainAnalyses(
  word: AmbiguousWord,
  index: number,
  words: AmbiguousWord[],
): Analysis[] {
  if (word.analyses.length === 1) {
    return word.analyses;
  }
  const previousWord = index > 0 ? words[index - 1] : undefined;
  // "Does this mean" needs a verb.
  if (
    previousWord?.separator === '' &&
    isDemonstrative(previousWord) &&
    QUESTION_AUXILIARY.test(words[index - 2]?.key ?? '') &&
    isLikeliestTag(word, 'VB')
  ) {
    return word.analyses.filter(({tag}) => tag === 'VERB');
  }
  const nextWord = words[index + 1];
  if (word.separator !== '' || !nextWord) {
    return word.analyses;
  }
  // "This works" has no determiner, because a plural would need "these". "By this means" has one.
  if (
    isDemonstrative(word) &&
    previousWord?.key !== 'by' &&
    hasTag(nextWord, 'VBZ')
  ) {
    return excludeTag(word, 'DT');
  }
  // "How calm everything is" has an adjective, not a verb with its object.
  if (
    previousWord?.separator === '' &&
    DEGREE_WORD.test(previousWord.key) &&
    isLikeliestTag(word, 'JJ')
  ) {
    return word.analyses.filter(({tag}) => tag !== 'VERB' && tag !== 'NOUN');
  }
  // "The average of" needs a noun.
  if (
    nextWord.key === 'of' &&
    previousWord &&
    hasTag(previousWord, 'ARTICLE') &&
    hasTag(word, 'NN')
  ) {
    return excludeTag(word, 'JJ');
  }
  return word.analyses;
}
