import {createLemmaKey} from '@phrasetrail/corpus';
import {hasHyphenatedEnd, tokenize} from '@phrasetrail/text';

import type {Lexicon} from '../../lexicon/types';

/** Lists the lowercase words of `lines`, without the parts of hyphenated line ends. */
function listUnbrokenWords(lines: string[]): string[] {
  return lines.flatMap((line, index) =>
    tokenize(line.toLowerCase())
      .slice(
        hasHyphenatedEnd(lines[index - 1] ?? '') ? 1 : 0,
        hasHyphenatedEnd(line) ? -1 : undefined,
      )
      .map(token => token.text),
  );
}

/**
 * Returns the predicate for `joinLines`. The document's own spelling ("to-morrow",
 * a name) takes precedence over the lexicon.
 */
export function createWordPredicate(lines: string[], lexicon: Lexicon) {
  const documentWords = new Set(listUnbrokenWords(lines));

  function listEntries(word: string) {
    const form = createLemmaKey(word.replace(/['’]s$/, ''));
    return [form, ...lexicon.findBaseForms(form)].flatMap(
      lemma => lexicon.findEntry(lemma) ?? [],
    );
  }

  return (word: string): boolean => {
    if (documentWords.has(word)) {
      return true;
    }
    // The lexicon also lists rare hyphenated variants of common words.
    const closedForm = word.replaceAll('-', '');
    const isClosedFormPreferred =
      closedForm !== word &&
      (documentWords.has(closedForm) ||
        listEntries(closedForm).some(entry => entry.frequencyRank !== null));
    return !isClosedFormPreferred && listEntries(word).length > 0;
  };
}
