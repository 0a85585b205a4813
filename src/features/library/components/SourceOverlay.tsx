import {useTranslation} from 'react-i18next';

import {RemoveFileDialog} from '@features/sourceFile';
import {showSnackbar} from '@ui/overlays';
import {
  createFolder,
  deleteSource,
  type Folder,
  moveSource,
  renameSource,
  type SourceSummary,
} from '@core/corpus';
import {useAccount, useServices} from '@core/services';

import {DeleteDialog} from './DeleteDialog';
import {MoveSheet} from './MoveSheet';
import {NameDialog} from './NameDialog';
import {type SourceAction, SourceMenu} from './SourceMenu';

export interface SourceOverlayState {
  kind: SourceAction | 'menu' | 'moveToNewFolder';
  source: SourceSummary;
}

interface Props extends SourceOverlayState {
  folders: Folder[];
  onChange(state: SourceOverlayState | null): void;
}

/** A Source's menu, or the sheet or dialog of one of its actions. */
export function SourceOverlay({kind, source, folders, onChange}: Props) {
  const {t} = useTranslation('library');
  const {database} = useAccount();
  const {files} = useServices().platform;
  const closeOverlay = () => onChange(null);

  async function moveToNewFolder(name: string) {
    const folderId = await createFolder(database, name, Date.now());
    await moveSource(database, source.id, folderId);
    showSnackbar({message: t('source.moved', {name})});
  }

  switch (kind) {
    case 'menu':
      return (
        <SourceMenu
          source={source}
          onSelect={action => onChange({kind: action, source})}
          onClose={closeOverlay}
        />
      );
    case 'removeFile':
      return <RemoveFileDialog source={source} onClose={closeOverlay} />;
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
