import {createId} from '@core/db';
import type {FileStore} from '@core/platform';

const DOWNLOAD_DIRECTORY = 'links';

/** Gives `work` an unused path for a file or a directory, and deletes it afterwards. */
export async function withDownloadPath<Result>(
  files: FileStore,
  work: (path: string) => Promise<Result>,
): Promise<Result> {
  const path = `${DOWNLOAD_DIRECTORY}/${createId()}`;
  try {
    return await work(path);
  } finally {
    await files.delete(path);
  }
}

/** Deletes what the app's last exit interrupted. Call it once at start. */
export function deleteLinkDownloads(files: FileStore): Promise<void> {
  return files.delete(DOWNLOAD_DIRECTORY);
}
