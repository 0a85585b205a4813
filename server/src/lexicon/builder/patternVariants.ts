import {
  ADVERBIAL_PARTICLES,
  isContentWord,
  isParticle,
  PREPOSITIONS,
} from '../../extraction/matching/wordClasses';

const ARTICLE = /^(a|an|the)(\||$)/;
const INTRANSITIVE_VERB = /^(be|come|fall|get|go|have)~/;
const OBJECT_SLOT = /^(\*|someone|something)$/;

/** With this many content words a pattern is no chance combination, so its details may vary. */
const MIN_DISTINCTIVE_WORD_COUNT = 3;

function getFirstWord(part = ''): string {
  return /^[a-z'-]+/.exec(part)?.[0] ?? '';
}

function countContentWords(parts: string[]): number {
  return parts.map(getFirstWord).filter(word => word && isContentWord(word))
    .length;
}

function isAdposition(part?: string): boolean {
  return isParticle(getFirstWord(part)) || PREPOSITIONS.has(getFirstWord(part));
}

/** "bark~ up the wrong tree" also matches "barked up some wrong trees". */
function relaxParts(parts: string[]): string[] {
  if (countContentWords(parts) < MIN_DISTINCTIVE_WORD_COUNT) {
    return parts;
  }
  return parts.map((part, index) => {
    if (index > 0 && (ARTICLE.test(part) || part === "one's")) {
      return "(a|the|this|that|these|those|any|some|no|another|one's)";
    }
    return /^[a-z]+$/.test(part) && isContentWord(part) ? `${part}+` : part;
  });
}

/** "break~ the ice" occurs as "the ice was broken". */
function createPassiveVariant([verb = '', ...parts]: string[]) {
  const objectEnd = [...parts, '<'].findIndex(
    part => /^[<!]/.test(part) || isAdposition(part),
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
    parts.filter(isAdposition).length > 1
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

/** "a bed of roses" occurs after "no", and "open~ a can of worms" after other verbs. */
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
    countContentWords(remainder) >= 2 &&
    remainder.filter(getFirstWord).length >= minLength &&
    !isAdposition(remainder.at(-1));
  return (ARTICLE.test(first) || first.endsWith('~')) && isDistinctive
    ? remainder
    : null;
}

/** "turn~ a blind eye to" occurs without its object. */
function createIntransitiveVariant(parts: string[]) {
  const isPreposition =
    isAdposition(parts.at(-1)) &&
    !ADVERBIAL_PARTICLES.has(getFirstWord(parts.at(-1)));
  return isPreposition && countContentWords(parts) >= MIN_DISTINCTIVE_WORD_COUNT
    ? parts.slice(0, -1)
    : null;
}

/** Returns `source`, and the patterns of the other forms that the expression takes. */
export function listVariants(source: string): string[] {
  const parts = relaxParts(source.split(' '));
  return [
    parts,
    createPassiveVariant(parts),
    createShiftedVariant(parts),
    createHeadlessVariant(source.split(' ')),
    createIntransitiveVariant(parts),
  ].flatMap(variant => variant?.join(' ') ?? []);
}
