import {isKeyword} from './cues';
import {findObjectEnd, getNextWord} from './grammar';
import type {Word} from './sentenceAnalyzer';
import {
  createWordSet,
  DIRECTED_MOTION_VERBS,
  isParticle,
  PATH_NOUNS,
} from './wordClasses';

const PATH_PREPOSITIONS = createWordSet('up down off');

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
  const verbForms = words[wordIndexes[0] ?? 0]?.forms ?? [];
  const isMotion =
    object.length > 0 &&
    PATH_PREPOSITIONS.has(particle) &&
    verbForms.some(form => DIRECTED_MOTION_VERBS.has(form));
  const isPath =
    object[0]?.key === 'the' && PATH_NOUNS.has(object[1]?.key ?? '');
  return (
    (isOutOf || isMotion || isPath) &&
    !object.some(word => word.tag === 'NOUN' && isKeyword(cues, word))
  );
}
