import {FUNCTION_WORDS} from '../wordLists';

export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.split(' '));
}

export const NOMINAL_TAGS = createWordSet('DET PRON NOUN PROPN NUM');
/** The tags of words that cannot continue a noun phrase. */
export const PHRASE_BOUNDARY_TAGS = createWordSet('ADP ADV CCONJ SCONJ');
/** The tags between a subject and its main verb: "has never had to". */
export const VERB_GROUP_TAGS = createWordSet('AUX ADV PART');

export const POSSESSIVES = createWordSet("my your his her its our their one's");
export const REFLEXIVES = createWordSet(
  'myself yourself himself herself itself ourselves yourselves themselves oneself',
);
export const SUBJECT_PRONOUNS = createWordSet('i he she we they there who');
export const OBJECT_PRONOUNS = createWordSet('me you him it us them');
/** Informal text omits the comma before these: "come on man". */
export const VOCATIVES = createWordSet(
  'man dude guys people folks buddy mate baby honey sir',
);

/** Words that only a noun or its modifiers can follow. */
export const DETERMINERS = createWordSet(
  'a an the my your his its our their every no',
);

/** Particles that are usually adverbs. */
export const ADVERBIAL_PARTICLES = createWordSet(
  'up out off down away back apart aside forward forth together ahead',
);
/** Particles that are usually prepositions. */
export const AMBIGUOUS_PARTICLES = createWordSet(
  'in on over through around round about along across by behind',
);
/** Particles that can point to a place: "up to Boston", "out in the yard". */
export const SPATIAL_PARTICLES = createWordSet('up down out over');
export const PREPOSITIONS = createWordSet(
  'at to for from of with without into onto upon against after under beyond within between',
);

/** Verbs whose particle gives a direction if an object follows: "fell off his bike". */
export const DIRECTED_MOTION_VERBS = createWordSet(
  'bounce climb come crawl drift drip fall flow fly go hop hurry jump leap march race ride run rush sail slide stroll swim trickle tumble walk wander',
);

export const TIME_NOUNS = createWordSet(
  'morning afternoon evening night day days week weekend month year years time times while sec second minute minutes hour hours moment summer winter',
);
export const PLACE_NOUNS = createWordSet(
  'room house home building kitchen bedroom bathroom hall office store shop library garden yard park field forest wood street road alley town village cave tunnel water sea river lake',
);
export const CALENDAR_NOUNS = createWordSet(
  'monday tuesday wednesday thursday friday saturday sunday january february april june july august september october november december',
);

/** The dictionaries' placeholders, each with its element in pattern syntax. */
export const SLOTS = new Map([
  ['sb', 'someone'],
  ['somebody', 'someone'],
  ['someone', 'someone'],
  ['sth', 'something'],
  ['something', 'something'],
  ["sb's", "someone's"],
  ["somebody's", "someone's"],
  ["someone's", "someone's"],
]);

export function isSlot(word: string): boolean {
  return SLOTS.has(word) || word === "one's" || word === 'oneself';
}

export function isContentWord(word: string): boolean {
  return !FUNCTION_WORDS.has(word) && !isSlot(word) && !isParticle(word);
}

export function isParticle(word: string): boolean {
  return ADVERBIAL_PARTICLES.has(word) || AMBIGUOUS_PARTICLES.has(word);
}

export function isAdposition(word: string): boolean {
  return isParticle(word) || PREPOSITIONS.has(word);
}
