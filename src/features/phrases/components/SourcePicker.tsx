import Folder from 'lucide-react-native/icons/folder';
import LibraryBig from 'lucide-react-native/icons/library-big';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {
  Button,
  SearchInput,
  SectionTitle,
  SOURCE_TYPE_ICONS,
  Text,
} from '@ui/components';
import {type MenuItem, MenuList, Sheet} from '@ui/overlays';
import {useTheme} from '@ui/theme';
import type {PhraseFilter} from '@core/corpus';

import type {Library} from '../logic/useLibrary';

const MIN_SEARCHABLE_COUNT = 9;
/** A Sheet mounts all of its rows, so a long section is shown a page at a time. */
const PAGE_SIZE = 30;

function PickerSection({title, items}: {title: string; items: MenuItem[]}) {
  const {t} = useTranslation('phrases');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={title} />
      <MenuList items={items.slice(0, visibleCount)} />
      {items.length > visibleCount && (
        <Button
          variant="text"
          label={t('picker.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

interface Props {
  library: Library;
  filter: PhraseFilter;
  onSelect(scope: Pick<PhraseFilter, 'sourceId' | 'folderId'>): void;
}

function PickerContent({library, filter, onSelect}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('phrases');
  const {height} = useWindowDimensions();
  const [searchText, setSearchText] = useState('');
  const searchKey = searchText.trim().toLowerCase();
  const matchesSearch = ({label}: MenuItem) =>
    label.toLowerCase().includes(searchKey);
  const isSearchable =
    library.folders.length + library.sources.length >= MIN_SEARCHABLE_COUNT;

  const allSourcesItem = {
    label: t('picker.all'),
    icon: LibraryBig,
    isSelected: !filter.sourceId && !filter.folderId,
    onPress: () => onSelect({sourceId: null, folderId: null}),
  };
  const folderItems = library.folders
    .map(folder => ({
      label: folder.name,
      description: t('picker.sourceCount', {count: folder.sourceCount}),
      icon: Folder,
      isSelected: folder.id === filter.folderId,
      onPress: () => onSelect({sourceId: null, folderId: folder.id}),
    }))
    .filter(matchesSearch);
  const sourceItems = library.sources
    .map(source => ({
      label: source.title,
      description: t('total', {count: source.phraseCount}),
      icon: SOURCE_TYPE_ICONS[source.type],
      isSelected: source.id === filter.sourceId,
      onPress: () => onSelect({sourceId: source.id, folderId: null}),
    }))
    .filter(matchesSearch);

  return (
    // At full height, the field stays above the keyboard while the results shrink.
    <View style={[tw`gap-3`, isSearchable && {minHeight: height}]}>
      {isSearchable && (
        <SearchInput
          label={t('picker.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {searchKey === '' && <MenuList items={[allSourcesItem]} />}
      <PickerSection title={t('picker.folders')} items={folderItems} />
      <PickerSection title={t('picker.sources')} items={sourceItems} />
      {searchKey !== '' && folderItems.length + sourceItems.length === 0 && (
        <Text color="text-secondary" style={tw`py-6 text-center`}>
          {t('picker.noResults')}
        </Text>
      )}
    </View>
  );
}

export function SourcePicker({onClose, ...props}: Props & {onClose(): void}) {
  const {t} = useTranslation('phrases');
  return (
    <Sheet title={t('picker.title')} onClose={onClose}>
      <PickerContent {...props} />
    </Sheet>
  );
}
