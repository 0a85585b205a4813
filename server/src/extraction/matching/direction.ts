import {isKeyword} from './cues';
import {precedesAmount} from './fixedPhrases';
import {getNextWord, isPassive, listObjectWords} from './grammar';
import {getParticleType} from './particleType';
import type {Pattern} from './pattern';
import type {Word} from './sentenceAnalyzer';
import {
  AMBIGUOUS_PARTICLES,
  createWordSet,
  DIRECTED_MOTION_VERBS,
  isParticle,
  SPATIAL_PARTICLES,
} from './wordClasses';

const PATH_PREPOSITIONS = createWordSet('up down off');
/** Nouns after which a particle gives a direction: "look up the street". */
const PATH_NOUNS = createWordSet(
  'street road lane path avenue stair stairs steps staircase ladder hill mountain slope river stream hall hallway corridor aisle chimney window door coast highway trail block valley drain freeway driveway alley sidewalk ramp toilet loo cliff',
);
/** Verbs of motion that also have transitive senses: "drive up prices". */
const OTHER_MOTION_VERBS = createWordSet('drive get head move spring step');
/** Verbs that move their object, which only "up" and "down" give a direction. */
const TRANSPORT_VERBS = createWordSet('bring carry send take');
const GAZE_VERBS = createWordSet('gaze glance look stare');
/** Transitive verbs that can also take a path. After the others it is an object: "shut down the highway". */
const PATH_VERBS = new Set([
  ...DIRECTED_MOTION_VERBS,
  ...OTHER_MOTION_VERBS,
  ...TRANSPORT_VERBS,
  ...GAZE_VERBS,
  ...'back call charge cut dash drag drop flush hike live pass point pour pull push roll shout slip speed start throw toss turn wash work'.split(
    ' ',
  ),
]);
/** Objects that make "take" a verb of motion. */
const JOURNEY_NOUNS = createWordSet(
  'bus cab taxi train subway ferry shuttle elevator ride drive walk stroll',
);
const GOAL_WORDS = createWordSet(
  'to into onto toward towards from through here there',
);

function isFormOfAny(verbs: ReadonlySet<string>, word?: Word): boolean {
  return word?.forms.some(form => verbs.has(form)) ?? false;
}

/** Only a preposition takes the objects in "mix in a bowl" and "settled in the valley". */
function acceptsObject(
  pattern: Pattern,
  words: Word[],
  index: number,
): boolean {
  if (pattern.isSeparable) {
    return !pattern.isIntransitive;
  }
  // The matcher has checked an intransitive pattern, which a vocative can follow.
  return (
    pattern.isIntransitive ||
    pattern.elements.length > 2 ||
    !AMBIGUOUS_PARTICLES.has(words[index]?.key ?? '') ||
    getParticleType(pattern, words, index) === 'preposition'
  );
}

/**
 * Tells whether the match ends with a particle that gives a direction: "look up
 * the street", "run down her cheeks", "pass out of the room", "mix in a bowl". It does
 * not if its object is one of `cues`: "check out of the hotel", "mix in the flour".
 */
export function isDirectionalUse(
  pattern: Pattern,
  cues: string,
  words: Word[],
  wordIndexes: number[],
): boolean {
  const particleIndex = wordIndexes.at(-1) ?? 0;
  const particle = words[particleIndex]?.key ?? '';
  if (!isParticle(particle)) {
    return false;
  }
  const isOutOf =
    (particle === 'out' || particle === 'off') &&
    getNextWord(words, particleIndex)?.key === 'of' &&
    pattern.markedParticleType !== 'preposition' &&
    pattern.contentWordCount < 2;
  if (isOutOf && !wordIndexes.includes(particleIndex - 1)) {
    return true;
  }
  const object = listObjectWords(words, particleIndex + (isOutOf ? 1 : 0));
  const verb = words[wordIndexes[0] ?? 0];
  const isMotion =
    object.length > 0 &&
    PATH_PREPOSITIONS.has(particle) &&
    !precedesAmount(words, particleIndex) &&
    isFormOfAny(DIRECTED_MOTION_VERBS, verb);
  const isPath =
    object[0]?.tag === 'DET' &&
    PATH_NOUNS.has(object[1]?.key ?? '') &&
    (!pattern.isSeparable ||
      verb?.tag === 'NOUN' ||
      isFormOfAny(PATH_VERBS, verb));
  const hasUnexpectedObject =
    object.length > 0 && !acceptsObject(pattern, words, particleIndex);
  return (
    (isOutOf || isMotion || isPath || hasUnexpectedObject) &&
    !object.some(word => word.tag === 'NOUN' && isKeyword(cues, word))
  );
}

/** Tells whether a verb and its particle point to a place: "drove up to Boston", "took a cab out to the airport". */
export function precedesGoal(words: Word[], wordIndexes: number[]): boolean {
  const [verbIndex = 0, particleIndex = 0] = wordIndexes;
  const next = getNextWord(words, particleIndex);
  const verb = words[verbIndex];
  const particle = words[particleIndex]?.key ?? '';
  if (wordIndexes.length > 2 || !next || !SPATIAL_PARTICLES.has(particle)) {
    return false;
  }
  if (!GOAL_WORDS.has(next.key)) {
    return false;
  }
  if (
    verb?.lemma === 'take' &&
    (JOURNEY_NOUNS.has(words[particleIndex - 1]?.key ?? '') ||
      (particle === 'over' && particleIndex > verbIndex + 1))
  ) {
    return true;
  }
  if (isFormOfAny(DIRECTED_MOTION_VERBS, verb)) {
    return true;
  }
  // The other verbs keep their sense before an origin or an infinitive: "stepped down from his post".
  if (next.key === 'from' || next.tag === 'PART') {
    return false;
  }
  return isFormOfAny(TRANSPORT_VERBS, verb)
    ? PATH_PREPOSITIONS.has(particle)
    : isFormOfAny(OTHER_MOTION_VERBS, verb);
}

/** Accepts "looked down at her" and "looked up and smiled". */
export function isGaze(words: Word[], wordIndexes: number[]): boolean {
  const [verbIndex = 0, particleIndex = 0] = wordIndexes;
  const verb = words[verbIndex];
  if (
    wordIndexes.length > 2 ||
    particleIndex > verbIndex + 1 ||
    !SPATIAL_PARTICLES.has(words[particleIndex]?.key ?? '') ||
    !isFormOfAny(GAZE_VERBS, verb)
  ) {
    return false;
  }
  const nextKey = getNextWord(words, particleIndex)?.key ?? '';
  const isInflected = verb?.key !== verb?.lemma;
  return (
    nextKey === 'at' ||
    GOAL_WORDS.has(nextKey) ||
    (isInflected && /^(and|)$/.test(nextKey) && !isPassive(words, verbIndex))
  );
}
