import {getLocalFile, type SourceSummary} from '@core/corpus';

import type {CloudRequest} from './cloudRequests';
import {isConverting} from './sourceState';

export type CloudStep = ReturnType<typeof getCloudStep>;

/** Returns what brings the request closer to a job on the bytes that this device plays. */
export function getCloudStep(source: SourceSummary, request: CloudRequest) {
  const {cacheState, mediaLink, file} = source;
  const hasOtherBytes =
    cacheState === 'cached' && getLocalFile(source)?.sha256 !== file?.sha256;
  if (request.jobId !== null) {
    return 'pollJob';
  }
  if (cacheState === 'downloading') {
    return 'awaitDownload';
  }
  if (source.isFileUploaded) {
    if (hasOtherBytes) {
      return 'switchToUploadedFile';
    }
    return isConverting(source) ? 'awaitConversion' : 'submitJob';
  }
  if (source.isRefused) {
    return 'failUpload';
  }
  if (cacheState !== 'cached') {
    return cacheState === 'none' && mediaLink && !mediaLink.isHls
      ? 'startDownload'
      : 'failDownload';
  }
  if (hasOtherBytes) {
    return 'declareFile';
  }
  if (request.uploadSha256 !== file?.sha256) {
    return 'startUpload';
  }
  return source.transferError ? 'failUpload' : 'awaitUpload';
}
