import {tokenize} from '@phrasetrail/text';

import type {LexiconEntry, LexiconReader} from '../../lexicon/types';
import {FUNCTION_WORDS} from '../wordLists';
import {isAdposition, isParticle, isSlot, SLOTS} from './wordClasses';

/** Returns the words of `lemma` in pattern syntax. A slot at either end is dropped. */
export function splitLemma(lemma: string): string[] {
  const words = tokenize(lemma.replace(/\b(sb|sth)\./g, '$1')).map(
    ({text}) => SLOTS.get(text) ?? text,
  );
  const isWord = (word: string) => !SLOTS.has(word);
  return words.slice(words.findIndex(isWord), words.findLastIndex(isWord) + 1);
}

export function startsWithPreposition([firstWord = '']: string[]): boolean {
  return isAdposition(firstWord);
}

function hasVerbSense(entry: LexiconEntry | null): boolean {
  return entry?.sensesEn.some(group => group.partOfSpeech === 'v') ?? false;
}

export function isVerbPhrase(lexicon: LexiconReader, lemma: string): boolean {
  const words = splitLemma(lemma);
  const entry = lexicon.findEntry(lemma);
  if (entry?.isInWordNet) {
    return hasVerbSense(entry);
  }
  return (
    !startsWithPreposition(words) &&
    hasVerbSense(lexicon.findEntry(words[0] ?? ''))
  );
}

/** Matches the words in a row. The last word of a noun phrase can inflect. */
export function derivePlainPattern(lemma: string): string {
  const words = splitLemma(lemma);
  const isFixed = startsWithPreposition(words) || isSlot(words.at(-1) ?? '');
  return words.join(' ') + (isFixed ? '' : '+');
}

/** Returns a pattern for a multi-word `lemma` that the data files lack. */
export function derivePattern(lexicon: LexiconReader, lemma: string): string {
  const words = splitLemma(lemma);
  if (!isVerbPhrase(lexicon, lemma)) {
    return derivePlainPattern(lemma);
  }
  const [verb, ...otherWords] = words;
  const complement = otherWords.join(' ');
  // An object can precede a particle or a whole prepositional phrase: "set it in motion".
  const hasGap =
    isParticle(complement) ||
    (startsWithPreposition(otherWords) &&
      !FUNCTION_WORDS.has(words.at(-1) ?? ''));
  return `${verb}~ ${hasGap ? '* ' : ''}${complement}`;
}
