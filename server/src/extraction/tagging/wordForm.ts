import {createLemmaKey} from '@phrasetrail/corpus';

import type {FormRecord, FormTable} from '../../lexicon/types';
import {preventInlining} from '../../preventInlining';
import {EXCLUDED_LEMMAS, FUNCTION_WORDS} from '../wordLists';
import type {Constraint} from './ambiguousWord';
import {CONSTRAINTS_BY_TRIGGER} from './constraints';
import {CLOSED_CLASS_ANALYSES} from './morphology';
import {createAnalysis} from './tags';

/** A capitalized word as a name. The weights are on the scale of WordNet's tag counts. */
const LISTED_NAME_ANALYSIS = createAnalysis('NNP', 1000);
const NAME_ANALYSIS = createAnalysis('NNP', 2);

const UNLISTED_LEMMAS = new Set([...FUNCTION_WORDS, ...EXCLUDED_LEMMAS]);

export interface WordForm extends Omit<FormRecord, 'isProperName'> {
  /** The lemma key of the word as written. */
  key: string;
  startsUppercase: boolean;
  /** The tagger's rule that starts from this word. */
  constraint: Constraint | undefined;
}

function isListedLemma(lemma: string): boolean {
  return !UNLISTED_LEMMAS.has(lemma);
}

/** For a word with capitals or typographic characters, or without a stored record. */
const getRecordByKey = preventInlining((table: FormTable, text: string) => {
  const key = createLemmaKey(text);
  return table.findFormRecord(key) ?? table.computeFormRecord(key);
});

/** Returns everything about a word that does not depend on its sentence. */
export const createWordForm = preventInlining(
  (table: FormTable, text: string): WordForm => {
    const record = table.findFormRecord(text) ?? getRecordByKey(table, text);
    const {analyses, bareKey, contentLemmas} = record;
    const key = record.forms[0] ?? text;
    const startsUppercase = text !== key && /^\p{Lu}/u.test(text);
    const nameAnalysis = record.isProperName
      ? LISTED_NAME_ANALYSIS
      : NAME_ANALYSIS;
    const canBeName = startsUppercase && key === bareKey;
    return {
      key,
      startsUppercase,
      bareKey,
      baseForms: record.baseForms,
      forms: record.forms,
      formIds: record.formIds,
      defaultLemma: record.defaultLemma,
      contentLemmas: contentLemmas.every(isListedLemma)
        ? contentLemmas
        : contentLemmas.filter(isListedLemma),
      hyphenatedIdiom: record.hyphenatedIdiom,
      analyses:
        CLOSED_CLASS_ANALYSES.get(key) ??
        (canBeName ? analyses.concat(nameAnalysis) : analyses),
      constraint: CONSTRAINTS_BY_TRIGGER.get(key),
    };
  },
);
