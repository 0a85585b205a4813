import {isKeyword} from './cues';
import {findObjectEnd, getNextWord} from './grammar';
import type {Word} from './sentenceAnalyzer';
import {createWordSet, isParticle} from './wordClasses';

const PATH_PREPOSITIONS = createWordSet('up down off');
/** Nouns after which a particle gives a direction: "look up the street". */
const PATH_NOUNS = createWordSet(
  'street road lane path avenue stair stairs steps staircase ladder hill mountain slope river stream hall hallway corridor aisle chimney window door coast highway trail',
);
/** Verbs whose particle gives a direction if an object follows: "fell off his bike". */
const DIRECTED_MOTION_VERBS = createWordSet(
  'bounce climb come crawl drift drip fall flow fly go hop hurry jump leap march race ride run rush sail slide stroll swim trickle tumble walk wander',
);
/** Verbs of motion that also have transitive senses: "drive up prices". */
const OTHER_MOTION_VERBS = createWordSet('drive head move spring step');
/** Verbs that move their object, which only "up" and "down" give a direction. */
const TRANSPORT_VERBS = createWordSet('bring carry send take');
const GAZE_VERBS = createWordSet('gaze glance look stare');
const GOAL_WORDS = createWordSet(
  'to into onto toward towards from through here there',
);

function isFormOfAny(verbs: ReadonlySet<string>, word?: Word): boolean {
  return word?.forms.some(form => verbs.has(form)) ?? false;
}

function listObjectWords(words: Word[], index: number): Word[] {
  return words.slice(index + 1, findObjectEnd(words, index) ?? 0);
}

/**
 * Tells whether the match ends with a particle that gives a direction: "look up
 * the street", "run down her cheeks", "pass out of the room". It does not if its
 * object is one of `cues`: "seal off the street", "check out of the hotel".
 */
export function isDirectionalUse(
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
    particle === 'out' && getNextWord(words, particleIndex)?.key === 'of';
  if (isOutOf && !wordIndexes.includes(particleIndex - 1)) {
    return true;
  }
  const object = listObjectWords(words, particleIndex + (isOutOf ? 1 : 0));
  const isMotion =
    object.length > 0 &&
    PATH_PREPOSITIONS.has(particle) &&
    isFormOfAny(DIRECTED_MOTION_VERBS, words[wordIndexes[0] ?? 0]);
  const isPath =
    object[0]?.key === 'the' && PATH_NOUNS.has(object[1]?.key ?? '');
  return (
    (isOutOf || isMotion || isPath) &&
    !object.some(word => word.tag === 'NOUN' && isKeyword(cues, word))
  );
}

/** Tells whether a verb and its particle point to a place: "drove up to Boston", "bring it down here", "looked up at her". */
export function precedesGoal(words: Word[], wordIndexes: number[]): boolean {
  const [verbIndex = 0, particleIndex = 0] = wordIndexes;
  const next = getNextWord(words, particleIndex);
  const verb = words[verbIndex];
  const particle = words[particleIndex]?.key ?? '';
  if (wordIndexes.length > 2 || !next || !/^(up|down|out)$/.test(particle)) {
    return false;
  }
  if (isFormOfAny(GAZE_VERBS, verb)) {
    return (
      particleIndex === verbIndex + 1 &&
      (next.key === 'at' || GOAL_WORDS.has(next.key))
    );
  }
  if (!GOAL_WORDS.has(next.key)) {
    return false;
  }
  return isFormOfAny(TRANSPORT_VERBS, verb)
    ? particle !== 'out' && next.key !== 'from' && next.tag !== 'PART'
    : isFormOfAny(DIRECTED_MOTION_VERBS, verb) ||
        isFormOfAny(OTHER_MOTION_VERBS, verb);
}
