import {useNavigation} from '@react-navigation/native';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import List from 'lucide-react-native/icons/list';
import Search from 'lucide-react-native/icons/search';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {RoundButton, StackHeader} from '@ui/components';
import type {Source} from '@core/corpus';

import {listChapters} from '../logic/positions';
import {TextSettingsSheet} from './TextSettingsSheet';

interface Props {
  source: Source;
  currentSectionIndex: number;
  /** The previous search, with which the next one starts. */
  searchText?: string;
}

export function ReaderHeader({source, currentSectionIndex, searchText}: Props) {
  const {t} = useTranslation('reader');
  const navigation = useNavigation();
  const [areSettingsOpen, setAreSettingsOpen] = useState(false);
  const sourceId = source.id;

  return (
    <>
      <StackHeader title={source.title}>
        <RoundButton
          icon={Search}
          label={t('search.title')}
          onPress={() =>
            navigation.navigate('ReaderSearch', {sourceId, searchText})
          }
        />
        {listChapters(source.sections).length > 1 && (
          <RoundButton
            icon={List}
            label={t('contents.title')}
            onPress={() =>
              navigation.navigate('ReaderContents', {
                sourceId,
                currentSectionIndex,
              })
            }
          />
        )}
        <RoundButton
          icon={ALargeSmall}
          label={t('textSettings.title')}
          onPress={() => setAreSettingsOpen(true)}
        />
      </StackHeader>
      {areSettingsOpen && (
        <TextSettingsSheet onClose={() => setAreSettingsOpen(false)} />
      )}
    </>
  );
}
