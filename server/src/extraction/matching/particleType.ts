import {getNextWord, isFollowedByObject} from './grammar';
import type {ParticleType, Pattern} from './pattern';
import type {Word} from './sentenceAnalyzer';
import {
  ADVERBIAL_PARTICLES,
  createWordSet,
  DIRECTED_MOTION_VERBS,
  isAdposition,
  isParticle,
} from './wordClasses';

/** The others, such as "back" and "around", usually keep their own meaning. */
const IDIOMATIC_PARTICLES = createWordSet('up out off down in on over');

/** Accepts the patterns of "depend on", "walk over someone" and "keep an eye on". */
function expectsObject(pattern: Pattern, key: string): boolean {
  const {elements, contentWordCount, isSeparable} = pattern;
  const lastElement = elements.findLast(({isOptional}) => !isOptional);
  if (contentWordCount > 1 || lastElement?.type !== 'word') {
    return true;
  }
  return lastElement.keys.includes(key)
    ? !(isSeparable || pattern.isIntransitive || pattern.mustEndClause)
    : !isAdposition(lastElement.keys[0] ?? '');
}

/** Accepts "out of" and, in an idiom, "go off the rails" and "drive him up the wall". */
function governsNoun(pattern: Pattern, words: Word[], index: number): boolean {
  if (words[index]?.key === 'out') {
    return getNextWord(words, index)?.key === 'of';
  }
  const previous = words[index - 1];
  return (
    pattern.contentWordCount > 1 &&
    isFollowedByObject(words, index) &&
    (previous?.tag !== 'VERB' || DIRECTED_MOTION_VERBS.has(previous.lemma))
  );
}

/** Accepts "go down in flames" and "come out on top", which are figurative only as a whole. */
function isMotionIdiom({elements: [verb], contentWordCount}: Pattern): boolean {
  return (
    contentWordCount > 1 &&
    verb?.type === 'word' &&
    DIRECTED_MOTION_VERBS.has(verb.keys[0] ?? '')
  );
}

/** Returns the function of the word at `index` in a match of `pattern`, or null if it is never a particle. */
export function getParticleType(
  pattern: Pattern,
  words: Word[],
  index: number,
): ParticleType | null {
  const key = words[index]?.key ?? '';
  if (!isParticle(key)) {
    return null;
  }
  if (pattern.markedParticleType) {
    return pattern.markedParticleType;
  }
  if (
    ADVERBIAL_PARTICLES.has(key)
      ? governsNoun(pattern, words, index)
      : expectsObject(pattern, key)
  ) {
    return 'preposition';
  }
  return IDIOMATIC_PARTICLES.has(key) && !isMotionIdiom(pattern)
    ? 'particle'
    : 'adverb';
}
