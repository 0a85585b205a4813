import {type Token, tokenize} from '@phrasetrail/text';

import {memoize} from '../../lexicon/memoize';
import type {Lexicon} from '../../lexicon/types';
import {selectAnalyses} from '../tagging/tagger';
import type {UniversalTag} from '../tagging/tags';
import {createWordForm, type WordForm} from '../tagging/wordForm';

export interface Word extends Token, Omit<WordForm, 'analyses'> {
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

export function createSentenceAnalyzer(lexicon: Lexicon): SentenceAnalyzer {
  const getWordForm = memoize(text => createWordForm(lexicon, text));

  function analyzeSentence(originalText: string): Word[] {
    const text = normalizeCase(originalText);
    const observations = tokenize(text).map((token, index, tokens) => ({
      token,
      form: getWordForm(token.text),
      separator: text.slice(token.end, tokens[index + 1]?.start).trim(),
    }));
    const analyses = selectAnalyses(observations);
    // An object literal is faster than spreading `token` and `form`.
    return observations.map(({token, form, separator}, index) => ({
      text: token.text,
      start: token.start,
      end: token.end,
      key: form.key,
      bareKey: form.bareKey,
      baseForms: form.baseForms,
      forms: form.forms,
      defaultLemma: form.defaultLemma,
      tag: analyses[index]?.tag ?? 'NOUN',
      lemma: analyses[index]?.lemma ?? form.defaultLemma,
      separator,
    }));
  }

  return {getWordForm, analyzeSentence};
}
