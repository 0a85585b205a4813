import type {Connectivity} from '@core/platform';
import type {Settings} from '@core/settings';
import {
  createDataPolicy,
  isWaitingForWifi,
  subscribeToReconnection,
} from '@core/sourceFiles';

import {DictionaryError, type FailureCode} from './failures';
import type {TaskQueue} from './tasks';

/** Holds large transfers back on mobile data, and retries the tasks that wait for a connection or for Wi-Fi. */
export function createConnectionWatcher(
  connectivity: Connectivity,
  settings: Settings,
  tasks: TaskQueue,
) {
  const policy = createDataPolicy(connectivity, settings);

  function retryTasks(code: FailureCode): void {
    for (const {id, failure} of tasks.store.getState().tasks) {
      if (failure?.code === code) {
        tasks.retryTask(id);
      }
    }
  }

  policy.store.subscribe(() => retryTasks('waitingForWifi'));
  const unsubscribe = subscribeToReconnection(connectivity, () =>
    retryTasks('network'),
  );

  return {
    allowMobileData: policy.allowSource,
    assertTransferAllowed(id: string, size: number): void {
      if (isWaitingForWifi(policy.store.getState(), {id, file: {size}})) {
        throw new DictionaryError('waitingForWifi');
      }
    },
    close(): void {
      unsubscribe();
      policy.close();
    },
  };
}
