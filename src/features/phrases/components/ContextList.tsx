import {FlashList} from '@shopify/flash-list';
import Quote from 'lucide-react-native/icons/quote';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  ErrorState,
  ListGroupItem,
  LoadingState,
  Notice,
  SectionTitle,
  useBottomPadding,
} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {PhraseDetail} from '@core/corpus';

import {useContexts} from '../logic/useContexts';
import {useNextPage} from '../logic/useNextPage';
import {ContextRow} from './ContextRow';

interface Props {
  phrase: PhraseDetail;
  header: ReactElement;
  footer: ReactNode;
}

/** Every sentence in which a Phrase occurs, between `header` and `footer`. */
export function ContextList({phrase, header, footer}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('phrases');
  const paddingBottom = useBottomPadding();
  const query = useContexts(phrase.id);
  const requestNextPage = useNextPage(query);
  const contexts = query.data ?? [];
  const isSnippet = phrase.kind === 'snippet';

  function renderFooter() {
    if (query.isError) {
      return <ErrorState onRetry={query.refetch} />;
    }
    if (query.isPending || query.hasNextPage) {
      return <LoadingState />;
    }
    return (
      <>
        {contexts.length === 0 && (
          <Notice
            icon={Quote}
            tone="neutral"
            message={t('detail.noOccurrences')}
          />
        )}
        {footer && <View style={tw`pt-4`}>{footer}</View>}
      </>
    );
  }

  return (
    <FlashList
      testID="occurrence-list"
      data={contexts}
      keyExtractor={context => context.id}
      renderItem={({item, index}) => (
        <ListGroupItem
          isFirst={index === 0}
          isLast={index === contexts.length - 1}
        >
          <ContextRow
            context={item}
            isTextHidden={isSnippet && phrase.text.includes(item.text)}
          />
        </ListGroupItem>
      )}
      ListHeaderComponent={
        <View style={tw`gap-4 pb-2.5 pt-1`}>
          {header}
          <SectionTitle
            title={t(isSnippet ? 'detail.source' : 'detail.sentences')}
          />
        </View>
      }
      ListFooterComponent={renderFooter()}
      contentContainerStyle={[tw`px-4`, {paddingBottom}]}
      onEndReachedThreshold={1.5}
      onEndReached={requestNextPage}
    />
  );
}
