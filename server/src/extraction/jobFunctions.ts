import {setImmediate} from 'node:timers/promises';

import {BATCH_SIZE, type Level} from '@phrasetrail/corpus';

import {createSenseRanker} from '../explanation/senseRanker';
import type {JobControls} from '../jobs/types';
import type {Lexicon} from '../lexicon/types';
import type {WordMatch} from './expressionMatcher';
import {createExtractor} from './extractor';
import type {SavedLemma} from './lemmaMatcher';
import type {Word} from './matching/sentenceAnalyzer';
import {findNames} from './names';
import {findNoticeIndexes} from './notices';
import {createUsefulnessScorer, type LemmaUse} from './senseUsefulness';
import {
  type AnalyzedSentence,
  createSuggestionFinder,
  type ExplainedMatch,
  type Suggestion,
} from './suggestionFinder';

export type ExtractionFunctions = ReturnType<typeof createExtractionFunctions>;

interface SearchInput {
  texts: string[];
  savedLemmas: SavedLemma[];
}

export interface FoundOccurrence extends ExplainedMatch {
  /** The index of the sentence in the input's `texts`. */
  textIndex: number;
}

export type ScoredUse = LemmaUse & {score: number};

export interface PageResult {
  occurrences: FoundOccurrence[];
  /** The lemmas that may become new Phrases. */
  suggestions: Map<string, Suggestion>;
}

async function findInTexts(
  texts: string[],
  {signal, reportProgress}: JobControls,
  findOccurrences: (text: string, textIndex: number) => ExplainedMatch[],
): Promise<FoundOccurrence[]> {
  const occurrences: FoundOccurrence[] = [];
  for (const [textIndex, text] of texts.entries()) {
    if (textIndex % BATCH_SIZE === 0) {
      reportProgress(textIndex / texts.length);
      await setImmediate();
      signal.throwIfAborted();
    }
    for (const occurrence of findOccurrences(text, textIndex)) {
      occurrences.push({...occurrence, textIndex});
    }
  }
  return occurrences;
}

export function createExtractionFunctions(lexicon: Lexicon) {
  const extractor = createExtractor(lexicon);
  const senseRanker = createSenseRanker(lexicon);
  const scorer = createUsefulnessScorer(lexicon);
  const finder = createSuggestionFinder(lexicon, senseRanker, scorer);

  /** The returned function finds what is above `level`, and neither a name nor in a notice of `texts`. */
  function createSuggestionMatcher(texts: string[], level: Level) {
    const names = findNames(texts);
    const noticeIndexes = findNoticeIndexes(texts);
    return (sentence: AnalyzedSentence, textIndex: number) => {
      const {words} = sentence;
      return (noticeIndexes.has(textIndex) ? [] : extractor.matchPhrases(words))
        .filter(({wordIndexes}) =>
          wordIndexes.some(index => !names.has(words[index]?.bareKey ?? '')),
        )
        .flatMap(
          match => finder.explainIfAboveLevel(match, sentence, level) ?? [],
        );
    };
  }

  function explainMatches(
    sentence: AnalyzedSentence,
    matchWords: (words: Word[]) => WordMatch[],
  ): ExplainedMatch[] {
    return matchWords(sentence.words).map(match =>
      finder.explainMatch(match, sentence),
    );
  }

  /** A suggestion has the score of its first Occurrence. */
  function createSuggestions(
    occurrences: FoundOccurrence[],
    savedLemmas: SavedLemma[],
    level: Level,
  ): Map<string, Suggestion> {
    const seenLemmas = new Set(savedLemmas.map(({lemma}) => lemma));
    const suggestions = new Map<string, Suggestion>();
    for (const occurrence of occurrences) {
      const suggestion =
        !seenLemmas.has(occurrence.lemma) &&
        finder.createSuggestion(occurrence, level);
      seenLemmas.add(occurrence.lemma);
      if (suggestion) {
        suggestions.set(occurrence.lemma, suggestion);
      }
    }
    return suggestions;
  }

  // Compiles the hot code and caches common words before the first job.
  for (const {synset} of ['go', 'take'].flatMap(lexicon.findWordSenses)) {
    const words = extractor.analyzeSentence(`“To ${synset.definition}.”`);
    explainMatches({words}, extractor.matchPhrases);
  }

  return {
    /** Finds the saved lemmas, and everything above `level`. */
    async extractPhrases(
      {texts, savedLemmas, level}: SearchInput & {level: Level},
      controls: JobControls,
    ): Promise<PageResult> {
      const {matchLemmas} = extractor.createLemmaMatcher(savedLemmas);
      const matchSuggestions = createSuggestionMatcher(texts, level);
      const getPassage = senseRanker.createPassageAnalyzer(texts);
      const occurrences = await findInTexts(
        texts,
        controls,
        (text, textIndex) => {
          const sentence = {
            words: extractor.analyzeSentence(text),
            passage: getPassage(textIndex),
          };
          return [
            ...matchSuggestions(sentence, textIndex),
            ...explainMatches(sentence, matchLemmas),
          ];
        },
      );
      return {
        occurrences,
        suggestions: createSuggestions(occurrences, savedLemmas, level),
      };
    },

    scoreUses: async ({uses, level}: {uses: LemmaUse[]; level: Level}) =>
      uses.map((use): ScoredUse => ({
        ...use,
        score: scorer.scoreUse(use, level),
      })),

    createPrefilter: async (savedLemmas: SavedLemma[]) =>
      extractor.createLemmaMatcher(savedLemmas).createPrefilter(),

    /** Finds the saved lemmas only. */
    async searchLemmas(
      {texts, savedLemmas, prefilter}: SearchInput & {prefilter: RegExp},
      controls: JobControls,
    ): Promise<PageResult> {
      const {canMatch, matchLemmas} = extractor.createLemmaMatcher(savedLemmas);
      const occurrences = await findInTexts(texts, controls, text =>
        prefilter.test(text) && canMatch(text)
          ? explainMatches(
              {words: extractor.analyzeSentence(text)},
              matchLemmas,
            )
          : [],
      );
      return {occurrences, suggestions: new Map()};
    },
  };
}
