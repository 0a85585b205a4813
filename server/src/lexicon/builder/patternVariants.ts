import {
  ADVERBIAL_PARTICLES,
  isAdposition,
  isContentWord,
} from '../../extraction/matching/wordClasses';

const ARTICLE = /^(a|an|the)(\||$)/;
const INTRANSITIVE_VERB = /^(be|come|fall|get|go|have)~/;
const OBJECT_SLOT = /^(\*|someone|something)$/;
const POSSESSIVE_SLOT = /^(some)?one's$/;
/** "the+", "one's+" or "(some+)". The group is the determiner without its mark. */
const VARIABLE_DETERMINER = /^(\(?(?:an?|the|some|one's|someone's))\+/;
/** Matches "a few", "a lot of", "all of your" and no determiner at all. */
const ANY_DETERMINER_PARTS = [
  '(all|most|half|much|such|too)',
  '(of)',
  "(a|the|this|that|these|those|any|some|no|every|another|one's)",
  '(few|little|lot|bit|many|several)',
  '(of)',
];

/** With this many content words a pattern is no chance combination, so its details may vary. */
const MIN_DISTINCTIVE_WORD_COUNT = 3;

function getFirstWord(part = ''): string {
  return /^[a-z'-]+/.exec(part)?.[0] ?? '';
}

function countContentWords(parts: string[]): number {
  return parts.map(getFirstWord).filter(word => word && isContentWord(word))
    .length;
}

function isAdpositionPart(part?: string): boolean {
  return isAdposition(getFirstWord(part));
}

function markInflection(part: string): string {
  return /^[a-z]+$/.test(part) && isContentWord(part) ? `${part}+` : part;
}

/** "lose~ one's head" also matches "lost their heads". */
function inflectPossessedNouns(parts: string[]): string[] {
  return parts.map((part, index) =>
    POSSESSIVE_SLOT.test(parts[index - 1] ?? '')
      ? part.replace(/^[a-z]+$/, '$&+')
      : part,
  );
}

/** "fall~ on deaf ears" also matches "fell upon deaf ears". */
function addUpon(parts: string[]): string[] {
  return countContentWords(parts) < 2
    ? parts
    : parts.map(part => (part === 'on' ? 'on|upon' : part));
}

/** "bark~ up the wrong tree" also matches "barked up some wrong trees". */
function relaxParts(parts: string[]): string[] {
  if (countContentWords(parts) < MIN_DISTINCTIVE_WORD_COUNT) {
    return parts;
  }
  return parts.flatMap((part, index) =>
    index > 0 && (ARTICLE.test(part) || part === "one's")
      ? ANY_DETERMINER_PARTS
      : markInflection(part),
  );
}

/** "weather~ the+ storm" occurs as "weathered many storms". */
function createDeterminerVariant(parts: string[]) {
  const index = parts.findIndex(part => VARIABLE_DETERMINER.test(part));
  return index < 0
    ? null
    : [
        ...parts.slice(0, index),
        ...ANY_DETERMINER_PARTS,
        ...parts.slice(index + 1).map(markInflection),
      ];
}

/** "whet~ someone's appetite" occurs as "whetted the appetite of investors". */
function createOfPhraseVariant(parts: string[]) {
  return parts.at(-2) === "someone's" && countContentWords(parts) >= 2
    ? [...parts.with(-2, 'the'), 'of']
    : null;
}

/** "make~ someone's blood boil" occurs as "makes the blood boil". */
function createImpersonalVariant(parts: string[]) {
  const index = parts.indexOf("someone's");
  return index > 0 && countContentWords(parts) >= MIN_DISTINCTIVE_WORD_COUNT
    ? parts.with(index, 'the')
    : null;
}

/** "low-hanging fruit" occurs as "low hanging fruit". Other alternatives of that word are dropped. */
function createUnhyphenatedVariant(parts: string[]) {
  const index = parts.findIndex(part => getFirstWord(part).includes('-'));
  return index < 0 || parts[index]?.endsWith('~')
    ? null
    : parts.toSpliced(
        index,
        1,
        ...getFirstWord(parts[index]).split('-').filter(Boolean),
      );
}

/** "the coast is clear" occurs as "the coast's clear". */
function createContractedVariant(parts: string[]) {
  const index = parts.findIndex(part => getFirstWord(part) === 'is');
  const subject = getFirstWord(parts[index - 1]);
  return subject ? parts.toSpliced(index - 1, 2, `${subject}'s`) : null;
}

/** "break~ the ice" occurs as "the ice was broken". */
function createPassiveVariant([verb = '', ...parts]: string[]) {
  const objectEnd = [...parts, '<'].findIndex(
    part => /^[<!]/.test(part) || isAdpositionPart(part),
  );
  const object = parts
    .slice(0, objectEnd)
    .filter(part => !/^\(|one's$/.test(part) && !ARTICLE.test(part));
  const complement = parts.slice(objectEnd).filter(part => part !== '<end>');
  const hasFixedObject =
    countContentWords(object) > 0 &&
    !object.some(part => OBJECT_SLOT.test(part));
  return verb.endsWith('~') && !INTRANSITIVE_VERB.test(verb) && hasFixedObject
    ? [...object, '<passive>', verb, ...complement]
    : null;
}

/** "roll~ up one's sleeves" occurs as "rolled his sleeves up", and the reverse. */
function createShiftedVariant([verb = '', ...parts]: string[]) {
  const [first = '', last = ''] = [parts[0], parts.at(-1)];
  if (
    !verb.endsWith('~') ||
    countContentWords(parts) === 0 ||
    parts.filter(isAdpositionPart).length > 1
  ) {
    return null;
  }
  if (ADVERBIAL_PARTICLES.has(first)) {
    return [verb, ...parts.slice(1), first];
  }
  return ADVERBIAL_PARTICLES.has(last)
    ? [verb, last, ...parts.slice(0, -1)]
    : null;
}

/** "a bed of roses" occurs after "no", and "open~ a can of worms" after other verbs. "like a dog" is too common. */
function createHeadlessVariant([first = '', ...parts]: string[]) {
  const startIndex = parts.findIndex(
    part =>
      /^[a-z]/.test(part) &&
      !ARTICLE.test(part) &&
      !/^(some)?(one|thing)/.test(part),
  );
  const remainder = parts.slice(startIndex);
  const minLength = ARTICLE.test(first) ? 2 : 3;
  const isDistinctive =
    countContentWords(remainder.filter(part => part !== 'like')) >= 2 &&
    remainder.filter(getFirstWord).length >= minLength &&
    !isAdpositionPart(remainder.at(-1));
  if (!isDistinctive || !(ARTICLE.test(first) || first.endsWith('~'))) {
    return null;
  }
  // The noun after "a" can be plural: "slaps in the face".
  return /^an?$/.test(first)
    ? remainder.with(0, markInflection(remainder[0] ?? ''))
    : remainder;
}

/** "turn~ a blind eye to" occurs without its object. */
function createIntransitiveVariant(parts: string[]) {
  const isPreposition =
    isAdpositionPart(parts.at(-1)) &&
    !ADVERBIAL_PARTICLES.has(getFirstWord(parts.at(-1)));
  return isPreposition && countContentWords(parts) >= MIN_DISTINCTIVE_WORD_COUNT
    ? parts.slice(0, -1)
    : null;
}

/** Returns `source`, and the patterns of the other forms that the expression takes. */
export function listVariants(source: string): string[] {
  const markedParts = source.split(' ');
  const strictParts = inflectPossessedNouns(
    markedParts.map(part => part.replace(VARIABLE_DETERMINER, '$1')),
  );
  const parts = relaxParts(addUpon(strictParts));
  const shiftedParts = createShiftedVariant(parts);
  return [
    parts,
    createPassiveVariant(parts) ?? createPassiveVariant(shiftedParts ?? []),
    shiftedParts,
    createHeadlessVariant(strictParts),
    createIntransitiveVariant(parts),
    createDeterminerVariant(markedParts),
    createOfPhraseVariant(parts),
    createImpersonalVariant(parts),
    createUnhyphenatedVariant(parts),
    createContractedVariant(parts),
  ].flatMap(variant => variant?.join(' ') ?? []);
}
