import {useNavigation, useRoute} from '@react-navigation/native';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import List from 'lucide-react-native/icons/list';
import {useEffect, useEffectEvent, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {LookupTarget} from '@features/lookup';
import {RoundButton, StackHeader} from '@ui/components';
import {getSectionRange, type Source} from '@core/corpus';
import type {ScreenProps} from '@core/navigation';

import type {TextPosition} from '../bridge';
import {computeProgress, findChapter, listChapters} from '../logic/positions';
import {usePageBridge} from '../logic/usePageBridge';
import {useReadingPosition} from '../logic/useReadingPosition';
import {PageLookup} from './PageLookup';
import {PageView} from './PageView';
import {FOOTER_HEIGHT, ReaderFooter} from './ReaderFooter';
import {TextSettingsSheet} from './TextSettingsSheet';

const START_POSITION: TextPosition = {sentenceIndex: 0, charOffset: 0};

interface Props {
  source: Source;
  /** The position in the Sentence that a card or an Occurrence links to. */
  linkedPosition: TextPosition | null;
}

export function SourceReader({source, linkedPosition}: Props) {
  const {t} = useTranslation('reader');
  const navigation = useNavigation<ScreenProps<'Reader'>['navigation']>();
  const {params} = useRoute<ScreenProps<'Reader'>['route']>();
  const insets = useSafeAreaInsets();
  const [lookupTarget, setLookupTarget] = useState<LookupTarget | null>(null);
  const [areSettingsOpen, setAreSettingsOpen] = useState(false);
  const chapters = useMemo(
    () => listChapters(source.sections),
    [source.sections],
  );
  const {location, isReading, updateLocation, startReading} =
    useReadingPosition(source, linkedPosition !== null);
  const bridge = usePageBridge({
    source,
    initialPosition: linkedPosition ?? source.position ?? START_POSITION,
    onLocationChange: updateLocation,
    onWordTap: setLookupTarget,
  });

  const moveToSection = useEffectEvent((sectionIndex: number) => {
    const [sentenceIndex] = getSectionRange(source, sectionIndex);
    bridge.moveToPosition({sentenceIndex, charOffset: 0});
    navigation.setParams({selectedSectionIndex: undefined});
  });
  useEffect(() => {
    if (params.selectedSectionIndex !== undefined) {
      moveToSection(params.selectedSectionIndex);
    }
  }, [params.selectedSectionIndex]);

  return (
    <>
      <StackHeader title={source.title}>
        {chapters.length > 1 && (
          <RoundButton
            icon={List}
            label={t('contents.title')}
            onPress={() =>
              navigation.navigate('ReaderContents', {
                sourceId: source.id,
                currentSectionIndex: location?.sectionIndex ?? 0,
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
      <PageView
        sourceId={source.id}
        bridge={bridge}
        highlightedSentenceIndex={
          isReading ? undefined : linkedPosition?.sentenceIndex
        }
        onLookUp={setLookupTarget}
      />
      <View style={{height: FOOTER_HEIGHT, marginBottom: insets.bottom}}>
        {location && bridge.status === 'visible' && (
          <ReaderFooter
            location={location}
            chapterTitle={
              findChapter(chapters, location.sectionIndex)?.title ??
              (chapters.length > 1 ? t('contents.beginning') : null)
            }
            progress={computeProgress(source, location)}
            onReadFromHere={isReading ? undefined : startReading}
          />
        )}
      </View>
      {lookupTarget && (
        <PageLookup
          target={lookupTarget}
          sendCommand={bridge.sendCommand}
          onClose={() => setLookupTarget(null)}
        />
      )}
      {areSettingsOpen && (
        <TextSettingsSheet onClose={() => setAreSettingsOpen(false)} />
      )}
    </>
  );
}
