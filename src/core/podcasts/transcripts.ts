import {throwIfAborted} from '@core/async';
import {getSource, replaceTranscript, type SourceSummary} from '@core/corpus';
import type {Queryable, Transaction} from '@core/db';
import {
  assertTextSize,
  decodeText,
  type Episode,
  ImportError,
  type ParsedDocument,
  parseSubtitles,
} from '@core/formats';
import type {LinkPlatform} from '@core/links';

import {readLink} from './readLink';
import type {PodcastDependencies} from './types';

export interface TranscriptRequest {
  sourceId: string;
  urls: string[];
  hasFailed: boolean;
}

/** A feed's transcript never replaces one that the Source has or is getting. */
export function needsTranscript(source: SourceSummary | null): boolean {
  return source?.sentenceCount === 0 && source.status !== 'transcribing';
}

export async function requestTranscript(
  transaction: Transaction,
  sourceId: string,
  {transcriptUrls}: Episode,
): Promise<void> {
  if (transcriptUrls.length > 0) {
    await transaction.modify(
      'transcript_requests',
      'REPLACE INTO transcript_requests (source_id, urls) VALUES (?, ?)',
      [sourceId, JSON.stringify(transcriptUrls)],
    );
  }
}

export async function listTranscriptRequests(
  queryable: Queryable,
): Promise<TranscriptRequest[]> {
  const rows = await queryable.selectAll('SELECT * FROM transcript_requests');
  return rows.map(row => ({
    sourceId: String(row.source_id),
    urls: JSON.parse(String(row.urls)),
    hasFailed: row.has_failed === 1,
  }));
}

export async function clearTranscriptFailures(
  transaction: Transaction,
): Promise<void> {
  await transaction.modify(
    'transcript_requests',
    'UPDATE transcript_requests SET has_failed = 0',
  );
}

/** Resolves with the first transcript that has timed English, or with null if all arrived and none has. */
async function fetchTranscript(
  platform: LinkPlatform,
  urls: string[],
  signal: AbortSignal,
): Promise<ParsedDocument | null> {
  let downloadError: unknown;
  for (const url of urls) {
    try {
      const bytes = await readLink(
        platform,
        {
          url,
          signal,
          assertAcceptable: (_response, size) => assertTextSize(size),
        },
        path => platform.files.readBytes(path),
      );
      return await parseSubtitles(decodeText(bytes), {signal});
    } catch (error) {
      if (!(error instanceof ImportError)) {
        downloadError = error;
      }
    }
  }
  if (downloadError) {
    throw downloadError;
  }
  return null;
}

/** Makes one attempt at each request that has not failed. */
export async function fetchRequestedTranscripts(
  {platform, database}: PodcastDependencies,
  signal: AbortSignal,
): Promise<void> {
  function modifyRequest(action: string, sourceId: string) {
    return database.write(transaction =>
      transaction.modify(
        'transcript_requests',
        `${action} WHERE source_id = ?`,
        [sourceId],
      ),
    );
  }

  async function isNeeded(sourceId: string) {
    return needsTranscript(await getSource(database, sourceId));
  }

  const requests = await listTranscriptRequests(database);
  for (const {sourceId, urls} of requests.filter(({hasFailed}) => !hasFailed)) {
    try {
      const transcript =
        (await isNeeded(sourceId)) &&
        (await fetchTranscript(platform, urls, signal));
      if (transcript && (await isNeeded(sourceId))) {
        await replaceTranscript(database, sourceId, transcript);
      }
      await modifyRequest('DELETE FROM transcript_requests', sourceId);
    } catch {
      throwIfAborted(signal);
      await modifyRequest(
        'UPDATE transcript_requests SET has_failed = 1',
        sourceId,
      );
    }
  }
}
