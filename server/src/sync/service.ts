import type {Dependencies} from '../dependencies';
import {ApiError} from '../http/apiError';
import {isAtRowLimit, isStorageFull} from '../records/rowLimit';
import {getUser} from '../users/service';
import {decodeCursor, encodeCursor} from './cursor';
import {beginRecovery, createInitialCursor, isCursorValid} from './epoch';
import {type Page, pullPage} from './pull';
import {purgeDeletedSources} from './purge';
import {pushChanges} from './push';
import type {SyncContext} from './rules/types';
import type {SyncRequest, SyncResponse} from './schemas';
import {getRemainingSourceCount} from './sourceLimit';

export function createSyncContext(
  dependencies: Dependencies,
  userId: string,
): SyncContext {
  return {
    userId,
    refusedSourceIds: [],
    rejectedChangeIds: [],
    hasAlteredSentences: false,
    ...dependencies,
  };
}

function createResponse(
  context: SyncContext,
  page: Page,
  recovery: SyncResponse['recovery'] = null,
): SyncResponse {
  return {
    recovery,
    changes: page.changes,
    cursor: encodeCursor(page.cursor),
    hasMore: page.hasMore,
    hasPendingJobs:
      context.jobQueue.hasPendingJobs(context.userId) ||
      context.cardTranslator.isRunning(context.userId),
    rejectedChangeIds: context.rejectedChangeIds,
    refusedSourceIds: context.refusedSourceIds,
    remainingSourceCount: getRemainingSourceCount(context),
    isStorageFull: isStorageFull(context),
    user: getUser(context),
  };
}

export async function exchangeChanges(
  dependencies: Dependencies,
  userId: string,
  request: SyncRequest,
): Promise<SyncResponse> {
  const context = createSyncContext(dependencies, userId);
  const sentCursor =
    request.cursor === null
      ? createInitialCursor(context.database)
      : decodeCursor(request.cursor);
  if (!sentCursor || !isCursorValid(context, sentCursor)) {
    return createResponse(
      context,
      {
        changes: [],
        cursor: createInitialCursor(context.database),
        hasMore: true,
      },
      sentCursor
        ? beginRecovery(context, sentCursor.revisions.phrase ?? 0)
        : 'insert',
    );
  }

  if (request.changes.length > 0 && isAtRowLimit(context)) {
    throw new ApiError(
      403,
      'storage_limit',
      `User's rows reach the limit of ${context.config.maxRowBytesPerUser} bytes`,
    );
  }

  const cursor = await pushChanges(context, request.changes, sentCursor);
  if (dependencies.config.languageModel) {
    dependencies.cardTranslator.startRun(userId);
  }
  await purgeDeletedSources(context);
  const page: Page = request.shouldPull
    ? await pullPage(context, cursor, request.entityNames)
    : {changes: [], cursor, hasMore: true};
  const response = createResponse(context, page);
  if (response.user.isMember) {
    dependencies.phraseIndex.enqueueUpdate(userId);
  }
  return response;
}
