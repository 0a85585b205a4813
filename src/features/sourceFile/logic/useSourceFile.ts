import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useStore} from 'zustand';

import type {SourceSummary} from '@core/corpus';
import {useAccount, useServices} from '@core/services';
import {
  type FileStatus,
  getFileStatus,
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

export function useTransferActions(sourceId: string) {
  const {sourceFiles} = useAccount();
  const {mutate} = useMutation({
    mutationFn: (action: (sourceId: string) => Promise<void>) =>
      action(sourceId),
  });
  return {
    downloadFile: () => mutate(sourceFiles.ensureFile),
    cancelTransfer: () => mutate(sourceFiles.cancelTransfer),
    retryUpload: () => mutate(sourceFiles.retryUpload),
  };
}

/** Requests the file on mount, when the server receives it, and when the connection returns. */
export function useRequiredFile({
  id,
  file,
  isFileUploaded,
  cacheState,
  transferError,
}: SourceSummary): void {
  const {sourceFiles, syncEngine} = useAccount();
  const {connectivity} = useServices().platform;
  const isUploadPending = file !== null && !isFileUploaded;
  const {mutate: ensureFile} = useMutation({
    mutationFn: (sourceId: string) => sourceFiles.ensureFile(sourceId),
  });

  useEffect(() => ensureFile(id), [ensureFile, id, isFileUploaded]);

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
  return useMutation({
    async mutationFn() {
      const file = await filePicker.pickFile(type === 'pdf' ? 'pdf' : 'epub');
      if (file) {
        await importer.reimportFile(id, file);
      }
    },
    meta: {isErrorHandled: true},
  });
}
