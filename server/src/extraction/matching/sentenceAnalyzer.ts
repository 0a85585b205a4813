import {type Token, tokenize} from '@phrasetrail/text';

import {memoize} from '../../lexicon/memoize';
import type {Lexicon} from '../../lexicon/types';
import {tagWords} from '../tagging/tagger';
import type {UniversalTag} from '../tagging/tags';
import {createWordForm, type WordForm} from '../tagging/wordForm';

export interface Word extends Token, WordForm {
  tag: UniversalTag;
  /** The likeliest lemma in this sentence. */
  lemma: string;
  /** The punctuation and digits before the next word. Empty if there is only space. */
  separator: string;
}

export interface SentenceAnalyzer {
  /** Cached, and cheaper than `analyzeSentence` because it does not tag. */
  getWordForm(text: string): WordForm;
  analyzeSentence(text: string): Word[];
}

/** The tagger reads capitals as names, so text without lowercase letters is lowercased. */
function normalizeCase(text: string): string {
  return /[a-z]/.test(text)
    ? text
    : text.replace(/[A-Z]+/g, letters => letters.toLowerCase());
}

/** Returns an untagged word. An object literal is faster than spreading `token` and `form`. */
function createWord(token: Token, form: WordForm, separator: string): Word {
  return {
    text: token.text,
    start: token.start,
    end: token.end,
    key: form.key,
    startsUppercase: form.startsUppercase,
    bareKey: form.bareKey,
    baseForms: form.baseForms,
    forms: form.forms,
    defaultLemma: form.defaultLemma,
    contentLemmas: form.contentLemmas,
    analyses: form.analyses,
    tag: 'NOUN',
    lemma: form.defaultLemma,
    separator,
  };
}

export function createSentenceAnalyzer(lexicon: Lexicon): SentenceAnalyzer {
  const getWordForm = memoize(text => createWordForm(lexicon, text));

  function analyzeSentence(originalText: string): Word[] {
    const text = normalizeCase(originalText);
    const tokens = tokenize(text);
    // Not `map`: once optimized it returns another kind of array, which makes V8 recompile every reader of `words`.
    const words: Word[] = [];
    tokens.forEach((token, index) => {
      const nextStart = tokens.at(index + 1)?.start;
      const separator = text.slice(token.end, nextStart).trim();
      words.push(createWord(token, getWordForm(token.text), separator));
    });
    tagWords(words);
    return words;
  }

  return {getWordForm, analyzeSentence};
}
