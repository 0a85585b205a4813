import {getPreviousWords, isSForm} from './grammar';
import type {Word} from './sentenceAnalyzer';
import {createWordSet, NOMINAL_TAGS, VERB_GROUP_TAGS} from './wordClasses';

const MAX_SUBJECT_DISTANCE = 6;

const INANIMATE_PRONOUNS = createWordSet(
  "it it's it'll this that that's which everything nothing something anything what whatever",
);
const ANIMATE_NOUNS = createWordSet(
  'people person child kid baby boy girl guy lady friend family wife husband son mom mum dad parent aunt uncle cousin boss staff crew team police nurse chef cook maid servant guard guest student fellow crowd king queen captain cat dog bird animal',
);
/** The endings of most other words for people: "driver", "doctor", "dentist". */
const AGENT_SUFFIX = /(er|or|man|ist|ian|ee|ress)$/;
/** Common words for things that have one of those endings. */
const INANIMATE_NOUNS = createWordSet(
  'alternator answer charger coffee color compressor computer cover door dryer error fee filter generator heater letter list matter meter monitor motor number offer order paper poster power printer quarter router sensor server sticker summer timer tower trailer tree water weather winter',
);
const ABSTRACT_SUFFIX = /(ment|[st]ion|ity|ness|ance|ing|ship)$/;
/** Words whose noun phrase takes an infinitive: "let the engine warm up", "why does my screen freeze up". */
const INFINITIVE_GOVERNORS = createWordSet(
  "let lets letting help helps helped see saw watch watching does doesn't didn't will won't would can could should",
);
const PLURAL_NOUNS = createWordSet('people police children men women');
const CLAUSE_BOUNDARY_TAGS = createWordSet('SCONJ CCONJ ADV ADP');
/** Verbs that pass their subject to the next verb: "rents keep going up". */
const RAISING_VERBS = createWordSet('keep start begin continue seem go expect');

/** Tells whether the subject of the verb at `index` is clearly not a person or an animal. */
export function hasInanimateSubject(words: Word[], index: number): boolean {
  const subject = getPreviousWords(words, index, MAX_SUBJECT_DISTANCE).find(
    ({tag, lemma}) => !VERB_GROUP_TAGS.has(tag) && !RAISING_VERBS.has(lemma),
  );
  if (!subject) {
    return false;
  }
  // The tagger can take a noun for a name at the start of a sentence: "Rates went up".
  const isNoun =
    subject.tag === 'NOUN' ||
    (subject === words[0] &&
      (isSForm(subject) || ABSTRACT_SUFFIX.test(subject.key)));
  return isNoun
    ? !subject.forms.some(
        form =>
          ANIMATE_NOUNS.has(form) ||
          (AGENT_SUFFIX.test(form) && !INANIMATE_NOUNS.has(form)),
      )
    : INANIMATE_PRONOUNS.has(subject.key);
}

/** The tagger can take a noun for an adjective if it takes the next word for a noun: "an expert points out". */
function canEndSubject({key, tag, analyses}: Word): boolean {
  return tag === 'ADJ'
    ? analyses.some(analysis => analysis.tag === 'NOUN')
    : tag === 'NOUN' || tag === 'PROPN' || key === 'one';
}

/** Tells whether a clause starts with a noun phrase that agrees with the word at `index` as its verb. */
export function followsAgreeingSubject(words: Word[], index: number): boolean {
  const previousWords = getPreviousWords(words, index, MAX_SUBJECT_DISTANCE);
  const [head] = previousWords;
  const verb = words[index];
  if (!verb || !head || !canEndSubject(head)) {
    return false;
  }
  const boundary = previousWords.find(
    ({tag}) => !NOMINAL_TAGS.has(tag) && tag !== 'ADJ',
  );
  if (INFINITIVE_GOVERNORS.has(boundary?.key ?? '')) {
    return !isSForm(verb);
  }
  const isPlural = isSForm(head) || PLURAL_NOUNS.has(head.key);
  return (
    (!boundary || CLAUSE_BOUNDARY_TAGS.has(boundary.tag)) &&
    isPlural !== isSForm(verb)
  );
}
