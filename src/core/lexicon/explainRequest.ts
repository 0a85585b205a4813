import {createPhraseFields} from '@phrasetrail/corpus';

import type {ApiClient} from '@core/api';
import {
  fillPhrase,
  findPhraseByLemma,
  getPhrase,
  type PhraseContext,
} from '@core/corpus';
import type {Database} from '@core/db';

import {createServerLookup, MODEL_WAIT_MS} from './serverLookup';
import type {LookupContext} from './types';

/** Asks for what a Phrase lacked when it was saved. */
export interface ExplainRequest {
  phraseId: string;
  /** Finds the Phrase if a merge has replaced its id. */
  savedLemma: string;
  context: PhraseContext | null;
}

/** The span of a split phrase includes the words between its parts. */
export function createLookupContext({
  text,
  spans,
}: PhraseContext): LookupContext {
  const offsets = spans.flat();
  return {sentence: text, span: [Math.min(...offsets), Math.max(...offsets)]};
}

/** Fetches the definition and the meaning in context, and overwrites neither. */
export async function handleExplainRequest(
  {phraseId, savedLemma, context}: ExplainRequest,
  {
    api,
    database,
    signal,
  }: {api: ApiClient; database: Database; signal: AbortSignal},
): Promise<void> {
  const phrase =
    (await getPhrase(database, phraseId)) ??
    (await findPhraseByLemma(database, savedLemma));
  if (!phrase) {
    return;
  }
  const {lemma} = phrase;
  const server = createServerLookup(api, signal);
  const lookupContext = createLookupContext(
    context ?? {text: lemma, spans: [[0, lemma.length]]},
  );
  // Without a dictionary, a word is saved in its inflected form.
  const entries = await server.fetchEntries(lemma);
  const entry =
    entries.find(candidate => candidate.lemma === lemma) ??
    entries[0] ??
    (await server.fetchExplainedEntries(lemma, lookupContext, MODEL_WAIT_MS))[0]
      ?.entry;
  if (!entry) {
    return;
  }
  const [meaning] = context
    ? await server.fetchMeanings(lookupContext, entry.lemma)
    : [];
  const reading = entry.lemma === lemma ? entry.reading : null;
  const fields = {...createPhraseFields(entry), lemma, reading};
  await fillPhrase(database, fields, context, meaning);
}
