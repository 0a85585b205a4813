import {MAX_ADVERBIAL_LENGTH, startsAdverbial} from './adverbials';
import {
  getNextWord,
  getNextWords,
  getPreviousWord,
  getPreviousWords,
  hasGap,
  isFollowedByNumber,
  isFollowedByObject,
  isPassive,
} from './grammar';
import type {Pattern} from './pattern';
import type {Word} from './sentenceAnalyzer';
import {
  ADVERBIAL_PARTICLES,
  AMBIGUOUS_PARTICLES,
  CALENDAR_NOUNS,
  createWordSet,
  OBJECT_PRONOUNS,
  TIME_NOUNS,
} from './wordClasses';

/** Enough for "what website did you" before a verb. */
const MAX_FRONTED_OBJECT_DISTANCE = 6;

const OPPOSITE_PARTICLES = new Map([
  ['up', 'down'],
  ['in', 'out'],
  ['back', 'forth'],
]);
/** Words that form an adverb of place with a preceding particle: "down south". */
const DIRECTION_WORDS = createWordSet('north south east west front');
const ESTIMATE_WORDS = createWordSet(
  'about around nearly almost half several twice',
);
const UNIT_NOUNS = createWordSet(
  'foot inch mile meter metre pound dozen hundred thousand million third quarter',
);
/** Words that form a fixed phrase with a preceding "on". */
const ON_COMPLEMENTS = createWordSet(
  'average behalf board display earth fire foot here hold holiday purpose sale schedule site there time top vacation',
);
const IRREGULAR_PARTICIPLE = /(en|wn)$/;

/** Accepts what follows the "up to" at `index` in "up to ten", "up to half" and "up to an hour". */
function precedesLimit(words: Word[], index: number): boolean {
  const [first, second] = getNextWords(words, index, 2);
  const unit = /^an?$/.test(first?.key ?? '') ? (second?.key ?? '') : '';
  return (
    isFollowedByNumber(words, index) ||
    ESTIMATE_WORDS.has(first?.key ?? '') ||
    TIME_NOUNS.has(unit) ||
    UNIT_NOUNS.has(unit)
  );
}

/** Accepts the first word of "up to ten", "up and down", "out there", "back on" and "down south". */
export function startsFixedAdverb(
  pattern: Pattern,
  words: Word[],
  index: number,
): boolean {
  const particle = words[index]?.key ?? '';
  const next = getNextWord(words, index);
  const afterNext = getNextWord(words, index + 1);
  switch (next?.key) {
    case undefined:
      return false;
    case 'to':
      return particle === 'up' && precedesLimit(words, index + 1);
    case 'and':
      return OPPOSITE_PARTICLES.get(particle) === (afterNext?.key ?? '');
    case 'there':
      return (
        particle === 'out' && pattern.isSeparable && afterNext?.tag !== 'AUX'
      );
    case 'on':
      return particle === 'back' && pattern.isSeparable && !afterNext;
    default:
      return (
        (particle === 'back' && ADVERBIAL_PARTICLES.has(next?.key ?? '')) ||
        (particle !== 'off' &&
          DIRECTION_WORDS.has(next?.key ?? '') &&
          afterNext?.tag !== 'NOUN')
      );
  }
}

/** Accepts the first word of "in 1999", "on Monday", "in a few days" and "on vacation". */
function startsFixedPhrase(
  pattern: Pattern,
  words: Word[],
  index: number,
): boolean {
  const {key: particle = '', separator = ''} = words[index] ?? {};
  const nextWords = getNextWords(words, index, MAX_ADVERBIAL_LENGTH);
  const {key = '', tag} = nextWords[0] ?? {};
  // A counted noun can be the object: "took on 20 workers".
  const isCountedObject =
    particle === 'on' && tag === 'NOUN' && key.endsWith('s');
  return (
    (/^[\d$£]/.test(separator) && !isCountedObject) ||
    CALENDAR_NOUNS.has(key) ||
    (particle === 'on' &&
      pattern.isSeparable &&
      ON_COMPLEMENTS.has(key) &&
      nextWords[1]?.tag !== 'NOUN') ||
    (particle === 'in' &&
      (/^an?$/.test(key) || (tag === 'NUM' && nextWords[1]?.key !== 'by')) &&
      startsAdverbial(nextWords))
  );
}

/** Tells whether an object precedes the verb's subject: "the trip we went on", "which site did you go on". */
function hasFrontedObject(words: Word[], verbIndex: number): boolean {
  const [subject, ...earlierWords] = getPreviousWords(
    words,
    verbIndex,
    MAX_FRONTED_OBJECT_DISTANCE,
  ).filter(({tag, key}) => tag !== 'AUX' && key !== 'that');
  const [noun, ...modifiers] = earlierWords;
  return (
    /^(i|you|he|she|we|they)$/.test(subject?.key ?? '') &&
    noun?.tag === 'NOUN' &&
    !TIME_NOUNS.has(noun.lemma) &&
    !/^(way|reason|fact|end)$/.test(noun.key) &&
    modifiers.slice(0, 2).some(({key}) => /^(the|what|which)$/.test(key))
  );
}

/** Accepts a passive without its auxiliary: "pictures taken on my phone". */
function isReducedPassive(words: Word[], verbIndex: number): boolean {
  const {key = '', lemma} = words[verbIndex] ?? {};
  return (
    key !== lemma &&
    IRREGULAR_PARTICIPLE.test(key) &&
    getPreviousWord(words, verbIndex)?.tag === 'NOUN'
  );
}

/** Tells whether the word at `index` belongs to a noun phrase, and not to the verb at `verbIndex`. */
export function isPreposition(
  pattern: Pattern,
  words: Word[],
  verbIndex: number,
  index: number,
): boolean {
  const particle = words[index]?.key ?? '';
  const {key: nextKey = '', tag: nextTag} = getNextWord(words, index) ?? {};
  const isAmbiguous = AMBIGUOUS_PARTICLES.has(particle);
  const isSeparated = hasGap(words, verbIndex, index);
  const isEstimate =
    pattern.isIntransitive &&
    /^(about|around|over)$/.test(particle) &&
    nextTag === 'NUM';
  if (isAmbiguous && (isEstimate || startsFixedPhrase(pattern, words, index))) {
    return true;
  }
  if (!isFollowedByObject(words, index)) {
    return (
      particle === 'on' &&
      (pattern.isIntransitive || (pattern.isSeparable && isSeparated)) &&
      hasFrontedObject(words, verbIndex)
    );
  }
  if (!pattern.isSeparable) {
    return false;
  }
  // A verb has one object, and a pronoun object precedes the particle.
  if (isAmbiguous || particle === 'off' || particle === 'down') {
    return (
      isSeparated ||
      isPassive(words, verbIndex) ||
      isReducedPassive(words, verbIndex) ||
      OBJECT_PRONOUNS.has(nextKey)
    );
  }
  // The particle of "drives a pick up truck" is part of a compound.
  return isSeparated && nextTag === 'NOUN' && words[index - 1]?.tag === 'NOUN';
}
