import type {SourceStatus} from '@phrasetrail/corpus';

import type {JobContext, JobHandler} from '../jobs/types';
import {findRecord, updateRecord} from '../records/repository';
import {resolveId} from '../records/tombstones';
import type {ExtractionFunctions, PageResult} from './jobFunctions';
import {DEFAULT_LEVEL} from './level';
import {listSavedLemmas, listSourceIds, readSentencePages} from './repository';
import {storeResults} from './storeResults';

const PAGE_SIZE = 500;

/** Stores each page's result while the worker processes the next page. */
async function processSources(
  context: JobContext,
  sourceIds: string[],
  processPage: (texts: string[]) => Promise<PageResult>,
): Promise<void> {
  let storePreviousPage = async () => {};
  for (const sentences of readSentencePages(context, sourceIds, PAGE_SIZE)) {
    const [result] = await Promise.all([
      processPage(sentences.map(({text}) => text)),
      storePreviousPage(),
    ]);
    storePreviousPage = () => storeResults(context, sentences, result);
  }
  await storePreviousPage();
}

function updateSourceStatus(context: JobContext, status: SourceStatus): void {
  const errorCode = status === 'failed' ? 'extractionFailed' : null;
  context.database.write(() => {
    for (const sourceId of context.subjectIds) {
      const source = findRecord(context, 'source', sourceId);
      if (source && source.status !== status) {
        updateRecord(context, 'source', sourceId, {status, errorCode});
      }
    }
  });
}

export const extractionHandler: JobHandler<ExtractionFunctions> = {
  kind: 'extraction',
  maxBatchSize: 1,
  async run(context, runInWorker) {
    updateSourceStatus(context, 'extracting');
    const input = {savedLemmas: listSavedLemmas(context), level: DEFAULT_LEVEL};
    await processSources(context, context.subjectIds, texts =>
      runInWorker('extractPhrases', {...input, texts}, context.signal),
    );
    updateSourceStatus(context, 'ready');
  },
  recordFailure: context => updateSourceStatus(context, 'failed'),
};

export const lemmaSearchHandler: JobHandler<ExtractionFunctions> = {
  kind: 'lemmaSearch',
  maxBatchSize: 2000,
  async run(context, runInWorker) {
    const savedLemmas = context.subjectIds
      .flatMap(id => resolveId(context, 'phrase', id) ?? [])
      .flatMap(id => findRecord(context, 'phrase', id) ?? [])
      .filter(phrase => phrase.kind !== 'snippet')
      .map(({lemma, origin}) => ({lemma, origin}));
    const {signal} = context;
    const prefilter = await runInWorker('createPrefilter', savedLemmas, signal);
    if (prefilter) {
      await processSources(context, listSourceIds(context), texts =>
        runInWorker('searchLemmas', {savedLemmas, prefilter, texts}, signal),
      );
    }
  },
};
