import CloudDownload from 'lucide-react-native/icons/cloud-download';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Quote from 'lucide-react-native/icons/quote';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';

import {useTransferActions} from '@features/sourceFile';
import {MenuSheet, showSnackbar} from '@ui/overlays';
import {
  createFolder,
  deleteSource,
  type Folder,
  moveSource,
  renameSource,
  type SourceSummary,
} from '@core/corpus';
import {useAccount, useServices} from '@core/services';

import {useSourceNavigation} from '../logic/sourceActions';
import {DeleteDialog} from './DeleteDialog';
import {MoveSheet} from './MoveSheet';
import {NameDialog} from './NameDialog';

export interface SourceOverlayState {
  kind: 'menu' | 'rename' | 'move' | 'moveToNewFolder' | 'delete';
  source: SourceSummary;
}

interface Props extends SourceOverlayState {
  folders: Folder[];
  onChange(state: SourceOverlayState | null): void;
}

/** A Source's menu, or the sheet or dialog of one of its actions. */
export function SourceOverlay({kind, source, folders, onChange}: Props) {
  const {t} = useTranslation(['library', 'common']);
  const {database} = useAccount();
  const {files} = useServices().platform;
  const {openPhrases} = useSourceNavigation(source);
  const {downloadFile} = useTransferActions(source.id);
  const isDownloadable = source.isFileUploaded && source.cacheState === 'none';
  const closeOverlay = () => onChange(null);

  async function moveToNewFolder(name: string) {
    const folderId = await createFolder(database, name, Date.now());
    await moveSource(database, source.id, folderId);
    showSnackbar({message: t('source.moved', {name})});
  }

  switch (kind) {
    case 'menu':
      return (
        <MenuSheet
          title={source.title}
          items={[
            ...(isDownloadable
              ? [
                  {
                    label: t('source.download'),
                    icon: CloudDownload,
                    onPress: downloadFile,
                  },
                ]
              : []),
            {label: t('source.viewPhrases'), icon: Quote, onPress: openPhrases},
            {
              label: t('source.rename'),
              icon: Pencil,
              onPress: () => onChange({kind: 'rename', source}),
            },
            {
              label: t('source.move'),
              icon: FolderInput,
              onPress: () => onChange({kind: 'move', source}),
            },
            {
              label: t('common:delete'),
              icon: Trash,
              isDestructive: true,
              onPress: () => onChange({kind: 'delete', source}),
            },
          ]}
          onClose={closeOverlay}
        />
      );
    case 'rename':
      return (
        <NameDialog
          entity="source"
          title={t('source.rename')}
          initialName={source.title}
          onSave={title => renameSource(database, source.id, title)}
          onClose={closeOverlay}
        />
      );
    case 'move':
      return (
        <MoveSheet
          source={source}
          folders={folders}
          onCreateFolder={() => onChange({kind: 'moveToNewFolder', source})}
          onClose={closeOverlay}
        />
      );
    case 'moveToNewFolder':
      return (
        <NameDialog
          entity="folder"
          title={t('folder.create')}
          onSave={moveToNewFolder}
          onClose={closeOverlay}
        />
      );
    case 'delete':
      return (
        <DeleteDialog
          name={source.title}
          message={t('source.deleteMessage')}
          onDelete={() => deleteSource(database, files, source.id)}
          onClose={closeOverlay}
        />
      );
  }
}
