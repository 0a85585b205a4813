import {useMutation} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';

import {useAccount} from '@core/services';

/** A second call, or unmounting, cancels the download. */
export function useAddPodcast() {
  const {podcasts} = useAccount();
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  return useMutation({
    mutationFn(input: string) {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      return podcasts.addPodcast(input, controllerRef.current.signal);
    },
    meta: {isErrorHandled: true, job: 'podcast'},
  });
}
