import {createPhraseFields, type PhraseRecord} from '@phrasetrail/corpus';

import {resolveEntries} from '../../lexicon/service';
import type {Lexicon} from '../../lexicon/types';

/** Fills the fields of a word list's Phrase that the list and the phone's smaller lexicon left empty. */
export function completeImportedPhrase(
  lexicon: Lexicon,
  phrase: PhraseRecord,
): PhraseRecord {
  const {origin, lemma, reading, definitionZh, definitionEn} = phrase;
  if (origin !== 'imported' || (reading && definitionZh && definitionEn)) {
    return phrase;
  }
  const [entry] = resolveEntries(lexicon, lemma);
  if (!entry) {
    return phrase;
  }
  const fields = createPhraseFields(entry);
  return {
    ...phrase,
    // A base form explains an inflection, but is pronounced differently.
    ...(entry.lemma === lemma && {
      kind: fields.kind,
      reading: reading ?? fields.reading,
    }),
    definitionZh: definitionZh || fields.definitionZh,
    definitionEn: definitionEn || fields.definitionEn,
  };
}
