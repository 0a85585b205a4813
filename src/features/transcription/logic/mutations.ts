import type {TranscriptionModel} from '@phrasetrail/corpus';
import {useMutation} from '@tanstack/react-query';

import {getSource, type SourceSummary} from '@core/corpus';
import {useAccount, useRequireMembership} from '@core/services';

import {sumDurationsMs, useAllowance} from './useAllowance';

interface TranscriptionRequest {
  sourceIds: string[];
  model: TranscriptionModel;
}

function exceedsAllowance(sources: SourceSummary[], remainingMs: number) {
  return (
    remainingMs === 0 ||
    sumDurationsMs(sources) > remainingMs ||
    sources.some(({errorCode}) => errorCode === 'transcriptionLimit')
  );
}

export function useStartTranscription() {
  const {database, localTranscriber, cloudTranscriber} = useAccount();
  const requireMembership = useRequireMembership();
  const remainingMs = useAllowance()?.remainingMs ?? 0;

  /** Opens the Paywall before an upload that would end in a 402. */
  async function requireAllowance(sourceIds: string[]): Promise<boolean> {
    const sources = (
      await Promise.all(sourceIds.map(id => getSource(database, id)))
    ).filter(source => source !== null);
    const title = sources[0]?.title ?? '';
    return (
      !exceedsAllowance(sources, remainingMs) ||
      requireMembership({kind: 'cloudMinutes', title})
    );
  }

  return useMutation({
    // It outlives the picker while the Paywall is open. With 0, react-query would poll it without pause.
    gcTime: 500,
    async mutationFn({sourceIds, model}: TranscriptionRequest) {
      if (model === 'cloud' && !(await requireAllowance(sourceIds))) {
        return;
      }
      const [transcriber, otherTranscriber] =
        model === 'local'
          ? [localTranscriber, cloudTranscriber]
          : [cloudTranscriber, localTranscriber];
      for (const sourceId of sourceIds) {
        await otherTranscriber.cancel(sourceId);
        await transcriber.transcribe(sourceId);
      }
    },
  }).mutate;
}

/** Also dismisses a failure. */
export function useCancelTranscription(sourceId: string): () => void {
  const {localTranscriber, cloudTranscriber} = useAccount();
  const {mutate} = useMutation({
    async mutationFn() {
      await localTranscriber.cancel(sourceId);
      await cloudTranscriber.cancel(sourceId);
    },
  });
  return () => mutate();
}
