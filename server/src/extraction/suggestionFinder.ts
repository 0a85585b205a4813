import {
  createPhraseFields,
  type Level,
  type OccurrenceRecord,
  type PhraseFields,
  type SenseGroup,
} from '@phrasetrail/corpus';

import {hasCollocation} from '../explanation/collocations';
import type {Passage} from '../explanation/passage';
import type {SenseRanker} from '../explanation/senseRanker';
import type {Lexicon, WordSense} from '../lexicon/types';
import type {WordMatch} from './expressionMatcher';
import {getSpans} from './extractor';
import {hasCue} from './matching/cues';
import type {Word} from './matching/sentenceAnalyzer';
import type {LemmaUse, UsefulnessScorer} from './senseUsefulness';

export type ExplainedMatch = LemmaUse &
  Pick<OccurrenceRecord, 'spans' | 'meaningZh'>;

export type Suggestion = PhraseFields & {usefulness: number};

export interface AnalyzedSentence {
  words: Word[];
  passage?: Passage;
}

function meetsCondition(
  {secondary, cues}: WordSense,
  words: Word[],
  wordIndexes: number[],
): boolean {
  return (
    secondary === 'clear' ||
    hasCue(cues, words, wordIndexes) ||
    hasCollocation(cues, words, wordIndexes[0] ?? 0)
  );
}

function moveToFront<Item>(items: Item[], isFirst: (item: Item) => boolean) {
  return [...items.filter(isFirst), ...items.filter(item => !isFirst(item))];
}

/** Moves `firstGlosses` to the front of their group, and that group to the front of `groups`. */
function reorderGroups(
  groups: SenseGroup[],
  firstGlosses: string[],
): SenseGroup[] {
  const isFirst = (gloss: string) => firstGlosses.includes(gloss);
  return moveToFront(groups, ({glosses}) => glosses.some(isFirst)).map(
    group => ({...group, glosses: moveToFront(group.glosses, isFirst)}),
  );
}

export function createSuggestionFinder(
  lexicon: Lexicon,
  senseRanker: SenseRanker,
  scorer: UsefulnessScorer,
) {
  function explainMatch(
    {lemma, wordIndexes}: WordMatch,
    {words, passage}: AnalyzedSentence,
    selectMeaning = senseRanker.selectMeaning,
  ): ExplainedMatch {
    const spans = getSpans(words, wordIndexes);
    const {meaningZh = null, meaningEn = null} =
      selectMeaning({lemma, words, spans, passage}) ?? {};
    return {lemma, spans, meaningZh, meaningEn};
  }

  /** Returns null unless the lemma of `match`, or its sense in `sentence`, is above `level`. */
  function explainIfAboveLevel(
    match: WordMatch,
    sentence: AnalyzedSentence,
    level: Level,
  ): ExplainedMatch | null {
    if (scorer.scoreLemma(match.lemma, level) > 0) {
      return explainMatch(match, sentence);
    }
    const senses = scorer
      .listSecondarySenses(match.lemma, level)
      .filter(sense =>
        meetsCondition(sense, sentence.words, match.wordIndexes),
      );
    if (senses.length === 0) {
      return null;
    }
    const use = explainMatch(match, sentence, senseRanker.selectClearMeaning);
    return senses.some(({synset}) => synset.definition === use.meaningEn)
      ? use
      : null;
  }

  /** The definition of a suggestion for a secondary sense starts with that sense. */
  function createSuggestion(use: LemmaUse, level: Level): Suggestion | null {
    const entry = lexicon.findEntry(use.lemma);
    if (!entry) {
      return null;
    }
    const sense = scorer.findSecondarySense(use, level);
    const fields = createPhraseFields(
      sense
        ? {
            ...entry,
            sensesZh: reorderGroups(
              entry.sensesZh,
              sense.meaningZh?.split('；') ?? [],
            ),
            sensesEn: reorderGroups(entry.sensesEn, [sense.synset.definition]),
          }
        : entry,
    );
    return {...fields, usefulness: scorer.scoreUse(use, level)};
  }

  return {explainMatch, explainIfAboveLevel, createSuggestion};
}
