import type {TranscriptionModel} from '@phrasetrail/corpus';
import {useMutation} from '@tanstack/react-query';

import {useAccount} from '@core/services';

interface TranscriptionRequest {
  sourceIds: string[];
  model: TranscriptionModel;
}

export function useStartTranscription() {
  const {localTranscriber, cloudTranscriber} = useAccount();
  return useMutation({
    async mutationFn({sourceIds, model}: TranscriptionRequest) {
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
