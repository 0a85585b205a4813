import {useStore} from 'zustand';

import type {PhraseFilter, SourceSummary} from '@core/corpus';
import {useAccount, useSessionState} from '@core/services';

export type PendingStatus =
  'extracting' | 'downloading' | 'needsConnection' | 'needsSignIn';

/** Returns why some Phrases of the filtered Sources are still missing, or null if none are. */
export function usePendingStatus(
  allSources: SourceSummary[],
  {sourceId, folderId}: PhraseFilter,
): PendingStatus | null {
  const {store} = useAccount().syncEngine;
  const isGuest = useSessionState().status === 'guest';
  const isOffline = useStore(store, status => status.phase === 'offline');
  const isFirstDownload = useStore(store, status => status.isFirstDownload);

  const sources = allSources.filter(
    source =>
      (!sourceId || source.id === sourceId) &&
      (!folderId || source.folderId === folderId),
  );
  const isExtracting = sources.some(
    ({status, isRefused}) =>
      status !== 'ready' && status !== 'failed' && !isRefused,
  );
  const isDownloading =
    isFirstDownload || sources.some(source => source.isDownloading);

  if (!isExtracting && !isDownloading) {
    return null;
  }
  if (isGuest) {
    return 'needsSignIn';
  }
  if (isOffline) {
    return 'needsConnection';
  }
  return isExtracting ? 'extracting' : 'downloading';
}
