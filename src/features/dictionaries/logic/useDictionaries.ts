import {useMutation, useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {formatFileSize} from '@features/sourceFile';
import {showSnackbar} from '@ui/overlays';
import type {Dictionary} from '@core/dictionaries';
import {useAccount, useConnectionState, useServices} from '@core/services';

/** The phone's dictionaries, the running tasks, and the account's other dictionaries. */
export function useDictionaryLists() {
  const service = useAccount().dictionaries;
  const {dictionaries} = useStore(service.store);
  const {tasks} = useStore(service.taskStore);
  const connection = useConnectionState();
  // A failed download can mean that the list is outdated.
  const failureCount = tasks.filter(({failure}) => failure).length;
  const refreshQuery = useQuery({
    queryKey: ['dictionaries', 'refresh', connection, failureCount],
    queryFn: () => service.refreshList().then(() => null),
    enabled: connection !== 'guest',
  });
  return {
    tasks,
    refreshQuery,
    isGuest: connection === 'guest',
    storedDictionaries: dictionaries.filter(({isOnPhone}) => isOnPhone),
    offeredDictionaries: dictionaries.filter(
      ({id, isOnPhone}) => !isOnPhone && !tasks.some(task => task.id === id),
    ),
  };
}

/** Returns a function that runs a change and reports its failure. */
export function useApplyChange() {
  return useMutation({mutationFn: (change: () => Promise<void>) => change()})
    .mutate;
}

export function usePickDictionaryFiles() {
  const {filePicker} = useServices().platform;
  const {dictionaries} = useAccount();
  const {t} = useTranslation('dictionaries');
  return useMutation({
    mutationFn: async () =>
      dictionaries.importFiles(await filePicker.pickFiles('dictionary')),
    meta: {isErrorHandled: true},
    onError: () => showSnackbar({message: t('pickFailed')}),
  });
}

export function useDictionaryDetails({entryCount, size}: Dictionary): string {
  const {t} = useTranslation('dictionaries');
  return `${t('entryCount', {count: entryCount})} · ${formatFileSize(size)}`;
}
