import {getNextWord, listObjectWords} from './grammar';
import type {Word} from './sentenceAnalyzer';
import {createWordSet, SPATIAL_PARTICLES} from './wordClasses';

const PLACE_PREPOSITIONS = createWordSet('at by in near to');
/** Verbs after which "out" can mean "outdoors". */
const POSITION_VERBS = createWordSet(
  'keep lay leave live play put set sit sleep stand wait work',
);
const OUTDOOR_NOUNS = createWordSet(
  'backyard balcony barn beach cold country countryside curb deck desert driveway field garage garden hall hallway heat lawn open pasture patio pool porch rain snow street suburb sun wood yard',
);
/** The nouns that end an adverbial of place, time or manner after each preposition. */
const ADJUNCT_NOUNS_BY_PREPOSITION = new Map([
  ['on', createWordSet('avenue basis occasion road side street way weekend')],
  ['in', createWordSet('hurry manner panic way')],
]);

/** Accepts the first word of "on several occasions", "on Main Street" and "in a panic". */
export function startsAdjunct(words: Word[], index: number): boolean {
  const nouns = ADJUNCT_NOUNS_BY_PREPOSITION.get(words[index]?.key ?? '');
  return nouns?.has(listObjectWords(words, index).at(-1)?.lemma ?? '') ?? false;
}

/** Accepts the first word of "out in the rain" and "out on the porch". */
function startsOutdoorPlace(words: Word[], index: number): boolean {
  return (
    words[index]?.key === 'out' &&
    /^(in|on|by)$/.test(getNextWord(words, index)?.key ?? '') &&
    OUTDOOR_NOUNS.has(listObjectWords(words, index + 1).at(-1)?.lemma ?? '')
  );
}

/** Tells whether a particle can start an adverbial of place: "called a shop up in Vermont", "got down here", "stood out in the rain". */
export function precedesLocation(
  words: Word[],
  wordIndexes: number[],
): boolean {
  const [verbIndex = 0, particleIndex = 0] = wordIndexes;
  const next = getNextWord(words, particleIndex);
  if (
    wordIndexes.length > 2 ||
    !next ||
    !SPATIAL_PARTICLES.has(words[particleIndex]?.key ?? '')
  ) {
    return false;
  }
  const verbLemma = words[verbIndex]?.lemma ?? '';
  if (
    POSITION_VERBS.has(verbLemma) &&
    startsOutdoorPlace(words, particleIndex)
  ) {
    return true;
  }
  const isDeictic = next.key === 'here' || next.key === 'there';
  if (particleIndex === verbIndex + 1) {
    return isDeictic && verbLemma === 'get';
  }
  // An indefinite object usually follows a true particle.
  const isIndefinite = /^an?$/.test(words[verbIndex + 1]?.key ?? '');
  return (
    words[particleIndex - 1]?.tag === 'NOUN' &&
    (isDeictic ||
      (isIndefinite && next.tag === 'ADP' && PLACE_PREPOSITIONS.has(next.key)))
  );
}
