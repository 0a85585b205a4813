export interface PdfOutlineEntry {
  title: string;
  page: number;
  /** 0 is the top level. */
  depth: number;
}

export interface PdfDocumentInfo {
  pageCount: number;
  /** The file's bookmarks, in their own order. */
  outline: PdfOutlineEntry[];
}

/** `passwordRejected` stands for a missing password too. */
export type PdfLoadError = 'passwordRejected' | 'unreadable';

/**
 * A transparent view that fills its parent and shows one page at a time, with
 * swipe and zoom. Pages count from 1. Remount it to change `path`, `password`
 * or `initialPage`. The file can load more than once, as after a rotation.
 */
export interface PdfViewProps {
  /** A FileStore path. */
  path: string;
  password: string | null;
  initialPage: number;
  onLoad(info: PdfDocumentInfo): void;
  onError(error: PdfLoadError): void;
  /** Called only when the learner turns to another page. */
  onPageChange(page: number): void;
  onTap(): void;
}
