import {
  type DictionaryEntry,
  listLemmaCandidates,
  selectEntries,
} from '@phrasetrail/corpus';

import type {DictionaryProvider, LookupHit} from './types';

/** Fills in what `entry` lacks, such as its reading or one of the languages. */
function completeEntry(
  entry: DictionaryEntry,
  coreEntry: DictionaryEntry,
): DictionaryEntry {
  const {sensesZh, sensesEn} = entry;
  return {
    ...coreEntry,
    reading: entry.reading ?? coreEntry.reading,
    sensesZh: sensesZh.length > 0 ? sensesZh : coreEntry.sensesZh,
    sensesEn: sensesEn.length > 0 ? sensesEn : coreEntry.sensesEn,
  };
}

/** Resolves with the first provider's hit for each of `lemmas` that has one. */
export async function findLemmaHits(
  providers: readonly DictionaryProvider[],
  lemmas: readonly string[],
): Promise<LookupHit[]> {
  const results = await Promise.all(
    providers.map(async provider => {
      const entries = await provider.findEntries(lemmas);
      return entries.map(entry => ({entry, source: provider.source}));
    }),
  );
  return lemmas.flatMap(lemma => {
    const [hit, ...otherHits] = results
      .flat()
      .filter(({entry}) => entry.lemma === lemma);
    const coreEntry = otherHits.find(({source}) => source === 'core')?.entry;
    return hit && coreEntry
      ? {...hit, entry: completeEntry(hit.entry, coreEntry), coreEntry}
      : (hit ?? []);
  });
}

/**
 * The providers share their inflection tables and headwords, so that a small
 * dictionary does not answer "printer" with "print" while another has the word.
 */
export async function findFormHits(
  providers: readonly DictionaryProvider[],
  form: string,
): Promise<LookupHit[]> {
  const [lemmas, redirects] = await Promise.all([
    Promise.all(providers.map(provider => provider.findLemmas?.(form) ?? [])),
    Promise.all(
      providers.map(provider => provider.findRedirects?.(form) ?? []),
    ),
  ]);
  const candidates = listLemmaCandidates(form, lemmas.flat());
  candidates.guessed.unshift(...redirects.flat());
  const hits = await findLemmaHits(providers, [
    ...candidates.known,
    ...candidates.guessed,
  ]);
  const selectedHits = selectEntries(candidates, lemma =>
    hits.find(({entry}) => entry.lemma === lemma),
  );
  return providers.flatMap(provider =>
    selectedHits.filter(({source}) => source === provider.source),
  );
}
