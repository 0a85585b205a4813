export {
  downloadLink,
  getTotalBytes,
  type LinkPlatform,
  type LinkProgress,
} from './downloadLink';
export {deleteLinkDownloads, withDownloadPath} from './downloadPaths';
export {extractLink, findFirstLink} from './extractLink';
export {importLink} from './importLink';
export {LinkError} from './linkError';
export {getLinkFileName, getLinkHost} from './linkNames';
export {resolveUrl} from './resolveUrl';
