import {StackActions, useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {getImportErrorMessage} from '@features/sourceFile';
import {offerTranscription} from '@features/transcription';
import type {ImportRequest} from '@core/corpus';
import {useAccount} from '@core/services';

export type ImportOptions = Pick<ImportRequest, 'folderId' | 'signal'>;
type ImportTask = (options: ImportOptions) => Promise<unknown>;

/** Runs one import at a time, and returns to the Library after it. Leaving the screen cancels it. */
export function useImportSource(folderId: string | null) {
  const {t} = useTranslation('import');
  const navigation = useNavigation();
  const {database} = useAccount();
  // A ref, because the second tap of a double tap can arrive before the next render.
  const controllerRef = useRef<AbortController | null>(null);
  const {mutate, reset, error, isPending, isSuccess} = useMutation({
    mutationFn: ({task, signal}: {task: ImportTask; signal: AbortSignal}) =>
      task({folderId, signal}),
    meta: {isErrorHandled: true, job: 'import'},
    onMutate: () => Date.now(),
    async onSettled(_result, _error, {signal}, startedAt) {
      if (startedAt && !signal.aborted) {
        await offerTranscription(database, startedAt);
      }
    },
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  // An effect, so that an UnsavedChangesGuard has rendered with `isSuccess` first.
  useEffect(() => {
    if (isSuccess) {
      navigation.dispatch(StackActions.popTo('Tabs', {screen: 'Library'}));
    }
  }, [isSuccess, navigation]);

  function startTask(task: ImportTask) {
    if (controllerRef.current) {
      return;
    }
    controllerRef.current = new AbortController();
    mutate(
      {task, signal: controllerRef.current.signal},
      {
        onError() {
          controllerRef.current = null;
        },
      },
    );
  }

  /** Cancels the running import and clears the last error. */
  function resetImport() {
    controllerRef.current?.abort();
    controllerRef.current = null;
    reset();
  }

  return {
    startTask,
    resetImport,
    isImporting: isPending,
    isImported: isSuccess,
    errorMessage: error ? getImportErrorMessage(t, error) : undefined,
  };
}
