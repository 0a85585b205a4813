import {
  getNextWord,
  getPreviousWord,
  isCapitalized,
  isGerund,
  isPassive,
  isSForm,
} from './grammar';
import {
  BARE_INFINITIVE_VERBS,
  endsHedge,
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
/** Words that start an object, besides the determiners. */
const OBJECT_STARTS = createWordSet(
  'this these those some what how why whether',
);
/** Adverbs that are also verbs with a particle: "back up", "even out", "well up". */
const VERB_LIKE_ADVERBS = createWordSet('back even well');

/** Only a verb is likely before "up the", "out how" or "up being". */
function precedesParticleAndObject(words: Word[], index: number): boolean {
  const particle = getNextWord(words, index)?.key;
  const next = getNextWord(words, index + 1);
  return (
    (particle === 'up' || particle === 'out') &&
    next !== undefined &&
    (DETERMINERS.has(next.key) || OBJECT_STARTS.has(next.key) || isGerund(next))
  );
}

/** Accepts the first word of "even out" in "isn't even out", and the "back" of "came back down" and "put it back up". */
function isAdverb(words: Word[], index: number): boolean {
  const key = words[index]?.key ?? '';
  const previous = getPreviousWord(words, index);
  if (!VERB_LIKE_ADVERBS.has(key) || !previous) {
    return false;
  }
  if (isPassive(words, index)) {
    return true;
  }
  if (key !== 'back') {
    return false;
  }
  const governor = OBJECT_PRONOUNS.has(previous.key)
    ? getPreviousWord(words, index - 1)
    : previous;
  return (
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
  if (previous && endsHedge(words, index - 1)) {
    return true;
  }
  if (!isInflected && isNounUse(words, index)) {
    return false;
  }
  if (isAdverb(words, index) || isBarePlural(words, index)) {
    return false;
  }
  if (!word || !previous) {
    return true;
  }
  const isIngForm = word.key.endsWith('ing');
  if (DETERMINERS.has(previous.key)) {
    return (
      (isDistinctive && isIngForm) || isNominalizedOrAttributive(words, index)
    );
  }
  if (word.tag === 'VERB' || word.tag === 'AUX' || isIngForm || isDistinctive) {
    return true;
  }
  // The word starts an object in "leave dry food out" and "expect cuts in May".
  if (
    previous.tag === 'VERB' &&
    (word.tag === 'ADJ'
      ? getNextWord(words, index)?.tag === 'NOUN'
      : word.tag === 'NOUN' &&
        !precedesParticle(words, index) &&
        !BARE_INFINITIVE_VERBS.has(previous.lemma))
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
