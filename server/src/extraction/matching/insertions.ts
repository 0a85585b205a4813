import {getPreviousWord, isFollowedByObject, isPassive} from './grammar';
import {isNounPhrase, isPossessorPhrase} from './nounPhrase';
import {getParticleType} from './particleType';
import type {GapElement, WordElement} from './pattern';
import type {Attempt} from './patternEnd';
import type {Word} from './sentenceAnalyzer';
import {
  createWordSet,
  DETERMINERS,
  isAdposition,
  isContentWord,
  isParticle,
  TIME_NOUNS,
  VERB_GROUP_TAGS,
} from './wordClasses';

const MAX_AUXILIARY_COUNT = 4;

/** Words that can come between a verb and its particle: "pick it right up". */
const PARTICLE_MODIFIERS = createWordSet(
  'right straight back all way completely totally halfway',
);
const RELATIVE_PRONOUN = /^(that|which)$/;
const PERSONAL_PRONOUN = /^(i|you|he|she|it|we|they)('|$)/;

/** Accepts "rely heavily on", "pick it right up", "moved back in" and "went straight to his head", but not "came slowly up". */
function canPrecedeAdposition(
  {pattern, words}: Attempt,
  index: number,
  adposition: string,
): boolean {
  const {key = '', tag} = words[index] ?? {};
  if (PARTICLE_MODIFIERS.has(key) && isParticle(adposition)) {
    return (
      key !== 'back' ||
      pattern.isSeparable ||
      getParticleType(pattern, words, index + 1) === 'adverb'
    );
  }
  return (
    (!pattern.isSeparable &&
      tag === 'ADV' &&
      key.endsWith('ly') &&
      getParticleType(pattern, words, index + 1) !== 'particle') ||
    (pattern.contentWordCount > 1 && /^(right|straight)$/.test(key))
  );
}

/** Tells whether the word at `index` can be skipped before `element`: "take good care of", "is not supposed to". */
export function isModifier(
  attempt: Attempt,
  {keys: [nextKey = '']}: WordElement,
  index: number,
): boolean {
  const {pattern, words, startIndex} = attempt;
  const previous = words[index - 1];
  const word = words[index];
  if (!word || !previous || index === startIndex || !pattern.allowsModifiers) {
    return false;
  }
  if (previous.forms.includes('be')) {
    return word.tag === 'ADV';
  }
  if (isAdposition(nextKey)) {
    return canPrecedeAdposition(attempt, index, nextKey);
  }
  const followsDeterminer =
    DETERMINERS.has(previous.key) || previous.key === 'her';
  const joinsAdjectives =
    word.key === 'and' &&
    previous.tag === 'ADJ' &&
    words[index + 1]?.key !== nextKey;
  return (
    isContentWord(nextKey) &&
    (word.tag === 'ADJ' ||
      word.tag === 'ADV' ||
      joinsAdjectives ||
      (followsDeterminer &&
        isContentWord(word.key) &&
        pattern.elements.length > 3))
  );
}

/** Accepts what links an object to its later verb: "the ice was broken", "the strings that he had pulled". */
function linksObjectToVerb(words: Word[], start: number, end: number): boolean {
  const clauseStart =
    start + Number(RELATIVE_PRONOUN.test(words[start]?.key ?? ''));
  const hasSubject =
    clauseStart < end && PERSONAL_PRONOUN.test(words[clauseStart]?.key ?? '');
  const auxiliaries = words.slice(clauseStart + Number(hasSubject), end);
  const noun = words[start - 1]?.key ?? '';
  // In "the time he took" and "the way he made it" the noun is an adverbial.
  const isRelativeClause =
    getPreviousWord(words, start - 1)?.key === 'the' &&
    !TIME_NOUNS.has(noun) &&
    !/^(way|place)$/.test(noun);
  return (
    (hasSubject
      ? isRelativeClause &&
        !words[end]?.forms.includes('have') &&
        !isPassive(words, end) &&
        !isFollowedByObject(words, end)
      : isPassive(words, end)) &&
    auxiliaries.length <= MAX_AUXILIARY_COUNT &&
    auxiliaries.every(
      ({tag, lemma}) => VERB_GROUP_TAGS.has(tag) || lemma === 'have',
    )
  );
}

/** Tells whether the words in [`start`, `end`) can fill a gap. */
export function canFillGap(
  {type}: GapElement,
  words: Word[],
  start: number,
  end: number,
): boolean {
  switch (type) {
    case 'auxiliary':
      return linksObjectToVerb(words, start, end);
    case 'object':
      return isNounPhrase(words.slice(start, end));
    case 'possessor':
      return isPossessorPhrase(words.slice(start, end));
  }
}

/** A passive verb needs no object ("was talked into it"), and after "have" no auxiliary ("had his leg pulled"). */
export function canOmitGap(
  {pattern, words, startIndex}: Attempt,
  elementIndex: number,
  index: number,
): boolean {
  switch (pattern.elements[elementIndex]?.type) {
    case 'object':
      return elementIndex === 1 && isPassive(words, startIndex);
    case 'auxiliary':
      return (
        DETERMINERS.has(words[startIndex - 1]?.key ?? '') &&
        /^(have|get)$/.test(words[startIndex - 2]?.lemma ?? '') &&
        words[index]?.tag !== 'NOUN'
      );
    default:
      return false;
  }
}
