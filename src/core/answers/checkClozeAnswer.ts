import {listLemmaCandidates, type Span} from '@phrasetrail/corpus';

import {compareAnswer} from './compareAnswer';
import {diffTokens, listCharacters, listWords} from './tokens';

/** The Phrase that a cloze Card asks for, and its `spans` in `text`. */
export interface ClozeAnswer {
  lemma: string;
  text: string;
  spans: Span[];
}

export interface ClozeResult {
  /** `inflection` is the right Phrase in another form than the sentence needs. */
  verdict: 'correct' | 'inflection' | 'spelling' | 'incorrect';
  /** The accepted answer that is closest to the typed one. */
  expectedText: string;
  /** The parts of `expectedText` that the typed text lacks. */
  missedSpans: Span[];
  /** The parts of the typed text that `expectedText` lacks. */
  extraSpans: Span[];
}

/** The share of both words' characters that can differ in a misspelling. */
const MAX_MISSPELLED_FRACTION = 0.25;

function diffCharacters(expectedText: string, typedText: string) {
  return diffTokens(listCharacters(expectedText), listCharacters(typedText));
}

function countDifferences(expectedText: string, typedText: string): number {
  const {missedSpans, extraSpans} = diffCharacters(expectedText, typedText);
  return missedSpans.length + extraSpans.length;
}

export function isFormOf(form: string, lemma: string): boolean {
  const {known, guessed} = listLemmaCandidates(form);
  return known.includes(lemma) || guessed.includes(lemma);
}

function isMisspellingOf(typedWord: string, expectedWord: string): boolean {
  return (
    countDifferences(expectedWord, typedWord) <=
    (expectedWord.length + typedWord.length) * MAX_MISSPELLED_FRACTION
  );
}

function matchesEachWord(
  typedText: string,
  expectedText: string,
  isMatch: (typedWord: string, expectedWord: string) => boolean,
): boolean {
  const typedWords = listWords(typedText);
  const expectedWords = listWords(expectedText);
  return (
    typedWords.length === expectedWords.length &&
    typedWords.every(({key}, index) =>
      isMatch(key, expectedWords[index]?.key ?? ''),
    )
  );
}

function isInflection(
  typedText: string,
  expectedText: string,
  lemma: string,
): boolean {
  const sharesLemma = (typedWord: string, expectedWord: string) =>
    typedWord === expectedWord ||
    listWords(lemma).some(
      ({key}) => isFormOf(typedWord, key) && isFormOf(expectedWord, key),
    );
  return (
    matchesEachWord(typedText, lemma, isFormOf) ||
    matchesEachWord(typedText, expectedText, sharesLemma)
  );
}

/** A split Phrase is accepted with or without the words in its gaps. */
function findClosestAnswer(
  {text, spans}: ClozeAnswer,
  typedText: string,
  blanks: string[],
): string {
  const acceptedTexts = [
    spans.map(span => text.slice(...span)).join(' '),
    text.slice(spans[0]?.[0], spans.at(-1)?.[1]),
    blanks.join(' '),
  ];
  return acceptedTexts.reduce((closest, candidate) =>
    countDifferences(candidate, typedText) <
    countDifferences(closest, typedText)
      ? candidate
      : closest,
  );
}

/**
 * Marks letters in a near miss, and whole words in any other wrong answer.
 * `blanks` are the hidden texts, which include each repetition of the Phrase.
 */
export function checkClozeAnswer(
  answer: ClozeAnswer,
  typedText: string,
  blanks: string[],
): ClozeResult {
  const expectedText = findClosestAnswer(answer, typedText, blanks);
  const comparison = compareAnswer(expectedText, typedText);
  if (comparison.isCorrect) {
    return {verdict: 'correct', expectedText, missedSpans: [], extraSpans: []};
  }

  const isNearMiss =
    countDifferences(expectedText, typedText) === 1 ||
    matchesEachWord(typedText, expectedText, isMisspellingOf);
  const {missedSpans, extraSpans} = isNearMiss
    ? diffCharacters(expectedText, typedText)
    : comparison;
  const difference = {expectedText, missedSpans, extraSpans};
  if (isInflection(typedText, expectedText, answer.lemma)) {
    return {verdict: 'inflection', ...difference};
  }
  return {verdict: isNearMiss ? 'spelling' : 'incorrect', ...difference};
}
