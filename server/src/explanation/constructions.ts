import {
  getNextWord,
  getPreviousWord,
  getPreviousWords,
} from '../extraction/matching/grammar';
import type {Word} from '../extraction/matching/sentenceAnalyzer';
import {hasInanimateSubject} from '../extraction/matching/subject';
import {createWordSet, POSSESSIVES} from '../extraction/matching/wordClasses';
import type {GrammarCue} from '../lexicon/grammarCues';
import {
  type Construction,
  findClausalComplement,
  parseVerb,
} from './verbConstructions';

const MODIFIER_TAGS = createWordSet('ADJ NOUN NUM');
const NEGATION = /^(not|no|never|cannot|hardly|scarcely)$|n't$/;
const MAX_NEGATION_DISTANCE = 3;
/** Words that can precede the first word of a clause. */
const DISCOURSE_MARKERS = createWordSet('and but so now then');

/** A comma can follow an adjective: "a tall, thin man". */
function isModifier(word?: Word): boolean {
  return word?.separator === ','
    ? word.tag === 'ADJ'
    : word?.separator === '' && MODIFIER_TAGS.has(word.tag);
}

function parseNoun(words: Word[], index: number): Construction {
  let startIndex = index;
  while (isModifier(words[startIndex - 1])) {
    startIndex--;
  }
  const {key = '', tag} = getPreviousWord(words, startIndex) ?? {};
  const hasDeterminer = tag === 'DET' || tag === 'PRON';
  const isPlural = words[index]?.bareKey !== words[index]?.lemma;
  const previous = words[index - 1];
  const hasNumber =
    previous?.tag === 'NUM' || /\d$/.test(previous?.separator ?? '');
  const hasPossessor =
    POSSESSIVES.has(key) || (tag !== 'PRON' && key.endsWith("'s"));
  const grammarCues: (GrammarCue | null)[] = [
    isPlural ? '<plural>' : null,
    hasNumber ? '<number>' : null,
    isPlural || hasDeterminer || hasNumber ? null : '<noDeterminer>',
    hasPossessor ? '<possessive>' : null,
    findClausalComplement(words, index),
  ];
  return {
    grammarCues: grammarCues.flatMap(cue => cue ?? []),
    linkedIndex: startIndex - (hasDeterminer ? 2 : 1),
  };
}

function parseModifier(words: Word[], index: number): Construction {
  const nextTag = getNextWord(words, index)?.tag;
  const isAttributive =
    nextTag === 'NOUN' || getPreviousWord(words, index)?.tag === 'DET';
  const grammarCues: GrammarCue[] = [];
  if (nextTag === 'ADJ' || nextTag === 'ADV') {
    grammarCues.push('<adjective>');
  }
  if (words[index]?.tag === 'ADJ') {
    const complement = findClausalComplement(words, index);
    grammarCues.push(
      isAttributive ? '<attributive>' : '<predicative>',
      ...(complement ? [complement] : []),
    );
  }
  return {grammarCues, linkedIndex: null};
}

function parseByTag(words: Word[], index: number): Construction {
  switch (words[index]?.tag) {
    case 'VERB':
    case 'AUX':
      return parseVerb(words, index);
    case 'NOUN':
      return parseNoun(words, index);
    case 'ADJ':
    case 'ADV':
      return parseModifier(words, index);
    default:
      return {grammarCues: [], linkedIndex: null};
  }
}

/** Describes the clause of the word at `index`. `<start>` needs a base form, as in an imperative. */
function listClauseCues(words: Word[], index: number): GrammarCue[] {
  const previousWords = getPreviousWords(words, index, MAX_NEGATION_DISTANCE);
  const cues: (GrammarCue | false)[] = [
    words[index]?.key === words[index]?.lemma &&
      previousWords.every(({key}) => DISCOURSE_MARKERS.has(key)) &&
      '<start>',
    !getNextWord(words, index) &&
      !/\d/.test(words[index]?.separator ?? '') &&
      '<end>',
    previousWords.some(({key}) => NEGATION.test(key)) && '<negative>',
    words[index]?.tag === 'VERB' &&
      hasInanimateSubject(words, index) &&
      '<inanimate>',
  ];
  return cues.filter(cue => cue !== false);
}

/** Reads the construction of the word at `wordIndexes` from the tags around it. An expression has none. */
export function parseConstruction(
  words: Word[],
  wordIndexes: number[],
): Construction {
  const [index] = wordIndexes;
  if (index === undefined || wordIndexes.length > 1) {
    return {grammarCues: [], linkedIndex: null};
  }
  if (!getPreviousWord(words, index) && !getNextWord(words, index)) {
    return {grammarCues: ['<alone>'], linkedIndex: null};
  }
  const {grammarCues, linkedIndex} = parseByTag(words, index);
  return {
    grammarCues: [...grammarCues, ...listClauseCues(words, index)],
    linkedIndex,
  };
}
