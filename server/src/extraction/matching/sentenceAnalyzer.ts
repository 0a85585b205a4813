import {type Token, tokenize} from '@phrasetrail/text';

import {memoize} from '../../lexicon/memoize';
import type {Lexicon} from '../../lexicon/types';
import {tagWords} from '../tagging/tagger';
import type {Analysis, UniversalTag} from '../tagging/tags';
import {createWordForm, type WordForm} from '../tagging/wordForm';

export interface Word extends Token, WordForm {
  /** Those of `analyses` that the adjacent words allow. */
  allowedAnalyses: Analysis[];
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

/** The tagger reads capitals as names, so such a text is lowercased. */
const WITHOUT_LOWERCASE = /^[^a-z]+$/g;

/** Unlike `toLowerCase`, it keeps the length of `text`. */
function lowercaseAscii(text: string): string {
  return text.replace(/[A-Z]+/g, letters => letters.toLowerCase());
}

export function createSentenceAnalyzer(lexicon: Lexicon): SentenceAnalyzer {
  const formTable = lexicon.getFormTable();
  const getWordForm = memoize(text => createWordForm(formTable, text));

  function analyzeSentence(originalText: string): Word[] {
    const text = originalText.replace(WITHOUT_LOWERCASE, lowercaseAscii);
    const tokens = tokenize(text);
    const words: Word[] = [];
    for (const token of tokens) {
      const form = getWordForm(token.text);
      const gap = text.slice(token.end, tokens.at(words.length + 1)?.start);
      // An object literal is faster than spreading `token` and `form`.
      words.push({
        text: token.text,
        start: token.start,
        end: token.end,
        key: form.key,
        startsUppercase: form.startsUppercase,
        bareKey: form.bareKey,
        baseForms: form.baseForms,
        forms: form.forms,
        formIds: form.formIds,
        defaultLemma: form.defaultLemma,
        contentLemmas: form.contentLemmas,
        hyphenatedIdiom: form.hyphenatedIdiom,
        analyses: form.analyses,
        allowedAnalyses: form.analyses,
        constraint: form.constraint,
        tag: 'NOUN',
        lemma: form.defaultLemma,
        separator: gap === ' ' ? '' : gap.trim(),
      });
    }
    tagWords(words);
    return words;
  }

  return {getWordForm, analyzeSentence};
}
