import {existsSync} from 'node:fs';
import {readFile} from 'node:fs/promises';

import type {Conversion, SourceRecord} from '@phrasetrail/corpus';

import {getSubtitlesPath} from '../files/paths';
import type {FileContext} from '../files/storage';
import {ApiError} from '../http/apiError';
import {hasRecord, updateRecord} from '../records/repository';

/** Reads any state that a phone sends as a request, because a restored server may have lost the job. */
export function resolveConversion(
  {file, conversion: stored}: Pick<SourceRecord, 'file' | 'conversion'>,
  incoming: Conversion | null | undefined,
): Conversion | null {
  if (incoming === undefined) {
    return stored;
  }
  return incoming && file?.name.endsWith('.mkv') ? {state: 'requested'} : null;
}

/** Starts each requested conversion whose file has arrived. Call it in `database.write`. */
export function startConversions(context: FileContext): void {
  const {database, userId, jobQueue} = context;
  const sources = database.selectAll<{id: string}>(
    `SELECT id FROM sources WHERE user_id = ? AND conversion IS NOT NULL
       AND conversion ->> 'state' = 'requested' AND is_file_uploaded`,
    [userId],
  );
  for (const {id} of sources) {
    updateRecord(context, 'source', id, {
      conversion: {state: 'running', progress: 0},
    });
    jobQueue.enqueue(userId, 'conversion', id);
  }
}

export async function readSubtitleTexts(
  context: FileContext,
  sourceId: string,
): Promise<string[]> {
  if (!hasRecord(context, 'source', sourceId)) {
    throw new ApiError(404, 'source_not_found', 'User has no Source with id');
  }
  const path = getSubtitlesPath(
    context.config.dataDirectory,
    context.userId,
    sourceId,
  );
  return existsSync(path) ? JSON.parse(await readFile(path, 'utf8')) : [];
}
