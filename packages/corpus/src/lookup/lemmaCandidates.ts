import {findIrregularBaseForms} from './irregularForms';
import {guessRegularBaseForms} from './regularForms';

export interface LemmaCandidates {
  /** Each of these that a dictionary has is offered. */
  known: string[];
  /** Otherwise the first of these that it has is offered. */
  guessed: string[];
}

const POSSESSIVE = /\b(?:my|your|his|her|its|our|their)(?= )/;
const REFLEXIVE = /\b(?:my|your|him|her|it|our|them)sel(?:f|ves)\b/;
const INNER_OBJECT = / (?:me|you|him|her|it|us|them|this|that)(?= )/;

function guessBaseForms(word: string): string[] {
  return [...findIrregularBaseForms(word), ...guessRegularBaseForms(word)];
}

/** A phrase inflects its first word ("gave up") or its last ("ice creams"). */
function guessPhraseLemmas(phrase: string): string[] {
  const firstEnd = phrase.indexOf(' ');
  const lastStart = phrase.lastIndexOf(' ') + 1;
  const variants = [
    phrase,
    ...guessBaseForms(phrase.slice(0, firstEnd)).map(
      word => word + phrase.slice(firstEnd),
    ),
    ...guessBaseForms(phrase.slice(lastStart)).map(
      word => phrase.slice(0, lastStart) + word,
    ),
  ];
  return [
    ...variants,
    ...variants.flatMap(variant => [
      variant.replace(POSSESSIVE, "one's"),
      variant.replace(REFLEXIVE, 'oneself'),
      variant.replace(INNER_OBJECT, ''),
      variant.replace(/ /g, '-'),
    ]),
  ];
}

function guessWordLemmas(word: string): string[] {
  const spellings = [
    word,
    word.normalize('NFD').replace(/[\u0300-\u036f]/g, ''),
    word.replace(/-/g, ''),
    word.replace(/-/g, ' '),
    // An abbreviation loses its last period when punctuation is trimmed.
    word.includes('.') ? `${word}.` : word,
  ];
  return [...new Set(spellings)].flatMap(spelling => [
    spelling,
    ...guessBaseForms(spelling),
  ]);
}

/**
 * Lists the lemmas under which a dictionary may have `form`. A dictionary with
 * an inflection table passes that table's answer as `knownLemmas`.
 */
export function listLemmaCandidates(
  form: string,
  knownLemmas: readonly string[] = [],
): LemmaCandidates {
  const known = [
    ...new Set([...knownLemmas, form, ...findIrregularBaseForms(form)]),
  ];
  const guessed = form.includes(' ')
    ? guessPhraseLemmas(form)
    : guessWordLemmas(form);
  return {
    known,
    guessed: [...new Set(guessed)].filter(lemma => !known.includes(lemma)),
  };
}

/** Returns the entries to offer, in the order of `candidates`. */
export function selectEntries<Entry>(
  candidates: LemmaCandidates,
  findEntry: (lemma: string) => Entry | null | undefined,
): Entry[] {
  const findEntries = (lemmas: string[]) =>
    lemmas.flatMap(lemma => findEntry(lemma) ?? []);
  const entries = findEntries(candidates.known);
  return entries.length > 0
    ? entries
    : findEntries(candidates.guessed).slice(0, 1);
}
