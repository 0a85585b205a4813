import {watchSourceFailures} from '@core/diagnostics';
import type {CrashReporter} from '@core/platform';
import type {AccountServices, AppServices} from '@core/services';

type Jobs = Pick<AppServices, 'coreLexicon'> &
  Pick<AccountServices, 'database' | 'dictionaries' | 'syncEngine'>;

/** Records the failures that jobs publish as state instead of throwing them. */
export async function watchJobFailures(
  {coreLexicon, database, dictionaries, syncEngine}: Jobs,
  crashReporter: CrashReporter,
): Promise<{close(): Promise<void>}> {
  const sourceWatcher = await watchSourceFailures(database, crashReporter);
  const subscriptions = [
    syncEngine.store.subscribe(({phase}, previousState) => {
      if (phase === 'failed' && previousState.phase !== phase) {
        crashReporter.recordJobFailure('sync', phase);
      }
    }),
    coreLexicon.store.subscribe(({status}, previousState) => {
      if (status === 'failed' && previousState.status !== status) {
        crashReporter.recordJobFailure('lexiconDownload', status);
      }
    }),
    dictionaries.taskStore.subscribe(({tasks}, previousState) => {
      const knownFailures = previousState.tasks.map(task => task.failure);
      for (const {failure} of tasks) {
        if (failure && !knownFailures.includes(failure)) {
          crashReporter.recordJobFailure('dictionary', failure.code);
        }
      }
    }),
  ];
  return {
    close() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      return sourceWatcher.close();
    },
  };
}
