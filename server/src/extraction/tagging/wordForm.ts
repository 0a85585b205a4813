import {createLemmaKey} from '@phrasetrail/corpus';

import type {FormRecord, Lexicon} from '../../lexicon/types';
import {EXCLUDED_LEMMAS, FUNCTION_WORDS} from '../wordLists';
import {createFormRecord} from './formRecord';
import {CLOSED_CLASS_ANALYSES} from './morphology';
import {type Analysis, createAnalysis} from './tags';

/** The weights of a capitalized word as a name, on the scale of WordNet's tag counts. */
const LISTED_NAME_WEIGHT = 1000;
const NAME_WEIGHT = 2;

export interface WordForm extends Omit<FormRecord, 'isProperName'> {
  /** The lemma key of the word as written. */
  key: string;
  startsUppercase: boolean;
}

function listAnalyses(
  key: string,
  startsUppercase: boolean,
  {bareKey, defaultLemma, analyses, isProperName}: FormRecord,
): Analysis[] {
  const closedClassAnalyses = CLOSED_CLASS_ANALYSES.get(key);
  if (closedClassAnalyses) {
    return closedClassAnalyses.map(({tagIndex, tag, score}) => ({
      tagIndex,
      tag,
      lemma: defaultLemma,
      score,
    }));
  }
  const nameWeight = isProperName ? LISTED_NAME_WEIGHT : NAME_WEIGHT;
  return key === bareKey && startsUppercase
    ? [...analyses, createAnalysis('NNP', defaultLemma, nameWeight)]
    : analyses;
}

/** Returns everything about a word that does not depend on its sentence. */
export function createWordForm(lexicon: Lexicon, text: string): WordForm {
  const key = createLemmaKey(text);
  const record = lexicon.findFormRecord(key) ?? createFormRecord(lexicon, key);
  const startsUppercase = /^\p{Lu}/u.test(text);
  return {
    key,
    startsUppercase,
    bareKey: record.bareKey,
    baseForms: record.baseForms,
    forms: record.forms,
    defaultLemma: record.defaultLemma,
    contentLemmas: record.contentLemmas.filter(
      lemma => !FUNCTION_WORDS.has(lemma) && !EXCLUDED_LEMMAS.has(lemma),
    ),
    analyses: listAnalyses(key, startsUppercase, record),
  };
}
