import {parsePattern, type Pattern} from './pattern';
import {isContentWord, isParticle, PREPOSITIONS} from './wordClasses';

const ARTICLE = /^(a|an|the)(\||$)/;

function getFirstWord(part: string): string {
  return /^[a-z'-]+/.exec(part)?.[0] ?? '';
}

function countContentWords(parts: string[]): number {
  return parts.map(getFirstWord).filter(word => word && isContentWord(word))
    .length;
}

/** "break~ the ice" becomes "the ice be~ break~". */
function createPassiveVariant([verb = '', ...parts]: string[]):
  string[] | null {
  const objectEnd = [...parts, '<'].findIndex(
    part =>
      /^[<!]/.test(part) ||
      isParticle(getFirstWord(part)) ||
      PREPOSITIONS.has(getFirstWord(part)),
  );
  const object = parts
    .slice(0, objectEnd)
    .filter(part => !part.startsWith('('));
  const isFixedObject =
    countContentWords(object) > 0 &&
    !object.some(part => /^(\*|some(one|thing)$)/.test(part));
  if (
    !verb.endsWith('~') ||
    /^(be|have|get|go|come|fall)~/.test(verb) ||
    !isFixedObject
  ) {
    return null;
  }
  const subject = object.map(part => part.replace("someone's", "one's"));
  const complement = parts.slice(objectEnd).filter(part => part !== '<end>');
  return [...subject, '<passive>', verb, ...complement];
}

/** "a bed of roses" also occurs after "no", and "be~ all ears" after a comma. */
function createShortVariant([first = '', ...parts]: string[]): string[] | null {
  const isDistinctive =
    countContentWords(parts) >= 2 && parts.length >= (first === 'be~' ? 3 : 2);
  const startsWithWord = /^(?!some(one|thing))[a-z]/.test(parts[0] ?? '');
  return (first === 'be~' || ARTICLE.test(first)) &&
    isDistinctive &&
    startsWithWord
    ? parts
    : null;
}

/** Returns the pattern of `source`, and those of the other forms that the expression takes. */
export function parseVariants(source: string): Pattern[] {
  const parts = source.split(' ');
  return [
    parts,
    createPassiveVariant(parts),
    createShortVariant(parts),
  ].flatMap(variant => (variant ? parsePattern(variant.join(' ')) : []));
}
