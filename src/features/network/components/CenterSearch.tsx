import SearchX from 'lucide-react-native/icons/search-x';
import Waypoints from 'lucide-react-native/icons/waypoints';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {getLookupText} from '@features/lookup';
import {
  ErrorState,
  ListGroup,
  ListRow,
  Notice,
  ScreenScrollView,
  SearchInput,
  Text,
  Touchable,
} from '@ui/components';
import {useTheme} from '@ui/theme';
import {selectDefinition} from '@core/corpus';
import {useSetting} from '@core/services';

import {useSearchResults} from '../logic/queries';

/** Offers the learner's Phrases, and any typed English, as the next center. */
export function CenterSearch({onSelect}: {onSelect(lemma: string): void}) {
  const {tw} = useTheme();
  const {t} = useTranslation('network');
  const language = useSetting('explanationLang');
  const [searchText, setSearchText] = useState('');
  const query = useSearchResults(searchText);
  const phrases = query.data ?? [];
  const typedLemma = getLookupText(searchText);
  const submittedLemma = typedLemma ?? phrases[0]?.lemma;

  return (
    <>
      <SearchInput
        testID="network-search-input"
        autoFocus
        label={t('search.label')}
        value={searchText}
        containerStyle={tw`px-4 pb-2 pt-1`}
        onChangeText={setSearchText}
        onSubmitEditing={() => submittedLemma && onSelect(submittedLemma)}
      />
      <ScreenScrollView keyboardDismissMode="on-drag">
        <ListGroup>
          {typedLemma && !phrases.some(({lemma}) => lemma === typedLemma) && (
            <ListRow
              icon={Waypoints}
              tone="accent"
              label={t('centerOn', {lemma: typedLemma})}
              onPress={() => onSelect(typedLemma)}
            />
          )}
          {phrases.map(phrase => (
            <Touchable
              key={phrase.id}
              accessibilityRole="button"
              style={tw`min-h-15 justify-center gap-0.5 px-3.5 py-2.5`}
              onPress={() => onSelect(phrase.lemma)}
            >
              <Text variant="subheading">{phrase.lemma}</Text>
              <Text variant="caption" color="text-secondary" numberOfLines={1}>
                {selectDefinition(phrase, language)}
              </Text>
            </Touchable>
          ))}
        </ListGroup>
        {query.isError && <ErrorState onRetry={query.refetch} />}
        {query.isSuccess && !submittedLemma && (
          <Notice
            icon={searchText === '' ? Waypoints : SearchX}
            tone="neutral"
            message={t(searchText === '' ? 'search.hint' : 'search.noResults')}
          />
        )}
      </ScreenScrollView>
    </>
  );
}
