import type {TimedText} from '@phrasetrail/speech';

import {getStoredFilePath} from '../files/paths';
import type {JobContext, JobHandler} from '../jobs/types';
import {findRecord, updateRecord} from '../records/repository';
import {
  findTranscription,
  isActive,
  readRecognitionState,
  storeRecognitionState,
  type Transcription,
  updateStatus,
} from './repository';
import {storeTranscript} from './storeTranscript';
import type {Transcriber} from './transcriber';

interface TranscriptionJobOptions {
  dataDirectory: string;
  transcriber: Transcriber;
  enqueueExtraction(userId: string, sourceId: string): void;
}

function listActiveSubjects(context: JobContext): Transcription[] {
  return context.subjectIds
    .flatMap(id => findTranscription(context, id) ?? [])
    .filter(isActive);
}

function storeFailure(
  context: JobContext,
  {id, sourceId}: Transcription,
  errorCode: 'noSpeech' | 'transcriptionFailed',
): void {
  updateStatus(context, id, 'failed', errorCode);
  updateRecord(context, 'source', sourceId, {status: 'failed', errorCode});
}

export function createTranscriptionJobHandler({
  dataDirectory,
  transcriber,
  enqueueExtraction,
}: TranscriptionJobOptions): JobHandler<{}> {
  /** Continues from the stored checkpoint. Resolves with null if the job is cancelled. */
  async function recognizeSentences(
    context: JobContext,
    {id, sourceId, durationMs}: Transcription,
  ): Promise<TimedText[] | null> {
    const {userId} = context;
    const path = getStoredFilePath(dataDirectory, userId, sourceId, 'file');
    const stored = readRecognitionState(context, id);
    const cancellation = new AbortController();
    try {
      const newSentences = await transcriber.transcribeFile(
        {path, durationMs, checkpoint: stored.checkpoint},
        {
          signal: AbortSignal.any([context.signal, cancellation.signal]),
          onStart() {
            if (listActiveSubjects(context).length > 0) {
              updateStatus(context, id, 'transcribing');
            } else {
              cancellation.abort();
            }
          },
          onCheckpoint(state) {
            const sentences = [...stored.sentences, ...state.sentences];
            if (!storeRecognitionState(context, id, {...state, sentences})) {
              cancellation.abort();
            }
          },
        },
      );
      return [...stored.sentences, ...newSentences];
    } catch (error) {
      if (cancellation.signal.aborted) {
        return null;
      }
      throw error;
    }
  }

  function completeTranscription(
    context: JobContext,
    transcription: Transcription,
    sentences: TimedText[],
  ): void {
    const {id, sourceId} = transcription;
    const source = findRecord(context, 'source', sourceId);
    if (!source || findTranscription(context, id)?.status !== 'transcribing') {
      return;
    }
    if (sentences.length === 0) {
      storeFailure(context, transcription, 'noSpeech');
      return;
    }
    storeRecognitionState(context, id, {sentences});
    updateStatus(context, id, 'ready');
    storeTranscript(context, source, sentences);
    enqueueExtraction(context.userId, sourceId);
  }

  return {
    kind: 'transcription',
    maxBatchSize: 1,
    async run(context) {
      for (const transcription of listActiveSubjects(context)) {
        const sentences = await recognizeSentences(context, transcription);
        if (sentences) {
          context.database.write(() =>
            completeTranscription(context, transcription, sentences),
          );
        }
      }
    },
    recordFailure(context) {
      for (const transcription of listActiveSubjects(context)) {
        storeFailure(context, transcription, 'transcriptionFailed');
      }
    },
  };
}
