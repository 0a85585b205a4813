import {createLemmaKey, listLemmaCandidates} from '@phrasetrail/corpus';
import {type Token, tokenize} from '@phrasetrail/text';

import {memoize} from '../../lexicon/memoize';
import {type TaggedToken, tagSentence} from '../../lexicon/tagger';
import type {Lexicon} from '../../lexicon/types';

const CONTRACTED_BE =
  /'(re|m)$|^(he|she|it|that|there|who|what)'s$|^(is|are|was|were)n't$/;

interface WordForm {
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
}

export interface Word extends Token, WordForm {
  /** A Universal POS tag. */
  tag: string;
  /** The likeliest lemma in this sentence. */
  lemma: string;
  /** The punctuation and digits before the next word. Empty if there is only space. */
  separator: string;
}

export interface AnalyzedSentence {
  words: Word[];
  tokens: TaggedToken[];
}

export interface SentenceAnalyzer {
  /** Cached, and much cheaper than `analyzeSentence` because it does not tag. */
  getWordForm(text: string): WordForm;
  analyzeSentence(text: string): AnalyzedSentence;
}

function createWordForm(lexicon: Lexicon, text: string): WordForm {
  const key = createLemmaKey(text);
  const bareKey = key.replace(/'s$/, '');
  const listedForms = CONTRACTED_BE.test(key)
    ? ['be']
    : lexicon.findBaseForms(bareKey);
  const defaultLemma = lexicon.findEntry(bareKey) ? bareKey : listedForms[0];
  const baseForms = defaultLemma
    ? listedForms
    : listLemmaCandidates(bareKey).guessed;
  return {
    key,
    bareKey,
    baseForms,
    forms: [...new Set([key, bareKey, ...baseForms])],
    defaultLemma: defaultLemma ?? bareKey,
  };
}

/** The tagger reads capitals as names, so text without lowercase letters is lowercased. */
function normalizeCase(text: string): string {
  return /[a-z]/.test(text)
    ? text
    : text.replace(/[A-Z]+/g, letters => letters.toLowerCase());
}

export function createSentenceAnalyzer(lexicon: Lexicon): SentenceAnalyzer {
  const getWordForm = memoize(text => createWordForm(lexicon, text));

  function analyzeSentence(originalText: string): AnalyzedSentence {
    const text = normalizeCase(originalText);
    const tokens = tagSentence(text);
    let tokenIndex = 0;
    const words = tokenize(text).map((word, index, allWords): Word => {
      while ((tokens[tokenIndex]?.end ?? Infinity) <= word.start) {
        tokenIndex++;
      }
      const token = tokens[tokenIndex];
      const form = getWordForm(word.text);
      return {
        text: word.text,
        start: word.start,
        end: word.end,
        key: form.key,
        bareKey: form.bareKey,
        baseForms: form.baseForms,
        forms: form.forms,
        defaultLemma: form.defaultLemma,
        // The tagger splits a compound, and its first part says little about the whole.
        tag: form.key.includes('-') ? 'NOUN' : (token?.tag ?? 'X'),
        lemma:
          form.baseForms.find(lemma => lemma === token?.lemma) ??
          form.defaultLemma,
        separator: text.slice(word.end, allWords[index + 1]?.start).trim(),
      };
    });
    return {words, tokens};
  }

  return {getWordForm, analyzeSentence};
}
