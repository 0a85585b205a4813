import {
  getNextWord,
  getNextWords,
  getPreviousWord,
  isFollowedByObject,
  isPassive,
} from './grammar';
import type {Word} from './sentenceAnalyzer';
import {ADVERBIAL_PARTICLES, createWordSet, DETERMINERS} from './wordClasses';

/** Words after which an uninflected form is a noun. */
const NOUN_MARKERS = createWordSet(
  'after at before during for from of with without much any',
);
/** Modifiers that can also precede an uninflected verb: "better hurry up", "many end up here". */
export const VERB_MARKERS = createWordSet(
  'first next best better least likely many both',
);
export const BARE_INFINITIVE_VERBS = createWordSet(
  'help dare go come let make have do please pray say try',
);
const SINGULAR_AUXILIARIES = createWordSet(
  "is was has does isn't wasn't hasn't doesn't",
);

/** Verbs that form a noun with "in" or "on": "check in", "add on". */
const COMPOUND_STEMS = createWordSet('add check log move plug sign trade');
/** Verbs after which an adjective starts the object: "offers free pick up". */
const PROVISION_VERBS = createWordSet('have include offer provide');

export function isSingularNoun({tag, key, lemma}: Word): boolean {
  return tag === 'NOUN' && key === lemma && key !== 'people';
}

export function precedesParticle(words: Word[], index: number): boolean {
  return ADVERBIAL_PARTICLES.has(getNextWord(words, index)?.key ?? '');
}

/** Returns the word's likeliest tag without context. */
export function getDefaultTag({analyses}: Word) {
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
  const isCompoundStem =
    COMPOUND_STEMS.has(words[index]?.key ?? '') &&
    /^(in|on)$/.test(getNextWord(words, index)?.key ?? '');
  if (!isCompoundStem && !precedesParticle(words, index)) {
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
    const startsNounPhrase =
      !beforePrevious ||
      (previous.key !== 'her' && PROVISION_VERBS.has(beforePrevious.lemma)) ||
      NOUN_MARKERS.has(beforePrevious.key);
    return (
      isSubject ||
      (startsNounPhrase && !hasObject && !VERB_MARKERS.has(previous.key))
    );
  }
  return isSubject && isSingularNoun(previous);
}

/** Tells whether an adverb of two words ends at `index`: "we kind of", unlike "this kind of", and "pretty much". */
export function endsHedge(words: Word[], index: number): boolean {
  const {key} = getPreviousWord(words, index) ?? {};
  if (words[index]?.key !== 'of') {
    return key === 'pretty' && words[index]?.key === 'much';
  }
  const {tag} = getPreviousWord(words, index - 1) ?? {};
  return (key === 'kind' || key === 'sort') && tag !== 'DET' && tag !== 'ADJ';
}

/** Tells whether the uninflected word at `index` is a noun, alone or with its particle. */
export function isNounUse(words: Word[], index: number): boolean {
  return (
    NOUN_MARKERS.has(getPreviousWord(words, index)?.key ?? '') ||
    startsCompoundNoun(words, index)
  );
}
