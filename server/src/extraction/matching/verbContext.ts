import {
  getNextWord,
  getNextWords,
  getPreviousWord,
  isCapitalized,
  isFollowedByObject,
  isPassive,
  isSForm,
} from './grammar';
import type {Word} from './sentenceAnalyzer';
import {followsAgreeingSubject} from './subject';
import {
  ADVERBIAL_PARTICLES,
  createWordSet,
  DETERMINERS,
  OBJECT_PRONOUNS,
} from './wordClasses';

const NOUN_MODIFIER_TAGS = new Set(['ADJ', 'ADP', 'NUM', 'DET', 'NOUN']);
/** Words after which an uninflected form is a noun. */
const NOUN_MARKERS = createWordSet('at for from of with much any');
/** Determiners that can also be, or end, a subject. */
const SUBJECT_DETERMINERS = createWordSet('this that all both each');
/** Modifiers that can also precede an uninflected verb: "better hurry up", "many end up here". */
const VERB_MARKERS = createWordSet('first next best better likely many both');
const BARE_INFINITIVE_VERBS = createWordSet(
  'help dare go come let make have do please pray say try',
);
const SINGULAR_AUXILIARIES = createWordSet(
  "is was has does isn't wasn't hasn't doesn't",
);

function isSingularNoun({tag, key, lemma}: Word): boolean {
  return tag === 'NOUN' && key === lemma && key !== 'people';
}

function precedesParticle(words: Word[], index: number): boolean {
  return ADVERBIAL_PARTICLES.has(getNextWord(words, index)?.key ?? '');
}

/** Only a verb is likely before "up the" or "out a". */
function precedesParticleAndObject(words: Word[], index: number): boolean {
  return (
    /^(up|out)$/.test(getNextWord(words, index)?.key ?? '') &&
    DETERMINERS.has(getNextWord(words, index + 1)?.key ?? '')
  );
}

/** Returns the word's likeliest tag without context. */
function getDefaultTag({analyses}: Word) {
  return analyses.reduce((best, analysis) =>
    analysis.score > best.score ? analysis : best,
  ).tag;
}

/** Accepts "check out is at ten", "start up costs are high" and "a $50 set up fee". */
function startsClauseAsNoun(words: Word[], index: number): boolean {
  const [, first, second] = getNextWords(words, index, 3);
  return (
    SINGULAR_AUXILIARIES.has(first?.key ?? '') ||
    (first?.tag === 'NOUN' && second?.tag === 'AUX') ||
    /[$£][\d.,]+$/.test(words[index - 1]?.separator ?? '')
  );
}

/** Accepts "a quick follow up", "late check out is extra" and "ordered take out". */
function startsCompoundNoun(words: Word[], index: number): boolean {
  if (!precedesParticle(words, index)) {
    return false;
  }
  const previous = getPreviousWord(words, index);
  if (!previous) {
    return startsClauseAsNoun(words, index);
  }
  const hasObject = isFollowedByObject(words, index + 1);
  if (previous.tag === 'VERB' || previous.key === 'some') {
    return (
      !BARE_INFINITIVE_VERBS.has(previous.lemma) &&
      (!hasObject || getNextWord(words, index + 1)?.tag === 'NOUN') &&
      !isPassive(words, index)
    );
  }
  const isSubject = SINGULAR_AUXILIARIES.has(
    getNextWord(words, index + 1)?.key ?? '',
  );
  const beforePrevious = getPreviousWord(words, index - 1);
  if (DETERMINERS.has(beforePrevious?.key ?? '')) {
    return isSubject || previous.tag === 'ADJ' || previous.tag === 'ADV';
  }
  if (
    previous.tag === 'ADJ' ||
    (getDefaultTag(previous) === 'ADJ' && !previous.key.endsWith('ly')) ||
    previous.key === 'her'
  ) {
    return (
      isSubject ||
      (!beforePrevious && !hasObject && !VERB_MARKERS.has(previous.key))
    );
  }
  return isSubject && isSingularNoun(previous);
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
  const previousTag = getPreviousWord(words, index)?.tag ?? 'CCONJ';
  return (
    word !== undefined &&
    previousTag === 'CCONJ' &&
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
  if (
    !isInflected &&
    (NOUN_MARKERS.has(previous?.key ?? '') || startsCompoundNoun(words, index))
  ) {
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
