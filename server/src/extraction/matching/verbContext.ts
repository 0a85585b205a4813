import {
  getNextWord,
  getPreviousWord,
  isCapitalized,
  isFollowedByObject,
} from './grammar';
import type {Word} from './sentenceAnalyzer';
import {ADVERBIAL_PARTICLES, createWordSet, DETERMINERS} from './wordClasses';

const NOUN_MODIFIER_TAGS = new Set(['ADJ', 'ADP', 'NUM', 'DET', 'NOUN']);
/** Words after which an uninflected form is a noun. */
const NOUN_MARKERS = createWordSet('at for from of with much');
/** Determiners that can also be, or end, a subject. */
const SUBJECT_DETERMINERS = createWordSet('this that all both each');
const BARE_INFINITIVE_VERBS = createWordSet('help dare');
const SINGULAR_AUXILIARIES = createWordSet(
  "is was has does isn't wasn't hasn't doesn't",
);

function isSingularNoun({tag, key, lemma}: Word): boolean {
  return tag === 'NOUN' && key === lemma && key !== 'people';
}

/** Only a verb is likely before "up the" or "out a". */
function precedesParticleAndObject(words: Word[], index: number): boolean {
  return (
    /^(up|out)$/.test(getNextWord(words, index)?.key ?? '') &&
    DETERMINERS.has(getNextWord(words, index + 1)?.key ?? '')
  );
}

/** Accepts "a quick follow up", "check out is at ten", "ordered take out" and "a $50 set up fee". */
function startsCompoundNoun(words: Word[], index: number): boolean {
  if (!ADVERBIAL_PARTICLES.has(getNextWord(words, index)?.key ?? '')) {
    return false;
  }
  const previous = getPreviousWord(words, index);
  const isSubject = SINGULAR_AUXILIARIES.has(
    getNextWord(words, index + 1)?.key ?? '',
  );
  if (!previous) {
    return isSubject || /[$£][\d.,]+$/.test(words[index - 1]?.separator ?? '');
  }
  if (previous.tag === 'VERB') {
    const isPastForm = previous.key.endsWith('ed');
    return (
      isPastForm &&
      !BARE_INFINITIVE_VERBS.has(previous.lemma) &&
      !isFollowedByObject(words, index + 1)
    );
  }
  const determiner = getPreviousWord(words, index - 1)?.key ?? '';
  return DETERMINERS.has(determiner)
    ? isSubject || previous.tag === 'ADJ' || previous.tag === 'ADV'
    : isSubject &&
        (previous.tag === 'ADJ' ||
          previous.key === 'her' ||
          isSingularNoun(previous));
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
  if (
    !isInflected &&
    (NOUN_MARKERS.has(previous?.key ?? '') || startsCompoundNoun(words, index))
  ) {
    return false;
  }
  if (!word || !previous) {
    return true;
  }
  const isGerund = word.key.endsWith('ing');
  if (DETERMINERS.has(previous.key)) {
    return isDistinctive && isGerund;
  }
  if (word.tag === 'VERB' || word.tag === 'AUX' || isGerund || isDistinctive) {
    return true;
  }
  // A finite verb cannot follow "be": "there were signs up".
  if (previous.forms.includes('be') && isInflected && word.key.endsWith('s')) {
    return false;
  }
  return (
    previous.key === 'to' ||
    precedesParticleAndObject(words, index) ||
    (isInflected && SUBJECT_DETERMINERS.has(previous.key)) ||
    (!NOUN_MODIFIER_TAGS.has(previous.tag) && !isCapitalized(word))
  );
}
