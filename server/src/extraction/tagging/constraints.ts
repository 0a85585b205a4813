import {type Analysis, type Tag, TAGS} from './tags';

export interface AmbiguousWord {
  key: string;
  analyses: Analysis[];
  /** The punctuation and digits after the word. */
  separator: string;
}

function hasTag(word: AmbiguousWord, tag: Tag): boolean {
  return word.analyses.some(({tagIndex}) => TAGS[tagIndex] === tag);
}

function excludeTag(word: AmbiguousWord, tag: Tag): Analysis[] {
  return word.analyses.filter(({tagIndex}) => TAGS[tagIndex] !== tag);
}

/** Returns the analyses of `word` that its neighbors allow, by rules that tag bigrams cannot express. */
export function constrainAnalyses(
  previousWord: AmbiguousWord | undefined,
  word: AmbiguousWord,
  nextWord: AmbiguousWord | undefined,
): Analysis[] {
  if (word.analyses.length === 1 || word.separator !== '' || !nextWord) {
    return word.analyses;
  }
  // "This works" has no determiner, because a plural would need "these". "By this means" has one.
  if (
    (word.key === 'this' || word.key === 'that') &&
    previousWord?.key !== 'by' &&
    hasTag(nextWord, 'VBZ')
  ) {
    return excludeTag(word, 'DT');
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
