import {useMutation} from '@tanstack/react-query';

import {importVideoLink} from '@core/media';
import {useAccount, useServices} from '@core/services';

import {useImportSource} from './useImportSource';

export function useImportVideoLink(folderId: string | null) {
  const {platform} = useServices();
  const {importer, sourceFiles} = useAccount();
  const {startTask, ...importState} = useImportSource(folderId);
  const download = useMutation({
    mutationFn: (sourceId: string) => sourceFiles.downloadFile(sourceId),
  });

  function startImport(
    url: string,
    {shouldCache}: {shouldCache: boolean},
  ): void {
    startTask(async options => {
      const sourceId = await importVideoLink(
        {platform, importer},
        {...options, url},
      );
      if (shouldCache) {
        download.mutate(sourceId);
      }
    });
  }

  return {...importState, startImport};
}
