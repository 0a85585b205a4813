import type {PartOfSpeech} from '@phrasetrail/corpus';

import {isKeyword} from '../extraction/matching/cues';
import {getNextWord, hasObject} from '../extraction/matching/grammar';
import {matchSenseRule} from '../extraction/matching/senseRules';
import type {Word} from '../extraction/matching/sentenceAnalyzer';
import type {UniversalTag} from '../extraction/tagging/tags';
import {hasKeyword} from '../lexicon/keywordList';
import {matchCollocation} from './collocations';
import {parseConstruction} from './constructions';
import {type Passage, type TopicWeights, weighTopics} from './passage';
import type {SenseCandidate} from './senseCandidates';
import {type ContextWord, weighContext} from './senseContext';
import type {Construction} from './verbConstructions';

/** Scores are on the scale of the logarithm of a sense's frequency. */
const PART_OF_SPEECH_SCORE = 5;
const CUE_SCORE = 4;
const FUNCTION_WORD_CUE_SCORE = 2;
const GRAMMAR_CUE_SCORE = 2.4;
/** For each unit of specificity, so that "right back" outweighs a wrong part of speech. */
const COLLOCATION_SCORE = 3.8;
const TOPIC_SCORE = 3.6;
/** A word between punctuation marks nearly always has its sense for that use. */
const ALONE_CUE_SCORE = 5;
const COMPLEMENT_SCORE = 1.1;
const KEYWORD_SCORE = 1;
const RELATED_KEYWORD_SCORE = 0.8;
const MATCHED_PATTERN_SCORE = 20;
const MISSING_OBJECT_PENALTY = 2;

const PARTS_OF_SPEECH_BY_TAG: Partial<
  Record<UniversalTag, (PartOfSpeech | null)[]>
> = {
  NOUN: ['n'],
  PROPN: ['n'],
  VERB: ['v'],
  AUX: ['aux', 'v'],
  ADJ: ['adj'],
  ADV: ['adv'],
  PRON: ['pron'],
  DET: ['art', 'pron', 'adj'],
  ADP: ['prep', 'adv'],
  CCONJ: ['conj'],
  SCONJ: ['conj', 'pron'],
  NUM: ['num'],
  INTJ: ['interj'],
};

function listPartsOfSpeech(
  lemma: string,
  {grammarCues}: Construction,
  word?: Word,
): (PartOfSpeech | null)[] {
  // The tagger reads "whale's" as a determiner, but its lemma is a noun.
  const isPossessive =
    word && word.key !== word.bareKey && word.key !== "let's";
  const tag =
    isPossessive && word.contentLemmas.includes(lemma) ? 'NOUN' : word?.tag;
  // The first word of a compound tells its part of speech only if it is a verb.
  const isTagReliable = tag === 'VERB' || !/[ -]/.test(lemma);
  const partsOfSpeech =
    (tag && isTagReliable && PARTS_OF_SPEECH_BY_TAG[tag]) || [];
  if (grammarCues.includes('<alone>')) {
    return [...partsOfSpeech, 'interj'];
  }
  // The tagger finds adjectives in "a pretty strong case" and in "add a constant".
  if (tag === 'ADJ' && grammarCues.includes('<adjective>')) {
    return [...partsOfSpeech, 'adv'];
  }
  return grammarCues.includes('<attributive>') && grammarCues.includes('<end>')
    ? [...partsOfSpeech, 'n']
    : partsOfSpeech;
}

function scoreWord(
  candidate: SenseCandidate,
  {word, isFunctionWord}: ContextWord,
): number {
  if (isKeyword(candidate.cues, word)) {
    return isFunctionWord ? FUNCTION_WORD_CUE_SCORE : CUE_SCORE;
  }
  if (isFunctionWord) {
    return 0;
  }
  if (hasKeyword(candidate.keywords, word.lemma)) {
    return KEYWORD_SCORE;
  }
  return hasKeyword(candidate.relatedKeywords, word.lemma)
    ? RELATED_KEYWORD_SCORE
    : 0;
}

function scoreConstruction(
  {cues, complements}: SenseCandidate,
  {grammarCues}: Construction,
  nextWord?: Word,
): number {
  let score =
    nextWord && hasKeyword(complements, nextWord.key) ? COMPLEMENT_SCORE : 0;
  for (const cue of grammarCues) {
    const cueScore = cue === '<alone>' ? ALONE_CUE_SCORE : GRAMMAR_CUE_SCORE;
    score += hasKeyword(cues, cue) ? cueScore : 0;
    score += hasKeyword(complements, cue) ? COMPLEMENT_SCORE : 0;
  }
  return score;
}

function scoreCollocation(
  {collocations}: SenseCandidate,
  words: Word[],
  index: number,
): number {
  const match = collocations.find(collocation =>
    matchCollocation(collocation, words, index),
  );
  return COLLOCATION_SCORE * (match?.specificity ?? 0);
}

function scoreTopic(
  {cues}: SenseCandidate,
  topicWeights: TopicWeights,
): number {
  let maxWeight = 0;
  for (const [cue, weight] of topicWeights) {
    if (weight > maxWeight && hasKeyword(cues, cue)) {
      maxWeight = weight;
    }
  }
  return TOPIC_SCORE * maxWeight;
}

function scorePattern(
  {rules}: SenseCandidate,
  words: Word[],
  startIndex: number,
): number {
  for (const rule of rules) {
    const endIndex = matchSenseRule(rule, words, startIndex)?.at(-1);
    if (endIndex !== undefined) {
      const lacksObject =
        rule.pattern.isSeparable && !hasObject(words, startIndex, endIndex);
      return (
        MATCHED_PATTERN_SCORE +
        (rule.pattern.needsCue ? CUE_SCORE : 0) -
        (lacksObject ? MISSING_OBJECT_PENALTY : 0)
      );
    }
  }
  return 0;
}

/** Scores the senses of `lemma`, which is at `wordIndexes` in `words`, by all evidence but word vectors. */
export function createSenseScorer(
  lemma: string,
  words: Word[],
  wordIndexes: number[],
  passage?: Passage,
) {
  const [startIndex = -1] = wordIndexes;
  const construction = parseConstruction(words, wordIndexes);
  const partsOfSpeech = listPartsOfSpeech(
    lemma,
    construction,
    words[startIndex],
  );
  const nextWord = getNextWord(words, Math.max(...wordIndexes));
  const contextWords = weighContext(
    lemma,
    words,
    wordIndexes,
    construction.linkedIndex,
  );
  const topicWeights =
    passage?.topicWeights ?? weighTopics(words.map(({key}) => key).join(' '));

  function scoreSense(candidate: SenseCandidate): number {
    let score =
      candidate.priorScore +
      scoreConstruction(candidate, construction, nextWord) +
      scoreCollocation(candidate, words, startIndex) +
      scoreTopic(candidate, topicWeights) +
      scorePattern(candidate, words, startIndex);
    if (partsOfSpeech.includes(candidate.meaning.partOfSpeech)) {
      score += PART_OF_SPEECH_SCORE;
    }
    for (const contextWord of contextWords) {
      score += contextWord.weight * scoreWord(candidate, contextWord);
    }
    return score;
  }

  return {contextWords, scoreSense};
}
