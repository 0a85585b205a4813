import type {ApiClient} from '@core/api';
import {throwIfAborted} from '@core/async';
import {copyPickedFile, detectFullDisk} from '@core/corpus';
import type {FileStore, PickedFile} from '@core/platform';

import {getUploadDirectory} from './paths';
import type {TaskControls} from './tasks';

interface StagedFile {
  name: string;
  size: number;
  sha256: string;
}

function sumSizes(files: StagedFile[]): number {
  return files.reduce((sum, {size}) => sum + size, 0);
}

/** The upload of one dictionary. After a failure, each step continues with the file that failed. */
export function createUpload(
  {api, files}: {api: ApiClient; files: FileStore},
  id: string,
  pickedFiles: PickedFile[],
) {
  const stagedFiles: StagedFile[] = [];
  let uploadedCount = 0;
  const getPath = (index: number) => `${getUploadDirectory(id)}/${index}`;

  return {
    getRemainingBytes: () => sumSizes(stagedFiles.slice(uploadedCount)),
    async stageFiles({signal, reportProgress}: TaskControls): Promise<void> {
      for (const file of pickedFiles.slice(stagedFiles.length)) {
        reportProgress('reading', stagedFiles.length / pickedFiles.length);
        const path = getPath(stagedFiles.length);
        const copying = copyPickedFile(files, file, path);
        const size = await detectFullDisk(files, copying);
        const sha256 = await files.computeSha256(path);
        stagedFiles.push({name: file.name, size, sha256});
        throwIfAborted(signal);
      }
    },
    /** Resolves with another id, and uploads nothing, if the account has a dictionary of the same files. */
    async sendFiles({signal, reportProgress}: TaskControls): Promise<string> {
      const totalBytes = Math.max(sumSizes(stagedFiles), 1);
      const {id: remoteId, state} = await api.request(
        'put',
        '/dictionaries/{id}',
        {
          params: {id},
          body: {files: stagedFiles},
          signal,
        },
      );
      while (state === 'uploading' && uploadedCount < stagedFiles.length) {
        const sentBytes = sumSizes(stagedFiles.slice(0, uploadedCount));
        const onProgress = (bytes: number) =>
          reportProgress('uploading', (sentBytes + bytes) / totalBytes);
        onProgress(0);
        await api.transferFile({
          route: '/dictionaries/{id}/files/{index}',
          params: {id, index: String(uploadedCount)},
          path: getPath(uploadedCount),
          transfer: files.upload,
          signal,
          onProgress,
        });
        uploadedCount++;
      }
      await files.delete(getUploadDirectory(id));
      return remoteId;
    },
  };
}
