import type {ExplanationLanguage} from '@phrasetrail/corpus';
import type {UseQueryResult} from '@tanstack/react-query';
import {type ReactNode, useRef, useState} from 'react';
import {View} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';

import {useArticles} from '@features/dictionaries';
import {EdgeFade} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {PhraseContext} from '@core/corpus';
import type {LookupResult} from '@core/lexicon';

import type {Candidate} from '../logic/candidates';
import {useCompactLayout, useContentHeight} from '../logic/sheetLayout';
import {useEntry} from '../logic/useEntry';
import {useMeanings} from '../logic/useMeanings';
import {Definitions} from './Definitions';
import {EntryTags} from './EntryTags';
import {Headword} from './Headword';
import {KnownToggle} from './KnownToggle';
import {LanguageSwitch} from './LanguageSwitch';
import {MeaningPicker} from './MeaningPicker';
import {OccurrenceSummary} from './OccurrenceSummary';
import {OwnDefinition} from './OwnDefinition';
import {SaveButtons} from './SaveButtons';

interface Props {
  candidate: Candidate;
  context: PhraseContext | null;
  textQuery: UseQueryResult<LookupResult>;
  language: ExplanationLanguage;
  onLanguageChange(language: ExplanationLanguage): void;
  /** Without them, the Known toggle takes their row. With them, it is beside the headword, or below the definitions if the sheet is narrow. */
  candidatePills: ReactNode;
}

/** One candidate's entry, which scrolls above its actions. */
export function EntryView({
  candidate,
  context,
  textQuery,
  language,
  onLanguageChange,
  candidatePills,
}: Props) {
  const {tw} = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  const headerHeightRef = useRef(0);
  const wasUnfoldedRef = useRef(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isDefinitionExpanded, setIsDefinitionExpanded] = useState(false);
  const entry = useEntry(candidate, context, textQuery);
  const meanings = useMeanings(entry, isPickerOpen);
  const {data: articles = []} = useArticles(candidate.lemma);
  const height = useContentHeight();
  const {isNarrow, isShort} = useCompactLayout();
  // Until both queries finish, the toggle's position or state could change under a tap.
  const isLoading = textQuery.isLoading || entry.isPhraseLoading;
  const knownToggle = !isLoading && (
    <KnownToggle
      phrase={entry.fields}
      isKnown={entry.phrase?.state === 'known'}
    />
  );

  /** An unfolded part takes the header's room. A taller sheet would hide the sentence. */
  function scrollToUnfoldedPart(): void {
    const isUnfolded =
      isPickerOpen || (isDefinitionExpanded && articles.length === 0);
    // An article also changes the content's size, when it loads or its tab changes.
    if (isUnfolded || wasUnfoldedRef.current) {
      scrollViewRef.current?.scrollTo({
        y: isUnfolded ? headerHeightRef.current : 0,
      });
    }
    wasUnfoldedRef.current = isUnfolded;
  }

  return (
    <View testID="lookup-sheet" style={{height}}>
      <View style={tw.style('-mx-5 flex-1', isShort && 'mb-1')}>
        <ScrollView
          ref={scrollViewRef}
          nestedScrollEnabled
          alwaysBounceVertical={false}
          contentContainerStyle={tw`grow gap-2 px-5 pb-3`}
          onContentSizeChange={scrollToUnfoldedPart}
        >
          <View
            style={tw`gap-2`}
            onLayout={event => {
              headerHeightRef.current = event.nativeEvent.layout.height;
            }}
          >
            <Headword
              headword={entry.headword}
              reading={entry.fields.reading}
              kind={entry.fields.kind}
            >
              {candidatePills && !isNarrow && knownToggle}
            </Headword>
            <View style={tw`flex-row items-center justify-between gap-2`}>
              {candidatePills || <View>{knownToggle}</View>}
              <LanguageSwitch value={language} onChange={onLanguageChange} />
            </View>
          </View>
          {context && (entry.match || meanings.current) && (
            <View style={tw`mb-1`}>
              <MeaningPicker
                meanings={meanings}
                language={language}
                isOpen={isPickerOpen}
                onOpenChange={setIsPickerOpen}
              />
            </View>
          )}
          <Definitions
            entry={entry}
            articles={articles}
            language={language}
            isExpanded={isDefinitionExpanded}
            onExpandedChange={setIsDefinitionExpanded}
          />
          {entry.match && <EntryTags entry={entry.match.entry} />}
          <OwnDefinition entry={entry} language={language} />
          {candidatePills && isNarrow && (
            <View style={tw`items-start`}>{knownToggle}</View>
          )}
          {isShort && <OccurrenceSummary entry={entry} />}
        </ScrollView>
        <EdgeFade edge="bottom" color="surface" style={tw`bottom-0 h-3`} />
      </View>
      {!isShort && <OccurrenceSummary entry={entry} />}
      <SaveButtons entry={entry} meaning={meanings.current} />
    </View>
  );
}
