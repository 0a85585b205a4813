import {listLemmaCandidates} from '@phrasetrail/corpus';

import {findDataSenses} from '../../lexicon/dataSenses';
import type {
  FormRecord,
  LexiconEntry,
  LexiconReader,
} from '../../lexicon/types';
import {guessAnalyses, listEntryAnalyses} from './morphology';
import {type Analysis, createAnalysis} from './tags';

export interface FormLexicon extends Pick<
  LexiconReader,
  'findEntry' | 'findBaseForms' | 'findWordSenses'
> {
  /** Returns the word's ID in the expression index. */
  findWordId(word: string): number | null;
  /** Returns a stored result of `createFormRecord`, from which its possessive is derived. */
  findFormRecord?(key: string): FormRecord | null;
}

const CONTRACTED_BE =
  /'(re|m)$|^(he|she|it|that|there|who|what)'s$|^(is|are|was|were)n't$/;

const REGULAR_FORM = /(?<=.{3})(ing|ed|s)$/;
const REGULAR_VERB_FORM = /(?<=.{3})(ing|ed)$/;
const AMBIGUOUS_PLURAL = /(?<=.{3})(ies|ses)$/;

/** A number, an ordinal, a fraction or a compound with one: "eighty-seven", "two-thirds", "five-year". */
const NUMERAL = new RegExp(
  '^(?:(?:twen|thir|for|fif|six|seven|eigh|nine)t(?:y|ie(?:th|s))|(?:thir|four|fif|six|seven|eigh|nine)teen(?:th)?|eleven(?:th)?|twel(?:ve|fth))(?:-|$)' +
    '|^(?:one|two|three|four|five|six|seven|eight|nine|ten)-(?:half|third|quarter|\\w+th|year|month|week|day|hour|minute|hundred|thousand)',
);

const POSSESSIVE_ANALYSES = [
  createAnalysis('PRP$', 1),
  createAnalysis('JJ', 0.3),
  createAnalysis('PRP_BE', 0.1),
];

/** ECDICT also lists misspellings, abbreviations and foreign words, without a rank or tag. */
function isContentEntry(entry: LexiconEntry): boolean {
  return (
    /^\p{L}[\p{L}-]{2,}$/u.test(entry.lemma) &&
    !NUMERAL.test(entry.lemma) &&
    !entry.isProperName &&
    (entry.isInWordNet ||
      entry.level !== null ||
      entry.examTags.length > 0 ||
      entry.collinsStars > 0)
  );
}

function listOpenClassAnalyses(
  lexicon: FormLexicon,
  key: string,
  baseForms: string[],
  entries: LexiconEntry[],
): Analysis[] {
  // Not `flatMap`: it returns another kind of array than the stored ones, which makes V8 recompile their readers.
  const analyses: Analysis[] = [];
  for (const entry of entries) {
    const {lemma} = entry;
    const dataSenses = findDataSenses(lexicon, lemma);
    analyses.push(
      ...listEntryAnalyses(key, entry, dataSenses, baseForms.indexOf(lemma)),
    );
  }
  return analyses.length > 0 ? analyses : guessAnalyses(key);
}

function isVerbEntry(entry: LexiconEntry | null): boolean {
  return !!entry?.sensesEn.some(({partOfSpeech}) => partOfSpeech === 'v');
}

/** ECDICT has entries without a base for American spellings ("traveled") and recent forms ("emails"). */
function findUnlistedBaseForms(lexicon: FormLexicon, form: string): string[] {
  const entry = REGULAR_FORM.test(form) ? lexicon.findEntry(form) : null;
  if (!entry || entry.isProperName) {
    return [];
  }
  if (isContentEntry(entry)) {
    return lexicon.findBaseForms(form.replace(/l(?=ed$|ing$)/, 'll'));
  }
  return listLemmaCandidates(form).guessed.filter(lemma => {
    const baseEntry = lexicon.findEntry(lemma);
    return baseEntry && isContentEntry(baseEntry);
  });
}

/** ECDICT lists some plurals under a rare spelling only: "lenses" under "lense", "cookies" under "cooky". */
function findPluralBaseForms(
  lexicon: FormLexicon,
  form: string,
  listedForms: string[],
): string[] {
  const isCommon = (lemma: string) => !!lexicon.findEntry(lemma)?.collinsStars;
  const commonForms =
    AMBIGUOUS_PLURAL.test(form) && !listedForms.some(isCommon)
      ? listLemmaCandidates(form).guessed.filter(isCommon)
      : [];
  return commonForms.length > 0 ? commonForms : listedForms;
}

/** ECDICT gives some regular verb forms a wrong base: "lung" for "lunging", "regard" for "resented". */
function findCorrectedBaseForms(lexicon: FormLexicon, form: string): string[] {
  const listedForms = lexicon.findBaseForms(form);
  if (listedForms.length === 0) {
    return findUnlistedBaseForms(lexicon, form);
  }
  if (!REGULAR_VERB_FORM.test(form)) {
    return findPluralBaseForms(lexicon, form, listedForms);
  }
  const isVerb = (lemma: string) => isVerbEntry(lexicon.findEntry(lemma));
  const guessedVerbs = listLemmaCandidates(form).guessed.filter(isVerb);
  if (!listedForms.some(isVerb)) {
    const silentEVerb = form.replace(REGULAR_VERB_FORM, 'e');
    return guessedVerbs.includes(silentEVerb) ? [silentEVerb] : listedForms;
  }
  const regularForms = listedForms.filter(lemma =>
    guessedVerbs.includes(lemma),
  );
  return regularForms.length > 0 ? regularForms : listedForms;
}

function findHyphenatedIdiom(lexicon: FormLexicon, key: string): string | null {
  if (!key.includes('-')) {
    return null;
  }
  const phrase = key.replaceAll('-', ' ');
  return (
    [phrase, `a ${phrase}`].find(lemma => {
      const entry = lexicon.findEntry(lemma);
      return entry?.kind === 'idiom' && entry.level !== null;
    }) ?? null
  );
}

function listFormIds(lexicon: FormLexicon, forms: string[]): number[] {
  // Not `filter` or `flatMap`: they return another kind of array than the stored ones, which makes V8 recompile their readers.
  const formIds: number[] = [];
  for (const id of forms.map(lexicon.findWordId)) {
    if (id !== null) {
      formIds.push(id);
    }
  }
  return formIds;
}

function createBareRecord(
  lexicon: FormLexicon,
  bareKey: string,
  listedForms: string[],
): FormRecord {
  const listedLemma = lexicon.findEntry(bareKey) ? bareKey : listedForms[0];
  const baseForms = listedLemma
    ? listedForms
    : listLemmaCandidates(bareKey).guessed;
  const entries = [bareKey, ...baseForms]
    .map(lemma => (lemma.includes(' ') ? null : lexicon.findEntry(lemma)))
    .filter(entry => entry !== null);
  const forms = [...new Set([bareKey, ...baseForms])];
  return {
    bareKey,
    forms,
    formIds: listFormIds(lexicon, forms),
    baseForms,
    contentLemmas: entries.filter(isContentEntry).map(({lemma}) => lemma),
    defaultLemma: listedLemma ?? bareKey,
    analyses: listOpenClassAnalyses(lexicon, bareKey, baseForms, entries),
    isProperName: entries.every(entry => entry.isProperName),
    hyphenatedIdiom: findHyphenatedIdiom(lexicon, bareKey),
  };
}

function createPossessiveRecord(
  lexicon: FormLexicon,
  key: string,
  bareRecord: FormRecord,
): FormRecord {
  const forms = [...new Set([key, ...bareRecord.forms])];
  return {
    ...bareRecord,
    forms,
    formIds: listFormIds(lexicon, forms),
    analyses: POSSESSIVE_ANALYSES,
    hyphenatedIdiom: findHyphenatedIdiom(lexicon, key),
  };
}

/** The lexicon stores the results for the words that it lists, so a change to them needs a new `BUILD_VERSION`. */
export function createFormRecord(
  lexicon: FormLexicon,
  key: string,
): FormRecord {
  const bareKey = key.replace(/'s$/, '');
  const isPossessive = key !== bareKey;
  const bareRecord = CONTRACTED_BE.test(key)
    ? createBareRecord(lexicon, bareKey, ['be'])
    : (isPossessive && lexicon.findFormRecord?.(bareKey)) ||
      createBareRecord(
        lexicon,
        bareKey,
        findCorrectedBaseForms(lexicon, bareKey),
      );
  return isPossessive
    ? createPossessiveRecord(lexicon, key, bareRecord)
    : bareRecord;
}
