import {useTranslation} from 'react-i18next';

import {QueryFallback, Screen, StackHeader} from '@ui/components';
import type {ScreenProps} from '@core/navigation';

import {ChapterList} from '../components/ChapterList';
import {UnavailableSource} from '../components/UnavailableSource';
import {useSourceQuery} from '../logic/queries';

export function ContentsScreen({
  navigation,
  route,
}: ScreenProps<'ReaderContents'>) {
  const {t} = useTranslation('reader');
  const {sourceId, currentSectionIndex} = route.params;
  const query = useSourceQuery(sourceId);
  const source = query.data;

  return (
    <Screen testID="contents-screen">
      <StackHeader title={t('contents.title')} />
      {source === undefined && <QueryFallback query={query} />}
      {source === null && (
        <UnavailableSource sourceId={sourceId} source={null} />
      )}
      {source && (
        <ChapterList
          source={source}
          currentSectionIndex={currentSectionIndex}
          onSelect={selectedSectionIndex =>
            navigation.popTo(
              'Reader',
              {sourceId, selectedSectionIndex},
              {merge: true},
            )
          }
        />
      )}
    </Screen>
  );
}
