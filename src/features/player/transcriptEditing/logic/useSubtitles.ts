import {useMutation} from '@tanstack/react-query';

import {
  attachSubtitles,
  getTranscriptSummary,
  QUERY_TABLES,
  readSubtitleFile,
  type Subtitles,
} from '@core/corpus';
import {useDatabaseQuery} from '@core/query';
import {useAccount, useServices} from '@core/services';

export function useTranscriptSummary(sourceId: string) {
  return useDatabaseQuery({
    queryKey: ['transcript', sourceId, 'summary'],
    tables: QUERY_TABLES.review,
    read: database => getTranscriptSummary(database, sourceId),
  });
}

/** Picks and validates a file. It waits for `attachFile` if it would overwrite a transcript. */
export function useSubtitleFile(sourceId: string, hasTranscript: boolean) {
  const {database} = useAccount();
  const {filePicker, files} = useServices().platform;
  const attaching = useMutation({
    mutationFn: ({text}: Subtitles) =>
      attachSubtitles(database, sourceId, text),
    meta: {isErrorHandled: true},
  });
  const picking = useMutation({
    async mutationFn() {
      attaching.reset();
      const file = await filePicker.pickFile('subtitles');
      return file && readSubtitleFile(files, sourceId, file);
    },
    onSuccess(subtitles) {
      if (subtitles && !hasTranscript) {
        attaching.mutate(subtitles);
      }
    },
    meta: {isErrorHandled: true},
  });
  return {
    pickFile: () => picking.mutate(),
    discardFile: picking.reset,
    attachFile: attaching.mutate,
    unconfirmedFile: attaching.isIdle ? picking.data : null,
    attachedAs: attaching.data,
    error: picking.error ?? attaching.error,
    isBusy: picking.isPending || attaching.isPending,
  };
}
