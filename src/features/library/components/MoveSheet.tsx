import {useMutation} from '@tanstack/react-query';
import FolderIcon from 'lucide-react-native/icons/folder';
import FolderMinus from 'lucide-react-native/icons/folder-minus';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import {useTranslation} from 'react-i18next';

import {MenuList, Sheet, showSnackbar} from '@ui/overlays';
import {type Folder, moveSource, type SourceSummary} from '@core/corpus';
import {useAccount} from '@core/services';

interface Props {
  source: SourceSummary;
  folders: Folder[];
  onCreateFolder(): void;
  onClose(): void;
}

export function MoveSheet({source, folders, onCreateFolder, onClose}: Props) {
  const {t} = useTranslation('library');
  const {database} = useAccount();
  const move = useMutation({
    mutationFn: (folder: Folder | null) =>
      moveSource(database, source.id, folder?.id ?? null),
    onSuccess: (_result, folder) =>
      showSnackbar({
        message: folder
          ? t('source.moved', {name: folder.name})
          : t('source.movedOut'),
      }),
  });
  return (
    <Sheet title={t('source.move')} onClose={onClose}>
      <MenuList
        items={[null, ...folders].map(folder => ({
          label: folder?.name ?? t('folder.none'),
          icon: folder ? FolderIcon : FolderMinus,
          isSelected: source.folderId === (folder?.id ?? null),
          onPress: () => move.mutate(folder),
        }))}
      />
      <MenuList
        items={[
          {
            label: t('folder.create'),
            icon: FolderPlus,
            onPress: onCreateFolder,
          },
        ]}
      />
    </Sheet>
  );
}
