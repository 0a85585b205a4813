import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import type {LookupTarget} from '@features/lookup';
import {SelectionTranslationSheet} from '@features/translation';
import {useTheme} from '@ui/theme';
import type {Source} from '@core/corpus';
import {useServices} from '@core/services';
import type {TextSelection} from '@core/translation';

import {usePagePathQuery} from '../logic/queries';
import type {PageBridge} from '../logic/usePageBridge';
import {BookPopup} from './BookPopup';
import {PageFallback} from './PageFallback';
import {type Highlight, SectionLoader} from './SectionLoader';
import {SelectionBar} from './SelectionBar';

interface Props {
  source: Source;
  bridge: PageBridge;
  highlight: Highlight | null;
  onLookUp(target: LookupTarget): void;
}

/** The WebView, with its Sections, its selection bar and its loading and failure states. */
export function PageView({bridge, onLookUp, ...sectionProps}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('reader');
  const {WebView} = useServices().platform;
  const pagePathQuery = usePagePathQuery();
  const [height, setHeight] = useState(0);
  const [translatedSelection, setTranslatedSelection] =
    useState<TextSelection | null>(null);
  const {status, selection, popup, sendCommand} = bridge;
  const listSentences = () => sendCommand({type: 'listSentences'});

  return (
    <View
      style={tw`flex-1`}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
    >
      {pagePathQuery.data !== undefined && status !== 'failed' && (
        <WebView
          key={bridge.restartCount}
          ref={bridge.webViewRef}
          pagePath={pagePathQuery.data}
          accessibilityLabel={t('pageLabel')}
          onMessage={bridge.handleMessage}
          onProcessTerminated={bridge.restartPage}
        />
      )}
      {status === 'visible' ? (
        // Only a screen reader reaches it. TalkBack presses, and VoiceOver taps.
        <Pressable
          accessibilityRole="button"
          aria-label={t('lookUpOnPage')}
          pointerEvents="none"
          style={tw`absolute inset-x-0 bottom-0 h-2`}
          onPress={listSentences}
          onAccessibilityTap={listSentences}
        />
      ) : (
        <PageFallback
          isError={status === 'failed' || pagePathQuery.isError}
          onRetry={() => pagePathQuery.refetch().then(bridge.restartPage)}
        />
      )}
      {bridge.sectionIndexes.map(sectionIndex => (
        <SectionLoader
          key={sectionIndex}
          {...sectionProps}
          sectionIndex={sectionIndex}
          sendCommand={sendCommand}
        />
      ))}
      {popup && (
        <BookPopup
          sourceId={sectionProps.source.id}
          popup={popup}
          onClose={bridge.closePopup}
        />
      )}
      {translatedSelection && (
        <SelectionTranslationSheet
          selection={translatedSelection}
          onClose={() => setTranslatedSelection(null)}
        />
      )}
      {selection && (
        <SelectionBar
          selection={selection}
          pageHeight={height}
          onLookUp={onLookUp}
          onTranslate={setTranslatedSelection}
          onExpand={() => sendCommand({type: 'expandSelection'})}
          onDismiss={() => sendCommand({type: 'clearSelection'})}
        />
      )}
    </View>
  );
}
