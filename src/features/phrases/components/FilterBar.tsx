import type {PhraseState} from '@phrasetrail/corpus';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Folder from 'lucide-react-native/icons/folder';
import Heart from 'lucide-react-native/icons/heart';
import LibraryBig from 'lucide-react-native/icons/library-big';
import X from 'lucide-react-native/icons/x';
import {type PropsWithChildren, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon, Pill, PillRow, RoundButton, Text} from '@ui/components';
import {useTheme} from '@ui/theme';

import type {Library} from '../logic/useLibrary';
import type {FilterControls} from '../logic/usePhraseFilter';
import {SourcePicker} from './SourcePicker';

interface Props {
  controls: FilterControls;
  library: Library;
}

/** The filter pills and the selected Source or Folder. `children` follow the pills. */
export function FilterBar({
  controls,
  library,
  children,
}: PropsWithChildren<Props>) {
  const {tw} = useTheme();
  const {t} = useTranslation('phrases');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {filter, scopeName, hasFilter, updateFilter, clearFilters} = controls;

  const renderStatePill = (state: PhraseState) => (
    <Pill
      label={t(`filter.${state}`)}
      isSelected={filter.state === state}
      onPress={() =>
        updateFilter({state: filter.state === state ? null : state})
      }
    />
  );

  return (
    <View style={tw`gap-1`}>
      <View style={tw`flex-row items-center pr-3.5`}>
        <PillRow>
          <Pill
            label={t('filter.all')}
            isSelected={!hasFilter}
            onPress={clearFilters}
          />
          {renderStatePill('saved')}
          <Pill
            isLabelHidden
            icon={Heart}
            label={t('filter.favorites')}
            isSelected={Boolean(filter.isFavorite)}
            onPress={() => updateFilter({isFavorite: !filter.isFavorite})}
          />
          <Pill
            label={t('filter.source')}
            trailingIcon={ChevronDown}
            isSelected={scopeName !== undefined}
            onPress={() => setIsPickerOpen(true)}
          />
          <Pill
            label={t('filter.snippets')}
            isSelected={Boolean(filter.isSnippet)}
            onPress={() => updateFilter({isSnippet: !filter.isSnippet})}
          />
          {renderStatePill('suggested')}
          {renderStatePill('known')}
        </PillRow>
        {children}
      </View>
      {scopeName !== undefined && (
        <View
          testID="source-filter"
          style={tw`mx-4 flex-row items-center gap-2 rounded-md bg-accent-soft pl-3.5`}
        >
          <Icon
            icon={filter.folderId ? Folder : LibraryBig}
            size={18}
            color="primary"
          />
          <Text
            variant="label"
            color="primary"
            numberOfLines={1}
            style={tw`flex-1`}
          >
            {scopeName}
          </Text>
          <RoundButton
            icon={X}
            iconColor="primary"
            label={t('filter.clearSource')}
            onPress={() => updateFilter({sourceId: null, folderId: null})}
          />
        </View>
      )}
      {isPickerOpen && (
        <SourcePicker
          library={library}
          filter={filter}
          onSelect={updateFilter}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
