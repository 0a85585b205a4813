import {FlashList} from '@shopify/flash-list';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import {useTranslation} from 'react-i18next';

import {useResumeCard} from '@features/phrases';
import {
  Button,
  EmptyState,
  IconBadge,
  ListGroupItem,
  QueryFallback,
  Screen,
  StackHeader,
  useBottomPadding,
} from '@ui/components';
import {useTheme} from '@ui/theme';

import {PhraseLink} from '../components/PhraseLink';
import {useSuspendedPhrases} from '../logic/queries';

export function SuspendedCardsScreen() {
  const {tw} = useTheme();
  const {t} = useTranslation('review');
  const paddingBottom = useBottomPadding();
  const resumeCard = useResumeCard();
  const query = useSuspendedPhrases();
  const phrases = query.data;
  return (
    <Screen testID="suspended-cards-screen">
      <StackHeader title={t('suspended.title')} />
      {phrases ? (
        <FlashList
          data={phrases}
          keyExtractor={phrase => phrase.id}
          contentContainerStyle={tw.style('px-4 pt-2', {paddingBottom})}
          ListEmptyComponent={
            <EmptyState
              illustration={<IconBadge icon={CirclePause} size="large" />}
              title={t('suspended.emptyTitle')}
              message={t('suspended.emptyMessage')}
            />
          }
          renderItem={({item, index}) => (
            <ListGroupItem
              isFirst={index === 0}
              isLast={index === phrases.length - 1}
            >
              <PhraseLink phrase={item}>
                <Button
                  variant="text"
                  label={t('suspended.resume')}
                  onPress={() => resumeCard(item.id)}
                />
              </PhraseLink>
            </ListGroupItem>
          )}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
