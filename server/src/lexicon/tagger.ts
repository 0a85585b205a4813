import {createLemmaKey} from '@phrasetrail/corpus';
import model from 'wink-eng-lite-web-model';
import createWinkNlp, {type ItsFunction, type WinkMethods} from 'wink-nlp';

export interface TaggedToken {
  text: string;
  start: number;
  end: number;
  /** A Universal POS tag, such as NOUN or PUNCT. */
  tag: string;
  /** A result of `createLemmaKey`. */
  lemma: string;
}

// The model keeps global state, so a thread has one instance.
let nlp: WinkMethods | undefined;

/** Tags the words and punctuation of `text`. Hyphens and clitics split a word. */
export function tagSentence(text: string): TaggedToken[] {
  nlp ??= createWinkNlp(model, ['pos']);
  // The model knows ASCII apostrophes only. The replacement keeps offsets.
  const input = text.replaceAll('\u2019', "'");
  const tokens = nlp.readDoc(input).tokens();
  const tags = tokens.out(nlp.its.pos);
  const lemmas = tokens.out(nlp.its.lemma as ItsFunction<string>);
  let end = 0;
  return tokens.out().map((tokenText, index) => {
    const start = Math.max(input.indexOf(tokenText, end), end);
    end = start + tokenText.length;
    return {
      text: tokenText,
      start,
      end,
      tag: tags[index] ?? 'X',
      lemma: createLemmaKey(lemmas[index] ?? tokenText),
    };
  });
}
