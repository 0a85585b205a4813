import {splitAtWords, type Token} from '@phrasetrail/text';

import {memoize} from '../../lexicon/memoize';
import type {Lexicon} from '../../lexicon/types';
import {preventInlining} from '../../preventInlining';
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

const LOWERCASE_LETTER = /[a-z]/;

/** Unlike `toLowerCase`, it keeps the length of `text`. */
function lowercaseAscii(text: string): string {
  return text.replace(/[A-Z]+/g, letters => letters.toLowerCase());
}

export function createSentenceAnalyzer(lexicon: Lexicon): SentenceAnalyzer {
  const formTable = lexicon.getFormTable();
  const getWordForm = memoize(text => createWordForm(formTable, text));

  const createWords = preventInlining((text: string): Word[] => {
    const parts = splitAtWords(text);
    const words = new Array<Word>((parts.length - 1) / 2);
    let nextStart = parts[0]?.length ?? 0;
    for (let index = 0; index < words.length; index++) {
      const wordText = parts[2 * index + 1] ?? '';
      const gap = parts[2 * index + 2] ?? '';
      const form = getWordForm(wordText);
      const start = nextStart;
      const end = start + wordText.length;
      nextStart = end + gap.length;
      // An object literal is faster than spreading `form`.
      words[index] = {
        text: wordText,
        start,
        end,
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
      };
    }
    return words;
  });

  const analyzeSentence = preventInlining((text: string): Word[] => {
    // The tagger reads capitals as names, so a text in capitals is lowercased.
    const words = createWords(
      LOWERCASE_LETTER.test(text) ? text : lowercaseAscii(text),
    );
    tagWords(words);
    return words;
  });

  return {getWordForm, analyzeSentence};
}
