import {getNextWord, getPreviousWord, isCapitalized, isSForm} from './grammar';
import {
  getDefaultTag,
  isNounUse,
  isSingularNoun,
  precedesParticle,
  VERB_MARKERS,
} from './nounUse';
import type {Word} from './sentenceAnalyzer';
import {followsAgreeingSubject} from './subject';
import {createWordSet, DETERMINERS, OBJECT_PRONOUNS} from './wordClasses';

const NOUN_MODIFIER_TAGS = new Set(['ADJ', 'ADP', 'NUM', 'DET', 'NOUN']);
/** Determiners that can also be, or end, a subject. */
const SUBJECT_DETERMINERS = createWordSet('this that all both each');
/** Only a verb is likely before "up the" or "out a". */
function precedesParticleAndObject(words: Word[], index: number): boolean {
  return (
    /^(up|out)$/.test(getNextWord(words, index)?.key ?? '') &&
    DETERMINERS.has(getNextWord(words, index + 1)?.key ?? '')
  );
}

/** Accepts the "back" of "came back down", "is back up" and "put it back up". */
function isAdverbBack(words: Word[], index: number): boolean {
  const previous = getPreviousWord(words, index);
  if (words[index]?.key !== 'back' || !previous) {
    return false;
  }
  const governor = OBJECT_PRONOUNS.has(previous.key)
    ? getPreviousWord(words, index - 1)
    : previous;
  return (
    previous.forms.includes('be') ||
    isSingularNoun(previous) ||
    /^(right|straight)$/.test(previous.key) ||
    (governor?.tag === 'VERB' &&
      !/^(please|help|let|make)$/.test(governor.lemma))
  );
}

/** Accepts "hands down" and "2 points up", which have neither a subject nor an object. */
function isBarePlural(words: Word[], index: number): boolean {
  const word = words[index];
  const previous = getPreviousWord(words, index);
  return (
    word !== undefined &&
    (!previous || (previous.tag === 'CCONJ' && word.tag !== 'VERB')) &&
    isSForm(word) &&
    precedesParticle(words, index) &&
    getDefaultTag(word) !== 'VERB' &&
    !getNextWord(words, index + 1)
  );
}

/** Accepts "the setting up of" and "a messed up plan". */
function isNominalizedOrAttributive(words: Word[], index: number): boolean {
  const key = words[index]?.key ?? '';
  const next = precedesParticle(words, index)
    ? getNextWord(words, index + 1)
    : undefined;
  return key.endsWith('ing')
    ? next?.key === 'of'
    : /[^e]ed$/.test(key) && next?.tag === 'NOUN';
}

/** The tagger can confuse verbs and nouns, so the adjacent words decide too. */
export function canBeVerb(
  words: Word[],
  index: number,
  isDistinctive: boolean,
): boolean {
  const word = words[index];
  const previous = getPreviousWord(words, index);
  const isInflected = word?.baseForms.some(form => form !== word.key);
  if (!isInflected && isNounUse(words, index)) {
    return false;
  }
  if (isAdverbBack(words, index) || isBarePlural(words, index)) {
    return false;
  }
  if (!word || !previous) {
    return true;
  }
  const isGerund = word.key.endsWith('ing');
  if (DETERMINERS.has(previous.key)) {
    return (
      (isDistinctive && isGerund) || isNominalizedOrAttributive(words, index)
    );
  }
  if (word.tag === 'VERB' || word.tag === 'AUX' || isGerund || isDistinctive) {
    return true;
  }
  // An adjective starts the object of "leave dry food out".
  if (
    word.tag === 'ADJ' &&
    previous.tag === 'VERB' &&
    getNextWord(words, index)?.tag === 'NOUN'
  ) {
    return false;
  }
  // A finite verb cannot follow "be": "there were signs up".
  if (previous.forms.includes('be') && isSForm(word)) {
    return false;
  }
  return (
    previous.key === 'to' ||
    (VERB_MARKERS.has(previous.key) && !isInflected) ||
    (precedesParticle(words, index) && followsAgreeingSubject(words, index)) ||
    precedesParticleAndObject(words, index) ||
    (isInflected && SUBJECT_DETERMINERS.has(previous.key)) ||
    (!NOUN_MODIFIER_TAGS.has(previous.tag) && !isCapitalized(word))
  );
}
