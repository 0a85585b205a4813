import {
  getSource,
  hasFile,
  isServedByLink,
  type SourceSummary,
} from '@core/corpus';

import type {ActiveTransfers} from './activeTransfers';
import {fetchUploadedFile, runDownload} from './downloads';
import {fetchLinkedFile} from './linkDownloads';
import {reconcileFile} from './reconcile';
import type {SourceFilesOptions, TransferControls} from './types';

type FetchFile = (controls: TransferControls) => Promise<void>;

/** Returns null if neither the link nor the server can provide the file. */
function chooseOrigin(
  options: SourceFilesOptions,
  source: SourceSummary,
): FetchFile | null {
  const {api} = options;
  const {id, mediaLink} = source;
  if (mediaLink && !mediaLink.isHls && isServedByLink(source)) {
    return controls =>
      fetchLinkedFile(options, {id, url: mediaLink.url}, controls);
  }
  if (api && hasFile(source)) {
    return controls => fetchUploadedFile({...options, api}, source, controls);
  }
  return null;
}

export function createDownloader(
  options: SourceFilesOptions,
  {runTransfer}: ActiveTransfers,
) {
  let isClosed = false;

  async function downloadSource(source: SourceSummary): Promise<void> {
    const fetchFile = chooseOrigin(options, source);
    if (fetchFile && !isClosed) {
      await runTransfer(source, controls =>
        runDownload(options, source, controls.signal, () =>
          fetchFile(controls),
        ),
      );
    }
  }

  return {
    downloadSource,
    /** Compares the Source with the disk, and downloads an absent file if `filter` accepts the Source. */
    async downloadIfAbsent(
      sourceId: string,
      filter: (source: SourceSummary) => boolean,
    ): Promise<void> {
      const source = await getSource(options.database, sourceId);
      if (source && !(await reconcileFile(options, source)) && filter(source)) {
        await downloadSource(source);
      }
    },
    close(): void {
      isClosed = true;
    },
  };
}
