import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';

import {
  attachSubtitles,
  getTranscriptSummary,
  QUERY_TABLES,
  readSubtitleFile,
  type Subtitles,
} from '@core/corpus';
import type {PickedFile} from '@core/platform';
import {useDatabaseQuery} from '@core/query';
import {useAccount, useServices} from '@core/services';

export function useTranscriptSummary(sourceId: string) {
  return useDatabaseQuery({
    queryKey: ['transcript', sourceId, 'summary'],
    tables: QUERY_TABLES.review,
    read: database => getTranscriptSummary(database, sourceId),
  });
}

/** Validates a picked file or `incomingFile`. It waits for `attachFile` if it would overwrite a transcript. */
export function useSubtitleFile(
  sourceId: string,
  hasTranscript: boolean,
  incomingFile: PickedFile | undefined,
) {
  const {database} = useAccount();
  const {filePicker, files} = useServices().platform;
  const attaching = useMutation({
    mutationFn: ({text}: Subtitles) =>
      attachSubtitles(database, sourceId, text),
    meta: {isErrorHandled: true},
  });
  const picking = useMutation({
    async mutationFn(providedFile: PickedFile | null) {
      attaching.reset();
      const file = providedFile ?? (await filePicker.pickFile('subtitles'));
      return file && readSubtitleFile(files, sourceId, file);
    },
    onSuccess(subtitles) {
      if (subtitles && !hasTranscript) {
        attaching.mutate(subtitles);
      }
    },
    meta: {isErrorHandled: true},
  });

  const {mutate: readFile} = picking;
  useEffect(() => {
    if (incomingFile) {
      readFile(incomingFile);
    }
  }, [incomingFile, readFile]);

  return {
    pickFile: () => readFile(null),
    discardFile: picking.reset,
    attachFile: attaching.mutate,
    unconfirmedFile: attaching.isIdle ? picking.data : null,
    attachedAs: attaching.data,
    error: picking.error ?? attaching.error,
    isBusy: picking.isPending || attaching.isPending,
  };
}
