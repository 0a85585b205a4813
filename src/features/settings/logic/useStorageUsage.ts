import {useDatabaseQuery} from '@core/query';
import {useServices} from '@core/services';
import {measureStorage} from '@core/sourceFiles';

export function useStorageUsage() {
  const {platform} = useServices();
  return useDatabaseQuery({
    queryKey: ['storageUsage'],
    tables: ['sources'],
    read: database => measureStorage(database, platform),
  });
}
