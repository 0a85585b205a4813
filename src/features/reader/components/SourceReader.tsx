import {useNavigation, useRoute} from '@react-navigation/native';
import {type ReactNode, useEffect, useEffectEvent, useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {LookupTarget} from '@features/lookup';
import type {Source} from '@core/corpus';
import type {ScreenProps} from '@core/navigation';

import {AUDIOBOOK_BAR_HEIGHT, AudiobookBar} from '../audiobook/AudiobookBar';
import type {PageTarget, TextPosition} from '../bridge';
import {
  getPositionTarget,
  getSectionTarget,
  getVisibleRange,
} from '../logic/positions';
import {usePageBridge} from '../logic/usePageBridge';
import {useReadingActivity} from '../logic/useReadingActivity';
import {useReadingPosition} from '../logic/useReadingPosition';
import {useReturnLocation} from '../logic/useReturnLocation';
import {PageLookup} from './PageLookup';
import {PageView} from './PageView';
import {FOOTER_HEIGHT, ReaderFooter} from './ReaderFooter';
import {ReaderHeader} from './ReaderHeader';
import type {Highlight} from './SectionLoader';

interface Props {
  source: Source;
  /** The position in the Sentence that a card or an Occurrence links to. */
  linkedPosition: TextPosition | null;
  /** Takes precedence over `linkedPosition` and the stored position. */
  initialPosition?: TextPosition;
  /** Is shown below the header. */
  toolbar?: ReactNode;
  onMove?(position: TextPosition): void;
  onReadFromHere?(): void;
}

export function SourceReader({
  source,
  linkedPosition,
  initialPosition,
  toolbar,
  onMove,
  onReadFromHere,
}: Props) {
  const navigation = useNavigation<ScreenProps<'Reader'>['navigation']>();
  const {params} = useRoute<ScreenProps<'Reader'>['route']>();
  const {selectedSectionIndex, selectedMatch} = params;
  const insets = useSafeAreaInsets();
  const isAudiobook = source.type === 'audiobook';
  const [lookupTarget, setLookupTarget] = useState<LookupTarget | null>(null);
  const [searchHighlight, setSearchHighlight] = useState<Highlight | null>(
    null,
  );
  const {location, isReading, updateLocation, startReading} =
    useReadingPosition(source, linkedPosition !== null);
  const origin = useReturnLocation();
  const position = initialPosition ?? linkedPosition ?? source.position;
  const bridge = usePageBridge({
    source,
    initialTarget: position
      ? getPositionTarget(source.sections, position)
      : getSectionTarget(0),
    onLocationChange(nextLocation, isMove) {
      updateLocation(nextLocation, isMove);
      if (isMove) {
        origin.recordMove();
        onMove?.(nextLocation.position);
      }
    },
    onLinkFollow: () => origin.recordJump(location),
    onWordTap: setLookupTarget,
  });

  const recordInteraction = useReadingActivity(
    source.id,
    location && bridge.status === 'visible' ? getVisibleRange(location) : null,
  );
  useEffect(
    () => recordInteraction(),
    [recordInteraction, lookupTarget, bridge.selection, bridge.popup],
  );

  function jumpToTarget(target: PageTarget, highlight?: Highlight): void {
    origin.recordJump(location);
    setSearchHighlight(highlight ?? null);
    bridge.moveToTarget(target);
  }

  function returnToOrigin(): void {
    if (origin.location) {
      bridge.moveToTarget(origin.location);
      setSearchHighlight(null);
      origin.clear();
    }
  }

  function readFromHere(): void {
    startReading();
    onReadFromHere?.();
  }

  const showSelection = useEffectEvent(() => {
    if (selectedMatch) {
      const {sentenceIndex, span} = selectedMatch;
      const matchPosition = {sentenceIndex, charOffset: span[0]};
      jumpToTarget(
        getPositionTarget(source.sections, matchPosition),
        selectedMatch,
      );
      navigation.setParams({selectedMatch: undefined});
    } else if (selectedSectionIndex !== undefined) {
      jumpToTarget(getSectionTarget(selectedSectionIndex));
      navigation.setParams({selectedSectionIndex: undefined});
    }
  });
  useEffect(() => showSelection(), [selectedMatch, selectedSectionIndex]);

  return (
    <>
      <ReaderHeader
        source={source}
        currentSectionIndex={location?.sectionIndex ?? 0}
        searchText={params.searchText}
      />
      {toolbar}
      <PageView
        source={source}
        bridge={bridge}
        highlight={searchHighlight ?? (isReading ? null : linkedPosition)}
        onLookUp={setLookupTarget}
      />
      <View
        style={[
          {height: FOOTER_HEIGHT},
          !isAudiobook && {marginBottom: insets.bottom},
        ]}
      >
        {location && bridge.status === 'visible' && (
          <ReaderFooter
            source={source}
            location={location}
            onSeek={jumpToTarget}
            onReturn={origin.location ? returnToOrigin : undefined}
            onReadFromHere={isReading ? undefined : readFromHere}
          />
        )}
      </View>
      {isAudiobook && (
        <AudiobookBar
          source={source}
          location={location}
          isReading={isReading}
          isPageInUse={bridge.selection !== null || bridge.popup !== null}
          onSpokenSentenceChange={sentenceIndex =>
            bridge.sendCommand({type: 'setSpokenSentence', sentenceIndex})
          }
          onMove={bridge.moveToPosition}
        />
      )}
      {lookupTarget && (
        <PageLookup
          target={lookupTarget}
          footerHeight={
            FOOTER_HEIGHT + (isAudiobook ? AUDIOBOOK_BAR_HEIGHT : 0)
          }
          sendCommand={bridge.sendCommand}
          onClose={() => setLookupTarget(null)}
        />
      )}
    </>
  );
}
