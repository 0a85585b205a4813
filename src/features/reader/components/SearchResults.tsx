import {FlashList} from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  EmptyState,
  IconBadge,
  ListGroupItem,
  QueryFallback,
  ScreenScrollView,
  Text,
  Touchable,
  useBottomPadding,
} from '@ui/components';
import {useTheme} from '@ui/theme';
import {
  findSectionIndex,
  type SentenceMatch,
  type Source,
  truncateStart,
} from '@core/corpus';

import {findChapterTitle, formatPercent} from '../logic/positions';
import {useSearchQuery} from '../logic/queries';

/** How many characters before a match are shown, so that it is on the first lines. */
const MAX_PREFIX_LENGTH = 36;

interface Props {
  source: Source;
  searchText: string;
  onSelect(match: SentenceMatch): void;
}

export function SearchResults({source, searchText, onSelect}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('reader', {keyPrefix: 'search'});
  const paddingBottom = useBottomPadding();
  const query = useSearchQuery(source.id, searchText);
  const matches = query.data;
  const {sections, sentenceCount} = source;

  if (!matches || (matches.length === 0 && query.isPlaceholderData)) {
    return <QueryFallback query={query} />;
  }
  if (matches.length === 0) {
    const state = searchText === '' ? 'idle' : 'noMatch';
    return (
      <ScreenScrollView>
        <EmptyState
          illustration={
            <IconBadge
              icon={state === 'idle' ? Search : SearchX}
              tone="accent"
              size="large"
            />
          }
          title={t(`${state}.title`)}
          message={t(`${state}.message`)}
        />
      </ScreenScrollView>
    );
  }
  return (
    <FlashList
      key={searchText}
      data={matches}
      keyExtractor={match => String(match.sentenceIndex)}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={tw.style('px-4', {paddingBottom})}
      onEndReached={() => query.fetchNextPage({cancelRefetch: false})}
      renderItem={({item, index}) => (
        <ListGroupItem
          isFirst={index === 0}
          isLast={index === matches.length - 1}
        >
          <Touchable
            role="button"
            testID="search-result"
            style={tw`gap-1 px-3.5 py-3`}
            onPress={() => onSelect(item)}
          >
            <View style={tw`flex-row gap-3`}>
              <Text
                variant="caption"
                color="text-muted"
                numberOfLines={1}
                style={tw`flex-1`}
              >
                {findChapterTitle(
                  sections,
                  findSectionIndex(sections, item.sentenceIndex),
                )}
              </Text>
              <Text variant="caption" color="text-muted">
                {formatPercent(item.sentenceIndex / sentenceCount)}
              </Text>
            </View>
            <Text variant="study" numberOfLines={3}>
              {truncateStart(
                item.text.slice(0, item.span[0]),
                MAX_PREFIX_LENGTH,
              )}
              <Text variant="study" style={tw`bg-highlight`}>
                {item.text.slice(...item.span)}
              </Text>
              {item.text.slice(item.span[1])}
            </Text>
          </Touchable>
        </ListGroupItem>
      )}
    />
  );
}
