import {SORT_MODES, type SortMode} from '@phrasetrail/corpus';
import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {SortMenuButton} from '@ui/overlays';
import {setFolderSortMode} from '@core/corpus';
import {useAccount, useServices} from '@core/services';

import type {Library} from '../logic/useLibrary';

export function SortButton({library}: {library: Library}) {
  const {t} = useTranslation('library');
  const {database} = useAccount();
  const {settings} = useServices();
  const saveSortMode = useMutation({
    mutationFn: (sortMode: SortMode) =>
      library.selectedFolder
        ? setFolderSortMode(database, library.selectedFolder.id, sortMode)
        : settings.update({librarySortMode: sortMode}),
  });
  return (
    <SortMenuButton
      title={t('sort.label')}
      values={SORT_MODES}
      selectedValue={library.sortMode}
      getLabel={sortMode => t(`sort.${sortMode}`)}
      onSelect={saveSortMode.mutate}
    />
  );
}
