import {useLayoutEffect} from 'react';

import {SourceFileGate} from '@features/sourceFile';
import {QueryFallback, Screen, StackHeader} from '@ui/components';
import type {ScreenProps} from '@core/navigation';

import {ReadingThemeProvider} from '../components/ReadingThemeProvider';
import {SourceReader} from '../components/SourceReader';
import {UnavailableSource} from '../components/UnavailableSource';
import {isBook} from '../logic/book';
import {useLinkedPositionQuery, useSourceQuery} from '../logic/queries';
import {PdfReader} from '../pdf/PdfReader';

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

  // A PDF's pages open without its Sentences, unless a link names one.
  if (source?.type === 'pdf' && (!sentenceId || linkQuery.data !== undefined)) {
    return (
      <ReadingThemeProvider>
        <PdfReader
          key={sentenceId ?? sourceId}
          source={source}
          linkedPosition={linkQuery.data ?? null}
        />
      </ReadingThemeProvider>
    );
  }
  if (source?.isReadable && linkQuery.data !== undefined) {
    const reader = (
      <ReadingThemeProvider>
        <Screen testID="reader-screen">
          <SourceReader
            key={sentenceId ?? sourceId}
            source={source}
            linkedPosition={linkQuery.data}
          />
        </Screen>
      </ReadingThemeProvider>
    );
    return isBook(source) ? (
      <SourceFileGate source={source}>{reader}</SourceFileGate>
    ) : (
      reader
    );
  }
  return (
    <Screen testID="reader-screen">
      <StackHeader title={source?.title} />
      {source === undefined || isReadable ? (
        <QueryFallback query={isReadable ? linkQuery : sourceQuery} />
      ) : (
        <UnavailableSource sourceId={sourceId} source={source} />
      )}
    </Screen>
  );
}
