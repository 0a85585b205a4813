import {
  findObjectEnd,
  getNextWord,
  getPreviousWord,
  isPassive,
} from '../extraction/matching/grammar';
import type {Word} from '../extraction/matching/sentenceAnalyzer';
import {
  createWordSet,
  OBJECT_PRONOUNS,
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
const PERSONAL_OBJECTS = createWordSet(
  'me you him her us someone anyone everyone people',
);
const MODIFIER_TAGS = createWordSet('ADJ NOUN NUM');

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

/** Classifies an infinitive or a clause that starts after `index`. */
function findClausalComplement(
  words: Word[],
  index: number,
): GrammarCue | null {
  const next = getNextWord(words, index);
  if (next?.key === 'to' && isVerb(getNextWord(words, index + 1))) {
    return '<infinitive>';
  }
  return next?.key === 'that' && next.tag === 'SCONJ' ? '<clause>' : null;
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
  if (next?.tag === 'AUX') {
    return '<clause>';
  }
  if (
    findClausalComplement(words, endIndex - 1) === '<infinitive>' ||
    (next?.tag === 'VERB' && next.key === next.lemma)
  ) {
    return '<objectInfinitive>';
  }
  if (others.at(-1)?.tag === 'ADJ') {
    return '<objectAdjective>';
  }
  return others.some(({key}) => isPronoun || /^an?$/.test(key))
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
  if (CLAUSE_OPENERS.has(key) || SUBJECT_PRONOUNS.has(key) || tag === 'PRON') {
    return '<clause>';
  }
  if (tag === 'VERB' && key.endsWith('ing')) {
    return '<gerund>';
  }
  return tag === 'ADJ' ? '<adjective>' : '<intransitive>';
}

/** Accepts the verbs of `"No!" cried Tom`, `"No," he cried` and `he cried, "No!"`. */
function isBesideQuotation(words: Word[], index: number): boolean {
  return words
    .slice(Math.max(index - 2, 0), index + 1)
    .some(({separator}) => /[,:!?]\s*["“”‘’]/.test(separator));
}

function parseVerb(words: Word[], index: number): Construction {
  if (isBesideQuotation(words, index)) {
    return {grammarCues: ['<quotation>'], linkedIndex: null};
  }
  const endIndex = findObjectEnd(words, index);
  if (endIndex === null) {
    return {
      grammarCues: [classifyOtherComplement(words, index)],
      linkedIndex: skipAdverbs(words, index) + 1,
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
  return {grammarCues, linkedIndex: endIndex};
}

function parseNoun(words: Word[], index: number): Construction {
  let startIndex = index;
  while (MODIFIER_TAGS.has(getPreviousWord(words, startIndex)?.tag ?? '')) {
    startIndex--;
  }
  const {tag} = getPreviousWord(words, startIndex) ?? {};
  const hasDeterminer = tag === 'DET' || tag === 'PRON';
  const isPlural = words[index]?.bareKey !== words[index]?.lemma;
  const previous = words[index - 1];
  const hasNumber =
    previous?.tag === 'NUM' || /\d$/.test(previous?.separator ?? '');
  const grammarCues: (GrammarCue | null)[] = [
    isPlural ? '<plural>' : null,
    hasNumber ? '<number>' : null,
    isPlural || hasDeterminer ? null : '<noDeterminer>',
    findClausalComplement(words, index),
  ];
  return {
    grammarCues: grammarCues.flatMap(cue => cue ?? []),
    linkedIndex: startIndex - (hasDeterminer ? 2 : 1),
  };
}

function parseAdjective(words: Word[], index: number): Construction {
  const complement = findClausalComplement(words, index);
  return {
    grammarCues: complement ? [complement] : [],
    linkedIndex: null,
  };
}

/** Reads the construction of the word at `wordIndexes` from the tags around it. An expression has none. */
export function parseConstruction(
  words: Word[],
  wordIndexes: number[],
): Construction {
  const [index = -1] = wordIndexes.length === 1 ? wordIndexes : [];
  if (
    words[index] &&
    !getPreviousWord(words, index) &&
    !getNextWord(words, index)
  ) {
    return {grammarCues: ['<alone>'], linkedIndex: null};
  }
  switch (words[index]?.tag) {
    case 'VERB':
    case 'AUX':
      return parseVerb(words, index);
    case 'NOUN':
      return parseNoun(words, index);
    case 'ADJ':
      return parseAdjective(words, index);
    default:
      return {grammarCues: [], linkedIndex: null};
  }
}
