import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useSourceNavigation} from '@features/library';
import {Button, ListGroup, SectionTitle} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {Source, SourcePhrase, SourceVocabulary} from '@core/corpus';

import {useSavePhrases} from '../logic/mutations';
import {NoSuggestions} from './NoSuggestions';
import {SourcePhraseRow} from './SourcePhraseRow';

const TOP_COUNT = 10;

function ExpandableList({phrases}: {phrases: SourcePhrase[]}) {
  const {t} = useTranslation('sourceDetail');
  const [isExpanded, setIsExpanded] = useState(false);
  const visiblePhrases = isExpanded ? phrases : phrases.slice(0, TOP_COUNT);
  return (
    <ListGroup>
      {visiblePhrases.map(phrase => (
        <SourcePhraseRow key={phrase.id} phrase={phrase} />
      ))}
      {visiblePhrases.length < phrases.length && (
        <Button
          variant="text"
          label={t('showMore')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListGroup>
  );
}

interface Props {
  source: Source;
  vocabulary: SourceVocabulary;
}

export function VocabularyLists({source, vocabulary}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('sourceDetail');
  const {openPhrases} = useSourceNavigation(source);
  const savePhrases = useSavePhrases();
  const {suggestions, recurringPhrases} = vocabulary;
  const topSuggestions = suggestions.slice(0, TOP_COUNT);
  return (
    <>
      {suggestions.length === 0 ? (
        <NoSuggestions source={source} />
      ) : (
        <View style={tw`gap-2.5`}>
          <SectionTitle title={t('suggestions')}>
            <Button
              testID="add-top-button"
              variant="text"
              label={t('addTop', {count: topSuggestions.length})}
              style={tw`-mx-3 -my-2.5`}
              onPress={() => savePhrases(topSuggestions)}
            />
          </SectionTitle>
          <ExpandableList phrases={suggestions} />
        </View>
      )}
      {recurringPhrases.length > 0 && (
        <View style={tw`gap-2.5`}>
          <SectionTitle title={t('recurring')} />
          <ExpandableList phrases={recurringPhrases} />
        </View>
      )}
      {source.phraseCount > 0 && (
        <Button
          variant="secondary"
          label={t('viewAll')}
          onPress={openPhrases}
        />
      )}
    </>
  );
}
