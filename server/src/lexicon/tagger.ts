import {createLemmaKey} from '@phrasetrail/corpus';
import model from 'wink-eng-lite-web-model';
import createWinkNlp, {type ItsFunction, type WinkMethods} from 'wink-nlp';

import {memoize} from './memoize';

export interface TaggedToken {
  text: string;
  start: number;
  end: number;
  /** A Universal POS tag, such as NOUN or PUNCT. */
  tag: string;
  /** A result of `createLemmaKey`. */
  lemma: string;
}

const SOFT_HYPHEN = '\u00ad';

const getLemmaKey = memoize(createLemmaKey);

// The model keeps global state, so a thread has one instance.
let nlp: WinkMethods | undefined;

/** Lists the offset in `text` of each code unit that is not a soft hyphen. */
function listVisibleOffsets(text: string): number[] {
  return text
    .split('')
    .flatMap((codeUnit, offset) => (codeUnit === SOFT_HYPHEN ? [] : offset));
}

/** Tags the words and punctuation of `text`. Hyphens and clitics split a word. */
export function tagSentence(text: string): TaggedToken[] {
  nlp ??= createWinkNlp(model, ['pos']);
  // The model knows ASCII apostrophes only, and splits a word at a soft hyphen.
  const input = text.replaceAll('\u2019', "'").replaceAll(SOFT_HYPHEN, '');
  const offsets = input.length < text.length ? listVisibleOffsets(text) : [];
  const tokens = nlp.readDoc(input).tokens();
  const tags = tokens.out(nlp.its.pos);
  const lemmas = tokens.out(nlp.its.lemma as ItsFunction<string>);
  let last = -1;
  return tokens.out().map((tokenText, index) => {
    const first = Math.max(input.indexOf(tokenText, last + 1), last + 1);
    last = first + tokenText.length - 1;
    return {
      text: tokenText,
      start: offsets[first] ?? first,
      end: (offsets[last] ?? last) + 1,
      tag: tags[index] ?? 'X',
      lemma: getLemmaKey(lemmas[index] ?? tokenText),
    };
  });
}
