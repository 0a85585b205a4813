import {type SourceStatus, splitIntoBatches} from '@phrasetrail/corpus';

import type {JobContext, JobHandler, RunInWorker} from '../jobs/types';
import {findRecord, updateRecord} from '../records/repository';
import {resolveId} from '../records/tombstones';
import {yieldToRequests} from '../yieldToRequests';
import type {ExtractionFunctions, PageResult} from './jobFunctions';
import {
  getLevel,
  listSavedLemmas,
  listSourceIds,
  readSentencePages,
  type Sentence,
} from './repository';
import {storeResults} from './storeResults';

/** The number of pages that one job processes in parallel. */
export const EXTRACTION_THREAD_COUNT = 2;

const PAGE_SIZE = 500;

/** Stores the results of each group of pages while the workers process the next group. */
async function processSources(
  context: JobContext,
  sourceIds: string[],
  processTexts: (texts: string[]) => Promise<PageResult>,
): Promise<void> {
  let processedPages: {sentences: Sentence[]; result: PageResult}[] = [];

  async function processPage(sentences: Sentence[]) {
    return {
      sentences,
      result: await processTexts(sentences.map(({text}) => text)),
    };
  }

  async function storeProcessedPages(): Promise<void> {
    for (const {sentences, result} of processedPages) {
      await storeResults(context, sentences, result);
    }
  }

  const groupSize = PAGE_SIZE * EXTRACTION_THREAD_COUNT;
  for (const group of readSentencePages(context, sourceIds, groupSize)) {
    [processedPages] = await Promise.all([
      Promise.all(splitIntoBatches(group, PAGE_SIZE).map(processPage)),
      storeProcessedPages(),
    ]);
    await yieldToRequests();
  }
  await storeProcessedPages();
}

function updateSourceStatus(context: JobContext, status: SourceStatus): void {
  const errorCode = status === 'failed' ? 'extractionFailed' : null;
  context.database.write(() => {
    for (const sourceId of context.subjectIds) {
      const source = findRecord(context, 'source', sourceId);
      // A transcription that began after this job was queued owns the status.
      if (source && ![status, 'transcribing'].includes(source.status)) {
        updateRecord(context, 'source', sourceId, {status, errorCode});
      }
    }
  });
}

function extractSources(
  context: JobContext,
  runInWorker: RunInWorker<ExtractionFunctions>,
): Promise<void> {
  const input = {
    savedLemmas: listSavedLemmas(context),
    level: getLevel(context),
  };
  return processSources(context, context.subjectIds, texts =>
    runInWorker('extractPhrases', {...input, texts}, context.signal),
  );
}

export const extractionHandler: JobHandler<ExtractionFunctions> = {
  kind: 'extraction',
  maxBatchSize: 1,
  async run(context, runInWorker) {
    updateSourceStatus(context, 'extracting');
    await extractSources(context, runInWorker);
    updateSourceStatus(context, 'ready');
  },
  recordFailure: context => updateSourceStatus(context, 'failed'),
};

/** Adds the suggestions of a lower level to a Source, and leaves its status alone. */
export const reextractionHandler: JobHandler<ExtractionFunctions> = {
  kind: 'reextraction',
  maxBatchSize: 1,
  run: extractSources,
};

/** Extracts from edited Sentences, and leaves the status of their Source alone. */
export const sentenceExtractionHandler: JobHandler<ExtractionFunctions> = {
  kind: 'sentenceExtraction',
  maxBatchSize: PAGE_SIZE,
  async run(context, runInWorker) {
    const sentences = context.subjectIds.flatMap(
      id => findRecord(context, 'sentence', id) ?? [],
    );
    const input = {
      savedLemmas: listSavedLemmas(context),
      level: getLevel(context),
      texts: sentences.map(({text}) => text),
    };
    const result = await runInWorker('extractPhrases', input, context.signal);
    await storeResults(context, sentences, result);
  },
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
