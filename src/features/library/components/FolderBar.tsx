import ChevronDown from 'lucide-react-native/icons/chevron-down';
import FolderIcon from 'lucide-react-native/icons/folder';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type ScrollView, View} from 'react-native';

import {Pill, PillRow, RoundButton} from '@ui/components';
import {useTheme} from '@ui/theme';
import {createFolder} from '@core/corpus';
import {useAccount} from '@core/services';

import type {Library} from '../logic/useLibrary';
import {FolderOverlay, type FolderOverlayState} from './FolderOverlay';
import {NameDialog} from './NameDialog';
import {SortButton} from './SortButton';

/** Keeps part of the previous pill in view beside the selected one. */
const SCROLL_MARGIN = 48;

interface Props {
  library: Library;
  onSelect(folderId: string | null): void;
}

export function FolderBar({library, onSelect}: Props) {
  const {folders, selectedFolder, totalSourceCount} = library;
  const {tw} = useTheme();
  const {t} = useTranslation('library');
  const {database} = useAccount();
  const scrollViewRef = useRef<ScrollView>(null);
  const [isCreating, setIsCreating] = useState(false);
  const [overlay, setOverlay] = useState<FolderOverlayState | null>(null);

  return (
    <View style={tw`-ml-4 -mr-2 flex-row items-center`}>
      <PillRow ref={scrollViewRef}>
        <Pill
          label={t('folder.all', {sourceCount: totalSourceCount})}
          isSelected={selectedFolder === null}
          onPress={() => onSelect(null)}
        />
        {folders.map(folder =>
          folder.id === selectedFolder?.id ? (
            <View
              key={folder.id}
              onLayout={({nativeEvent}) =>
                scrollViewRef.current?.scrollTo({
                  x: nativeEvent.layout.x - SCROLL_MARGIN,
                })
              }
            >
              <Pill
                isSelected
                label={folder.name}
                icon={FolderIcon}
                trailingIcon={ChevronDown}
                accessibilityHint={t('folder.menuHint')}
                onPress={() => setOverlay({kind: 'menu', folder})}
              />
            </View>
          ) : (
            <Pill
              key={folder.id}
              isSelected={false}
              label={folder.name}
              icon={FolderIcon}
              onPress={() => onSelect(folder.id)}
              onLongPress={() => setOverlay({kind: 'menu', folder})}
            />
          ),
        )}
      </PillRow>
      <RoundButton
        icon={FolderPlus}
        label={t('folder.create')}
        onPress={() => setIsCreating(true)}
      />
      <SortButton library={library} />
      {isCreating && (
        <NameDialog
          entity="folder"
          title={t('folder.create')}
          onSave={name =>
            createFolder(database, name, Date.now()).then(onSelect)
          }
          onClose={() => setIsCreating(false)}
        />
      )}
      {overlay && <FolderOverlay {...overlay} onChange={setOverlay} />}
    </View>
  );
}
