import type {PdfOutlineEntry} from '@core/platform';

/** Returns the entry that starts last on or before `page`. Bookmarks need not be in page order. */
export function findOutlineEntry(
  outline: PdfOutlineEntry[],
  page: number,
): PdfOutlineEntry | undefined {
  return outline.reduce<PdfOutlineEntry | undefined>(
    (latest, entry) =>
      entry.page <= page && entry.page >= (latest?.page ?? 0) ? entry : latest,
    undefined,
  );
}
