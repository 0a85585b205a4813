import {
  findObjectEnd,
  getNextWord,
  isPassive,
  isSForm,
} from '../extraction/matching/grammar';
import type {Word} from '../extraction/matching/sentenceAnalyzer';
import {
  createWordSet,
  OBJECT_PRONOUNS,
  REFLEXIVES,
  SUBJECT_PRONOUNS,
} from '../extraction/matching/wordClasses';
import type {GrammarCue} from '../lexicon/grammarCues';

/** How a word is used in its sentence. */
export interface Construction {
  grammarCues: GrammarCue[];
  /** Where its preposition would be: after a verb's object, or before a noun's determiner. */
  linkedIndex: number | null;
}

const CLAUSE_OPENERS = createWordSet('whether if why how what where');
/** These start a clause whose subject precedes the verb: "which he thought would help". */
const MODALS = createWordSet('would should could might must will');
const PERSONAL_OBJECTS = createWordSet(
  'me you him her us someone anyone everyone people',
);

function isVerb(word?: Word): boolean {
  return word?.tag === 'VERB' || word?.tag === 'AUX';
}

function skipAdverbs(words: Word[], index: number): number {
  let lastIndex = index;
  while (getNextWord(words, lastIndex)?.tag === 'ADV') {
    lastIndex++;
  }
  return lastIndex;
}

/** The tagger can read "that" as a determiner where none is possible: "found that children read". */
function isConjunction(words: Word[], index: number): boolean {
  const next = getNextWord(words, index);
  return (
    words[index]?.tag === 'SCONJ' ||
    next?.tag === 'PRON' ||
    (next?.tag === 'NOUN' && next.key !== next.lemma)
  );
}

/** Classifies an infinitive or a clause that starts after `index`. */
export function findClausalComplement(
  words: Word[],
  index: number,
): GrammarCue | null {
  const next = getNextWord(words, index);
  if (next?.key === 'to' && isVerb(getNextWord(words, index + 1))) {
    return '<infinitive>';
  }
  return next?.key === 'that' && isConjunction(words, index + 1)
    ? '<clause>'
    : null;
}

/** Classifies the noun phrase between `verbIndex` and `endIndex` by what follows its head. */
function classifyObject(
  words: Word[],
  verbIndex: number,
  endIndex: number,
): GrammarCue {
  const [first, ...others] = words.slice(verbIndex + 1, endIndex);
  const next = getNextWord(words, endIndex - 1);
  const isPronoun = OBJECT_PRONOUNS.has(first?.key ?? '');
  if (next?.tag === 'AUX' || (next?.tag === 'VERB' && isSForm(next))) {
    return '<clause>';
  }
  if (
    findClausalComplement(words, endIndex - 1) === '<infinitive>' ||
    (next?.tag === 'VERB' && next.key === next.lemma)
  ) {
    return '<objectInfinitive>';
  }
  // The tagger finds an adjective in "found the quiet".
  if (others.at(-1)?.tag === 'ADJ' && words[endIndex - 2]?.tag !== 'DET') {
    return '<objectAdjective>';
  }
  return others.some(({key}) => isPronoun || /^an?$/.test(key)) ||
    (/^(this|that)$/.test(first?.key ?? '') && others[0]?.key === 'the')
    ? '<twoObjects>'
    : '<object>';
}

function classifyOtherComplement(words: Word[], index: number): GrammarCue {
  const lastIndex = skipAdverbs(words, index);
  const {key = '', tag} = getNextWord(words, lastIndex) ?? {};
  const clausalComplement = findClausalComplement(words, lastIndex);
  if (isPassive(words, index) || key === 'by') {
    return '<passive>';
  }
  if (clausalComplement) {
    return clausalComplement;
  }
  if (
    CLAUSE_OPENERS.has(key) ||
    SUBJECT_PRONOUNS.has(key) ||
    tag === 'PRON' ||
    MODALS.has(key)
  ) {
    return '<clause>';
  }
  if (tag === 'VERB' && key.endsWith('ing')) {
    return '<gerund>';
  }
  if (tag === 'VERB' && words[index]?.lemma === 'get') {
    return '<participle>';
  }
  return tag === 'ADJ' ? '<adjective>' : '<intransitive>';
}

/** Accepts the verbs of `"No!" cried Tom`, `"No," he cried` and `he cried, "No!"`. */
function isBesideQuotation(words: Word[], index: number): boolean {
  return words
    .slice(Math.max(index - 2, 0), index + 1)
    .some(({separator}) => /[,:!?]\s*["“”‘’]/.test(separator));
}

export function parseVerb(words: Word[], index: number): Construction {
  if (isBesideQuotation(words, index)) {
    return {grammarCues: ['<quotation>'], linkedIndex: null};
  }
  const endIndex = findObjectEnd(words, index);
  if (endIndex === null || findClausalComplement(words, index)) {
    const lastIndex = skipAdverbs(words, index);
    const cue = classifyOtherComplement(words, index);
    // "Was told to wait" is the passive of "told him to wait".
    const hasObjectInfinitive =
      cue === '<passive>' &&
      findClausalComplement(words, lastIndex) === '<infinitive>';
    return {
      grammarCues: hasObjectInfinitive ? [cue, '<objectInfinitive>'] : [cue],
      linkedIndex: lastIndex + 1,
    };
  }
  const grammarCues = [classifyObject(words, index, endIndex)];
  const {key = '', tag} = words[index + 1] ?? {};
  const isPerson =
    tag === 'PROPN' || (tag !== 'DET' && PERSONAL_OBJECTS.has(key));
  // "Call me Sam" is no evidence for the sense of "call me".
  if (isPerson && grammarCues[0] !== '<twoObjects>') {
    grammarCues.push('<person>');
  }
  if (REFLEXIVES.has(key)) {
    grammarCues.push('<reflexive>');
  }
  return {grammarCues, linkedIndex: endIndex};
}
