import {
  createRecognizer,
  loadSpeechModel,
  type SpeechModel,
} from '@phrasetrail/speech';
import {joinCues} from '@phrasetrail/text';

import {throwIfAborted} from '@core/async';
import {detectFullDisk} from '@core/corpus';

import {type ContiguousAudio, openContiguousAudio} from './localAudio';
import {getErrorCode, TranscriptionError} from './localError';
import {ensureMedia, ensureModel} from './localInputs';
import {
  completeReplacement,
  completeTranscript,
  storeProgress,
} from './localSentences';
import {
  dequeueTask,
  isActive,
  type LocalTask,
  startAttempt,
} from './localTasks';
import type {LocalDependencies, RunControls} from './localTypes';
import {MODEL_DIRECTORY} from './modelFiles';

/**
 * The number of runs from one checkpoint. A retry recovers when the system reclaims
 * the codec of an app in the background, and the limit ends a task that crashes the app.
 */
const MAX_ATTEMPT_COUNT = 3;
/** Audio without a Sentence still gets a checkpoint at this interval. */
const CHECKPOINT_INTERVAL_MS = 30_000;

async function openModel({platform}: LocalDependencies): Promise<SpeechModel> {
  const {Tensor, createSession} = await platform.loadInferenceEngine();
  return loadSpeechModel({
    Tensor,
    createSession: name => createSession(`${MODEL_DIRECTORY}/${name}`),
    readText: name => platform.files.readText(`${MODEL_DIRECTORY}/${name}`),
  });
}

async function recognizeAudio(
  dependencies: LocalDependencies,
  {sourceId, checkpoint, isReplacement}: LocalTask,
  audio: ContiguousAudio,
  {signal, onProgress}: RunControls,
): Promise<void> {
  const {database} = dependencies;
  const reportProgress = () =>
    onProgress({phase: 'transcribing', progress: audio.getProgress()});
  reportProgress();
  const model = await openModel(dependencies);
  try {
    const recognizer = createRecognizer({
      model,
      joinCues,
      checkpoint: checkpoint ?? undefined,
    });
    let storedPositionMs = checkpoint?.positionMs ?? 0;
    let samples = await audio.readSamples();
    while (samples) {
      throwIfAborted(signal);
      const result = await recognizer.push(samples);
      const {positionMs} = result.checkpoint;
      if (
        result.sentences.length > 0 ||
        positionMs - storedPositionMs >= CHECKPOINT_INTERVAL_MS
      ) {
        await storeProgress(database, sourceId, result);
        storedPositionMs = positionMs;
      }
      reportProgress();
      samples = await audio.readSamples();
    }
    const completeTask = isReplacement
      ? completeReplacement
      : completeTranscript;
    await completeTask(database, sourceId, await recognizer.finish());
  } finally {
    await model.release();
  }
}

async function runAttempt(
  dependencies: LocalDependencies,
  sourceId: string,
  controls: RunControls,
): Promise<void> {
  const {database, platform} = dependencies;
  await ensureModel(dependencies, controls);
  const {path, sha256} = await ensureMedia(dependencies, sourceId, controls);
  const task = await database.write(transaction =>
    startAttempt(transaction, sourceId, sha256),
  );
  if (!isActive(task)) {
    return;
  }
  if (task.attemptCount > MAX_ATTEMPT_COUNT) {
    throw new TranscriptionError(
      'transcriptionFailed',
      `${MAX_ATTEMPT_COUNT} attempts ended without progress`,
    );
  }
  try {
    const audio = await openContiguousAudio(
      platform.audioDecoder,
      path,
      task.checkpoint?.positionMs ?? 0,
    );
    await recognizeAudio(dependencies, task, audio, controls).finally(
      audio.close,
    );
  } catch (error) {
    if (task.attemptCount === MAX_ATTEMPT_COUNT) {
      throw error;
    }
  }
}

/** Makes one attempt at a task, and stores its outcome. A task that is still active then needs another. */
export async function runTask(
  dependencies: LocalDependencies,
  sourceId: string,
  controls: RunControls,
): Promise<void> {
  const {database, platform, onError} = dependencies;
  try {
    await detectFullDisk(
      platform.files,
      runAttempt(dependencies, sourceId, controls),
    );
  } catch (error) {
    if (controls.signal.aborted) {
      return;
    }
    const errorCode = getErrorCode(error);
    if (!errorCode) {
      onError(error);
    }
    await database.write(transaction =>
      dequeueTask(transaction, sourceId, errorCode ?? 'transcriptionFailed'),
    );
  }
}
