import {useStore} from 'zustand';

import {useDatabaseQuery} from '@core/query';
import {useAccount, useServices} from '@core/services';
import {measureStorage} from '@core/sourceFiles';

export function useStorageUsage() {
  const {platform} = useServices();
  return useDatabaseQuery({
    queryKey: ['storageUsage'],
    tables: ['sources'],
    read: database => measureStorage(database, platform),
  });
}

/** The imported dictionaries on this phone, disabled ones included. */
export function useDictionaryUsage() {
  const {dictionaries} = useStore(useAccount().dictionaries.store);
  const storedDictionaries = dictionaries.filter(({isOnPhone}) => isOnPhone);
  return {
    dictionaryCount: storedDictionaries.length,
    dictionaryBytes: storedDictionaries.reduce((sum, {size}) => sum + size, 0),
  };
}
