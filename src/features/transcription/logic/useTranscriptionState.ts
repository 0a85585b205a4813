import type {TranscriptionModel} from '@phrasetrail/corpus';
import {useStore} from 'zustand';

import type {SourceSummary} from '@core/corpus';
import {useDatabaseQuery} from '@core/query';
import {useAccount, useConnectionState} from '@core/services';
import {isWaitingForWifi} from '@core/sourceFiles';
import {
  getCloudStep,
  getTranscriptionError,
  isTranscriptPartial,
  listCloudRequests,
  type LocalProgress,
} from '@core/transcription';

interface TranscriptionProgress {
  /** Null if another device made the request. */
  model: TranscriptionModel | null;
  phase: LocalProgress['phase'] | 'uploading' | 'waitingForWifi';
  /** From 0 to 1, or null if it is unknown. */
  progress: number | null;
}

export function hasTranscriptionMark(source: SourceSummary): boolean {
  return (
    source.status === 'transcribing' || getTranscriptionError(source) !== null
  );
}

export function isRunning({phase}: LocalProgress): boolean {
  return phase !== 'waiting' && phase !== 'needsConnection';
}

export function useCloudRequest(sourceId: string) {
  const {data: requests} = useDatabaseQuery({
    queryKey: ['transcription', 'cloudRequests'],
    tables: ['cloud_transcriptions'],
    read: listCloudRequests,
  });
  return requests?.find(request => request.sourceId === sourceId);
}

export function useIsTranscriptPartial(sourceId: string): boolean {
  const {data} = useDatabaseQuery({
    queryKey: ['transcription', 'isPartial', sourceId],
    tables: ['local_transcriptions', 'sources'],
    read: database => isTranscriptPartial(database, sourceId),
  });
  return data === true;
}

/** Describes the work on a Source whose status is `transcribing`. */
export function useTranscriptionProgress(
  source: SourceSummary,
): TranscriptionProgress {
  const {localTranscriber, sourceFiles} = useAccount();
  const isOnline = useConnectionState() === 'online';
  const request = useCloudRequest(source.id);
  const local = useStore(localTranscriber.store, states => states[source.id]);
  const transferProgress = useStore(
    sourceFiles.progressStore,
    progressById => progressById[source.id],
  );
  const needsWifi = useStore(sourceFiles.dataPolicyStore, policy =>
    isWaitingForWifi(policy, source),
  );

  if (local) {
    const {phase, progress} = local;
    return {
      model: 'local',
      phase,
      progress: isRunning(local) ? progress : null,
    };
  }
  if (!request) {
    return {model: null, phase: 'transcribing', progress: null};
  }
  const model = 'cloud';
  const step = getCloudStep(source, request);
  if (!isOnline) {
    // A submitted job continues without this device.
    const phase = step === 'pollJob' ? 'transcribing' : 'needsConnection';
    return {model, phase, progress: null};
  }
  if (step === 'pollJob' && request.progress !== null) {
    return {model, phase: 'transcribing', progress: request.progress};
  }
  if (step === 'awaitUpload' && needsWifi) {
    return {model, phase: 'waitingForWifi', progress: null};
  }
  if (transferProgress === undefined) {
    return {model, phase: 'waiting', progress: null};
  }
  const phase =
    source.cacheState === 'cached' ? 'uploading' : 'downloadingMedia';
  return {model, phase, progress: transferProgress};
}
