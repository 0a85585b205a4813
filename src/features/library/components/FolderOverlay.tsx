import {useNavigation} from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';

import {MenuSheet} from '@ui/overlays';
import {deleteFolder, type Folder, renameFolder} from '@core/corpus';
import {useAccount} from '@core/services';

import {DeleteDialog} from './DeleteDialog';
import {NameDialog} from './NameDialog';

export interface FolderOverlayState {
  kind: 'menu' | 'rename' | 'delete';
  folder: Folder;
}

interface Props extends FolderOverlayState {
  onChange(state: FolderOverlayState | null): void;
}

/** A Folder's menu, or the dialog of one of its actions. */
export function FolderOverlay({kind, folder, onChange}: Props) {
  const {t} = useTranslation(['library', 'review']);
  const navigation = useNavigation();
  const {database} = useAccount();
  const closeOverlay = () => onChange(null);

  switch (kind) {
    case 'menu':
      return (
        <MenuSheet
          title={folder.name}
          items={[
            {
              label: t('review:scope.start.folder'),
              icon: Layers,
              onPress: () =>
                navigation.navigate('ReviewSession', {
                  scope: {kind: 'folder', id: folder.id},
                }),
            },
            {
              label: t('folder.rename'),
              icon: Pencil,
              onPress: () => onChange({kind: 'rename', folder}),
            },
            {
              label: t('folder.delete'),
              icon: Trash,
              isDestructive: true,
              onPress: () => onChange({kind: 'delete', folder}),
            },
          ]}
          onClose={closeOverlay}
        />
      );
    case 'rename':
      return (
        <NameDialog
          entity="folder"
          title={t('folder.rename')}
          initialName={folder.name}
          onSave={name => renameFolder(database, folder.id, name)}
          onClose={closeOverlay}
        />
      );
    case 'delete':
      return (
        <DeleteDialog
          name={folder.name}
          message={t('folder.deleteMessage')}
          onDelete={() => deleteFolder(database, folder.id)}
          onClose={closeOverlay}
        />
      );
  }
}
