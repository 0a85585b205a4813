import {createStore} from 'zustand/vanilla';

import {createSerialQueue, throwIfAborted} from '@core/async';

import {
  describeFailure,
  type DictionaryFailure,
  isRetryableFailure,
} from './failures';

export type TaskPhase =
  'waiting' | 'reading' | 'uploading' | 'converting' | 'downloading';

/** An import or a download that has not succeeded yet. */
export interface DictionaryTask {
  /** The id of its dictionary. */
  id: string;
  name: string;
  phase: TaskPhase;
  /** Of the phase, from 0 to 1. */
  progress: number;
  failure: DictionaryFailure | null;
}

export interface TaskControls {
  signal: AbortSignal;
  reportProgress(phase: TaskPhase, progress: number): void;
}

interface TaskDefinition extends Pick<DictionaryTask, 'id' | 'name'> {
  /** A retry calls it again. */
  run(controls: TaskControls): Promise<void>;
  /** Removes what `run` has left, after a cancellation or a final failure. */
  rollBack?(): Promise<void>;
}

interface Attempt {
  definition: TaskDefinition;
  controller: AbortController;
  completion: Promise<void>;
}

export type TaskQueue = ReturnType<typeof createTaskQueue>;

/** Runs tasks one at a time. A failed task stays until it is retried or cancelled. */
export function createTaskQueue(onError: (error: unknown) => void) {
  const store = createStore(() => ({tasks: [] as DictionaryTask[]}));
  const attempts = new Map<string, Attempt>();
  const enqueueAttempt = createSerialQueue();

  function updateTask(id: string, changes: Partial<DictionaryTask>): void {
    store.setState(({tasks}) => ({
      tasks: tasks.map(task => (task.id === id ? {...task, ...changes} : task)),
    }));
  }

  function removeTask(id: string): void {
    attempts.delete(id);
    store.setState(({tasks}) => ({
      tasks: tasks.filter(task => task.id !== id),
    }));
  }

  async function runAttempt({definition, controller: {signal}}: Attempt) {
    const {id, run, rollBack} = definition;
    try {
      throwIfAborted(signal);
      await run({
        signal,
        reportProgress: (phase, progress) => updateTask(id, {phase, progress}),
      });
      removeTask(id);
    } catch (error) {
      if (signal.aborted) {
        return;
      }
      const failure = describeFailure(error);
      if (failure.code === 'unexpected') {
        onError(error);
      }
      if (!isRetryableFailure(failure)) {
        await rollBack?.().catch(onError);
      }
      updateTask(id, {failure});
    }
  }

  function startTask(definition: TaskDefinition): void {
    const {id, name} = definition;
    const controller = new AbortController();
    const attempt = {definition, controller, completion: Promise.resolve()};
    removeTask(id);
    attempts.set(id, attempt);
    store.setState(({tasks}) => ({
      tasks: [
        ...tasks,
        {id, name, phase: 'waiting', progress: 0, failure: null},
      ],
    }));
    void enqueueAttempt(() => {
      attempt.completion = runAttempt(attempt);
      return attempt.completion;
    });
  }

  const findTask = (id: string) =>
    store.getState().tasks.find(task => task.id === id);

  return {
    store,
    addTask(definition: TaskDefinition): void {
      if (!findTask(definition.id)) {
        startTask(definition);
      }
    },
    retryTask(id: string): void {
      const attempt = attempts.get(id);
      if (attempt && findTask(id)?.failure) {
        startTask(attempt.definition);
      }
    },
    async cancelTask(id: string): Promise<void> {
      const attempt = attempts.get(id);
      removeTask(id);
      attempt?.controller.abort();
      await attempt?.completion;
      await attempt?.definition.rollBack?.();
    },
    /** Stops each task without rolling it back. */
    close(): Promise<void> {
      attempts.forEach(({controller}) => controller.abort());
      return enqueueAttempt(async () => {});
    },
  };
}
