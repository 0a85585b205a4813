import {
  type DictionaryEntry,
  listEntryMeanings,
  listLookupForms,
  type LookupForm,
} from '@phrasetrail/corpus';

import type {ApiClient} from '@core/api';

import {combineMatches, orderHits} from './matchOrder';
import {findFormHits, findLemmaHits} from './providerLookup';
import {
  createServerLookup,
  getUnavailableStatus,
  MODEL_WAIT_MS,
} from './serverLookup';
import type {
  ContextMeanings,
  DictionaryProvider,
  LookupContext,
  LookupHit,
  LookupMatch,
  LookupRequest,
  LookupResult,
} from './types';

export interface LookupService {
  /** Asks the server only if no dictionary on the phone has the text or a part of it. */
  lookUpText(request: LookupRequest): Promise<LookupResult>;
  /** Waits for the language model, which `lookUpText` never does. Resolves with null if it has no answer. */
  generateMatch(request: LookupRequest): Promise<LookupMatch | null>;
  /** Resolves with the entry of exactly `lemma`, such as a Phrase's. */
  lookUpLemma(lemma: string): Promise<LookupResult>;
  /** Falls back to the entry's own glosses, so that the learner can always pick one. */
  getContextMeanings(
    entry: DictionaryEntry,
    context: LookupContext,
  ): Promise<ContextMeanings>;
}

interface LookupDependencies {
  api: Pick<ApiClient, 'request'>;
  /** Returns the phone's dictionaries in order of priority. */
  getProviders(): readonly DictionaryProvider[];
}

async function collectMatches(
  forms: LookupForm[],
  findHits: (form: string) => Promise<LookupHit[]>,
  context?: LookupContext,
): Promise<LookupMatch[]> {
  const textStart = context?.span[0] ?? 0;
  const matches = new Map<string, LookupMatch>();
  for (const {
    form,
    span: [start, end],
  } of forms) {
    for (const hit of orderHits(await findHits(form), form, context)) {
      if (!matches.has(hit.entry.lemma)) {
        matches.set(hit.entry.lemma, {
          ...hit,
          span: [textStart + start, textStart + end],
        });
      }
    }
  }
  return [...matches.values()];
}

/** Runs `steps` in order until one has matches. */
async function runSteps(
  steps: (() => Promise<LookupMatch[]>)[],
): Promise<LookupResult> {
  try {
    for (const findMatches of steps) {
      const matches = await findMatches();
      if (matches.length > 0) {
        return {status: 'found', matches};
      }
    }
    return {status: 'notFound', matches: []};
  } catch (error) {
    return {status: getUnavailableStatus(error), matches: []};
  }
}

export function createLookupService({
  api,
  getProviders,
}: LookupDependencies): LookupService {
  const server = createServerLookup(api);

  const queryProviders = (form: string) => findFormHits(getProviders(), form);

  async function queryServer(form: string): Promise<LookupHit[]> {
    const entries = await server.fetchEntries(form);
    return entries.map(entry => ({entry, source: 'server'}));
  }

  function collectExplainedMatches(
    {text, context}: LookupRequest,
    maxWaitMs: number,
  ): Promise<LookupMatch[]> {
    return collectMatches(
      listLookupForms(text).wholeForms.slice(0, 1),
      form =>
        server.fetchExplainedEntries(
          form,
          context ?? {sentence: form, span: [0, form.length]},
          maxWaitMs,
        ),
      context,
    );
  }

  return {
    lookUpText({text, offset, context}) {
      const {wholeForms, partForms} = listLookupForms(text, offset);
      // The server removes possessives and contractions itself.
      const serverForms = wholeForms.slice(0, 1);
      return runSteps([
        async () =>
          combineMatches(
            await collectMatches(wholeForms, queryProviders, context),
            await collectMatches(partForms, queryProviders, context),
          ),
        () => collectMatches(serverForms, queryServer, context),
        () => collectMatches(partForms, queryServer, context),
        () => collectExplainedMatches({text, context}, 0),
      ]);
    },
    async generateMatch(request) {
      const {matches} = await runSteps([
        () => collectExplainedMatches(request, MODEL_WAIT_MS),
      ]);
      return matches.find(({source}) => source === 'model') ?? null;
    },
    lookUpLemma(lemma) {
      const forms = listLookupForms(lemma).wholeForms.slice(0, 1);
      return runSteps([
        () =>
          collectMatches(forms, () => findLemmaHits(getProviders(), [lemma])),
        async () => {
          const matches = await collectMatches(forms, queryServer);
          return matches.filter(({entry}) => entry.lemma === lemma);
        },
      ]);
    },
    async getContextMeanings(entry, context) {
      try {
        const meanings = await server.fetchMeanings(context, entry.lemma);
        return meanings.length > 0
          ? {status: 'ranked', meanings}
          : {status: 'unranked', meanings: listEntryMeanings(entry)};
      } catch (error) {
        return {
          status: getUnavailableStatus(error),
          meanings: listEntryMeanings(entry),
        };
      }
    },
  };
}
