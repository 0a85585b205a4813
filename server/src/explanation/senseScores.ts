import {isKeyword} from '../extraction/matching/cues';
import {getNextWord, hasObject} from '../extraction/matching/grammar';
import {matchSenseRule} from '../extraction/matching/senseRules';
import type {Word} from '../extraction/matching/sentenceAnalyzer';
import {hasKeyword} from '../lexicon/keywordList';
import {matchCollocation} from './collocations';
import {parseConstruction} from './constructions';
import {createPartOfSpeechScorer} from './partOfSpeechScores';
import type {Passage} from './passage';
import type {SenseCandidate} from './senseCandidates';
import {type ContextWord, weighContext} from './senseContext';
import {sampleTopics, type TopicWeights, weighTopics} from './topics';
import type {Construction} from './verbConstructions';

/** Scores are on the scale of the logarithm of a sense's frequency. */
const CUE_SCORE = 4;
/** For each unit of specificity, so that "right back" outweighs a wrong part of speech. */
const COLLOCATION_SCORE = 3.8;
/** A word between punctuation marks nearly always has its sense for that use. */
const ALONE_CUE_SCORE = 5;
const COMPLEMENT_SCORE = 1.1;
const KEYWORD_SCORE = 1;
const RELATED_KEYWORD_SCORE = 0.8;
const MATCHED_PATTERN_SCORE = 20;
const MISSING_OBJECT_PENALTY = 2;
/** Older fiction uses the current senses too, so its period is weaker evidence than a subject. */
const CLASSIC_TOPIC_WEIGHT = 0.6;

/** A word has few rows and many WordNet senses, so the same cue is different evidence for each. */
const DATA_CUE_SCORES = {functionWord: 0.5, grammar: 3.5, topic: 7};
const WORDNET_CUE_SCORES = {functionWord: 2, grammar: 2.4, topic: 6};

function getCueScores({isWordNetSense}: SenseCandidate) {
  return isWordNetSense ? WORDNET_CUE_SCORES : DATA_CUE_SCORES;
}

function scoreWord(
  candidate: SenseCandidate,
  {word, isFunctionWord}: ContextWord,
): number {
  if (isKeyword(candidate.cues, word)) {
    return isFunctionWord ? getCueScores(candidate).functionWord : CUE_SCORE;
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
  candidate: SenseCandidate,
  {grammarCues}: Construction,
  nextWord?: Word,
): number {
  const {cues, complements} = candidate;
  let score =
    nextWord && hasKeyword(complements, nextWord.key) ? COMPLEMENT_SCORE : 0;
  for (const cue of grammarCues) {
    const cueScore =
      cue === '<alone>' ? ALONE_CUE_SCORE : getCueScores(candidate).grammar;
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
  candidate: SenseCandidate,
  topicWeights: TopicWeights,
): number {
  let maxWeight = 0;
  for (const [cue, weight] of topicWeights) {
    if (hasKeyword(candidate.cues, cue)) {
      const cueWeight = cue === '@classic' ? CLASSIC_TOPIC_WEIGHT : 1;
      maxWeight = Math.max(maxWeight, cueWeight * weight);
    }
  }
  return getCueScores(candidate).topic * maxWeight;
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
  const scorePartOfSpeech = createPartOfSpeechScorer(
    lemma,
    words,
    startIndex,
    construction,
  );
  const nextWord = getNextWord(words, Math.max(...wordIndexes));
  const contextWords = weighContext(
    lemma,
    words,
    wordIndexes,
    construction.linkedIndex,
  );
  const topicWeights =
    passage?.topicWeights ??
    weighTopics([sampleTopics(words.map(({key}) => key).join(' '))]);

  function scoreSense(candidate: SenseCandidate): number {
    let score =
      candidate.priorScore +
      scorePartOfSpeech(candidate.meaning.partOfSpeech) +
      scoreConstruction(candidate, construction, nextWord) +
      scoreCollocation(candidate, words, startIndex) +
      scoreTopic(candidate, topicWeights) +
      scorePattern(candidate, words, startIndex);
    for (const contextWord of contextWords) {
      score += contextWord.weight * scoreWord(candidate, contextWord);
    }
    return score;
  }

  return {contextWords, scoreSense};
}
