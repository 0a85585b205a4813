import {useMutation} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';
import {useStore} from 'zustand';

import {
  cancelConversion,
  isMediaSource,
  requestConversion,
  type SourceSummary,
} from '@core/corpus';
import {useAccount, useServices, useSessionState} from '@core/services';
import {
  type FileStatus,
  getFileStatus,
  isUnplayable,
  isWaitingForWifi,
  subscribeToReconnection,
} from '@core/sourceFiles';

export function useFileStatus(source: SourceSummary): FileStatus {
  const isTransferring = useStore(
    useAccount().sourceFiles.progressStore,
    progressById => progressById[source.id] !== undefined,
  );
  return getFileStatus(source, isTransferring);
}

export function useTransferProgress(sourceId: string): number {
  return useStore(
    useAccount().sourceFiles.progressStore,
    progressById => progressById[sourceId] ?? 0,
  );
}

/** A guest's uploads wait for a sign-in instead. */
export function useIsWaitingForWifi(source: SourceSummary): boolean {
  const isSignedIn = useSessionState().status === 'signedIn';
  return useStore(
    useAccount().sourceFiles.dataPolicyStore,
    policy => isSignedIn && isWaitingForWifi(policy, source),
  );
}

export function useTransferActions(sourceId: string) {
  const {database, sourceFiles} = useAccount();
  const {mutate} = useMutation({
    mutationFn: (action: (sourceId: string) => Promise<void>) =>
      action(sourceId),
  });
  return {
    downloadFile: () => mutate(sourceFiles.downloadFile),
    cancelTransfer: () => mutate(sourceFiles.cancelTransfer),
    retryUpload: () => mutate(sourceFiles.retryUpload),
    allowMobileData: () => sourceFiles.allowMobileData(sourceId),
    requestConversion: () => mutate(id => requestConversion(database, id)),
    cancelConversion: () => mutate(id => cancelConversion(database, id)),
  };
}

/** Requests the file on mount, when the server receives or converts it, and when the connection returns. */
export function useRequiredFile(source: SourceSummary): void {
  const {id, file, mediaLink, isFileUploaded, cacheState, transferError} =
    source;
  const {sourceFiles, syncEngine} = useAccount();
  const {platform} = useServices();
  const {connectivity} = platform;
  const isUsable = !isUnplayable(platform, source);
  const isUploadPending =
    file !== null && mediaLink === null && !isFileUploaded;
  const {mutate: ensureFile} = useMutation({
    mutationFn: (sourceId: string) => sourceFiles.ensureFile(sourceId),
  });

  useEffect(() => {
    if (isUsable) {
      ensureFile(id);
    }
  }, [ensureFile, id, isFileUploaded, isUsable, file?.sha256]);

  // A sync reveals another device's recent upload, or starts that of a re-imported file.
  useEffect(() => {
    if (isUploadPending) {
      void syncEngine.syncNow();
    }
  }, [syncEngine, isUploadPending, cacheState]);

  useEffect(() => {
    if (cacheState === 'failed' && transferError === 'network') {
      return subscribeToReconnection(connectivity, () => ensureFile(id));
    }
  }, [ensureFile, id, connectivity, cacheState, transferError]);
}

export function useReimport({id, type}: SourceSummary) {
  const {importer} = useAccount();
  const {filePicker} = useServices().platform;
  const controllerRef = useRef<AbortController | null>(null);
  const {mutate, error, isPending, variables} = useMutation({
    async mutationFn(signal: AbortSignal) {
      const documentKind = type === 'pdf' ? 'pdf' : 'epub';
      const file = await filePicker.pickFile(
        isMediaSource({type}) ? 'media' : documentKind,
      );
      if (file) {
        await importer.reimportFile(id, file, signal);
      }
    },
    meta: {isErrorHandled: true},
  });
  return {
    isPending,
    error: variables?.aborted ? null : error,
    reimportFile(): void {
      controllerRef.current = new AbortController();
      mutate(controllerRef.current.signal);
    },
    cancelReimport: () => controllerRef.current?.abort(),
  };
}
