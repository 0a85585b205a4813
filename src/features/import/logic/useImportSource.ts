import {StackActions, useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';

import type {ImportRequest} from '@core/corpus';
import {useAccount} from '@core/services';

import {getImportErrorMessage} from './importError';

/** Runs one import at a time, and returns to the Library after it. Leaving the screen cancels it. */
export function useImportSource(folderId: string | null) {
  const {t} = useTranslation('import');
  const {importer} = useAccount();
  const navigation = useNavigation();
  // A ref, because the second tap of a double tap can arrive before the next render.
  const controllerRef = useRef<AbortController | null>(null);
  const {mutate, reset, error, variables, isPending, isSuccess} = useMutation({
    mutationFn: (request: ImportRequest) => importer.importSource(request),
    meta: {isErrorHandled: true},
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  // An effect, so that an UnsavedChangesGuard has rendered with `isSuccess` first.
  useEffect(() => {
    if (isSuccess) {
      navigation.dispatch(StackActions.popTo('Tabs', {screen: 'Library'}));
    }
  }, [isSuccess, navigation]);

  function startImport(request: Pick<ImportRequest, 'input' | 'title'>) {
    if (controllerRef.current) {
      return;
    }
    controllerRef.current = new AbortController();
    mutate(
      {...request, folderId, signal: controllerRef.current.signal},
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
    startImport,
    resetImport,
    isImporting: isPending,
    isImported: isSuccess,
    fileName:
      typeof variables?.input === 'object' && 'name' in variables.input
        ? variables.input.name
        : undefined,
    errorMessage: error ? getImportErrorMessage(t, error) : undefined,
  };
}
