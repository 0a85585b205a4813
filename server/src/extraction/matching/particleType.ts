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
/** Verbs that take the noun after "in", "on" or "over" as their own object. */
const TRANSITIVE_VERBS = createWordSet(
  'cash dig draw hand put throw toss turn',
);

/** Accepts the patterns of "depend on", "cut back (on)" and "walk over someone". */
function expectsObject(pattern: Pattern, key: string): boolean {
  const {elements, isSeparable} = pattern;
  const lastElement = elements.at(-1);
  if (lastElement?.type !== 'word') {
    return true;
  }
  return lastElement.keys.includes(key)
    ? lastElement.isOptional ||
        !(isSeparable || pattern.isIntransitive || pattern.mustEndClause)
    : !isAdposition(lastElement.keys[0] ?? '');
}

/** Accepts "get off the ground", "drive him up the wall", "sleep on it" and "keep an eye on", but not "throw in the towel". */
function isPrepositionInIdiom(
  pattern: Pattern,
  words: Word[],
  index: number,
): boolean {
  const previous = words[index - 1];
  const verb = previous?.tag === 'VERB' ? previous.lemma : null;
  const hasObject = isFollowedByObject(words, index);
  if (ADVERBIAL_PARTICLES.has(words[index]?.key ?? '')) {
    return (
      hasObject && (!verb || verb === 'get' || DIRECTED_MOTION_VERBS.has(verb))
    );
  }
  // No object follows in "know what's going on".
  if (verb === 'go') {
    return hasObject;
  }
  // The passive "was put on trial" has its object elsewhere.
  const hasGap = pattern.elements[1]?.type === 'object';
  return hasGap || !TRANSITIVE_VERBS.has(verb ?? '');
}

function governsNoun(pattern: Pattern, words: Word[], index: number): boolean {
  const key = words[index]?.key ?? '';
  if (key === 'out') {
    return getNextWord(words, index)?.key === 'of';
  }
  return pattern.contentWordCount > 1
    ? isPrepositionInIdiom(pattern, words, index)
    : !ADVERBIAL_PARTICLES.has(key) && expectsObject(pattern, key);
}

/** Accepts "go down in flames", "come out on top" and "be up to", which are figurative only as a whole. */
function keepsDirection({elements: [first], contentWordCount}: Pattern) {
  const verb = first?.type === 'word' ? (first.keys[0] ?? '') : '';
  return (
    verb === 'be' || (contentWordCount > 1 && DIRECTED_MOTION_VERBS.has(verb))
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
  if (governsNoun(pattern, words, index)) {
    return 'preposition';
  }
  return IDIOMATIC_PARTICLES.has(key) && !keepsDirection(pattern)
    ? 'particle'
    : 'adverb';
}
