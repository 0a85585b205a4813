import {createLemmaKey, listLemmaCandidates} from '@phrasetrail/corpus';

import type {Lexicon, LexiconEntry} from '../../lexicon/types';
import {
  CLOSED_CLASS_ANALYSES,
  guessAnalyses,
  listEntryAnalyses,
} from './morphology';
import {type Analysis, createAnalysis} from './tags';

const CONTRACTED_BE =
  /'(re|m)$|^(he|she|it|that|there|who|what)'s$|^(is|are|was|were)n't$/;

/** The weights of a capitalized word as a name, on the scale of WordNet's tag counts. */
const LISTED_NAME_WEIGHT = 1000;
const NAME_WEIGHT = 2;

export interface WordForm {
  /** The lemma key of the word as written. */
  key: string;
  /** `key` without a possessive ending. */
  bareKey: string;
  /** Every lemma that `bareKey` can be an inflection of. */
  baseForms: string[];
  /** `key`, `bareKey` and `baseForms`, without repeats. */
  forms: string[];
  /** The likeliest lemma without context. */
  defaultLemma: string;
  analyses: Analysis[];
}

function listOpenClassAnalyses(
  text: string,
  {
    key,
    bareKey,
    defaultLemma,
  }: Pick<WordForm, 'key' | 'bareKey' | 'defaultLemma'>,
  entries: LexiconEntry[],
): Analysis[] {
  if (key !== bareKey) {
    return [
      createAnalysis('PRP$', defaultLemma, 1),
      createAnalysis('JJ', defaultLemma, 0.3),
      createAnalysis('PRP_BE', defaultLemma, 0.1),
    ];
  }
  const listedAnalyses = entries.flatMap(entry =>
    listEntryAnalyses(bareKey, entry),
  );
  const analyses =
    listedAnalyses.length > 0
      ? listedAnalyses
      : guessAnalyses(key, defaultLemma);
  if (/^\p{Lu}/u.test(text)) {
    const isListedName = entries.every(entry => entry.isProperName);
    analyses.push(
      createAnalysis(
        'NNP',
        defaultLemma,
        isListedName ? LISTED_NAME_WEIGHT : NAME_WEIGHT,
      ),
    );
  }
  return analyses;
}

/** Returns everything about a word that does not depend on its sentence. */
export function createWordForm(lexicon: Lexicon, text: string): WordForm {
  const key = createLemmaKey(text);
  const bareKey = key.replace(/'s$/, '');
  const listedForms = CONTRACTED_BE.test(key)
    ? ['be']
    : lexicon.findBaseForms(bareKey);
  const listedLemma = lexicon.findEntry(bareKey) ? bareKey : listedForms[0];
  const baseForms = listedLemma
    ? listedForms
    : listLemmaCandidates(bareKey).guessed;
  const defaultLemma = listedLemma ?? bareKey;
  const analyses =
    CLOSED_CLASS_ANALYSES.get(key)?.map(({tagIndex, tag, score}) => ({
      tagIndex,
      tag,
      lemma: defaultLemma,
      score,
    })) ??
    listOpenClassAnalyses(
      text,
      {key, bareKey, defaultLemma},
      [bareKey, ...baseForms].flatMap(
        lemma => (!lemma.includes(' ') && lexicon.findEntry(lemma)) || [],
      ),
    );
  const forms = [...new Set([key, bareKey, ...baseForms])];
  return {key, bareKey, baseForms, forms, defaultLemma, analyses};
}
