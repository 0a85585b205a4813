import type {Database} from '@core/db';
import type {CrashReporter, JobKind} from '@core/platform';
import {createTaskLoop} from '@core/sync';

type Failure = {job: JobKind; sourceId: string; cause: string};

const SELECT_FAILURES = `
  SELECT 'sourceProcessing' AS job, id AS sourceId, error_code AS cause
    FROM sources WHERE error_code IS NOT NULL
  UNION ALL SELECT 'mediaConversion', id, conversion ->> 'errorCode'
    FROM sources WHERE conversion ->> 'state' = 'failed'
  UNION ALL SELECT iif(cache_state = 'cached', 'upload', 'download'), id, transfer_error
    FROM sources WHERE transfer_error <> 'cancelled'
  UNION ALL SELECT 'transcriptDownload', source_id, 'failed'
    FROM transcript_requests WHERE has_failed`;

function getFailureKey({job, sourceId, cause}: Failure): string {
  return `${job} ${sourceId} ${cause}`;
}

/**
 * Records each failure that a Source's job stores from now on. The server's
 * jobs are included, because their failures arrive by sync.
 */
export async function watchSourceFailures(
  database: Database,
  crashReporter: CrashReporter,
): Promise<{close(): Promise<void>}> {
  let failures = await database.selectAll<Failure>(SELECT_FAILURES);
  const loop = createTaskLoop(async () => {
    const knownKeys = new Set(failures.map(getFailureKey));
    failures = await database.selectAll<Failure>(SELECT_FAILURES);
    for (const failure of failures) {
      if (!knownKeys.has(getFailureKey(failure))) {
        crashReporter.recordJobFailure(failure.job, failure.cause);
      }
    }
  });
  const unsubscribe = database.subscribe(tables => {
    if (tables.has('sources') || tables.has('transcript_requests')) {
      void loop.runNow();
    }
  });
  return {
    close() {
      unsubscribe();
      return loop.runNow();
    },
  };
}
