import {
  listLemmaCandidates,
  listLookupForms,
  selectEntries,
} from '@phrasetrail/corpus';

import type {Lexicon, LexiconEntry} from './types';

/** Returns the entry of `text` as a headword, and then those of its base forms. */
export function resolveEntries(lexicon: Lexicon, text: string): LexiconEntry[] {
  const entries = listLookupForms(text).wholeForms.flatMap(({form}) =>
    selectEntries(
      listLemmaCandidates(form, [form, ...lexicon.findBaseForms(form)]),
      lexicon.findEntry,
    ),
  );
  return [...new Map(entries.map(entry => [entry.lemma, entry])).values()];
}
