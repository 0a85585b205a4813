import {randomUUID} from 'node:crypto';

import type {TimedText} from '@phrasetrail/speech';

import {ApiError} from '../../http/apiError';
import type {RecognitionInput} from '../../speech/recognizeFile';
import type {TranscriptionControls} from '../transcriber';
import {signLeaseToken, verifyLeaseToken} from './leaseToken';
import type {Lease, Report} from './protocol';

interface Task extends RecognitionInput, TranscriptionControls {
  /** Those of all its leases. */
  sentences: TimedText[];
  leaseId?: string;
  resolve(sentences: TimedText[]): void;
}

/**
 * The transcriptions that wait for a worker or run on one. They are in memory,
 * because the job queue starts them again from SQLite after a restart.
 */
export interface RemoteTasks {
  /** Resolves when a worker has finished. `taskId` is the secret with which it claims the task. */
  runTask(
    taskId: string,
    input: RecognitionInput,
    controls: TranscriptionControls,
  ): Promise<TimedText[]>;
  /** Revokes the task's previous lease, whose worker may still be running. */
  claimTask(taskId: string): Promise<Lease>;
  getFilePath(token: string): Promise<string>;
  storeReport(token: string, report: Report): Promise<void>;
}

function requireTask(task: Task | undefined): Task {
  if (!task) {
    throw new ApiError(401, 'unauthorized', 'Task or lease is not active');
  }
  return task;
}

export function createRemoteTasks(
  authSecret: string,
  getTime: () => number,
): RemoteTasks {
  const tasksById = new Map<string, Task>();

  async function requireLeasedTask(token: string): Promise<Task> {
    const leaseId = await verifyLeaseToken(authSecret, token, getTime());
    return requireTask(
      [...tasksById.values()].find(task => leaseId && task.leaseId === leaseId),
    );
  }

  return {
    runTask: (taskId, input, controls) =>
      new Promise<TimedText[]>((resolve, reject) => {
        const {signal} = controls;
        signal.throwIfAborted();
        signal.addEventListener('abort', () => reject(signal.reason), {
          once: true,
        });
        tasksById.set(taskId, {...input, ...controls, sentences: [], resolve});
      }).finally(() => tasksById.delete(taskId)),
    async claimTask(taskId) {
      const task = requireTask(tasksById.get(taskId));
      const {durationMs, checkpoint} = task;
      task.leaseId = randomUUID();
      task.onStart();
      const token = await signLeaseToken(authSecret, task.leaseId, getTime());
      // `onStart` ends a task that was cancelled while it waited.
      requireTask(tasksById.get(taskId));
      return {token, durationMs, checkpoint};
    },
    getFilePath: async token => (await requireLeasedTask(token)).path,
    async storeReport(token, {sentences, checkpoint}) {
      const task = await requireLeasedTask(token);
      const allSentences = [...task.sentences, ...sentences];
      if (!checkpoint) {
        return task.resolve(allSentences);
      }
      task.onCheckpoint({checkpoint, sentences: allSentences});
      task.checkpoint = checkpoint;
      task.sentences = allSentences;
    },
  };
}
