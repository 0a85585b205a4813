import {setImmediate} from 'node:timers/promises';

import {
  BATCH_SIZE,
  createPhraseFields,
  type Level,
  LEVELS,
  type OccurrenceRecord,
  type PhraseFields,
} from '@phrasetrail/corpus';

import type {Passage} from '../explanation/passage';
import {createSenseRanker} from '../explanation/senseRanker';
import type {JobControls} from '../jobs/types';
import {memoize} from '../lexicon/memoize';
import type {Lexicon} from '../lexicon/types';
import type {WordMatch} from './expressionMatcher';
import {createExtractor, getSpans} from './extractor';
import type {SavedLemma} from './lemmaMatcher';
import type {Word} from './matching/sentenceAnalyzer';
import {findNames} from './names';
import {findNoticeIndexes} from './notices';
import {getUsefulness} from './usefulness';

export type ExtractionFunctions = ReturnType<typeof createExtractionFunctions>;

interface SearchInput {
  texts: string[];
  savedLemmas: SavedLemma[];
}

export interface FoundOccurrence extends Pick<
  OccurrenceRecord,
  'spans' | 'meaningZh' | 'meaningEn'
> {
  /** The index of the sentence in the input's `texts`. */
  textIndex: number;
  lemma: string;
}

export interface PageResult {
  occurrences: FoundOccurrence[];
  /** The lemmas that may become new Phrases. */
  suggestions: Map<string, PhraseFields & {usefulness: number}>;
}

export function createExtractionFunctions(lexicon: Lexicon) {
  const extractor = createExtractor(lexicon);
  const senseRanker = createSenseRanker(lexicon);
  const scorersByLevel = new Map(
    LEVELS.map(level => [
      level,
      memoize(lemma => getUsefulness(lexicon, lemma, level)),
    ]),
  );
  const getScore = (lemma: string, level: Level) =>
    scorersByLevel.get(level)?.(lemma) ?? 0;

  /** The returned function finds what is above `level`, and neither a name nor in a notice of `texts`. */
  function createSuggestionMatcher(texts: string[], level: Level) {
    const names = findNames(texts);
    const noticeIndexes = findNoticeIndexes(texts);
    return (words: Word[], textIndex: number) =>
      (noticeIndexes.has(textIndex) ? [] : extractor.matchPhrases(words))
        .filter(({lemma}) => getScore(lemma, level) > 0)
        .filter(({wordIndexes}) =>
          wordIndexes.some(index => !names.has(words[index]?.bareKey ?? '')),
        );
  }

  function findInText(
    text: string,
    matchWords: (words: Word[]) => WordMatch[],
    passage?: Passage,
  ) {
    const words = extractor.analyzeSentence(text);
    return matchWords(words).map(({lemma, wordIndexes}) => {
      const spans = getSpans(words, wordIndexes);
      const meaning = senseRanker.selectMeaning({
        lemma,
        words,
        spans,
        passage,
      });
      const {meaningZh = null, meaningEn = null} = meaning ?? {};
      return {lemma, spans, meaningZh, meaningEn};
    });
  }

  async function findInTexts(
    texts: string[],
    {signal, reportProgress}: JobControls,
    findOccurrences: (
      text: string,
      textIndex: number,
    ) => Omit<FoundOccurrence, 'textIndex'>[],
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

  // Compiles the hot code and caches common words before the first job.
  for (const {synset} of ['go', 'take'].flatMap(lexicon.findWordSenses)) {
    findInText(`“To ${synset.definition}.”`, extractor.matchPhrases);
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
        (text, textIndex) =>
          findInText(
            text,
            words => [
              ...matchSuggestions(words, textIndex),
              ...matchLemmas(words),
            ],
            getPassage(textIndex),
          ),
      );
      const newLemmas = new Set(occurrences.map(({lemma}) => lemma));
      savedLemmas.forEach(({lemma}) => newLemmas.delete(lemma));
      const suggestions = new Map(
        [...newLemmas]
          .flatMap(lemma => lexicon.findEntry(lemma) ?? [])
          .map(entry => [
            entry.lemma,
            {
              ...createPhraseFields(entry),
              usefulness: getScore(entry.lemma, level),
            },
          ]),
      );
      return {occurrences, suggestions};
    },

    scoreLemmas: async ({lemmas, level}: {lemmas: string[]; level: Level}) =>
      new Map(lemmas.map(lemma => [lemma, getScore(lemma, level)])),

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
          ? findInText(text, matchLemmas)
          : [],
      );
      return {occurrences, suggestions: new Map()};
    },
  };
}
