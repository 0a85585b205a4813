import {listLemmaCandidates, type PhraseRecord} from '@phrasetrail/corpus';
import {tokenize} from '@phrasetrail/text';

import {memoize} from '../lexicon/memoize';
import type {Lexicon} from '../lexicon/types';
import type {WordMatch} from './expressionMatcher';
import {
  derivePattern,
  derivePlainPattern,
  splitLemma,
} from './matching/derivePattern';
import {matchPattern} from './matching/matchPattern';
import {
  getRequiredElements,
  parsePattern,
  selectAnchors,
} from './matching/pattern';
import {listSenseRules, matchSenseRule} from './matching/senseRules';
import type {SentenceAnalyzer, Word} from './matching/sentenceAnalyzer';
import {FUNCTION_WORDS} from './wordLists';

const MAX_SKIPPED_IMPORT_RANK = 2000;
/** Soft hyphens, accented letters and ligatures, which hide a word from the prefilter. */
const NON_ASCII_WORD_CHARACTER = '[\\u00ad-\\u036f\\ufb00-\\ufb06]';

export type SavedLemma = Pick<PhraseRecord, 'lemma' | 'origin'>;

interface LemmaMatcher {
  /** A faster and looser test than `canMatch`. Null if all lemmas are skipped. */
  createPrefilter(): RegExp | null;
  /** False only if `text` has none of the lemmas. It does not tag. */
  canMatch(text: string): boolean;
  matchLemmas(words: Word[]): WordMatch[];
}

interface Query {
  lemma: string;
  /** Returns the indexes of a match from `startIndex`. Null for a single word. */
  matchAt: ((words: Word[], startIndex: number) => number[] | null) | null;
  /** Every match has one of these words or an inflection of one. */
  anchors: string[];
}

/**
 * A regular inflection counts as itself and as its base ("obliged", "oblige").
 * An irregular one is one or the other, by its tag ("saw", "see").
 */
function isFormOf(word: Word, lemma: string): boolean {
  const isRegularBase = (baseForm: string) =>
    listLemmaCandidates(word.bareKey).guessed.includes(baseForm);
  if (lemma === word.lemma) {
    return true;
  }
  if (lemma === word.key || lemma === word.bareKey) {
    return word.defaultLemma !== lemma || isRegularBase(word.lemma);
  }
  return word.defaultLemma === word.bareKey && isRegularBase(lemma);
}

/** The senses of one lemma can match the same words, which count once. */
function matchExpressionQueries(
  queries: Set<Query>,
  words: Word[],
): WordMatch[] {
  const matches: WordMatch[] = [];
  for (const {lemma, matchAt} of queries) {
    for (const startIndex of words.keys()) {
      const wordIndexes = matchAt?.(words, startIndex);
      const isRepeat = (match: WordMatch) =>
        match.lemma === lemma &&
        match.wordIndexes.some(index => wordIndexes?.includes(index));
      if (wordIndexes && !matches.some(isRepeat)) {
        matches.push({lemma, wordIndexes});
      }
    }
  }
  return matches;
}

function createPrefilter(lexicon: Lexicon, anchors: string[]): RegExp | null {
  if (anchors.length === 0) {
    return null;
  }
  // Stems cover the regular inflections that the lexicon lacks.
  const stems = anchors.map(anchor =>
    anchor.replace(/(?<=..)(ie|fe|an|[efy])$/, ''),
  );
  const prefixes = [...stems, ...lexicon.listInflections(anchors)].map(form =>
    form.replace(/[^a-z0-9].*/, ''),
  );
  const alternatives = [...new Set(prefixes)].sort().join('|');
  return new RegExp(`\\b(?:${alternatives})|${NON_ASCII_WORD_CHARACTER}`, 'i');
}

/** Returns a function that creates the matcher for one learner's saved lemmas. */
export function createLemmaMatcherFactory(
  lexicon: Lexicon,
  {getWordForm}: SentenceAnalyzer,
): (savedLemmas: SavedLemma[]) => LemmaMatcher {
  const isFrequent = memoize(lemma => {
    const rank = lexicon.findEntry(lemma)?.frequencyRank ?? Infinity;
    return rank <= MAX_SKIPPED_IMPORT_RANK;
  });

  // The plain form covers a noun phrase whose first word is also a verb: "paper cup".
  function derivePatterns(lemma: string): string[] {
    const pattern = derivePattern(lexicon, lemma);
    return splitLemma(lemma).some(word => FUNCTION_WORDS.has(word))
      ? [pattern]
      : [...new Set([pattern, derivePlainPattern(lemma)])];
  }

  const getQueries = memoize((lemma): Query[] => {
    if (splitLemma(lemma).length < 2) {
      return [{lemma, matchAt: null, anchors: [lemma]}];
    }
    const rules = listSenseRules(lexicon, lemma).filter(
      ({record}) => record.senseIndex !== null,
    );
    if (rules.length > 0) {
      return rules.map(rule => ({
        lemma,
        anchors: selectAnchors(getRequiredElements(rule.pattern)),
        matchAt: (words, index) => matchSenseRule(rule, words, index),
      }));
    }
    return derivePatterns(lemma)
      .map(parsePattern)
      .map(pattern => ({
        lemma,
        anchors: selectAnchors(getRequiredElements(pattern)),
        matchAt: (words, index) => matchPattern(pattern, words, index),
      }));
  });

  return savedLemmas => {
    const queriesByAnchor = new Map<string, Query[]>();
    const queries = savedLemmas
      .filter(({lemma}) => !FUNCTION_WORDS.has(lemma))
      .filter(({lemma, origin}) => origin !== 'imported' || !isFrequent(lemma))
      .flatMap(({lemma}) => getQueries(lemma));
    for (const query of queries) {
      for (const anchor of query.anchors) {
        queriesByAnchor.set(anchor, [
          ...(queriesByAnchor.get(anchor) ?? []),
          query,
        ]);
      }
    }

    function matchLemmas(words: Word[]): WordMatch[] {
      const matches: WordMatch[] = [];
      const expressionQueries = new Set<Query>();
      for (const [index, word] of words.entries()) {
        for (const form of word.forms) {
          for (const query of queriesByAnchor.get(form) ?? []) {
            if (query.matchAt) {
              expressionQueries.add(query);
            } else if (isFormOf(word, query.lemma)) {
              matches.push({lemma: query.lemma, wordIndexes: [index]});
            }
          }
        }
      }
      return [...matches, ...matchExpressionQueries(expressionQueries, words)];
    }

    return {
      matchLemmas,
      createPrefilter: () =>
        createPrefilter(lexicon, [...queriesByAnchor.keys()]),
      canMatch: text =>
        tokenize(text).some(token =>
          getWordForm(token.text).forms.some(form => queriesByAnchor.has(form)),
        ),
    };
  };
}
