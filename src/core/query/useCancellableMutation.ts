import {useMutation, type UseMutationOptions} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';

import type {BulkOptions} from '@core/corpus';

interface Options<Result, Variables> extends Omit<
  UseMutationOptions<Result, Error, Variables>,
  'mutationFn'
> {
  mutationFn(
    variables: Variables,
    options: Required<BulkOptions>,
  ): Promise<Result>;
}

/** A mutation that reports its progress, and whose signal aborts on `cancel` or on unmount. */
export function useCancellableMutation<Result, Variables>({
  mutationFn,
  ...options
}: Options<Result, Variables>) {
  const controllerRef = useRef<AbortController>(null);
  const [progress, setProgress] = useState(0);
  const mutation = useMutation({
    ...options,
    mutationFn(variables: Variables) {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      setProgress(0);
      return mutationFn(variables, {
        signal: controllerRef.current.signal,
        onProgress: setProgress,
      });
    },
  });
  useEffect(() => () => controllerRef.current?.abort(), []);
  return {...mutation, progress, cancel: () => controllerRef.current?.abort()};
}
