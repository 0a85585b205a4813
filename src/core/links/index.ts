export type {LinkProgress} from './downloadLink';
export {extractLink} from './extractLink';
export {
  deleteLinkDownloads,
  importLink,
  type LinkImportRequest,
} from './importLink';
export {LinkError} from './linkError';
export {getLinkHost} from './linkNames';
