import {truncateText} from '@phrasetrail/text';
import {FlashList} from '@shopify/flash-list';
import Folder from 'lucide-react-native/icons/folder';
import LibraryBig from 'lucide-react-native/icons/library-big';
import {useTranslation} from 'react-i18next';

import {
  EmptyState,
  IconBadge,
  ListGroupItem,
  QueryFallback,
  Screen,
  SOURCE_TYPE_ICONS,
  StackHeader,
  Text,
  useBottomPadding,
} from '@ui/components';
import {useTheme} from '@ui/theme';

import {ScopeRow} from '../components/ScopeRow';
import {useReviewScopes} from '../logic/queries';

const MAX_TITLE_LENGTH = 60;

export function ReviewScopesScreen() {
  const {tw} = useTheme();
  const {t} = useTranslation('review');
  const paddingBottom = useBottomPadding();
  const query = useReviewScopes();
  const rows = query.data && [
    ...query.data.folders.map(({id, name}) => ({
      scope: {kind: 'folder', id} as const,
      label: name,
      icon: Folder,
    })),
    ...query.data.sources.map(({id, title, type}) => ({
      scope: {kind: 'source', id} as const,
      label: truncateText(title, MAX_TITLE_LENGTH),
      icon: SOURCE_TYPE_ICONS[type],
    })),
  ];
  return (
    <Screen testID="review-scopes-screen">
      <StackHeader title={t('scope.title')} />
      {rows ? (
        <FlashList
          data={rows}
          keyExtractor={({scope}) => scope.id}
          contentContainerStyle={tw.style('px-4 pt-2', {paddingBottom})}
          ListHeaderComponent={
            <Text variant="caption" color="text-muted" style={tw`px-1 pb-3`}>
              {t('scope.description')}
            </Text>
          }
          ListEmptyComponent={
            <EmptyState
              illustration={
                <IconBadge icon={LibraryBig} tone="accent" size="large" />
              }
              title={t('scope.emptyTitle')}
              message={t('empty.read')}
            />
          }
          renderItem={({item, index}) => (
            <ListGroupItem
              isFirst={index === 0}
              isLast={index === rows.length - 1}
            >
              {/* Without the key, a recycled row would show the previous scope's count. */}
              <ScopeRow key={item.scope.id} {...item} />
            </ListGroupItem>
          )}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
