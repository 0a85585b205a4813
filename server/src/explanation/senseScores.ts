import type {PartOfSpeech} from '@phrasetrail/corpus';

import {computeDotProduct} from '../embeddings/vectors';
import {isKeyword} from '../extraction/matching/cues';
import {hasObject} from '../extraction/matching/grammar';
import {matchSenseRule} from '../extraction/matching/senseRules';
import type {Word} from '../extraction/matching/sentenceAnalyzer';
import type {UniversalTag} from '../extraction/tagging/tags';
import {FUNCTION_WORDS} from '../extraction/wordLists';
import {hasKeyword} from '../lexicon/keywordList';
import type {SenseCandidate} from './senseCandidates';
import {embedSense, type EmbedWords} from './senseVectors';

/** Scores are on the scale of the logarithm of a sense's frequency. */
const PART_OF_SPEECH_SCORE = 5;
const SIMILARITY_SCORE = 9;
/** A word's own vector is closest to its commonest senses, which WordNet's small counts often miss. */
const TYPICALITY_SCORE = 2.75;
const CUE_SCORE = 4;
const FUNCTION_WORD_CUE_SCORE = 2.5;
const KEYWORD_SCORE = 1.5;
const RELATED_KEYWORD_SCORE = 1;
const MATCHED_PATTERN_SCORE = 20;
const MISSING_OBJECT_PENALTY = 2;
/** A word with this many content words between it and the target counts half as much as an adjacent one. */
const HALF_WEIGHT_DISTANCE = 2;
const MAX_CONTEXT_DISTANCE = 25;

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

interface ContextWord {
  word: Word;
  weight: number;
  isFunctionWord: boolean;
}

/** Weighs each other lemma by its distance from the target. A function word counts only beside it. */
function weighContext(
  lemma: string,
  words: Word[],
  wordIndexes: number[],
): ContextWord[] {
  const firstIndex = Math.min(...wordIndexes);
  const lastIndex = Math.max(...wordIndexes);
  const context = new Map<string, ContextWord>();
  words.forEach((word, index) => {
    const distance = Math.max(firstIndex - index, index - lastIndex, 1) - 1;
    const isFunctionWord = FUNCTION_WORDS.has(word.key);
    if (
      distance > (isFunctionWord ? 0 : MAX_CONTEXT_DISTANCE) ||
      word.lemma === lemma ||
      wordIndexes.includes(index)
    ) {
      return;
    }
    const gap =
      index < firstIndex
        ? words.slice(index + 1, firstIndex)
        : words.slice(lastIndex + 1, index);
    const contentWordCount = gap.filter(
      ({key}) => !FUNCTION_WORDS.has(key),
    ).length;
    const weight = 1 / (1 + contentWordCount / HALF_WEIGHT_DISTANCE);
    if (weight > (context.get(word.lemma)?.weight ?? 0)) {
      context.set(word.lemma, {word, weight, isFunctionWord});
    }
  });
  return [...context.values()];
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

/** Returns a function that scores a sense of `lemma`, which is at `wordIndexes` in `words`. */
export function createSenseScorer(
  lemma: string,
  words: Word[],
  wordIndexes: number[],
  embedWords: EmbedWords,
) {
  const [startIndex = -1] = wordIndexes;
  const tag = words[startIndex]?.tag;
  // The first word of a compound tells its part of speech only if it is a verb.
  const isTagReliable = tag === 'VERB' || !/[ -]/.test(lemma);
  const partsOfSpeech =
    (tag && isTagReliable && PARTS_OF_SPEECH_BY_TAG[tag]) || [];
  const context = weighContext(lemma, words, wordIndexes);
  const contextVector = embedWords(
    context
      .filter(({isFunctionWord}) => !isFunctionWord)
      .map(({word, weight}) => [word.lemma, weight]),
  );
  const lemmaVector = embedWords([[lemma, 1]]);

  function scoreSimilarity(candidate: SenseCandidate): number {
    const vector = (candidate.vector ??= embedSense(
      candidate,
      lemma,
      embedWords,
    ));
    // The order of the data files' senses is more reliable than their vectors.
    const typicality = candidate.isWordNetSense
      ? computeDotProduct(vector, lemmaVector)
      : 0;
    return (
      SIMILARITY_SCORE * computeDotProduct(vector, contextVector) +
      TYPICALITY_SCORE * typicality
    );
  }

  return function scoreSense(candidate: SenseCandidate): number {
    let score =
      candidate.priorScore +
      scoreSimilarity(candidate) +
      scorePattern(candidate, words, startIndex);
    if (partsOfSpeech.includes(candidate.meaning.partOfSpeech)) {
      score += PART_OF_SPEECH_SCORE;
    }
    for (const contextWord of context) {
      score += contextWord.weight * scoreWord(candidate, contextWord);
    }
    return score;
  };
}
