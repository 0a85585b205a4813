import {useLayoutEffect} from 'react';

import {QueryFallback, Screen, StackHeader} from '@ui/components';
import type {ScreenProps} from '@core/navigation';

import {SourceReader} from '../components/SourceReader';
import {UnavailableSource} from '../components/UnavailableSource';
import {useLinkedPositionQuery, useSourceQuery} from '../logic/queries';

export function ReaderScreen({navigation, route}: ScreenProps<'Reader'>) {
  const {sourceId, sentenceId} = route.params;
  const sourceQuery = useSourceQuery(sourceId);
  const source = sourceQuery.data;
  const isReadable = source?.isReadable ?? false;
  const linkQuery = useLinkedPositionQuery(route.params, isReadable);

  useLayoutEffect(() => {
    // From iOS 26, a right swipe anywhere would go back instead of turning the page.
    navigation.setOptions({fullScreenGestureEnabled: false});
  }, [navigation]);

  return (
    <Screen testID="reader-screen">
      {source?.isReadable && linkQuery.data !== undefined ? (
        <SourceReader
          key={sentenceId ?? sourceId}
          source={source}
          linkedPosition={linkQuery.data}
        />
      ) : (
        <>
          <StackHeader title={source?.title} />
          {source === undefined || isReadable ? (
            <QueryFallback query={isReadable ? linkQuery : sourceQuery} />
          ) : (
            <UnavailableSource sourceId={sourceId} source={source} />
          )}
        </>
      )}
    </Screen>
  );
}
